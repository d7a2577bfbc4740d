import { groupBy } from 'es-toolkit/array/groupBy';
import { Fragment, type ReactElement, useState } from 'react';

import { useMarkClassesTaught } from '@/hooks/coach/useHistory';
import { useCurrentMinute, useNearbyClasses } from '@/hooks/coach/useSchedule';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { useToday } from '@/hooks/useToday';
import { useWeekStartsOn } from '@/store/preferencesStore';
import { formatClassStart } from '@/utils/coach/classTimes';
import { listUnmarkedClasses, type ScheduledClass } from '@/utils/coach/schedule';
import { getWeekStart } from '@/utils/dates';
import { formatCount } from '@/utils/numberFormat';
import { joinDetails } from '@/utils/text';

import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { CheckRow } from '../../ui/CheckRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { Sheet, type SheetVisibilityProps } from '../../ui/Sheet';
import { TextButton } from '../../ui/TextButton';

function MarkTaughtSheet({
  classes,
  ...props
}: SheetVisibilityProps & { classes: ScheduledClass[] }): ReactElement {
  const weekStart = getWeekStart(useToday(), useWeekStartsOn());
  const markClassesTaught = useMarkClassesTaught();
  const [excludedClasses, setExcludedClasses] = useState<ScheduledClass[]>([]);
  const isChecked = (candidate: ScheduledClass): boolean => !excludedClasses.includes(candidate);
  const checkedIds = classes.filter(isChecked).map(({ id }) => id);
  const weeks = groupBy(classes, ({ date }) => (date < weekStart ? 'Last week' : 'This week'));

  function toggleClasses(group: ScheduledClass[]): void {
    const otherClasses = excludedClasses.filter((candidate) => !group.includes(candidate));
    setExcludedClasses(group.every(isChecked) ? [...otherClasses, ...group] : otherClasses);
  }

  function markCheckedClasses(): void {
    props.onClose();
    markClassesTaught(checkedIds);
  }

  return (
    <Sheet
      {...props}
      title="Mark as taught"
      onHidden={() => setExcludedClasses([])}
      footer={
        <Button
          label={`Mark ${checkedIds.length} taught`}
          icon="checkmark"
          disabled={checkedIds.length === 0}
          onPress={markCheckedClasses}
        />
      }
    >
      {Object.entries(weeks).map(([title, weekClasses]) => (
        <Fragment key={title}>
          <SectionHeader title={title}>
            <TextButton
              label={`${weekClasses.every(isChecked) ? 'Leave out' : 'Include'} ${title.toLowerCase()}`}
              onPress={() => toggleClasses(weekClasses)}
            />
          </SectionHeader>
          {weekClasses.map((row) => (
            <CheckRow
              key={row.id}
              role="checkbox"
              title={row.classTitle}
              subtitle={joinDetails([formatClassStart(row), row.trainerName, row.lessonTitle])}
              isChecked={isChecked(row)}
              onPress={() => toggleClasses([row])}
            />
          ))}
        </Fragment>
      ))}
    </Sheet>
  );
}

/** Counts the unmarked classes of this week and last week, and marks them taught together. */
export function UnmarkedClasses(): ReactElement {
  const classes = listUnmarkedClasses(useNearbyClasses().data ?? [], useCurrentMinute());
  const sheet = useSheetTarget<ScheduledClass[]>();
  return (
    <>
      {classes.length > 0 && (
        <Banner
          icon="checkmark-done"
          color="highlight"
          message={`${formatCount(classes.length, 'class', 'classes')} not marked`}
          action={{ label: 'Catch up', onPress: () => sheet.openSheet(classes) }}
        />
      )}
      {sheet.target && (
        <MarkTaughtSheet
          classes={sheet.target}
          isVisible={sheet.isVisible}
          onClose={sheet.closeSheet}
        />
      )}
    </>
  );
}
