import type { ReactElement } from 'react';

import { useTaughtClassFormSource } from '@/hooks/coach/useTaughtClassForm';

import { TaughtClassForm } from './TaughtClassForm';
import { RecordScreen } from '../common/RecordScreen';

/** Marks the class `id` taught, or edits its record if it has one. */
export function TaughtClassScreen({ id }: { id: string }): ReactElement {
  const query = useTaughtClassFormSource(id);
  return (
    <RecordScreen kind="taughtClass" title="Taught class" query={query}>
      {(source) => <TaughtClassForm source={source} />}
    </RecordScreen>
  );
}
