import { type ReactElement, useMemo } from 'react';

import { useCurriculumDetails, useLessonOrderActions } from '@/hooks/coach/useCurricula';
import { useSheetTarget } from '@/hooks/useSheetTarget';
import { useToday } from '@/hooks/useToday';
import { type CurriculumSummary, findWeekPlan } from '@/utils/coach/curriculumCycle';

import { listMoveActions } from '../../playlists/moveActions';
import { ActionSheet } from '../../ui/ActionSheet';
import { ReorderableList } from '../../ui/ReorderableList';
import { ReorderableRow } from '../../ui/ReorderableRow';
import { StackScreen } from '../../ui/Screen';
import type { RowAction } from '../../ui/SwipeActions';
import { Text } from '../../ui/Text';
import { RecordView } from '../common/RecordScreen';

interface LessonRow {
  id: string;
  previousId: string | null;
  title: string;
  weekLabel: string;
}

function listLessonRows(curriculum: CurriculumSummary): LessonRow[] {
  return curriculum.weeks.map((week, index) => ({
    id: week.lessonPlanId,
    previousId: curriculum.lessonPlanIds[index - 1] ?? null,
    title: findWeekPlan(curriculum, week)?.title ?? 'No lesson',
    weekLabel: `Week ${index + 1}`,
  }));
}

function LessonOrderList({ curriculum }: { curriculum: CurriculumSummary }): ReactElement {
  const rows = useMemo(() => listLessonRows(curriculum), [curriculum]);
  const { moveLesson, dropLesson, removeLesson } = useLessonOrderActions(curriculum.id);
  const menu = useSheetTarget<LessonRow>();

  function listSwipeActions(row: LessonRow): RowAction[] {
    const onPress = (): void => removeLesson(row);
    return [
      {
        label: 'Remove',
        icon: 'trash-outline',
        color: 'destructive',
        isDestructive: true,
        onPress,
      },
    ];
  }

  return (
    <>
      <ReorderableList
        rows={rows}
        header={
          <Text variant="caption" color="secondary">
            Drag a lesson to another week. A removed lesson stays in your lesson plans.
          </Text>
        }
        onMove={dropLesson}
        renderRow={(row, controls) => (
          <ReorderableRow
            {...controls}
            row={row}
            name={row.title}
            accessibleLabel={`${row.weekLabel}, ${row.title}`}
            listSwipeActions={listSwipeActions}
            onOpenMenu={menu.openSheet}
            onPress={() => menu.openSheet(row)}
          >
            <Text variant="label" color="secondary" className="pl-1.5">
              {row.weekLabel}
            </Text>
            <Text variant="bodyBold" numberOfLines={2} className="-mt-1 pl-1.5">
              {row.title}
            </Text>
          </ReorderableRow>
        )}
      />
      {menu.target && (
        <ActionSheet
          title={menu.target.title}
          actions={[
            ...listMoveActions(rows, menu.target.id, moveLesson),
            ...listSwipeActions(menu.target),
          ]}
          isVisible={menu.isVisible}
          onClose={menu.closeSheet}
        />
      )}
    </>
  );
}

export function LessonOrderScreen({ id }: { id: string }): ReactElement {
  const query = useCurriculumDetails(id, useToday());
  return (
    <StackScreen title="Reorder lessons">
      <RecordView kind="curriculum" query={query}>
        {(curriculum) => <LessonOrderList curriculum={curriculum} />}
      </RecordView>
    </StackScreen>
  );
}
