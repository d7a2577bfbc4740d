import { isEqual } from 'es-toolkit/predicate/isEqual';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { CATEGORY_COLORS, CATEGORY_LABELS, SESSION_TYPE_LABELS } from '@/constants/journal';
import { formatClockTime, formatDay } from '@/utils/dateFormat';
import { getTimestampDay, getTimestampTime } from '@/utils/dates';
import type { JournalEntry } from '@/utils/journal/journalEntry';
import { formatCount } from '@/utils/numberFormat';

import { EntryPhoto } from './EntryPhoto';
import { Badge } from '../ui/Badge';
import { PressableCard } from '../ui/Card';
import { DayLabel } from '../ui/DayLabel';
import { Text } from '../ui/Text';

const MAX_EXCERPT_LENGTH = 120;

interface EntryCardProps {
  entry: JournalEntry;
  /** Replaces the navigation, for an entry that is not saved. */
  onPress?(): void;
}

function getExcerpt({ notes, techniques }: JournalEntry): string {
  const text = notes || techniques.map(({ name }) => name).join(', ');
  return text.slice(0, MAX_EXCERPT_LENGTH).replace(/\s+/g, ' ');
}

// Compares props by value, because a refetch replaces every entry whose index has changed.
export const EntryCard = memo(function EntryCard({ entry, onPress }: EntryCardProps): ReactElement {
  const day = getTimestampDay(entry.startedAt);
  const timeText = formatClockTime(getTimestampTime(entry.startedAt));
  const typeLabel = SESSION_TYPE_LABELS[entry.sessionType];
  const categoryLabel = CATEGORY_LABELS[entry.category];
  const excerpt = getExcerpt(entry);
  const labelParts = [
    `${categoryLabel} ${typeLabel}`,
    formatCount(entry.durationMin, 'minute'),
    `${formatDay(day, 'weekdayDayMonthLong')} ${timeText}`,
    entry.partner,
    excerpt,
  ];

  return (
    <View className="justify-center">
      <PressableCard
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={
          onPress ?? (() => router.navigate({ pathname: '/entry/[id]', params: { id: entry.id } }))
        }
        className="min-h-[88px]"
        contentClassName={`flex-row items-center gap-3 py-2.5 pl-3 ${entry.imageKey ? 'pr-20' : 'pr-3'}`}
      >
        <DayLabel day={day} />
        <View className="flex-1">
          <View className="flex-row gap-2">
            <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
              <Text variant="heading">{typeLabel}</Text>
              <Badge label={categoryLabel} color={CATEGORY_COLORS[entry.category]} />
            </View>
            <Text variant="number">{entry.durationMin}m</Text>
          </View>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {entry.partner ? `${timeText} · ${entry.partner}` : timeText}
          </Text>
          {excerpt !== '' && <Text numberOfLines={1}>{excerpt}</Text>}
        </View>
      </PressableCard>
      {entry.imageKey !== null && (
        <EntryPhoto imageKey={entry.imageKey} className="absolute right-3.5 top-3.5 h-14 w-14" />
      )}
    </View>
  );
}, isEqual);
