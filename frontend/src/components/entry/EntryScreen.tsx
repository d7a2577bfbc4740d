import type { ReactElement } from 'react';

import { useDeleteEntry } from '@/hooks/journal/useDeleteEntry';
import { type EntryFormTarget, useEntryFormSource } from '@/hooks/journal/useEntryFormSource';
import { useReturnToList } from '@/hooks/journal/useReturnToList';

import { EntryForm } from './EntryForm';
import { DeletedSession } from '../session/DeletedSession';
import { IconButton } from '../ui/IconButton';
import { QueryView } from '../ui/QueryView';
import { StackScreen } from '../ui/Screen';

export function EntryScreen({ target }: { target: EntryFormTarget }): ReactElement {
  const query = useEntryFormSource(target);
  const deleteEntry = useDeleteEntry(useReturnToList());
  const savedEntry = query.data?.savedEntry;

  return (
    <StackScreen
      isForm
      title={savedEntry || 'entryId' in target ? 'Edit session' : 'New session'}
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
        {(source) => (source ? <EntryForm source={source} /> : <DeletedSession />)}
      </QueryView>
    </StackScreen>
  );
}
