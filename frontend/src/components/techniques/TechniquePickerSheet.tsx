import { type ReactElement, useState } from 'react';

import { TECHNIQUE_KIND_LABELS, TECHNIQUE_KINDS, type TechniqueKind } from '@/constants/techniques';
import { buildOptions, prependAllOption } from '@/utils/options';

import { TechniqueResults } from './TechniqueResults';
import { ChoiceChips } from '../ui/ChoiceChips';
import { SearchField } from '../ui/SearchField';
import { Sheet, type SheetVisibilityProps } from '../ui/Sheet';

const KIND_OPTIONS = prependAllOption(buildOptions(TECHNIQUE_KINDS, TECHNIQUE_KIND_LABELS));

interface TechniquePickerSheetProps extends SheetVisibilityProps {
  /** Offers only this kind, and hides the kind filter. */
  fixedKind?: TechniqueKind;
  /** Receives a catalogue name or a custom one. The sheet then closes. */
  onSelect(name: string): void;
  /** Called once the sheet has closed, when another sheet can open. */
  onHidden?(): void;
}

export function TechniquePickerSheet({
  fixedKind,
  onSelect,
  onHidden,
  ...props
}: TechniquePickerSheetProps): ReactElement {
  const [query, setQuery] = useState('');
  const [selectedKind, setSelectedKind] = useState<TechniqueKind | null>(null);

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
      {!fixedKind && query === '' && (
        <ChoiceChips
          label="Kind of technique"
          layout="scroll"
          options={KIND_OPTIONS}
          value={selectedKind}
          onChange={setSelectedKind}
        />
      )}
      <TechniqueResults
        query={query.trim()}
        kind={fixedKind ?? (query === '' ? selectedKind : null)}
        onSelect={selectTechnique}
      />
    </Sheet>
  );
}
