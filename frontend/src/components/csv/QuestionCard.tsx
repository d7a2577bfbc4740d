import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CATEGORIES, CATEGORY_LABELS } from '@/constants/journal';
import { quoteCell } from '@/utils/csv/csvErrors';
import type { CsvOptions, DateOrder } from '@/utils/csv/csvOptions';
import type { CountedQuestion } from '@/utils/csv/parseJournalCsv';
import { formatDay } from '@/utils/dateFormat';
import { formatCount } from '@/utils/numberFormat';
import { buildOptions, type Option } from '@/utils/options';

import { Card } from '../ui/Card';
import { ChoiceChips } from '../ui/ChoiceChips';
import { Text } from '../ui/Text';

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

function getQuestionContent(question: CountedQuestion): QuestionContent {
  const rowsHave = formatCount(question.rowCount, 'row has', 'rows have');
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
    case 'defaultDurationMin':
      return {
        title: 'How long is a usual session?',
        description: `${rowsHave} no duration.`,
        answers: [
          ...DEFAULT_DURATIONS_MINUTES.map((value) => ({ value, label: `${value} min` })),
          { value: null, label: 'Skip rows' },
        ],
      };
    case 'defaultCategory':
      return {
        title: 'Which category fits?',
        description: `${rowsHave} no clear category.`,
        answers: buildOptions(CATEGORIES, CATEGORY_LABELS),
      };
  }
}

interface QuestionCardProps {
  question: CountedQuestion;
  options: CsvOptions;
  onChangeOptions(options: CsvOptions): void;
}

export function QuestionCard({
  question,
  options,
  onChangeOptions,
}: QuestionCardProps): ReactElement {
  const { title, description, answers } = getQuestionContent(question);
  return (
    <Card>
      <View className="gap-0.5">
        <Text role="heading" aria-level={2} variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="secondary">
          {description}
        </Text>
      </View>
      <ChoiceChips
        label={title}
        layout="threeColumns"
        options={answers}
        value={options[question.option]}
        onChange={(answer) => onChangeOptions({ ...options, [question.option]: answer })}
      />
    </Card>
  );
}
