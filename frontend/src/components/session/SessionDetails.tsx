import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import type { JournalEntry } from '@/utils/journal/journalEntry';
import { listEntryPartners } from '@/utils/journal/partners';
import { hasCounts, listTechniqueBadges } from '@/utils/journal/techniqueCounts';

import { SessionRounds } from './SessionRounds';
import { SessionSummary } from './SessionSummary';
import { EntryPhoto } from '../journal/EntryPhoto';
import { openPartner } from '../partners/openPartner';
import { LinkedText } from '../techniques/LinkedText';
import { openTechnique } from '../techniques/openTechnique';
import { Card } from '../ui/Card';
import { RaisedPressable } from '../ui/RaisedPressable';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

interface LinkSectionProps {
  title: string;
  links: { name: string; label?: string; color?: ColorName }[];
  onOpen(name: string): void;
}

function LinkSection({ title, links, onOpen }: LinkSectionProps): ReactElement | null {
  if (links.length === 0) return null;
  return (
    <View className="gap-2 pt-1">
      <SectionHeader title={title} />
      <View className="flex-row flex-wrap gap-1.5">
        {links.map(({ name, label = name, color }) => (
          <RaisedPressable
            key={label}
            variant="secondary"
            onPress={() => onOpen(name)}
            className="min-h-11 min-w-11 max-w-full"
            contentClassName="justify-center px-3 py-1"
          >
            <Text variant="captionBold" color={color}>
              {label}
            </Text>
          </RaisedPressable>
        ))}
      </View>
    </View>
  );
}

/** Everything that `entry` records. A section without data is hidden. */
export function SessionDetails({ entry }: { entry: JournalEntry }): ReactElement {
  const { notes, rounds, techniques, partner, imageKey } = entry;
  const hasRoundCounts = rounds.some((round) => round.techniques.length > 0);
  return (
    <>
      <SessionSummary entry={entry} />
      {notes !== '' && (
        <Card className="gap-2 p-4">
          <SectionHeader title="Notes" />
          <LinkedText variant="prose" text={notes} />
        </Card>
      )}
      {rounds.length > 0 && <SessionRounds entry={entry} />}
      <LinkSection
        title={hasRoundCounts ? 'Also counted' : 'Counted'}
        links={listTechniqueBadges(techniques.filter(hasCounts))}
        onOpen={openTechnique}
      />
      <LinkSection
        title="Drilled"
        links={techniques.filter((technique) => !hasCounts(technique))}
        onOpen={openTechnique}
      />
      <LinkSection
        title={rounds.some((round) => round.partner) ? 'Also trained with' : 'Trained with'}
        links={listEntryPartners(entry).filter(({ roundCount }) => roundCount === 0)}
        onOpen={openPartner}
      />
      {entry.sessionType === 'competition' && partner !== null && (
        <Text color="secondary">Against {partner}</Text>
      )}
      {imageKey !== null && <EntryPhoto imageKey={imageKey} className="aspect-[4/3] w-full" />}
    </>
  );
}
