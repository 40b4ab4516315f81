import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

/** An in-memory SQLite database behind the app's `DatabaseFile` interface, with fault injection. */
export async function createTestDatabaseFile() {
  const { Database } = await initSqlJs();
  let database = new Database();

  function queryRows(sql, parameters = []) {
    const statement = database.prepare(sql, parameters);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  }

  const file = {
    /** Awaited before each statement of the app. Replace it to delay, record or fail statements. */
    beforeStatement: async (_sql) => {},
    /** Runs `sql` synchronously, bypassing `beforeStatement`. */
    queryRows,
    execute: (sql) => database.exec(sql),
    /** Makes every commit fail until `freeDisk` is called. */
    fillDisk() {
      file.beforeStatement = async (sql) => {
        if (sql === 'COMMIT') throw new Error('database or disk is full');
      };
    },
    freeDisk() {
      file.beforeStatement = async () => {};
    },
    open: async () => ({
      async execAsync(sql) {
        await file.beforeStatement(sql);
        database.exec(sql);
      },
      async runAsync(sql, parameters) {
        await file.beforeStatement(sql);
        database.run(sql, parameters);
        return { changes: database.getRowsModified() };
      },
      async getAllAsync(sql, parameters) {
        await file.beforeStatement(sql);
        return queryRows(sql, parameters);
      },
      // The data outlives the connection, as a file does.
      async closeAsync() {},
    }),
    async delete() {
      database = new Database();
    },
  };
  return file;
}
