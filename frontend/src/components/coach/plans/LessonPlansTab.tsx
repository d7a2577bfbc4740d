import { type ReactElement, useCallback } from 'react';

import { useLessonPlanPages } from '@/hooks/coach/useLessonPlans';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { useToday } from '@/hooks/useToday';
import { useWeekStartsOn } from '@/store/preferencesStore';
import { getPlanSectionTitle, type LessonPlanSummary } from '@/utils/coach/lessonPlanSummary';

import { LessonPlanCard } from './LessonPlanCard';
import { LessonPlanMenu } from './LessonPlanMenu';
import { NewPlanDrafts } from './NewPlanDrafts';
import { EmptyState } from '../../ui/EmptyState';
import { SearchField } from '../../ui/SearchField';
import { PagedSectionList } from '../common/PagedSectionList';
import { openNewLessonPlan } from '../common/navigation';
import { CurriculumList } from '../curricula/CurriculumList';

interface LessonPlansTabProps {
  searchText: string;
  onSearch(searchText: string): void;
}

export function LessonPlansTab({ searchText, onSearch }: LessonPlansTabProps): ReactElement {
  const today = useToday();
  const weekStartsOn = useWeekStartsOn();
  const searchQuery = searchText.trim();
  const query = useLessonPlanPages({ searchQuery, today });
  const menu = useSheetTarget<LessonPlanSummary>();
  const getSectionTitle = useCallback(
    (plan: LessonPlanSummary) => getPlanSectionTitle(plan, today, weekStartsOn),
    [today, weekStartsOn],
  );

  return (
    <>
      <SearchField label="Search lesson plans" value={searchText} onChangeText={onSearch} />
      <PagedSectionList
        query={query}
        getSectionTitle={getSectionTitle}
        renderRow={(plan) => (
          <LessonPlanCard plan={plan} today={today} onOpenMenu={menu.openSheet} />
        )}
        scrollResetKey={searchQuery}
        header={
          <>
            <NewPlanDrafts />
            {searchQuery === '' && !query.isError && <CurriculumList today={today} />}
          </>
        }
        errorTitle="Couldn’t load your lesson plans"
        emptyState={
          searchQuery ? (
            <EmptyState
              icon="search"
              title="No lesson plans match"
              action={{ label: 'Show all plans', onPress: () => onSearch('') }}
            />
          ) : (
            <EmptyState
              icon="document-text"
              title="No lesson plans yet"
              description="Write a lesson once, then use it in any class."
              action={{ label: 'Write a plan', onPress: openNewLessonPlan }}
            />
          )
        }
      />
      {menu.target && (
        <LessonPlanMenu plan={menu.target} isVisible={menu.isVisible} onClose={menu.closeSheet} />
      )}
    </>
  );
}
