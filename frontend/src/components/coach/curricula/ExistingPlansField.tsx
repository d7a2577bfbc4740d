import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { MAX_CURRICULUM_LESSONS } from '@/constants/coach';
import type { CurriculumFormControl } from '@/hooks/coach/useCurriculumForm';
import { showErrorToast } from '@/store/toastStore';
import { countLessons, LESSON_LIMIT_MESSAGE } from '@/utils/coach/formSchemas';
import type { LessonPlan } from '@/utils/coach/records';
import { formatCount } from '@/utils/numberFormat';

import { Button } from '../../ui/Button';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import { SheetField } from '../../ui/SheetField';
import { LessonOptions } from '../plans/LessonPickerSheet';

/** Adds saved lesson plans to a curriculum, in the order in which they are checked. */
export function ExistingPlansField({ control }: { control: CurriculumFormControl }): ReactElement {
  const { value: lessonPlanIds, onChange } = useController({
    control,
    name: 'lessonPlanIds',
  }).field;
  const newTitles = useWatch({ control, name: 'newTitles' });
  const [searchText, setSearchText] = useState('');
  const isFull = countLessons({ lessonPlanIds, newTitles }) >= MAX_CURRICULUM_LESSONS;

  function togglePlan({ id }: LessonPlan): void {
    if (lessonPlanIds.includes(id)) onChange(lessonPlanIds.filter((otherId) => otherId !== id));
    else if (isFull) showErrorToast(LESSON_LIMIT_MESSAGE);
    else onChange([...lessonPlanIds, id]);
  }

  return (
    <SheetField
      label="From your plans"
      icon="documents-outline"
      valueText={
        lessonPlanIds.length > 0 ? formatCount(lessonPlanIds.length, 'lesson') : 'None chosen'
      }
    >
      {(sheetProps) => (
        <Sheet
          {...sheetProps}
          title="Choose plans in teaching order"
          isFullHeight
          onHidden={() => setSearchText('')}
          header={
            <SearchField
              label="Search lesson plans"
              value={searchText}
              onChangeText={setSearchText}
            />
          }
          footer={<Button label="Done" isCompact onPress={sheetProps.onClose} />}
        >
          <LessonOptions
            role="checkbox"
            searchQuery={searchText.trim()}
            checkedIds={lessonPlanIds}
            onSelect={togglePlan}
          />
        </Sheet>
      )}
    </SheetField>
  );
}
