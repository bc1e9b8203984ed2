import initSqlJs from 'sql.js';

import { wrapSqlJsDatabase } from '../../dev/standIns/sqlJsDatabase';
import type { Database } from '../../src/storage/types';

export type FakeDatabase = Awaited<ReturnType<typeof createFakeDatabase>>;

/** Real SQLite in memory, with injectable write failures. */
export async function createFakeDatabase() {
  const SqlJs = await initSqlJs();
  const database = wrapSqlJsDatabase(new SqlJs.Database());
  let fault = { pattern: /./, count: 0 };

  const runAsync: Database['runAsync'] = async (sql, parameters) => {
    if (fault.count > 0 && fault.pattern.test(sql)) {
      fault.count -= 1;
      throw new Error('database or disk is full');
    }
    return database.runAsync(sql, parameters);
  };

  return {
    ...database,
    runAsync,
    /** Fails the next `count` statements that match `pattern`. */
    failWrites({ pattern = /./, count = Infinity } = {}): void {
      fault = { pattern, count };
    },
  };
}
