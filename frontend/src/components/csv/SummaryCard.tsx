import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CATEGORIES, CATEGORY_COLORS, CATEGORY_LABELS } from '@/constants/journal';
import type { ColorName } from '@/constants/theme';
import { getEntryDayRange } from '@/utils/csv/importSummary';
import { formatDay } from '@/utils/dateFormat';
import type { DayRange } from '@/utils/dates';
import type { JournalEntry } from '@/utils/journal/journalEntry';
import { formatMinutes, formatNumber } from '@/utils/numberFormat';

import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface MetricProps {
  label: string;
  valueText: string;
  color: ColorName;
}

function Metric({ label, valueText, color }: MetricProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${valueText}`} className="grow">
      <Text variant="label" color="secondary">
        {label}
      </Text>
      <Text variant="numberLarge" color={color}>
        {valueText}
      </Text>
    </View>
  );
}

/** Formats both days with their year, so that a misparsed year is visible. */
function formatFullDayRange({ startDay, endDay }: DayRange): string {
  return [...new Set([startDay, endDay])].map((day) => formatDay(day, 'dayMonthYear')).join(' – ');
}

export function SummaryCard({ entries }: { entries: JournalEntry[] }): ReactElement {
  const totalMinutes = sumBy(entries, ({ durationMin }) => durationMin);
  const dayRange = getEntryDayRange(entries);
  const categoryTotals = CATEGORIES.map((category) => ({
    category,
    sessionCount: entries.filter((entry) => entry.category === category).length,
  })).filter(({ sessionCount }) => sessionCount > 0);
  return (
    <Card>
      <View className="flex-row flex-wrap gap-x-4 gap-y-2">
        <Metric label="New sessions" valueText={formatNumber(entries.length)} color="brand" />
        <Metric label="Mat time" valueText={formatMinutes(totalMinutes)} color="orange" />
      </View>
      {dayRange && (
        <View className="flex-row items-center gap-2">
          <Icon name="calendar-outline" size={18} color="secondary" />
          <Text className="flex-1">{formatFullDayRange(dayRange)}</Text>
        </View>
      )}
      <View className="flex-row flex-wrap gap-1.5">
        {categoryTotals.map((total) => (
          <Badge
            key={total.category}
            label={`${formatNumber(total.sessionCount)} ${CATEGORY_LABELS[total.category]}`}
            color={CATEGORY_COLORS[total.category]}
          />
        ))}
      </View>
    </Card>
  );
}
