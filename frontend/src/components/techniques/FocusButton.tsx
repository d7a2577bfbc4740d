import type { ReactElement } from 'react';

import { addFocus, type TechniqueNote, updateTechniqueNote } from '@/db/techniques/noteQueries';
import { useDatabaseMutation } from '@/hooks/useDatabase';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { showToast } from '@/store/toastStore';

import { ActionSheet } from '../ui/ActionSheet';
import { IconButton } from '../ui/IconButton';

/** Toggles "Working on". At the limit, it asks which technique to replace. */
export function FocusButton({ note: { name, isFocus } }: { note: TechniqueNote }): ReactElement {
  const replaceSheet = useSheetTarget<string[]>();
  const removeMutation = useDatabaseMutation(updateTechniqueNote, {
    onSuccess: () => showToast('Removed from Working on'),
  });
  const addMutation = useDatabaseMutation(addFocus, {
    onSuccess(replaceableNames) {
      if (replaceableNames) replaceSheet.openSheet(replaceableNames);
      else showToast('Added to Working on in your Journal');
    },
  });

  return (
    <>
      <IconButton
        icon={isFocus ? 'flag' : 'flag-outline'}
        variant={isFocus ? 'primary' : 'secondary'}
        label={isFocus ? 'Remove from Working on' : 'Add to Working on'}
        onPress={() =>
          isFocus ? removeMutation.mutate({ name, isFocus: false }) : addMutation.mutate({ name })
        }
      />
      {replaceSheet.target && (
        <ActionSheet
          title="You can work on three at a time"
          isVisible={replaceSheet.isVisible}
          onClose={replaceSheet.closeSheet}
          actions={replaceSheet.target.map((replacedName) => ({
            icon: 'swap-horizontal',
            label: `Replace ${replacedName}`,
            onPress: () => addMutation.mutate({ name, replacedName }),
          }))}
        />
      )}
    </>
  );
}
