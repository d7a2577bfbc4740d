import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import type { RecordKind } from '@/hooks/coach/useDeleteRecord';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import type { FormSource } from '@/hooks/useFormSource';

import { DeleteSheet, RECORD_NOUNS } from './DeleteSheet';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { QueryView } from '../../ui/QueryView';
import { StackScreen } from '../../ui/Screen';

interface RecordScreenProps<Source> {
  kind: RecordKind;
  title: string;
  query: UseQueryResult<Source | null>;
  children(source: Source): ReactElement;
}

/** The screen around a record's form: its loading, failed and missing states, and Delete. */
export function RecordScreen<Source extends FormSource<unknown>>({
  kind,
  title,
  query,
  children,
}: RecordScreenProps<Source>): ReactElement {
  const closeScreen = useCloseScreen();
  const [isDeleteVisible, setIsDeleteVisible] = useState(false);
  const noun = RECORD_NOUNS[kind];
  const savedId = query.data && !query.data.isNew ? query.data.id : null;

  return (
    <StackScreen
      isForm
      title={title}
      actions={
        savedId !== null && (
          <IconButton
            icon="trash-outline"
            color="destructive"
            label={`Delete ${noun}`}
            onPress={() => setIsDeleteVisible(true)}
          />
        )
      }
    >
      <QueryView query={query} errorTitle={`Couldn’t open this ${noun}`}>
        {(source) =>
          source ? (
            children(source)
          ) : (
            <EmptyState
              icon="school"
              title={`This ${noun} isn’t available`}
              action={{ label: 'Go back', onPress: closeScreen }}
            />
          )
        }
      </QueryView>
      {savedId !== null && (
        <DeleteSheet
          kind={kind}
          id={savedId}
          isVisible={isDeleteVisible}
          onClose={() => setIsDeleteVisible(false)}
          onDeleted={closeScreen}
        />
      )}
    </StackScreen>
  );
}
