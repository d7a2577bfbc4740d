import type { ReactElement } from 'react';

import { Chip } from '../ui/Chip';

interface AddChipsProps {
  names: string[];
  /** Precedes the name for screen readers. */
  labelPrefix?: string;
  onAdd(name: string): void;
}

/** A "+" chip for each of `names`. The parent lays them out. */
export function AddChips({ names, labelPrefix = 'Add', onAdd }: AddChipsProps): ReactElement[] {
  return names.map((name) => (
    <Chip
      key={name}
      icon="add"
      label={name}
      accessibleLabel={`${labelPrefix} ${name}`}
      onPress={() => onAdd(name)}
    />
  ));
}
