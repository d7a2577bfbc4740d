export type SqliteValue = string | number | null;

export interface SqliteConnection {
  /** Runs one statement and returns its rows, each as an array of column values. */
  executeStatement(sql: string, parameters?: SqliteValue[]): Promise<SqliteValue[][]>;
}

/** Runs `task` between BEGIN and COMMIT, and rolls back if it fails. */
export async function runInTransaction<Result>(
  connection: SqliteConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.executeStatement('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.executeStatement('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk; ROLLBACK then fails.
    await connection.executeStatement('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
