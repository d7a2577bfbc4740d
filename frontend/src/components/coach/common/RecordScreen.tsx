import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import type { RecordKind } from '@/hooks/coach/useDeleteRecord';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import type { FormSource } from '@/hooks/useFormSource';
import type { Day } from '@/utils/dates';

import { DeleteSheet, RECORD_NOUNS } from './DeleteSheet';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { QueryView } from '../../ui/QueryView';
import { StackScreen } from '../../ui/Screen';

interface RecordViewProps<Source> {
  kind: RecordKind;
  query: UseQueryResult<Source | null>;
  children(source: Source): ReactElement;
}

interface RecordScreenProps<Source> extends RecordViewProps<Source> {
  title: string;
  /** What deleting this record changes, besides what every record of `kind` does. */
  deleteDetails?: string[];
  deleteFromDate?: Day;
}

/** Renders a record, or its loading, failed or missing state. */
export function RecordView<Source>({
  kind,
  query,
  children,
}: RecordViewProps<Source>): ReactElement {
  const closeScreen = useCloseScreen();
  const noun = RECORD_NOUNS[kind];
  return (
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
  );
}

/** The screen around a record's form, with Delete. */
export function RecordScreen<Source extends FormSource<unknown>>({
  kind,
  title,
  query,
  deleteDetails,
  deleteFromDate,
  children,
}: RecordScreenProps<Source>): ReactElement {
  const closeScreen = useCloseScreen();
  // A deletion also closes the page from which the form was opened.
  const hasReadingPage = kind === 'lessonPlan' || kind === 'curriculum';
  const [isDeleteVisible, setIsDeleteVisible] = useState(false);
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
            label={`Delete ${RECORD_NOUNS[kind]}`}
            onPress={() => setIsDeleteVisible(true)}
          />
        )
      }
    >
      <RecordView kind={kind} query={query}>
        {children}
      </RecordView>
      {savedId !== null && (
        <DeleteSheet
          kind={kind}
          id={savedId}
          details={deleteDetails}
          fromDate={deleteFromDate}
          isVisible={isDeleteVisible}
          onClose={() => setIsDeleteVisible(false)}
          onDeleted={hasReadingPage ? () => router.dismissTo('/coach') : closeScreen}
        />
      )}
    </StackScreen>
  );
}
