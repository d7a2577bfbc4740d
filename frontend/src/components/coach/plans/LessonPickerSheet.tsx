import { type ReactElement, type ReactNode, useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useLessonPlanPages } from '@/hooks/coach/useLessonPlans';
import { useToday } from '@/hooks/useToday';
import { useWeekStartsOn } from '@/store/preferencesStore';
import { formatPlanDates } from '@/utils/coach/lessonPlanSummary';
import type { LessonPlan } from '@/utils/coach/records';
import { type Day, getWeekRange, getWeekStart } from '@/utils/dates';

import { CheckRow } from '../../ui/CheckRow';
import { QueryView } from '../../ui/QueryView';
import { SearchField } from '../../ui/SearchField';
import { Sheet, type SheetVisibilityProps } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextButton } from '../../ui/TextButton';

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
  const preferredWeek = getWeekRange(getWeekStart(day ?? today, useWeekStartsOn()));
  const query = useLessonPlanPages({ searchQuery, today, preferredWeek });

  return (
    <QueryView query={query} errorTitle="Couldn’t load your lesson plans">
      {(plans) => (
        <>
          {plans.map((plan) => (
            <CheckRow
              key={plan.id}
              role="radio"
              title={plan.title}
              subtitle={[plan.focus, formatPlanDates(plan, today)].filter(Boolean).join(' · ')}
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
  const {
    day,
    selectedId,
    onSelect,
    emptyLabel = 'No lesson',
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
      // On a small phone, the keyboard and the footer together would cover the results.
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
      <LessonOptions
        day={day}
        searchQuery={searchQuery}
        selectedId={selectedId}
        onSelect={selectPlan}
      />
    </Sheet>
  );
}
