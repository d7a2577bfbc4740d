import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useUsedCategories } from '@/hooks/journal/useUsedCategories';
import { useToday } from '@/hooks/useToday';
import { formatDay } from '@/utils/dateFormat';

import { DraftBanner } from './DraftBanner';
import { FilteredJournal } from './FilteredJournal';
import { WeekCard } from './WeekCard';
import { StatsButton } from '../stats/StatsButton';
import { WorkingOnCard } from '../techniques/WorkingOnCard';
import { FloatingAddButton } from '../ui/FloatingAddButton';
import { IconButton } from '../ui/IconButton';
import { TabScreen } from '../ui/Screen';

export function JournalScreen(): ReactElement {
  const today = useToday();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const isJournalEmpty = useUsedCategories()?.length === 0;

  return (
    <TabScreen
      overline={formatDay(today, 'weekdayDayMonthLong')}
      title="Journal"
      actions={
        <>
          <IconButton
            icon={isSearchOpen ? 'close' : 'search'}
            label={isSearchOpen ? 'Close search' : 'Search journal'}
            onPress={() => setIsSearchOpen(!isSearchOpen)}
          />
          {!isJournalEmpty && (
            <IconButton
              icon="library"
              label="Techniques"
              onPress={() => router.navigate('/techniques')}
            />
          )}
          <StatsButton />
        </>
      }
    >
      <FilteredJournal isSearchOpen={isSearchOpen}>
        <DraftBanner />
        {!isJournalEmpty && !isSearchOpen && <WeekCard />}
        {!isSearchOpen && <WorkingOnCard />}
      </FilteredJournal>
      <FloatingAddButton label="Add session" onPress={() => router.navigate('/entry/new')} />
    </TabScreen>
  );
}
