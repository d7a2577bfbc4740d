import { isEqual } from 'es-toolkit/predicate/isEqual';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  CATEGORY_COLORS,
  CATEGORY_LABELS,
  MEDAL_COLORS,
  SESSION_TYPE_LABELS,
} from '@/constants/journal';
import { formatClockTime, formatDay } from '@/utils/dateFormat';
import { getTimestampDay, getTimestampTime } from '@/utils/dates';
import { getEntryTitle, getNotesPreview, listEntryDetails } from '@/utils/journal/entryText';
import type { Excerpt } from '@/utils/journal/excerpt';
import type { JournalEntry } from '@/utils/journal/journalEntry';
import { listTechniqueBadges, sumEntryTechniques } from '@/utils/journal/techniqueCounts';
import { formatCount } from '@/utils/numberFormat';

import { EntryPhoto } from './EntryPhoto';
import { ExcerptText } from './ExcerptText';
import { openSession } from '../session/openSession';
import { Badge } from '../ui/Badge';
import { PressableCard } from '../ui/Card';
import { DayLabel } from '../ui/DayLabel';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const MAX_BADGE_COUNT = 3;

interface EntryCardProps {
  entry: JournalEntry;
  /** The text around a search match, which replaces the start of the notes. */
  excerpt?: Excerpt | null;
  /** Replaces the navigation, for an entry that is not saved. */
  onPress?(): void;
}

// Compares props by value, because a refetch replaces every entry whose index has changed.
export const EntryCard = memo(function EntryCard(props: EntryCardProps): ReactElement {
  const { entry, excerpt, onPress = () => openSession(entry.id) } = props;
  const day = getTimestampDay(entry.startedAt);
  const timeText = formatClockTime(getTimestampTime(entry.startedAt));
  const title = getEntryTitle(entry);
  const typeLabel = SESSION_TYPE_LABELS[entry.sessionType];
  const categoryLabel = CATEGORY_LABELS[entry.category];
  const details = listEntryDetails(entry);
  const notesText = excerpt?.text ?? getNotesPreview(entry.notes);
  const badges = listTechniqueBadges(sumEntryTechniques(entry));
  const labelParts = [
    `${categoryLabel} ${title}`,
    formatCount(entry.durationMin, 'minute'),
    `${formatDay(day, 'weekdayDayMonthLong')} ${timeText}`,
    ...details,
    notesText,
    ...badges.map(({ label }) => label),
  ];

  const card = (
    <PressableCard
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={onPress}
      contentClassName={`flex-row items-start gap-3 p-3 ${entry.imageKey ? 'min-h-32' : ''}`}
    >
      <DayLabel day={day} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="heading" numberOfLines={1} className="shrink">
            {title}
          </Text>
          <Badge label={categoryLabel} color={CATEGORY_COLORS[entry.category]} />
          <Text variant="number" className="ml-auto">
            {entry.medal ? (
              <Icon name="medal" size={18} color={MEDAL_COLORS[entry.medal]} />
            ) : (
              `${entry.durationMin}m`
            )}
          </Text>
        </View>
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {[title === typeLabel ? timeText : typeLabel, ...details].join(' · ')}
        </Text>
        {excerpt && <ExcerptText excerpt={excerpt} numberOfLines={2} />}
        {!excerpt && notesText !== '' && <Text numberOfLines={2}>{notesText}</Text>}
        {badges.length > 0 && (
          <View className="mt-1 flex-row flex-wrap items-center gap-1">
            {badges.slice(0, MAX_BADGE_COUNT).map(({ label, color }, index) => (
              // Index keys let a recycled row keep its views.
              <Badge key={index} label={label} color={color} />
            ))}
            {badges.length > MAX_BADGE_COUNT && (
              <Text variant="small" color="secondary">
                {`${badges.length - MAX_BADGE_COUNT} more`}
              </Text>
            )}
          </View>
        )}
      </View>
    </PressableCard>
  );
  if (entry.imageKey === null) return card;
  // A button cannot contain another, so the photo is a sibling that overlaps the card.
  return (
    <View>
      {card}
      <EntryPhoto imageKey={entry.imageKey} className="absolute bottom-3.5 left-2.5 h-11 w-11" />
    </View>
  );
}, isEqual);
