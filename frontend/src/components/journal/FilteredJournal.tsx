import { router } from 'expo-router';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { CATEGORIES, type Category, CATEGORY_LABELS } from '@/constants/journal';
import { useJournalFilter } from '@/hooks/journal/useJournalFilter';
import { useUsedCategories } from '@/hooks/journal/useUsedCategories';
import { buildOptions, prependAllOption } from '@/utils/options';

import { JournalList } from './JournalList';
import { Button } from '../ui/Button';
import { ChoiceChips } from '../ui/ChoiceChips';
import { EmptyState } from '../ui/EmptyState';
import { SearchField } from '../ui/SearchField';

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

function EmptyJournal(): ReactElement {
  return (
    <EmptyState
      icon="book"
      title="No sessions yet"
      description="Log a class, a roll or an open mat, and watch the hours add up."
      action={{ label: 'Log a session', onPress: () => router.navigate('/entry/new') }}
    >
      <Button
        isCompact
        variant="secondary"
        label="Import history"
        onPress={() => router.navigate('/import')}
      />
    </EmptyState>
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
