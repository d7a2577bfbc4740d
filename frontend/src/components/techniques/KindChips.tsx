import type { ReactElement } from 'react';

import { TECHNIQUE_KIND_LABELS, TECHNIQUE_KINDS, type TechniqueKind } from '@/constants/techniques';
import { buildOptions } from '@/utils/options';

import { ChoiceChips } from '../ui/ChoiceChips';

interface KindChipsProps {
  kinds?: readonly TechniqueKind[];
  value: TechniqueKind | null;
  onChange(kind: TechniqueKind): void;
}

/** Chooses the kind of a custom technique. */
export function KindChips({ kinds = TECHNIQUE_KINDS, ...props }: KindChipsProps): ReactElement {
  return (
    <ChoiceChips
      label="Kind"
      layout="threeColumns"
      options={buildOptions(kinds, TECHNIQUE_KIND_LABELS)}
      {...props}
    />
  );
}
