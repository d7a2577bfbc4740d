import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { MATCH_RESULT_COLORS, MATCH_RESULT_LABELS } from '@/constants/journal';
import type { EntryRound, JournalEntry } from '@/utils/journal/journalEntry';
import { listTechniqueBadges } from '@/utils/journal/techniqueCounts';

import { openPartner } from '../partners/openPartner';
import { openTechnique } from '../techniques/openTechnique';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

const LINK_CLASS_NAME = 'min-h-11 min-w-11 max-w-full justify-center active:opacity-50';

interface RoundProps {
  round: EntryRound;
  isMatch: boolean;
}

/** An opponent is not a training partner, and so has no page to open. */
function RoundPartner({ round: { partner }, isMatch }: RoundProps): ReactElement {
  if (partner && !isMatch) {
    return (
      <Pressable
        role="button"
        onPress={() => openPartner(partner)}
        className={`grow py-3 ${LINK_CLASS_NAME}`}
      >
        <Text variant="bodyBold">{partner}</Text>
      </Pressable>
    );
  }
  return (
    <Text
      variant="bodyBold"
      color={partner ? 'foreground' : 'secondary'}
      className="max-w-full grow py-3"
    >
      {partner || (isMatch ? 'Match' : 'Round')}
    </Text>
  );
}

export function SessionRounds({ entry }: { entry: JournalEntry }): ReactElement {
  const isCompetition = entry.sessionType === 'competition';
  return (
    <Card className="px-4 pb-1 pt-4">
      <SectionHeader title={isCompetition ? 'Matches' : 'Rounds'} />
      {entry.rounds.map((round, index) => (
        <View key={index} className={`flex-row gap-1 border-border ${index > 0 ? 'border-t' : ''}`}>
          <Text variant="number" color="secondary" className="min-w-4 py-3">
            {index + 1}
          </Text>
          <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-1.5">
            <RoundPartner round={round} isMatch={isCompetition} />
            {listTechniqueBadges(round.techniques).map(({ name, label, color }) => (
              <Pressable
                key={label}
                role="button"
                onPress={() => openTechnique(name)}
                className={LINK_CLASS_NAME}
              >
                <Badge label={label} color={color} />
              </Pressable>
            ))}
          </View>
          {round.result && (
            <Text
              variant="bodyBold"
              color={MATCH_RESULT_COLORS[round.result]}
              className="py-3 pl-1"
            >
              {MATCH_RESULT_LABELS[round.result]}
            </Text>
          )}
        </View>
      ))}
    </Card>
  );
}
