// expo-sqlite's calls over Node's own SQLite, so that the app's SQL really runs.
const { DatabaseSync } = require('node:sqlite');

/** By file name. They outlive a relaunch. A test can put a real file's here. */
const databases = new Map();
/** Asynchronous writes wait for `free`, which a test can hold back. */
const disk = { free: Promise.resolve() };

async function openDatabaseAsync(name) {
  if (!databases.has(name)) databases.set(name, new DatabaseSync(':memory:'));
  const database = databases.get(name);
  return {
    closeAsync: async () => database.close(),
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, ...params) => database.prepare(sql).run(...params.flat()),
    getFirstAsync: async (sql, ...params) => database.prepare(sql).get(...params.flat()) ?? null,
    getAllAsync: async (sql, ...params) => database.prepare(sql).all(...params.flat()),
    async prepareAsync(sql) {
      const statement = database.prepare(sql);
      const executeSync = (...params) => statement.run(...params.flat());
      return { executeSync, executeAsync: (...params) => disk.free.then(() => executeSync(...params)) };
    },
  };
}

/** Every row of every database, as text. */
function dump() {
  return JSON.stringify(
    [...databases.values()].map((database) =>
      database
        .prepare("SELECT name FROM sqlite_schema WHERE type = 'table'")
        .all()
        .map(({ name }) => database.prepare(`SELECT * FROM "${name}"`).all()),
    ),
  );
}

module.exports = { defaultDatabaseDirectory: '/databases', openDatabaseAsync, databases, disk, dump };
