import initSqlJs from 'sql.js';

import type { Database } from '../../src/storage/types';
import { wrapSqlJsDatabase } from './sqlJsDatabase';

/** A sql.js database that is saved to `store` after each commit. */
export async function openBrowserDatabase(store: Record<string, string>): Promise<Database> {
  const SqlJs = await initSqlJs({ locateFile: (fileName) => `/${fileName}` });
  const sqlJsDatabase = new SqlJs.Database(store.database ? JSON.parse(store.database) : null);
  const database = wrapSqlJsDatabase(sqlJsDatabase);

  return {
    ...database,
    async execAsync(sql) {
      await database.execAsync(sql);
      if (sql === 'COMMIT' && store === localStorage)
        store.database = JSON.stringify([...sqlJsDatabase.export()]);
    },
  };
}
