import { type ReactElement, useState } from 'react';

import {
  COUNTABLE_KINDS,
  TECHNIQUE_KIND_LABELS,
  TECHNIQUE_KINDS,
  type TechniqueKind,
} from '@/constants/techniques';
import { buildOptions, prependAllOption } from '@/utils/options';

import { TechniqueResults } from './TechniqueResults';
import { ChoiceChips } from '../ui/ChoiceChips';
import { SearchField } from '../ui/SearchField';
import { Sheet, type SheetVisibilityProps } from '../ui/Sheet';

interface TechniquePickerSheetProps extends SheetVisibilityProps {
  /** Offers only the techniques of `COUNTABLE_KINDS`. */
  isCountableOnly?: boolean;
  /** Receives a catalogue name or a custom one. The sheet then closes. */
  onSelect(name: string): void;
  /** Called once the sheet has closed, when another sheet can open. */
  onHidden?(): void;
}

export function TechniquePickerSheet({
  isCountableOnly,
  onSelect,
  onHidden,
  ...props
}: TechniquePickerSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const [selectedKind, setSelectedKind] = useState<TechniqueKind | null>(null);
  const kinds = isCountableOnly ? COUNTABLE_KINDS : TECHNIQUE_KINDS;

  function handleHidden(): void {
    setQuery('');
    setSelectedKind(null);
    onHidden?.();
  }

  function selectTechnique(name: string): void {
    onSelect(name);
    props.onClose();
  }

  return (
    <Sheet
      {...props}
      title="Choose a technique"
      isFullHeight
      onHidden={handleHidden}
      header={
        <SearchField
          label="Search or type your own"
          value={query}
          onChangeText={setQuery}
          autoCapitalize="sentences"
        />
      }
    >
      {query === '' && (
        <ChoiceChips
          label="Kind of technique"
          layout="scroll"
          options={prependAllOption(buildOptions(kinds, TECHNIQUE_KIND_LABELS))}
          value={selectedKind}
          onChange={setSelectedKind}
        />
      )}
      <TechniqueResults
        query={query.trim()}
        kinds={query === '' && selectedKind ? [selectedKind] : kinds}
        onSelect={selectTechnique}
      />
    </Sheet>
  );
}
