import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CATEGORY_COLORS, CATEGORY_LABELS, MEDAL_COLORS, MEDAL_LABELS } from '@/constants/journal';
import type { ColorName } from '@/constants/theme';
import { useTechniqueKinds } from '@/hooks/journal/useTechniqueKinds';
import { formatEntryTimeRange, getEntryTitle } from '@/utils/journal/entryText';
import type { JournalEntry } from '@/utils/journal/journalEntry';
import { sumEntryTechniques } from '@/utils/journal/techniqueCounts';
import { pluralizeNoun } from '@/utils/numberFormat';

import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface SessionFigureProps {
  value: number;
  unit?: string;
  label: string;
  color?: ColorName;
}

/** Renders nothing for a `value` of 0. */
function SessionFigure({ value, unit, label, color }: SessionFigureProps): ReactElement | null {
  if (value === 0) return null;
  return (
    <View accessible className="max-w-[50%] grow">
      <Text variant="numberLarge" color={color}>
        {value}
        {unit}
      </Text>
      <Text variant="smallBold" color="secondary" className="uppercase">
        {label}
      </Text>
    </View>
  );
}

export function SessionSummary({ entry }: { entry: JournalEntry }): ReactElement {
  const { category, medal, rounds } = entry;
  const getKind = useTechniqueKinds();
  const submissions = sumEntryTechniques(entry).filter(
    ({ name }) => getKind(name) === 'submission',
  );
  const landedCount = sumBy(submissions, (submission) => submission.landedCount);
  const concededCount = sumBy(submissions, (submission) => submission.concededCount);
  const roundsLabel =
    entry.sessionType === 'competition'
      ? pluralizeNoun(rounds.length, 'Match', 'Matches')
      : pluralizeNoun(rounds.length, 'Round');

  return (
    <Card className="gap-2 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full flex-row items-center gap-2">
          <Text role="heading" aria-level={2} variant="title" className="shrink">
            {getEntryTitle(entry)}
          </Text>
          <Badge label={CATEGORY_LABELS[category]} color={CATEGORY_COLORS[category]} />
        </View>
        <Text variant="caption" color="secondary">
          {formatEntryTimeRange(entry)}
        </Text>
      </View>
      {medal && (
        <View className="flex-row items-center gap-2">
          <Icon name="medal" color={MEDAL_COLORS[medal]} />
          <Text variant="bodyBold" color={MEDAL_COLORS[medal]}>
            {MEDAL_LABELS[medal]} medal
          </Text>
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        <SessionFigure value={entry.durationMin} unit="m" label="Mat time" />
        <SessionFigure value={rounds.length} label={roundsLabel} color="highlight" />
        <SessionFigure
          value={landedCount}
          label={pluralizeNoun(landedCount, 'Sub')}
          color="brand"
        />
        <SessionFigure value={concededCount} label="Caught" color="destructive" />
      </View>
    </Card>
  );
}
