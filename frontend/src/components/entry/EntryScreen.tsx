import type { ReactElement } from 'react';

import { useDeleteEntry } from '@/hooks/journal/useDeleteEntry';
import { type EntryFormTarget, useEntryFormSource } from '@/hooks/journal/useEntryFormSource';
import { useCloseScreen } from '@/hooks/useCloseScreen';

import { EntryForm } from './EntryForm';
import { EmptyState } from '../ui/EmptyState';
import { IconButton } from '../ui/IconButton';
import { QueryView } from '../ui/QueryView';
import { StackScreen } from '../ui/Screen';

export function EntryScreen({ target }: { target: EntryFormTarget }): ReactElement {
  const query = useEntryFormSource(target);
  const closeScreen = useCloseScreen();
  const deleteEntry = useDeleteEntry(closeScreen);
  const savedEntry = query.data?.savedEntry;

  return (
    <StackScreen
      isForm
      title={'entryId' in target ? 'Edit session' : 'New session'}
      actions={
        savedEntry && (
          <IconButton
            icon="trash-outline"
            color="destructive"
            label="Delete session"
            onPress={() => deleteEntry(savedEntry.id)}
          />
        )
      }
    >
      <QueryView query={query} errorTitle="Couldn’t open this session">
        {(source) =>
          source ? (
            <EntryForm source={source} />
          ) : (
            <EmptyState
              icon="book"
              title="This session was deleted"
              action={{ label: 'Go back', onPress: closeScreen }}
            />
          )
        }
      </QueryView>
    </StackScreen>
  );
}
