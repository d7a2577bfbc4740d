import { type ReactElement, type ReactNode, useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useLessonPlanPages } from '@/hooks/coach/useLessonPlans';
import { useToday } from '@/hooks/useToday';
import { useWeekStartsOn } from '@/store/preferencesStore';
import { formatPlanDates } from '@/utils/coach/lessonPlanSummary';
import type { LessonPlan } from '@/utils/coach/records';
import { type Day, getWeekRange, getWeekStart } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { CheckRow } from '../../ui/CheckRow';
import { QueryView } from '../../ui/QueryView';
import { SearchField } from '../../ui/SearchField';
import { Sheet, type SheetVisibilityProps } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';

interface LessonOptionsProps {
  /** The plans for the week of this day come first. The default is today. */
  day?: Day;
  searchQuery: string;
  role: 'radio' | 'checkbox';
  checkedIds: string[];
  onSelect(plan: LessonPlan): void;
}

interface LessonPickerSheetProps extends SheetVisibilityProps, Pick<LessonOptionsProps, 'day'> {
  title: string;
  /** Undefined selects no option. */
  selectedId: string | null | undefined;
  onSelect(plan: LessonPlan | null): void;
  /** The label of the option that selects null. */
  emptyLabel?: string;
  /** Shown between that option and the plans. */
  extraOption?: ReactNode;
  footer?: ReactNode;
  onHidden?(): void;
}

export function LessonOptions({
  day,
  searchQuery,
  role,
  checkedIds,
  onSelect,
}: LessonOptionsProps): ReactElement {
  const today = useToday();
  const preferredWeek = getWeekRange(getWeekStart(day ?? today, useWeekStartsOn()));
  const query = useLessonPlanPages({ searchQuery, today, preferredWeek });

  return (
    <QueryView query={query} errorTitle="Couldn’t load your lesson plans">
      {(plans) => (
        <>
          {plans.map((plan) => (
            <CheckRow
              key={plan.id}
              role={role}
              title={plan.title}
              subtitle={joinDetails([plan.focus, formatPlanDates(plan, today)])}
              isChecked={checkedIds.includes(plan.id)}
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
  const {
    day,
    selectedId,
    onSelect,
    emptyLabel = 'No lesson',
    extraOption,
    footer,
    onHidden,
    ...sheetProps
  } = props;
  const [searchText, setSearchText] = useState('');
  const searchQuery = searchText.trim();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);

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
      // On a small screen, the keyboard and the footer together would cover the results.
      footer={!isKeyboardVisible && footer}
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
      {searchQuery === '' && extraOption}
      <LessonOptions
        day={day}
        searchQuery={searchQuery}
        role="radio"
        checkedIds={selectedId ? [selectedId] : []}
        onSelect={selectPlan}
      />
    </Sheet>
  );
}
