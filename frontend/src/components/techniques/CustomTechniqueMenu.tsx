import type { ReactElement } from 'react';

import { deleteTechniqueNote, updateTechniqueNote } from '@/db/techniques/noteQueries';
import type { TechniqueSummary } from '@/db/techniques/techniqueQueries';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useDatabaseMutation } from '@/hooks/useDatabase';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { showUndoToast } from '@/store/toastStore';
import { findCatalogueTechnique } from '@/utils/techniques/names';

import { KindChips } from './KindChips';
import { RenameTechniqueSheet } from './RenameTechniqueSheet';
import { ActionSheet, type SheetAction } from '../ui/ActionSheet';
import { IconButton } from '../ui/IconButton';
import { Sheet, type SheetVisibilityProps } from '../ui/Sheet';

type SheetName = 'menu' | 'kind' | 'rename';

interface CustomTechniqueMenuProps {
  summary: TechniqueSummary;
  disabled: boolean;
}

/** Has no button for a catalogue technique, but lets the sheet of a merge into one finish closing. */
export function CustomTechniqueMenu({ summary, disabled }: CustomTechniqueMenuProps): ReactElement {
  const { note, kind, isDeletable } = summary;
  const { target, isVisible, openSheet, closeSheet } = useSheetTarget<SheetName>();
  const closeScreen = useCloseScreen();
  const updateNote = useDatabaseMutation(updateTechniqueNote, { onSuccess: closeSheet }).mutate;
  const deleteNote = useDatabaseMutation(deleteTechniqueNote, {
    onSuccess(_result, deletedNote) {
      closeScreen();
      showUndoToast(`“${deletedNote.name}” deleted`, () => updateNote(deletedNote));
    },
  }).mutate;

  function getSheetProps(sheetName: SheetName): SheetVisibilityProps {
    return { isVisible: isVisible && target === sheetName, onClose: closeSheet };
  }

  const actions: SheetAction[] = [
    { icon: 'pricetag', label: 'Change kind', onPress: () => openSheet('kind') },
    { icon: 'git-merge', label: 'Rename or merge', onPress: () => openSheet('rename') },
  ];
  if (isDeletable) {
    actions.push({
      icon: 'trash',
      label: 'Delete technique',
      isDestructive: true,
      onPress: () => deleteNote(note),
    });
  }

  return (
    <>
      {!findCatalogueTechnique(note.name) && (
        <IconButton
          icon="ellipsis-horizontal"
          label="Technique options"
          disabled={disabled}
          onPress={() => openSheet('menu')}
        />
      )}
      {target && (
        <>
          <ActionSheet {...getSheetProps('menu')} title={note.name} actions={actions} />
          <Sheet {...getSheetProps('kind')} title="Kind of technique">
            <KindChips
              value={kind}
              onChange={(newKind) => updateNote({ name: note.name, kind: newKind })}
            />
          </Sheet>
          <RenameTechniqueSheet {...getSheetProps('rename')} oldName={note.name} />
        </>
      )}
    </>
  );
}
