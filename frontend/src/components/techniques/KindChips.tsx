import type { ReactElement } from 'react';

import { TECHNIQUE_KIND_LABELS, TECHNIQUE_KINDS, type TechniqueKind } from '@/constants/techniques';
import { buildOptions } from '@/utils/options';

import { ChoiceChips } from '../ui/ChoiceChips';

interface KindChipsProps {
  value: TechniqueKind | null;
  onChange(kind: TechniqueKind): void;
}

/** Chooses the kind of a custom technique. */
export function KindChips(props: KindChipsProps): ReactElement {
  return (
    <ChoiceChips
      label="Kind"
      layout="threeColumns"
      options={buildOptions(TECHNIQUE_KINDS, TECHNIQUE_KIND_LABELS)}
      {...props}
    />
  );
}
