import type { ReactElement } from 'react';

import {
  CHALLENGE_LEVEL_COLORS,
  type ChallengeLevel,
  type ChallengeTemplate,
} from '@/constants/challengeTemplates';
import { useDeferredSheetAction } from '@/hooks/useDeferredSheetAction';
import type { ChallengeGoal } from '@/utils/challenges/challenge';

import { GoalCard } from './GoalCard';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Sheet, type SheetVisibilityProps } from '../ui/Sheet';

export interface TemplateChoice {
  template: ChallengeTemplate;
  level: ChallengeLevel;
}

/** Each runs once the sheet is hidden. */
export interface TemplateActions {
  onStart(goal: ChallengeGoal): void;
  onCustomize(goal: ChallengeGoal): void;
}

export function TemplateSheet({
  template,
  level,
  onStart,
  onCustomize,
  ...props
}: TemplateChoice & TemplateActions & SheetVisibilityProps): ReactElement {
  const { closeAndRun, runPendingAction } = useDeferredSheetAction(props.onClose);
  const color = CHALLENGE_LEVEL_COLORS[level];
  return (
    <Sheet {...props} title={template.title} onHidden={runPendingAction}>
      <GoalCard goal={template} color={color} />
      <Banner icon="bulb-outline" color={color} message={template.tip} />
      <Button label="Start challenge" onPress={() => closeAndRun(() => onStart(template))} />
      <Button
        label="Change the numbers"
        variant="secondary"
        onPress={() => closeAndRun(() => onCustomize(template))}
      />
    </Sheet>
  );
}
