import type { ReactElement } from 'react';

import {
  type DeleteOptions,
  type RecordKind,
  useDeleteRecord,
} from '@/hooks/coach/useDeleteRecord';
import { formatDay } from '@/utils/dateFormat';

import { ConfirmSheet } from '../../ui/ConfirmSheet';
import type { SheetVisibilityProps } from '../../ui/Sheet';

export const RECORD_NOUNS: Record<RecordKind, string> = {
  slot: 'class',
  lessonPlan: 'lesson plan',
  trainer: 'trainer',
  taughtClass: 'record',
  curriculum: 'curriculum',
  closure: 'closure',
};

const MESSAGES: Record<RecordKind, string> = {
  slot: 'It comes off this weekday. Your lesson plans and History stay as they are.',
  lessonPlan: 'It comes off the classes that use it. History keeps what was taught.',
  trainer: 'Their classes stay on the schedule without them. History keeps their name.',
  taughtClass: 'The class and its notes leave History, and it no longer counts as taught.',
  curriculum: 'Its classes no longer follow it. Your lesson plans and History stay as they are.',
  closure: 'The classes on these days go ahead, and lessons that moved back return to their weeks.',
};

interface DeleteSheetProps extends SheetVisibilityProps, DeleteOptions {
  kind: RecordKind;
  id: string;
  /** Further consequences, one a line. */
  details?: string[];
}

export function DeleteSheet({
  kind,
  id,
  details = [],
  fromDate,
  onDeleted,
  ...props
}: DeleteSheetProps): ReactElement {
  const deleteRecord = useDeleteRecord(kind, { fromDate, onDeleted });
  const dateText = fromDate ? ` from ${formatDay(fromDate, 'dayMonth')} on` : '';
  return (
    <ConfirmSheet
      {...props}
      title={`Delete this ${RECORD_NOUNS[kind]}${dateText}?`}
      message={[MESSAGES[kind], ...details].join('\n')}
      confirmLabel="Delete"
      onConfirm={() => deleteRecord(id)}
    />
  );
}
