import { minutesInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';

import { CATEGORIES, CATEGORY_LABELS } from '@/constants/journal';
import { quoteCell } from '@/utils/csv/csvErrors';
import type { CsvOptions, DateOrder, Meridiem } from '@/utils/csv/csvOptions';
import type { CountedQuestion } from '@/utils/csv/parseJournalCsv';
import { getMeridiem } from '@/utils/csv/timeCell';
import { formatDay } from '@/utils/dateFormat';
import { formatMinuteOfDay } from '@/utils/dates';
import { formatCount } from '@/utils/numberFormat';
import { buildOptions, type Option } from '@/utils/options';

import { ReviewCard } from './ReviewCard';
import { ChoiceChips } from '../ui/ChoiceChips';

const DEFAULT_DURATIONS_MINUTES = [45, 60, 75, 90, 120];

const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  day_first: 'Day first',
  month_first: 'Month first',
  year_first: 'Year first',
};

interface QuestionContent {
  title: string;
  description: string;
  answers: Option<CsvOptions[keyof CsvOptions]>[];
}

function getQuestionContent(
  question: Exclude<CountedQuestion, { option: 'meridiems' }>,
): QuestionContent {
  const rowsHave = formatCount(question.rowCount, 'row has', 'rows have');
  const sessionsHave = formatCount(question.rowCount, 'session has', 'sessions have');
  switch (question.option) {
    case 'missingDate':
      return {
        title: 'Same day as the row above?',
        description: `${rowsHave} a session but no date.`,
        answers: [
          { value: 'same_as_above', label: 'Same day' },
          { value: 'skip', label: 'Leave out' },
        ],
      };
    case 'dateOrder': {
      const days = question.readings.map(({ day }) => formatDay(day, 'dayMonthYear'));
      const orders = question.readings.map(({ order }) => order);
      return {
        title: 'Does the day or the month come first?',
        description: `${quoteCell(question.cellText)} could be ${days.join(' or ')}.`,
        answers: buildOptions(orders, DATE_ORDER_LABELS),
      };
    }
    case 'durationUnit':
      return {
        title: 'Hours or minutes?',
        description: `${rowsHave} a duration like ${quoteCell(question.cellText)}, which could be either.`,
        answers: [
          { value: 'hours', label: 'Hours' },
          { value: 'minutes', label: 'Minutes' },
        ],
      };
    case 'techniqueCounts':
      return {
        title: 'What do the counts mean?',
        description: `${rowsHave} a count, like ${quoteCell(question.cellText)}.`,
        answers: [
          { value: 'landed', label: 'Landed' },
          { value: 'conceded', label: 'Caught in' },
          { value: 'drilled', label: 'Drilled' },
        ],
      };
    case 'defaultDurationMin':
      return {
        title: 'How long is a usual session?',
        description: `${sessionsHave} no duration. If a column has it, set that column to Duration below.`,
        answers: [
          ...DEFAULT_DURATIONS_MINUTES.map((value) => ({ value, label: `${value} min` })),
          { value: null, label: 'Skip rows' },
        ],
      };
    case 'defaultCategory':
      return {
        title: 'Which category fits?',
        description: `${sessionsHave} no clear category.`,
        answers: buildOptions(CATEGORIES, CATEGORY_LABELS),
      };
  }
}

interface QuestionCardProps {
  question: CountedQuestion;
  options: CsvOptions;
  onChangeOptions(options: CsvOptions): void;
}

/** Sets `meridiems` per hour, because one file can contain both 6:30 PM and 10:00 AM. */
function MeridiemsCard({
  writtenMinutes,
  options,
  onChangeOptions,
}: Omit<QuestionCardProps, 'question'> & { writtenMinutes: number[] }): ReactElement {
  return (
    <ReviewCard
      title="Morning or evening?"
      description="These times have no AM or PM. Each answer covers its whole hour."
    >
      {writtenMinutes.map((writtenMinute) => {
        const hour = Math.floor(writtenMinute / minutesInHour);
        const timeText = formatMinuteOfDay(writtenMinute).replace(/^0/, '');
        return (
          <ChoiceChips
            key={hour}
            label={timeText}
            options={buildOptions<Meridiem>(['am', 'pm'], {
              am: `${timeText} AM`,
              pm: `${timeText} PM`,
            })}
            value={getMeridiem(writtenMinute, options)}
            onChange={(meridiem) =>
              onChangeOptions({ ...options, meridiems: { ...options.meridiems, [hour]: meridiem } })
            }
          />
        );
      })}
    </ReviewCard>
  );
}

export function QuestionCard({
  question,
  options,
  onChangeOptions,
}: QuestionCardProps): ReactElement {
  if (question.option === 'meridiems') {
    return (
      <MeridiemsCard
        writtenMinutes={question.writtenMinutes}
        options={options}
        onChangeOptions={onChangeOptions}
      />
    );
  }
  const { title, description, answers } = getQuestionContent(question);
  return (
    <ReviewCard title={title} description={description}>
      <ChoiceChips
        label={title}
        options={answers}
        value={options[question.option]}
        onChange={(answer) => onChangeOptions({ ...options, [question.option]: answer })}
      />
    </ReviewCard>
  );
}
