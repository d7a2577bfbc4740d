import { type ReactElement, useState } from 'react';

import { useDuplicateLessonPlan } from '@/hooks/coach/useLessonPlans';
import { useShareText } from '@/hooks/useShareText';
import type { LessonPlan } from '@/utils/coach/records';
import { formatLessonText } from '@/utils/coach/shareText';

import { ActionSheet } from '../../ui/ActionSheet';
import type { SheetVisibilityProps } from '../../ui/Sheet';
import { DeleteSheet } from '../common/DeleteSheet';
import { openLessonPlanForm } from '../common/navigation';

export function LessonPlanMenu({
  plan,
  ...props
}: SheetVisibilityProps & { plan: LessonPlan }): ReactElement {
  const [isDeleteVisible, setIsDeleteVisible] = useState(false);
  const duplicatePlan = useDuplicateLessonPlan(openLessonPlanForm);
  const shareText = useShareText();

  return (
    <>
      <ActionSheet
        {...props}
        title={plan.title}
        actions={[
          { label: 'Edit', icon: 'create-outline', onPress: () => openLessonPlanForm(plan.id) },
          {
            label: 'Share',
            icon: 'share-outline',
            onPress: () => shareText(formatLessonText(plan)),
          },
          { label: 'Duplicate', icon: 'copy-outline', onPress: () => duplicatePlan(plan) },
          {
            label: 'Delete lesson plan',
            icon: 'trash-outline',
            isDestructive: true,
            onPress: () => setIsDeleteVisible(true),
          },
        ]}
      />
      <DeleteSheet
        kind="lessonPlan"
        id={plan.id}
        isVisible={isDeleteVisible}
        onClose={() => setIsDeleteVisible(false)}
      />
    </>
  );
}
