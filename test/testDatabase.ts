import attempt from 'lodash/attempt';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

function selectRows(database, sql, parameters = []) {
  const statement = database.prepare(sql, parameters);
  try {
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

/** In-memory SQLite databases behind the app's `DatabaseFile` interface, with fault injection. */
export async function createTestDatabaseFile() {
  const { Database } = await initSqlJs();
  const databases = [new Database(), new Database()];

  function getActiveDatabase() {
    const [first, second] = databases.map(
      (database) => selectRows(database, 'PRAGMA application_id')[0].application_id,
    );
    return databases[second > first ? 1 : 0];
  }

  const file = {
    /** Awaited before each statement of the app. Replace it to delay, record or fail statements. */
    beforeStatement: async (_sql) => {},
    /** Runs `sql` synchronously on the user's database, bypassing `beforeStatement`. */
    queryRows: (sql, parameters = []) => selectRows(getActiveDatabase(), sql, parameters),
    execute: (sql) => getActiveDatabase().exec(sql),
    /** Returns the names of the tables in the file that is not the user's database. */
    listSpareTables: () =>
      selectRows(
        databases.find((database) => database !== getActiveDatabase()),
        'SELECT name FROM sqlite_schema',
      ),
    /** Makes every commit fail until `freeDisk` is called. */
    fillDisk() {
      file.beforeStatement = async (sql) => {
        if (sql === 'COMMIT') throw new Error('database or disk is full');
      };
    },
    freeDisk() {
      file.beforeStatement = async () => {};
    },
    /** Does what the end of a process does: rolls back open transactions and drops attachments. */
    killConnections() {
      for (const database of databases) {
        for (const sql of ['ROLLBACK', 'DETACH incoming']) attempt(() => database.exec(sql));
      }
    },
    open: async (slot) => ({
      async execAsync(sql) {
        await file.beforeStatement(sql);
        databases[slot].exec(sql);
      },
      async runAsync(sql, parameters) {
        await file.beforeStatement(sql);
        databases[slot].run(sql, parameters);
        return { changes: databases[slot].getRowsModified() };
      },
      async getAllAsync(sql, parameters) {
        await file.beforeStatement(sql);
        return selectRows(databases[slot], sql, parameters);
      },
      // The data outlives the connection, as a file does.
      async closeAsync() {},
    }),
    async delete(slot) {
      databases[slot].close();
      databases[slot] = new Database();
    },
  };
  return file;
}
