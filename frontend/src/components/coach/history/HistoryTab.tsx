import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { HistoryTrainer } from '@/db/coach/historyQueries';
import { useHistoryPages, useHistoryTrainers } from '@/hooks/coach/useHistory';
import type { FocusCoverage } from '@/utils/coach/coverage';
import type { TaughtClass } from '@/utils/coach/records';
import { formatDay } from '@/utils/dateFormat';
import { type Option, prependAllOption } from '@/utils/options';

import { CoverageCard } from './CoverageCard';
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
  const label = trainer.id === null ? `${trainer.name} (former)` : trainer.name;
  return { value: getTrainerKey(trainer), label };
}

export function HistoryTab({ onOpenSchedule }: { onOpenSchedule(): void }): ReactElement {
  const { data: trainers = [] } = useHistoryTrainers();
  const [searchText, setSearchText] = useState('');
  const [trainerKey, setTrainerKey] = useState<string | null>(null);
  const [selectedCoverage, setSelectedCoverage] = useState<FocusCoverage | null>(null);
  const searchQuery = searchText.trim();
  const trainer = trainers.find((candidate) => getTrainerKey(candidate) === trainerKey);
  const filter = { searchQuery, trainer, focusSpellings: selectedCoverage?.spellings };
  const query = useHistoryPages(filter);

  function clearFilters(): void {
    setSearchText('');
    setTrainerKey(null);
    setSelectedCoverage(null);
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
      {selectedCoverage && (
        <Banner
          icon="funnel-outline"
          color="purple"
          message={`Focus: ${selectedCoverage.focus}`}
          action={{ label: 'Clear', onPress: () => setSelectedCoverage(null) }}
        />
      )}
      {!query.isError && <CoverageCard filter={filter} onSelect={setSelectedCoverage} />}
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
          searchQuery || trainer || selectedCoverage ? (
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
