import { buildMove, type Move } from '@/utils/playlists/sortOrder';

import type { SheetAction } from '../ui/ActionSheet';
import type { IconName } from '../ui/Icon';

/** Returns the menu actions that move the row with `id` within `rows`. */
export function listMoveActions(
  rows: { id: string }[],
  id: string,
  onMove: (move: Move) => void,
): SheetAction[] {
  const index = rows.findIndex((row) => row.id === id);
  const lastIndex = rows.length - 1;
  const actions: SheetAction[] = [];

  function addAction(label: string, icon: IconName, targetIndex: number): void {
    actions.push({ label, icon, onPress: () => onMove(buildMove(rows, id, targetIndex)) });
  }

  if (index > 1) addAction('Move to top', 'arrow-up-circle', 0);
  if (index > 0) addAction('Move up', 'arrow-up', index - 1);
  if (index < lastIndex) addAction('Move down', 'arrow-down', index + 1);
  if (index < lastIndex - 1) addAction('Move to bottom', 'arrow-down-circle', lastIndex);
  return actions;
}
