import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useStartChallenge } from '@/hooks/challenges/useChallengeMutations';
import { useTechniqueKinds } from '@/hooks/journal/useTechniqueKinds';
import type { ChallengeGoal } from '@/utils/challenges/challenge';
import {
  type ChallengeFormValues,
  convertGoalToFormValues,
  createChallengeFormSchema,
  DEFAULT_CHALLENGE_FORM_VALUES,
} from '@/utils/challenges/challengeForm';
import { buildOptions } from '@/utils/options';

import { ChallengeFields } from './ChallengeFields';
import { TemplateChooser } from './TemplateChooser';
import { FormBody } from '../ui/FormBody';
import { StackScreen } from '../ui/Screen';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SubmitButton } from '../ui/SubmitButton';

type Mode = 'template' | 'custom';

const MODE_OPTIONS = buildOptions<Mode>(['template', 'custom'], {
  template: 'Ready-made',
  custom: 'Your own',
});

/** Opens on the templates if `initialTechnique` is empty, otherwise on the form. */
export function NewChallengeScreen({
  initialTechnique,
}: {
  initialTechnique: string;
}): ReactElement {
  const [mode, setMode] = useState<Mode>(initialTechnique ? 'custom' : 'template');
  const startMutation = useStartChallenge();
  const getKind = useTechniqueKinds();
  // Declared in the parent, so that the values persist while the templates replace the fields.
  const form = useForm<ChallengeFormValues, unknown, ChallengeGoal>({
    resolver: zodResolver(createChallengeFormSchema(getKind)),
    defaultValues: { ...DEFAULT_CHALLENGE_FORM_VALUES, technique: initialTechnique },
  });

  function customizeGoal(goal: ChallengeGoal): void {
    form.reset(convertGoalToFormValues(goal));
    setMode('custom');
  }

  return (
    <StackScreen isForm title="New challenge">
      <SegmentedControl
        label="Kind of challenge"
        options={MODE_OPTIONS}
        value={mode}
        onChange={setMode}
      />
      {mode === 'template' ? (
        <TemplateChooser onStart={startMutation.mutate} onCustomize={customizeGoal} />
      ) : (
        <FormBody
          footer={
            <SubmitButton
              control={form.control}
              label="Start challenge"
              isSaving={startMutation.isPending}
              hasSaveFailed={startMutation.isError}
              onPress={form.handleSubmit((goal) => startMutation.mutate(goal))}
            />
          }
        >
          <ChallengeFields control={form.control} />
        </FormBody>
      )}
    </StackScreen>
  );
}
