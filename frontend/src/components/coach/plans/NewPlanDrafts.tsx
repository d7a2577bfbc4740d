import type { ReactElement } from 'react';
import { View } from 'react-native';

import { coachDraftStore, NEW_PLAN_DRAFT_PREFIX } from '@/store/draftStore';

import { Banner } from '../../ui/Banner';
import { openNewLessonPlan } from '../common/navigation';

/** A banner for each lesson plan that was started and never saved. */
export function NewPlanDrafts(): ReactElement[] {
  const drafts = coachDraftStore.useDrafts((allDrafts) => allDrafts);
  return Object.entries(drafts)
    .filter(([draftKey]) => draftKey.startsWith(NEW_PLAN_DRAFT_PREFIX))
    .map(([draftKey, { title }]) => (
      <View key={draftKey} className="pb-2.5">
        <Banner
          icon="create-outline"
          color="highlight"
          message={title ? `Not saved yet: ${title}` : 'You have an unsaved lesson plan'}
          action={{
            label: 'Continue',
            onPress: () => openNewLessonPlan(draftKey.slice(NEW_PLAN_DRAFT_PREFIX.length)),
          }}
        />
      </View>
    ));
}
