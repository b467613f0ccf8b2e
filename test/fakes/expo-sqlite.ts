import initSqlJs from 'sql.js';

import { device, onUninstall, beforeWrite } from '../support/device';

const engine = initSqlJs();

/** The bytes of each closed database, by name. */
export const databaseFiles = new Map();
const openDatabases = new Map();

onUninstall(async () => {
  await engine;
  databaseFiles.clear();
  openDatabases.clear();
});

const WRITE = /^\s*(CREATE|ALTER|INSERT|UPDATE|DELETE)/i;

function write() {
  beforeWrite();
  if (device.isDiskFull) throw new Error('database or disk is full');
}

class Connection {
  /** Every opening of a name shares one connection, which the last closing ends. */
  openings = 0;

  constructor(name, db) {
    Object.assign(this, { name, db });
  }

  // Even deleting needs room for a journal, unless that is kept in memory.
  admit(sql) {
    if (/journal_mode = MEMORY/.test(sql)) this.needsNoRoom = true;
    if (WRITE.test(sql) && !this.needsNoRoom) write();
    if (sql === 'COMMIT') beforeWrite();
  }

  async execAsync(sql) {
    for (const statement of this.db.iterateStatements(sql)) {
      this.admit(statement.getSQL());
      statement.step();
    }
  }

  async prepareAsync(sql) {
    const statement = this.db.prepare(sql);
    return {
      executeAsync: async (values) => {
        this.admit(sql);
        statement.bind(values);
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return {
          changes: this.db.getRowsModified(),
          getFirstAsync: async () => rows[0] ?? null,
          getAllAsync: async () => rows,
        };
      },
      finalizeAsync: async () => void statement.free(),
    };
  }

  async closeAsync() {
    if (--this.openings > 0) return;
    try {
      databaseFiles.set(this.name, this.db.export());
    } catch {
      // sql.js cannot export a file that it cannot read, and has then not changed it either.
    }
    openDatabases.delete(this.name);
    this.db.close();
  }
}

export async function openDatabaseAsync(name) {
  const { Database } = await engine;
  if (!openDatabases.has(name))
    openDatabases.set(name, new Connection(name, new Database(databaseFiles.get(name))));
  openDatabases.get(name).openings++;
  return openDatabases.get(name);
}

export async function backupDatabaseAsync({ sourceDatabase, destDatabase }) {
  // Throws if the target is no database.
  destDatabase.db.exec('PRAGMA user_version');
  write();
  destDatabase.db.close();
  destDatabase.db = new (await engine).Database(sourceDatabase.db.export());
}

export async function deleteDatabaseAsync(name) {
  beforeWrite();
  if (openDatabases.has(name))
    throw new Error(`Unable to delete database '${name}' that is currently open.`);
  if (!databaseFiles.delete(name)) throw new Error(`Database '${name}' not found`);
}
