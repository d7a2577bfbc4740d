import { type ReactElement, type ReactNode, useDeferredValue, useState } from 'react';

import { useLessonPlanPages } from '@/hooks/coach/useLessonPlans';
import { useToday } from '@/hooks/useToday';
import { useWeekStartsOn } from '@/store/preferencesStore';
import { formatLastTaught } from '@/utils/coach/lessonPlanSummary';
import type { LessonPlan } from '@/utils/coach/records';
import { type Day, getWeekStart } from '@/utils/dates';

import { QueryView } from '../../ui/QueryView';
import { SearchField } from '../../ui/SearchField';
import { Sheet, type SheetVisibilityProps } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';
import { CheckRow } from '../shared/CheckRow';

interface LessonChoiceProps {
  /** The plans for the week of this day come first. The default is today. */
  day?: Day;
  /** Undefined selects no option. */
  selectedId: string | null | undefined;
  onSelect(plan: LessonPlan | null): void;
}

interface LessonPickerSheetProps extends SheetVisibilityProps, LessonChoiceProps {
  title: string;
  /** The label of the option that selects null. */
  emptyLabel?: string;
  footer?: ReactNode;
  onHidden?(): void;
}

function LessonOptions({
  day,
  searchQuery,
  selectedId,
  onSelect,
}: LessonChoiceProps & { searchQuery: string }): ReactElement {
  const today = useToday();
  const startDay = getWeekStart(day ?? today, useWeekStartsOn());
  const query = useLessonPlanPages({ searchQuery, startDay });

  return (
    <QueryView query={query} errorTitle="Couldn’t load your lesson plans">
      {(plans) => (
        <>
          {plans.map((plan) => (
            <CheckRow
              key={plan.id}
              role="radio"
              title={plan.title}
              subtitle={[plan.focus, formatLastTaught(plan, today)].filter(Boolean).join(' · ')}
              isChecked={plan.id === selectedId}
              onPress={() => onSelect(plan)}
            />
          ))}
          {plans.length === 0 && (
            <Text color="secondary">
              {searchQuery ? 'No lesson plans match' : 'No lesson plans yet'}
            </Text>
          )}
          {query.hasNextPage && <TextButton label="Show more" onPress={query.fetchNextPage} />}
        </>
      )}
    </QueryView>
  );
}

export function LessonPickerSheet(props: LessonPickerSheetProps): ReactElement {
  const { day, selectedId, onSelect, emptyLabel = 'No lesson', onHidden, ...sheetProps } = props;
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDeferredValue(searchText.trim());

  function selectPlan(plan: LessonPlan | null): void {
    sheetProps.onClose();
    onSelect(plan);
  }

  function handleHidden(): void {
    setSearchText('');
    onHidden?.();
  }

  return (
    <Sheet
      {...sheetProps}
      isFullHeight
      onHidden={handleHidden}
      header={
        <SearchField label="Search lesson plans" value={searchText} onChangeText={setSearchText} />
      }
    >
      {searchQuery === '' && (
        <CheckRow
          role="radio"
          title={emptyLabel}
          isChecked={selectedId === null}
          onPress={() => selectPlan(null)}
        />
      )}
      <LessonOptions
        day={day}
        searchQuery={searchQuery}
        selectedId={selectedId}
        onSelect={selectPlan}
      />
    </Sheet>
  );
}
