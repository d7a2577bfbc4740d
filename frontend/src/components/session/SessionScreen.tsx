import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { Session } from '@/db/journal/journalQueries';
import { useDeleteEntry } from '@/hooks/journal/useDeleteEntry';
import { useSession } from '@/hooks/journal/useSession';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useToday } from '@/hooks/useToday';
import { formatDay } from '@/utils/dateFormat';
import { type Day, getTimestampDay } from '@/utils/dates';

import { DeletedSession } from './DeletedSession';
import { SessionDetails } from './SessionDetails';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { QueryView } from '../ui/QueryView';
import { StackScreen } from '../ui/Screen';
import { ScreenFooter } from '../ui/ScreenFooter';

function formatTitle(day: Day, today: Day): string {
  return formatDay(day, day.startsWith(today.slice(0, 4)) ? 'weekdayDayMonth' : 'dayMonthYear');
}

function SessionFooter({ entry, previousId, nextId }: Session): ReactElement {
  return (
    <ScreenFooter className="flex-row items-center gap-2">
      <IconButton
        icon="chevron-back"
        label="Previous session"
        disabled={!previousId}
        onPress={() => router.setParams({ id: previousId })}
      />
      <Button
        icon="create-outline"
        label="Edit"
        accessibleLabel="Edit session"
        className="flex-1"
        onPress={() => router.navigate({ pathname: '/entry/[id]', params: { id: entry.id } })}
      />
      <IconButton
        icon="chevron-forward"
        label="Next session"
        disabled={!nextId}
        onPress={() => router.setParams({ id: nextId })}
      />
    </ScreenFooter>
  );
}

export function SessionScreen({ entryId }: { entryId: string }): ReactElement {
  const query = useSession(entryId);
  const today = useToday();
  const deleteEntry = useDeleteEntry(useCloseScreen());
  const entry = query.data?.entry;

  return (
    <StackScreen
      title={entry ? formatTitle(getTimestampDay(entry.startedAt), today) : 'Session'}
      actions={
        entry && (
          <IconButton
            icon="trash-outline"
            label="Delete session"
            onPress={() => deleteEntry(entry.id)}
          />
        )
      }
    >
      <QueryView query={query} errorTitle="Couldn’t open this session">
        {(session) =>
          session ? (
            <>
              {/* The key resets the scroll offset for the previous or next session. */}
              <ScrollView
                key={session.entry.id}
                className="-mx-4 flex-1"
                contentContainerClassName="gap-2.5 px-4 pb-2"
              >
                <SessionDetails entry={session.entry} />
              </ScrollView>
              <SessionFooter {...session} />
            </>
          ) : (
            <DeletedSession />
          )
        }
      </QueryView>
    </StackScreen>
  );
}
