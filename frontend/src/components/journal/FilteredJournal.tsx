import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { CATEGORIES, type Category, CATEGORY_LABELS } from '@/constants/journal';
import type { JournalFilter } from '@/db/journal/journalFilter';
import { useJournalFilter } from '@/hooks/journal/useJournalFilter';
import { useUsedCategories } from '@/hooks/journal/useUsedCategories';
import { useJournalTotal } from '@/hooks/stats/useStats';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { formatCount } from '@/utils/numberFormat';
import { buildOptions, prependAllOption } from '@/utils/options';

import { EmptyJournal } from './EmptyJournal';
import { JournalList } from './JournalList';
import { ChoiceChips } from '../ui/ChoiceChips';
import { EmptyState } from '../ui/EmptyState';
import { SearchField } from '../ui/SearchField';
import { Text } from '../ui/Text';

// The total scans every entry, so one per keystroke would delay the next keystroke's first page.
const TOTAL_DEBOUNCE_MS = 150;

interface FilteredJournalProps {
  isSearchOpen: boolean;
  /** Shown above the filter chips. */
  children: ReactNode;
}

interface CategoryFilterProps {
  value: Category | null;
  onChange(category: Category | null): void;
}

const CategoryFilter = memo(function CategoryFilter(props: CategoryFilterProps): ReactNode {
  const usedCategories = useUsedCategories();
  // The selected category keeps its chip after its last entry is deleted.
  const categories = CATEGORIES.filter(
    (category) => category === props.value || usedCategories?.includes(category),
  );
  if (categories.length < 2) return null;
  const options = prependAllOption(buildOptions(categories, CATEGORY_LABELS));
  return <ChoiceChips label="Filter by category" layout="scroll" options={options} {...props} />;
});

function SearchTotal({ searchQuery, category }: JournalFilter): ReactElement {
  const debouncedQuery = useDebouncedValue(searchQuery, TOTAL_DEBOUNCE_MS);
  const { data: total } = useJournalTotal({ searchQuery: debouncedQuery, category });
  const isCurrent = total !== undefined && debouncedQuery === searchQuery;
  return (
    <Text role="status" variant="captionBold" className="min-h-[18px]">
      {isCurrent && formatCount(total.sessionCount, 'session') + (searchQuery ? ' found' : '')}
    </Text>
  );
}

/** The journal list with its search field and category filter. */
export function FilteredJournal({ isSearchOpen, children }: FilteredJournalProps): ReactElement {
  const { filter, searchText, setSearchText, setCategory, clearFilter } =
    useJournalFilter(isSearchOpen);
  return (
    <>
      {isSearchOpen && (
        <SearchField
          label="Notes, partners or techniques"
          value={searchText}
          onChangeText={setSearchText}
          autoFocus
        />
      )}
      <JournalList
        filter={filter}
        header={
          <View className="gap-2.5 pb-2.5">
            {children}
            <CategoryFilter value={filter.category} onChange={setCategory} />
            {isSearchOpen && <SearchTotal {...filter} />}
          </View>
        }
        emptyState={
          filter.searchQuery || filter.category ? (
            <EmptyState
              icon="search"
              title="No sessions match"
              action={{ label: 'Show all sessions', onPress: clearFilter }}
            />
          ) : (
            <EmptyJournal />
          )
        }
      />
    </>
  );
}
