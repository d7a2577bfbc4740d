import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { COLORS } from '@/constants/theme';
import { type FocusTechnique, RECENT_WEEK_COUNT } from '@/db/techniques/techniqueQueries';
import { useFocusTechniques } from '@/hooks/techniques/useTechniques';
import { formatCount } from '@/utils/numberFormat';

import { openTechnique } from './openTechnique';
import { ExcerptText } from '../journal/ExcerptText';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const MAX_LINE_COUNT = 3;
const CARD_STYLE = { borderColor: `${COLORS.brandBorder}80` };

function FocusRow({ name, notes, excerpt, recentSessionCount }: FocusTechnique): ReactElement {
  return (
    <Pressable
      role="button"
      className="min-h-11 justify-center gap-0.5 active:opacity-50"
      onPress={() => openTechnique(name)}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="heading" numberOfLines={2} className="shrink">
          {name}
        </Text>
        <Text variant="caption" color="secondary">
          {formatCount(recentSessionCount, 'session')} in {RECENT_WEEK_COUNT} weeks
        </Text>
      </View>
      {notes !== '' && <Text numberOfLines={MAX_LINE_COUNT}>{notes}</Text>}
      {excerpt && <ExcerptText excerpt={excerpt} numberOfLines={MAX_LINE_COUNT} />}
    </Pressable>
  );
}

/** The techniques marked "Working on". Renders nothing without any. */
export function WorkingOnCard(): ReactElement | null {
  const { data: techniques = [] } = useFocusTechniques();
  if (techniques.length === 0) return null;

  return (
    <Card className="gap-1 px-4 py-3" style={CARD_STYLE}>
      <Text role="heading" aria-level={2} variant="label" color="brand">
        Working on
      </Text>
      <View className="gap-2.5">
        {techniques.map((technique) => (
          <FocusRow key={technique.id} {...technique} />
        ))}
      </View>
    </Card>
  );
}
