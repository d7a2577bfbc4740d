import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { CATEGORY_LABELS } from '@/constants/journal';
import { formatShortDay } from '@/utils/dateFormat';
import { type Day, getTimestampDay } from '@/utils/dates';
import { getEntryTitle, getNotesPreview } from '@/utils/journal/entryText';
import { findTechniqueExcerpt } from '@/utils/journal/excerpt';
import type { JournalEntry } from '@/utils/journal/journalEntry';
import { listEntryPartners } from '@/utils/journal/partners';
import { findTechnique, hasCounts, sumEntryTechniques } from '@/utils/journal/techniqueCounts';

import { ExcerptText } from '../journal/ExcerptText';
import { openSession } from '../session/openSession';
import { Badge } from '../ui/Badge';
import { PressableCard } from '../ui/Card';
import { Text } from '../ui/Text';

interface ExcerptCardProps {
  entry: JournalEntry;
  techniqueName: string;
  customNames: string[] | undefined;
  today: Day;
}

/** Names the partners of the rounds that log the technique, else all partners, else the session. */
function describeSession(entry: JournalEntry, techniqueName: string): string {
  const rounds = entry.rounds.filter(({ techniques }) => findTechnique(techniques, techniqueName));
  const partners = listEntryPartners(rounds[0] ? { ...entry, partner: null, rounds } : entry);
  return partners.map(({ name }) => name).join(', ') || getEntryTitle(entry);
}

/** The notes excerpt and the counts of one technique in one entry. */
export const ExcerptCard = memo(function ExcerptCard(props: ExcerptCardProps): ReactElement {
  const { entry, techniqueName, customNames, today } = props;
  const excerpt = findTechniqueExcerpt(entry.notes, techniqueName, customNames);
  const technique = findTechnique(sumEntryTechniques(entry), techniqueName);
  const { landedCount = 0, concededCount = 0 } = technique ?? {};
  const heading = [
    formatShortDay(getTimestampDay(entry.startedAt), today),
    CATEGORY_LABELS[entry.category],
    describeSession(entry, techniqueName),
  ].join(' · ');
  const labelParts = [
    heading,
    landedCount > 0 && `landed ${landedCount}`,
    concededCount > 0 && `conceded ${concededCount}`,
    excerpt?.text,
  ];

  return (
    <PressableCard
      aria-label={labelParts.filter(Boolean).join(', ')}
      contentClassName="gap-1 px-3.5 py-3"
      onPress={() => openSession(entry.id)}
    >
      <View className="flex-row items-center gap-1.5">
        <Text variant="caption" color="secondary" numberOfLines={1} className="flex-1">
          {heading}
        </Text>
        {landedCount > 0 && <Badge label={`+${landedCount}`} color="brand" />}
        {concededCount > 0 && <Badge label={`−${concededCount}`} color="destructive" />}
        {technique && !hasCounts(technique) && <Badge label="Drilled" color="gray" />}
      </View>
      {excerpt && <ExcerptText excerpt={excerpt} />}
      {!excerpt && entry.notes !== '' && (
        <Text color="secondary" numberOfLines={1}>
          {getNotesPreview(entry.notes)}
        </Text>
      )}
    </PressableCard>
  );
});
