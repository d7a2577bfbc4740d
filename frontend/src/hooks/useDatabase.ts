import {
  keepPreviousData,
  type QueryClient,
  type QueryKey,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';
import { createContext, use } from 'react';

import type { Database, Reader, Transaction } from '@/db/database';
import { showErrorToast } from '@/store/toastStore';
import { getRetryAdvice } from '@/utils/account/storageErrors';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { tableNames?: string[] };
  }
}

export interface DatabaseQueryOptions<Data> {
  queryKey: QueryKey;
  /** Every table that `queryFn` reads, so that a commit to it refetches. `[]` never refetches. */
  tables: Table[];
  queryFn(reader: Reader): Promise<Data>;
  enabled?: boolean;
  /** Shows the previous key's data while a new key loads. */
  keepsPreviousData?: boolean;
}

interface DatabaseQueryDefaults {
  meta: { tableNames: string[] };
  networkMode: 'always';
  retry: false;
  staleTime: number;
}

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  const database = use(DatabaseContext);
  if (!database) throw new Error('useDatabase requires a DatabaseContext ancestor');
  return database;
}

/** Options of every query on SQLite: it runs offline and stays fresh until `tables` change. */
export function getDatabaseQueryDefaults(tables: Table[]): DatabaseQueryDefaults {
  return {
    meta: { tableNames: tables.map((table) => getTableName(table)) },
    networkMode: 'always',
    retry: false,
    staleTime: Infinity,
  };
}

export async function refetchTableQueries(
  queryClient: QueryClient,
  tableNames: ReadonlySet<string>,
): Promise<void> {
  const predicate = ({ meta }: { meta?: { tableNames?: string[] } }): boolean =>
    meta?.tableNames?.some((name) => tableNames.has(name)) ?? false;
  // An unobserved result is dropped, so that no screen opens on outdated rows.
  queryClient.removeQueries({
    predicate: (query) => predicate(query) && query.getObserversCount() === 0,
  });
  // Invalidation alone would reuse a first fetch that started before the commit.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}

/** Reports a read of a table that `tables` omits with `console.error`, which fails a screen test. */
function createCheckedReader(database: Database, tables: Table[]): Reader {
  if (tables.length === 0) return database;
  const tableNames = tables.map((table) => getTableName(table));
  return database.createObservedReader((tableName) => {
    if (tableNames.includes(tableName)) return;
    console.error(`queryFn reads ${tableName}, but tables lists only ${tableNames.join(', ')}`);
  });
}

export function buildDatabaseQueryOptions<Data>(
  database: Database,
  options: DatabaseQueryOptions<Data>,
): UseQueryOptions<Data> {
  return {
    ...getDatabaseQueryDefaults(options.tables),
    queryKey: options.queryKey,
    queryFn: () => options.queryFn(createCheckedReader(database, options.tables)),
    enabled: options.enabled,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
  };
}

export function useDatabaseQuery<Data>(options: DatabaseQueryOptions<Data>): UseQueryResult<Data> {
  return useQuery(buildDatabaseQueryOptions(useDatabase(), options));
}

/** Runs `write` in one transaction. Unless `onError` is given, a failure shows an error toast. */
export function useDatabaseMutation<Variables = void, Result = void>(
  write: (transaction: Transaction, variables: Variables) => Promise<Result>,
  callbacks: Pick<UseMutationOptions<Result, Error, Variables>, 'onSuccess' | 'onError'> = {},
): UseMutationResult<Result, Error, Variables> {
  const database = useDatabase();
  return useMutation({
    networkMode: 'always',
    mutationFn: (variables) =>
      database.runTransaction((transaction) => write(transaction, variables)),
    onError(error) {
      showErrorToast(`Couldn’t save that. ${getRetryAdvice(error)}`);
    },
    ...callbacks,
  });
}
