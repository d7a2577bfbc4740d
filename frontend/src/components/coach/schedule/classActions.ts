import type { ClassRunRequest } from '@/hooks/timer/useStartRun';
import { canMarkTaught, needsLesson, type ScheduledClass } from '@/utils/coach/schedule';
import type { Day } from '@/utils/dates';

import type { SheetAction } from '../../ui/ActionSheet';
import type { SurfaceVariant } from '../../ui/RaisedPressable';
import type { Action } from '../../ui/TextButton';
import { openClosure, openSlot, openTaughtClass } from '../common/navigation';

export interface MainAction extends SheetAction {
  variant: SurfaceVariant;
}

export interface ClassHandlers {
  chooseLesson(scheduledClass: ScheduledClass): void;
  chooseSubstitute(scheduledClass: ScheduledClass): void;
  runClass(request: ClassRunRequest): void;
  logClass(scheduledClass: ScheduledClass): void;
  setCancelled(classId: string, cancelled: boolean): void;
}

function buildLessonAction(scheduledClass: ScheduledClass, handlers: ClassHandlers): SheetAction {
  return {
    label: scheduledClass.lessonPlanId ? 'Change lesson' : 'Plan lesson',
    icon: 'document-text-outline',
    onPress: () => handlers.chooseLesson(scheduledClass),
  };
}

/** Returns Run class for an unmarked class on `today`. */
export function findRunAction(
  scheduledClass: ScheduledClass,
  today: Day,
  handlers: ClassHandlers,
): Action | null {
  const { id, status, date, classTitle, lessonTitle, lessonBody, blocks } = scheduledClass;
  if (status !== 'scheduled' || date !== today) return null;
  const lessonText = [lessonTitle, lessonBody].filter(Boolean).join('\n');
  const onPress = (): void =>
    handlers.runClass({ name: classTitle, blocks, lessonText, classId: id });
  return { label: 'Run class', onPress };
}

/** Returns the next step for a class, which its card shows as a button. */
export function getMainAction(
  scheduledClass: ScheduledClass,
  today: Day,
  handlers: ClassHandlers,
): MainAction {
  const { id, status, closureId } = scheduledClass;
  if (closureId !== null) {
    const onPress = (): void => openClosure(closureId);
    return { label: 'Edit closure', icon: 'lock-closed-outline', variant: 'secondary', onPress };
  }
  if (status === 'cancelled') {
    const onPress = (): void => handlers.setCancelled(id, false);
    return { label: 'Restore class', icon: 'refresh', variant: 'secondary', onPress };
  }
  const onPress = (): void => openTaughtClass(id);
  if (status === 'taught') {
    return { label: 'Edit record', icon: 'create-outline', variant: 'secondary', onPress };
  }
  if (canMarkTaught(scheduledClass, today)) {
    return { label: 'Mark taught', icon: 'checkmark', variant: 'primary', onPress };
  }
  const variant = needsLesson(scheduledClass, today) ? 'primary' : 'secondary';
  return { ...buildLessonAction(scheduledClass, handlers), variant };
}

/** `isRecurring` is false once the weekly class has ended. */
export function listMenuActions(
  scheduledClass: ScheduledClass,
  isRecurring: boolean,
  handlers: ClassHandlers,
): SheetAction[] {
  const { id, slotId, date, status, hasSubstitute } = scheduledClass;
  const actions: (SheetAction | false)[] = [
    status === 'taught' && {
      label: 'Log in my journal',
      icon: 'book-outline',
      onPress: () => handlers.logClass(scheduledClass),
    },
    status === 'scheduled' && buildLessonAction(scheduledClass, handlers),
    // A cancelled class whose trainer is now busy needs a substitute before it can be restored.
    status !== 'taught' && {
      label: hasSubstitute ? 'Change substitute' : 'Choose substitute',
      icon: 'swap-horizontal',
      onPress: () => handlers.chooseSubstitute(scheduledClass),
    },
    isRecurring &&
      slotId !== null && {
        label: 'Edit weekly class',
        icon: 'repeat',
        onPress: () => openSlot(slotId, date),
      },
    status === 'scheduled' && {
      label: 'Cancel on this date',
      icon: 'close-circle-outline',
      isDestructive: true,
      onPress: () => handlers.setCancelled(id, true),
    },
  ];
  return actions.filter((action) => action !== false);
}
