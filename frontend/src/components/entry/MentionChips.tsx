import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { useCustomTechniqueNames } from '@/hooks/journal/useCustomTechniqueNames';
import type { EntryFormControl } from '@/hooks/journal/useEntryForm';
import { addTechnique, suggestTechniqueNames } from '@/utils/journal/techniqueCounts';

import { AddChips } from './AddChips';
import { HorizontalScroll } from '../ui/HorizontalScroll';

/** Offers the techniques that the notes mention. One press logs a technique as drilled. */
export function MentionChips({ control }: { control: EntryFormControl }): ReactElement | null {
  const { value: techniques, onChange } = useController({ control, name: 'techniques' }).field;
  const [notes, rounds] = useWatch({ control, name: ['notes', 'rounds'] });
  const names = suggestTechniqueNames({ notes, techniques, rounds }, useCustomTechniqueNames());
  if (names.length === 0) return null;
  return (
    <HorizontalScroll>
      <AddChips names={names} onAdd={(name) => onChange(addTechnique(techniques, name))} />
    </HorizontalScroll>
  );
}
