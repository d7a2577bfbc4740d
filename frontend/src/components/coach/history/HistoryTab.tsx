import { type ReactElement, useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { useHistoryPages } from '@/hooks/coach/useHistory';
import { useTrainerOptions } from '@/hooks/coach/useTrainers';
import type { FocusCoverage } from '@/utils/coach/coverage';
import type { TaughtClass } from '@/utils/coach/records';
import { formatDay } from '@/utils/dateFormat';
import { prependAllOption } from '@/utils/options';

import { CoverageCard } from './CoverageCard';
import { TaughtClassCard } from './TaughtClassCard';
import { Banner } from '../../ui/Banner';
import { ChoiceChips } from '../../ui/ChoiceChips';
import { EmptyState } from '../../ui/EmptyState';
import { SearchField } from '../../ui/SearchField';
import { PagedSectionList } from '../shared/PagedSectionList';

function getMonthTitle({ date }: TaughtClass): string {
  return formatDay(date, 'monthYear');
}

export function HistoryTab({ onOpenSchedule }: { onOpenSchedule(): void }): ReactElement {
  const trainerOptions = useTrainerOptions();
  const [searchText, setSearchText] = useState('');
  const [trainerId, setTrainerId] = useState<string | null>(null);
  const [selectedCoverage, setSelectedCoverage] = useState<FocusCoverage | null>(null);
  const searchQuery = useDeferredValue(searchText.trim());
  const filter = { searchQuery, trainerId, focusSpellings: selectedCoverage?.spellings };
  const query = useHistoryPages(filter);

  function clearFilters(): void {
    setSearchText('');
    setTrainerId(null);
    setSelectedCoverage(null);
  }

  const header = (
    <View className="gap-2.5 pb-2.5">
      {trainerOptions.length > 0 && (
        <ChoiceChips
          label="Filter by trainer"
          layout="scroll"
          options={prependAllOption(trainerOptions)}
          value={trainerId}
          onChange={setTrainerId}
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
          searchQuery || trainerId || selectedCoverage ? (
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
