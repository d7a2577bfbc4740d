import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { CATEGORIES, type Category, CATEGORY_LABELS } from '@/constants/journal';
import { useIsJournalEmpty } from '@/hooks/journal/useIsJournalEmpty';
import { useToday } from '@/hooks/useToday';
import { formatDay } from '@/utils/dateFormat';
import { buildOptions, prependAllOption } from '@/utils/options';

import { DraftBanner } from './DraftBanner';
import { EmptyJournal } from './EmptyJournal';
import { JournalList } from './JournalList';
import { WeekCard } from './WeekCard';
import { StatsButton } from '../stats/StatsButton';
import { ChoiceChips } from '../ui/ChoiceChips';
import { EmptyState } from '../ui/EmptyState';
import { FloatingAddButton } from '../ui/FloatingAddButton';
import { IconButton } from '../ui/IconButton';
import { TabScreen } from '../ui/Screen';
import { SearchField } from '../ui/SearchField';

const CATEGORY_OPTIONS = prependAllOption(buildOptions(CATEGORIES, CATEGORY_LABELS));

export function JournalScreen(): ReactElement {
  const today = useToday();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<Category | null>(null);
  const searchQuery = searchText.trim();
  const isJournalEmpty = useIsJournalEmpty();

  function toggleSearch(): void {
    setIsSearchOpen(!isSearchOpen);
    setSearchText('');
  }

  function clearFilters(): void {
    setSearchText('');
    setCategory(null);
  }

  return (
    <TabScreen
      overline={formatDay(today, 'weekdayDayMonthLong')}
      title="Journal"
      actions={
        <>
          <IconButton
            icon={isSearchOpen ? 'close' : 'search'}
            label={isSearchOpen ? 'Close search' : 'Search journal'}
            onPress={toggleSearch}
          />
          <StatsButton />
        </>
      }
    >
      {isSearchOpen && (
        <SearchField
          label="Notes, partners or techniques"
          value={searchText}
          onChangeText={setSearchText}
          autoFocus
        />
      )}
      <JournalList
        filter={{ searchQuery, category }}
        header={
          <View className="gap-2.5 pb-2.5">
            <DraftBanner />
            {!isJournalEmpty && !isSearchOpen && <WeekCard />}
            {!isJournalEmpty && (
              <ChoiceChips
                label="Filter by category"
                layout="scroll"
                options={CATEGORY_OPTIONS}
                value={category}
                onChange={setCategory}
              />
            )}
          </View>
        }
        emptyState={
          searchQuery || category ? (
            <EmptyState
              icon="search"
              title="No sessions match"
              action={{ label: 'Show all sessions', onPress: clearFilters }}
            />
          ) : (
            <EmptyJournal />
          )
        }
      />
      <FloatingAddButton label="Add session" onPress={() => router.navigate('/entry/new')} />
    </TabScreen>
  );
}
