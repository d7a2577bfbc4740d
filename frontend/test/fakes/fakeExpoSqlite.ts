import initSqlJs from 'sql.js';

/** The statements that were prepared and not finalized, each of which leaks native memory. */
export const openStatements = new Set();

/** As in expo-sqlite, executing steps to the first row, and `getAllAsync` reads the rest. */
function wrapStatement(statement) {
  openStatements.add(statement);
  return {
    async executeForRawResultAsync(parameters) {
      statement.bind(parameters);
      const rows = statement.step() ? [statement.get()] : [];
      return {
        async getAllAsync() {
          while (rows.length > 0 && statement.step()) rows.push(statement.get());
          return rows;
        },
      };
    },
    async finalizeAsync() {
      openStatements.delete(statement);
      statement.free();
    },
  };
}

export async function openDatabaseAsync() {
  const { Database } = await initSqlJs();
  const sqlite = new Database();
  return {
    execAsync: async (sql) => void sqlite.exec(sql),
    prepareAsync: async (sql) => wrapStatement(sqlite.prepare(sql)),
  };
}
