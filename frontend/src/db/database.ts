import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { createMutex } from '@/utils/mutex';

import { applyMigrations } from './applyMigrations';
import { runInTransaction, type SqliteConnection } from './sqliteConnection';

/** Either the database or an open transaction. */
export type Reader = Pick<SqliteRemoteDatabase, 'select'>;

export type Transaction = Pick<
  SqliteRemoteDatabase,
  'select' | 'insert' | 'update' | 'delete' | 'run'
>;

/** A `local` write is a change to upload. A `sync` write stores the result of a sync. */
type WriteOrigin = 'local' | 'sync';

type CommitListener = (changedTableNames: ReadonlySet<string>, origin: WriteOrigin) => void;

export interface Database extends Reader {
  /**
   * The only way to write. Other statements wait until it ends, so `task` must use its
   * `transaction` argument: awaiting the database itself there would deadlock.
   */
  runTransaction<Result>(
    task: (transaction: Transaction) => Promise<Result>,
    origin?: WriteOrigin,
  ): Promise<Result>;
  /** Like `runTransaction`, for one of many batches. Call `notifyListeners` after the last. */
  runSilentTransaction<Result>(
    task: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result>;
  notifyListeners: CommitListener;
  /** Returns a reader that calls `onTableRead` for each table that a statement reads. */
  createObservedReader(onTableRead: (tableName: string) => void): Reader;
  /** Calls `listener` after each transaction that wrote to a table. Returns the unsubscribe. */
  subscribeToCommits(listener: CommitListener): () => void;
}

const WRITTEN_TABLE_PATTERN = /^\s*(?:insert into|update|delete from) "(\w+)"/i;
const READ_TABLE_PATTERN = /\b(?:from|join) "(\w+)"/gi;

function createOrm(executeStatement: SqliteConnection['executeStatement']): SqliteRemoteDatabase {
  return drizzle(async (sql, parameters) => ({ rows: await executeStatement(sql, parameters) }));
}

export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  await applyMigrations(connection);

  // On one connection, an unrelated statement would otherwise join an open transaction.
  const runExclusive = createMutex();
  const listeners = new Set<CommitListener>();
  const executeRead: SqliteConnection['executeStatement'] = (sql, parameters) =>
    runExclusive(() => connection.executeStatement(sql, parameters));
  const reader = createOrm(executeRead);
  const notifyListeners: CommitListener = (tableNames, origin) =>
    listeners.forEach((listener) => listener(tableNames, origin));

  return {
    select: reader.select.bind(reader),

    createObservedReader: (onTableRead) =>
      createOrm((sql, parameters) => {
        for (const [, tableName = ''] of sql.matchAll(READ_TABLE_PATTERN)) onTableRead(tableName);
        return executeRead(sql, parameters);
      }),

    async runTransaction(task, origin = 'local') {
      const changedTableNames = new Set<string>();
      const transaction = createOrm((sql, parameters) => {
        const tableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
        if (tableName) changedTableNames.add(tableName);
        return connection.executeStatement(sql, parameters);
      });
      const result = await runExclusive(() =>
        runInTransaction(connection, () => task(transaction)),
      );
      if (changedTableNames.size > 0) notifyListeners(changedTableNames, origin);
      return result;
    },

    runSilentTransaction(task) {
      const transaction = createOrm((sql, parameters) =>
        connection.executeStatement(sql, parameters),
      );
      return runExclusive(() => runInTransaction(connection, () => task(transaction)));
    },

    notifyListeners,

    subscribeToCommits(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
