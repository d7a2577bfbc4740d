import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { TECHNIQUE_KIND_LABELS, type TechniqueKind } from '@/constants/techniques';
import type { TechniqueSummary } from '@/db/techniques/techniqueQueries';
import type { Day } from '@/utils/dates';
import { formatCount } from '@/utils/numberFormat';
import { formatLastTrained } from '@/utils/techniques/library';
import { findCatalogueTechnique, isCountableKind } from '@/utils/techniques/names';

import { KeyDetailsCard } from './KeyDetailsCard';
import { TaughtLessons } from './TaughtLessons';
import { TechniqueFigures } from './TechniqueFigures';
import { SavedVideos } from '../playlists/SavedVideos';
import { Badge } from '../ui/Badge';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

/** Null for the kinds that nobody defends against. */
const DEFENCE_LABELS: Record<TechniqueKind, string | null> = {
  submission: 'Defences',
  takedown: 'Defences',
  pass: 'Defences',
  sweep: 'Counters',
  position: 'Counters',
  control: 'Counters',
  escape: null,
  concept: null,
};

function TechniqueActions({ name, kind }: { name: string; kind: TechniqueKind }): ReactElement {
  const defenceLabel = DEFENCE_LABELS[kind];
  const params = { technique: name };
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Chip
        isDense
        className="grow"
        icon="play-circle"
        label="Videos"
        onPress={() => router.push({ pathname: '/videos', params })}
      />
      {defenceLabel !== null && (
        <Chip
          isDense
          className="grow"
          icon="shield"
          label={defenceLabel}
          onPress={() =>
            router.push({ pathname: '/videos', params: { ...params, intent: 'defences' } })
          }
        />
      )}
      {isCountableKind(kind) && (
        <Chip
          isDense
          className="grow"
          icon="trophy"
          label="Challenge"
          onPress={() => router.navigate({ pathname: '/challenges/new', params })}
        />
      )}
    </View>
  );
}

interface TechniqueOverviewProps {
  summary: TechniqueSummary;
  today: Day;
}

/** The list header of `TechniqueScreen`. */
export const TechniqueOverview = memo(function TechniqueOverview({
  summary,
  today,
}: TechniqueOverviewProps): ReactElement {
  const { note, kind, span, sessionCount } = summary;
  const aliasText = findCatalogueTechnique(note.name)?.aliases.join(' · ') ?? 'Your own technique';

  return (
    <View className="gap-2.5 pb-2.5">
      <View className="flex-row items-center gap-2">
        <Badge label={TECHNIQUE_KIND_LABELS[kind]} color="purple" />
        <View className="flex-1">
          <Text variant="caption">{formatLastTrained(span?.endDay ?? null, today)}</Text>
          {aliasText !== '' && (
            <Text variant="caption" color="secondary" numberOfLines={1}>
              {aliasText}
            </Text>
          )}
        </View>
      </View>
      {span && <TechniqueFigures summary={summary} span={span} today={today} />}
      <KeyDetailsCard note={note} />
      <SavedVideos techniqueName={note.name} />
      <TechniqueActions name={note.name} kind={kind} />
      <TaughtLessons techniqueName={note.name} today={today} />
      {span ? (
        <SectionHeader title="From your journal">
          <Text variant="caption" color="secondary">
            {formatCount(sessionCount, 'session')}
          </Text>
        </SectionHeader>
      ) : (
        <EmptyState
          icon="book"
          title="Not in your journal yet"
          description="Name it in a session’s notes, and what you write gathers here."
        />
      )}
    </View>
  );
});
