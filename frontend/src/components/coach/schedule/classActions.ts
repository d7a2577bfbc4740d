import { canMarkTaught, type ScheduledClass } from '@/utils/coach/schedule';
import type { Day } from '@/utils/dates';

import type { SheetAction } from '../../ui/ActionSheet';
import type { SurfaceVariant } from '../../ui/RaisedPressable';
import { openJournalEntry, openLessonPlan, openSlot, openTaughtClass } from '../common/navigation';

export interface MainAction extends SheetAction {
  variant: SurfaceVariant;
}

export interface ClassHandlers {
  chooseLesson(scheduledClass: ScheduledClass): void;
  chooseSubstitute(scheduledClass: ScheduledClass): void;
  setCancelled(classId: string, cancelled: boolean): void;
}

function buildLessonAction(scheduledClass: ScheduledClass, handlers: ClassHandlers): SheetAction {
  return {
    label: scheduledClass.lessonPlanId ? 'Change lesson' : 'Plan lesson',
    icon: 'document-text-outline',
    onPress: () => handlers.chooseLesson(scheduledClass),
  };
}

/** Returns the next step for a class, which its card shows as a button. */
export function getMainAction(
  scheduledClass: ScheduledClass,
  today: Day,
  handlers: ClassHandlers,
): MainAction {
  const { id, status, lessonPlanId } = scheduledClass;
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
  const variant = lessonPlanId ? 'secondary' : 'primary';
  return { ...buildLessonAction(scheduledClass, handlers), variant };
}

export function listMenuActions(
  scheduledClass: ScheduledClass,
  handlers: ClassHandlers,
): SheetAction[] {
  const { id, slotId, status, lessonPlanId, hasSubstitute } = scheduledClass;
  const actions: (SheetAction | false)[] = [
    status === 'taught' && {
      label: 'Log in my journal',
      icon: 'book-outline',
      onPress: () => openJournalEntry(scheduledClass),
    },
    status === 'scheduled' &&
      lessonPlanId !== null && {
        label: 'Open lesson plan',
        icon: 'reader-outline',
        onPress: () => openLessonPlan(lessonPlanId),
      },
    status === 'scheduled' && buildLessonAction(scheduledClass, handlers),
    // A cancelled class whose trainer is now busy needs a substitute before it can be restored.
    status !== 'taught' && {
      label: hasSubstitute ? 'Change substitute' : 'Choose substitute',
      icon: 'swap-horizontal',
      onPress: () => handlers.chooseSubstitute(scheduledClass),
    },
    slotId !== null && {
      label: 'Edit weekly class',
      icon: 'repeat',
      onPress: () => openSlot(slotId),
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
