import type { ReactElement } from 'react';

import { useDeferredSheetAction } from '@/hooks/useDeferredSheetAction';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet, type SheetVisibilityProps } from './Sheet';
import type { Action } from './TextButton';

export interface SheetAction extends Action {
  icon: IconName;
  isDestructive?: boolean;
}

interface ActionSheetProps extends SheetVisibilityProps {
  title: string;
  actions: SheetAction[];
}

/** A menu. The chosen action runs once the sheet is hidden, so it may open another one. */
export function ActionSheet({ actions, ...props }: ActionSheetProps): ReactElement {
  const { closeAndRun, runPendingAction } = useDeferredSheetAction(props.onClose);
  return (
    <Sheet {...props} onHidden={runPendingAction}>
      {actions.map(({ label, icon, isDestructive, onPress }) => (
        <ListRow
          key={label}
          title={label}
          color={isDestructive ? 'destructive' : 'foreground'}
          leading={<IconTile icon={icon} color={isDestructive ? 'destructive' : 'gray'} />}
          onPress={() => closeAndRun(onPress)}
        />
      ))}
    </Sheet>
  );
}
