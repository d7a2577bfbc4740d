import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { type Database, openDatabase } from '@/db/database';
import { startJournalIndexing } from '@/db/journal/journalIndex';
import { reconcileImages } from '@/services/reconcileImages';
import { useServices } from '@/services/servicesContext';
import { hydratePersistedStores } from '@/store/persistedStore';
import { connectPreferencesStore } from '@/store/preferencesStore';
import { logError } from '@/utils/errorLog';

import { refetchTableQueries } from './useDatabase';

/** Loads the persisted stores, and opens and migrates the database. `refetch` retries. */
export function useStartup(): UseQueryResult<Database> {
  const { openSqliteConnection, imageStore } = useServices();
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: ['startup'],
    networkMode: 'always',
    retry: false,
    staleTime: 'static',
    async queryFn() {
      const [connection] = await Promise.all([openSqliteConnection(), hydratePersistedStores()]);
      const database = await openDatabase(connection);
      await connectPreferencesStore(database);
      database.subscribeToCommits((tableNames) => refetchTableQueries(queryClient, tableNames));
      startJournalIndexing(database);
      reconcileImages(database, imageStore).catch((error: unknown) =>
        logError('reconcileImages', error),
      );
      return database;
    },
  });
}
