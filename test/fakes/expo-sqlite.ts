import initSqlJs from 'sql.js';

import { device, onUninstall } from '../support/device';

const engine = initSqlJs();

/** The bytes of each closed database, by name. */
export const databaseFiles = new Map();
const openDatabases = new Map();

onUninstall(async () => {
  await engine;
  databaseFiles.clear();
  openDatabases.clear();
});

function refuseIfFull(sql) {
  if (device.isDiskFull && /^\s*(CREATE|INSERT|UPDATE)/i.test(sql))
    throw new Error('database or disk is full');
}

function wrap(name, db) {
  const run = (sql, params) => {
    refuseIfFull(sql);
    const [first] = params;
    const statement = db.prepare(sql);
    try {
      statement.bind(params.length === 1 && typeof first === 'object' && first ? first : params);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  };
  return {
    /** Every opening of a name shares one connection, which the last closing ends. */
    openings: 0,
    async execAsync(sql) {
      refuseIfFull(sql);
      db.exec(sql);
    },
    getAllAsync: async (sql, ...params) => run(sql, params),
    getFirstAsync: async (sql, ...params) => run(sql, params)[0] ?? null,
    async runAsync(sql, ...params) {
      run(sql, params);
      return { changes: db.getRowsModified() };
    },
    async closeAsync() {
      if (--this.openings > 0) return;
      databaseFiles.set(name, db.export());
      openDatabases.delete(name);
      db.close();
    },
  };
}

export async function openDatabaseAsync(name) {
  const { Database } = await engine;
  if (!openDatabases.has(name))
    openDatabases.set(name, wrap(name, new Database(databaseFiles.get(name))));
  openDatabases.get(name).openings++;
  return openDatabases.get(name);
}

export async function deleteDatabaseAsync(name) {
  if (openDatabases.has(name))
    throw new Error(`Unable to delete database '${name}' that is currently open.`);
  if (!databaseFiles.delete(name)) throw new Error(`Database '${name}' not found`);
}
