import bundledMigrations from './migrations/migrations';
import { runInTransaction, type SqliteConnection } from './sqliteConnection';

const STATEMENT_SEPARATOR = '--> statement-breakpoint';

/** Applies each pending migration in its own transaction. `user_version` counts the applied ones. */
export async function applyMigrations(
  connection: SqliteConnection,
  migrations: string[] = Object.values(bundledMigrations.migrations),
): Promise<void> {
  const rows = await connection.executeStatement('PRAGMA user_version');
  let version = Number(rows[0]?.[0]);
  if (version > migrations.length) {
    throw new Error(`user_version ${version} exceeds the supported version ${migrations.length}`);
  }

  for (const migration of migrations.slice(version)) {
    version += 1;
    await runInTransaction(connection, async () => {
      for (const statement of migration.split(STATEMENT_SEPARATOR)) {
        await connection.executeStatement(statement);
      }
      await connection.executeStatement(`PRAGMA user_version = ${version}`);
    });
  }
}
