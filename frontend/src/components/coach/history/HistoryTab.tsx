import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { HistoryTrainer } from '@/db/coach/historyQueries';
import { useHistoryPages, useHistoryTrainers } from '@/hooks/coach/useHistory';
import type { TaughtClass } from '@/utils/coach/records';
import { formatDay } from '@/utils/dateFormat';
import { type Option, prependAllOption } from '@/utils/options';

import { CoverageCard, UntaughtPositionsCard } from './CoverageCard';
import { TaughtClassCard } from './TaughtClassCard';
import { Banner } from '../../ui/Banner';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { EmptyState } from '../../ui/EmptyState';
import { SearchField } from '../../ui/SearchField';
import { PagedSectionList } from '../common/PagedSectionList';

function getMonthTitle({ date }: TaughtClass): string {
  return formatDay(date, 'monthYear');
}

function getTrainerKey({ id, name }: HistoryTrainer): string {
  return id ?? name;
}

function buildTrainerOption(trainer: HistoryTrainer): Option<string> {
  return { value: getTrainerKey(trainer), label: trainer.label };
}

export function HistoryTab({ onOpenSchedule }: { onOpenSchedule(): void }): ReactElement {
  const { data: trainers = [] } = useHistoryTrainers();
  const [searchText, setSearchText] = useState('');
  const [trainerKey, setTrainerKey] = useState<string | null>(null);
  const [technique, setTechnique] = useState<string>();
  const searchQuery = searchText.trim();
  const trainer = trainers.find((candidate) => getTrainerKey(candidate) === trainerKey);
  const filter = { searchQuery, trainer, technique };
  const isFiltered = Boolean(searchQuery || trainer || technique);
  const query = useHistoryPages(filter);

  function clearFilters(): void {
    setSearchText('');
    setTrainerKey(null);
    setTechnique(undefined);
  }

  const header = (
    <View className="gap-2.5 pb-2.5">
      {trainers.length > 0 && (
        <ChoiceChips
          label="Filter by trainer"
          layout="scroll"
          options={prependAllOption(trainers.map(buildTrainerOption))}
          value={trainer ? trainerKey : null}
          onChange={setTrainerKey}
        />
      )}
      {technique !== undefined && (
        <Banner
          icon="funnel-outline"
          color="purple"
          message={`Lessons on ${technique}`}
          action={{ label: 'Clear', onPress: () => setTechnique(undefined) }}
        />
      )}
      {!query.isError && (
        <CoverageCard filter={filter} onSelect={({ name }) => setTechnique(name)} />
      )}
      {!isFiltered && <UntaughtPositionsCard filter={filter} />}
    </View>
  );

  return (
    <>
      <SearchField label="Search history" value={searchText} onChangeText={setSearchText} />
      <PagedSectionList
        query={query}
        getSectionTitle={getMonthTitle}
        renderRow={(record) => <TaughtClassCard record={record} />}
        scrollResetKey={JSON.stringify(filter)}
        header={header}
        errorTitle="Couldn’t load your history"
        emptyState={
          isFiltered ? (
            <EmptyState
              icon="search"
              title="No classes match"
              action={{ label: 'Show all classes', onPress: clearFilters }}
            />
          ) : (
            <EmptyState
              icon="time"
              title="Nothing taught yet"
              description="Mark a class taught, and it stays on record here."
              action={{ label: 'Open schedule', onPress: onOpenSchedule }}
            />
          )
        }
      />
    </>
  );
}
