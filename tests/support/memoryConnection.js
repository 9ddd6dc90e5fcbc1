import initSqlJs from 'sql.js/dist/sql-wasm';

const sqlJsPromise = initSqlJs();

/** Returns the part of the expo-sqlite connection API that the app uses, on in-memory SQLite. */
export async function openMemoryConnection(fileBytes) {
  const { Database } = await sqlJsPromise;
  const sqlite = new Database(fileBytes);

  async function getAllAsync(sql, parameters = []) {
    const statement = sqlite.prepare(sql, parameters);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  return {
    getAllAsync,
    getFirstAsync: async (sql, parameters) => (await getAllAsync(sql, parameters))[0] ?? null,
    async execAsync(sql) {
      sqlite.exec(sql);
    },
    async runAsync(sql, parameters = []) {
      sqlite.run(sql, parameters);
      return { changes: sqlite.getRowsModified() };
    },
    async withTransactionAsync(task) {
      sqlite.exec('BEGIN');
      try {
        await task();
        sqlite.exec('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      }
    },
    /** Reopens the connection, which resets its pragmas. */
    exportFileBytes: () => sqlite.export(),
  };
}
