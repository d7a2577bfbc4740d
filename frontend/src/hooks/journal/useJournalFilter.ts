import { useEffect, useEffectEvent, useState } from 'react';

import type { Category } from '@/constants/journal';
import { isEntryListed } from '@/db/journal/journalQueries';
import { useCreatedEntryStore } from '@/store/createdEntryStore';
import { logError } from '@/utils/errorLog';

import { useDatabase } from '../useDatabase';

interface JournalFilterState {
  filter: { searchQuery: string; category: Category | null };
  searchText: string;
  setSearchText(searchText: string): void;
  setCategory(category: Category | null): void;
  clearFilter(): void;
}

/** Holds the Journal tab's filter, and clears it if it would hide a newly created entry. */
export function useJournalFilter(isSearchOpen: boolean): JournalFilterState {
  const database = useDatabase();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<Category | null>(null);
  if (!isSearchOpen && searchText !== '') setSearchText('');
  const filter = { searchQuery: searchText.trim(), category };

  function clearFilter(): void {
    setSearchText('');
    setCategory(null);
  }

  const revealEntry = useEffectEvent(async (entryId: string) => {
    try {
      if (!(await isEntryListed(database, entryId, filter))) clearFilter();
    } catch (error) {
      logError('revealEntry', error);
    }
  });

  useEffect(
    () => useCreatedEntryStore.subscribe(({ entryId }) => entryId && revealEntry(entryId)),
    [],
  );

  return { filter, searchText, setSearchText, setCategory, clearFilter };
}
