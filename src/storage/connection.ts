import noop from 'lodash/noop';

import type { Database, Logger } from './types';

type Task<Result> = (database: Database) => Promise<Result>;

export interface Connection {
  read<Result>(task: Task<Result>): Promise<Result>;
  /** Runs `task` in a transaction. A failure is retried once, then logged and rethrown. */
  write<Result>(task: Task<Result>): Promise<Result>;
}

/**
 * Runs tasks one at a time, in call order. A transaction belongs to the whole connection, so a statement
 * of another task would otherwise join it and be rolled back with it.
 */
export function createConnection(database: Database, logger: Logger): Connection {
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: Task<Result>): Promise<Result> {
    const result = queueTail.then(() => task(database));
    queueTail = result.catch(noop);
    return result;
  }

  return {
    read: enqueueTask,
    write: (task) =>
      enqueueTask(async () => {
        try {
          return await runTransaction(database, task).catch(() => runTransaction(database, task));
        } catch (error) {
          logger.logError('Database write failed twice', error);
          throw error;
        }
      }),
  };
}

export async function runTransaction<Result>(database: Database, task: Task<Result>): Promise<Result> {
  await database.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task(database);
    await database.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk; ROLLBACK then fails and must not hide that error.
    await database.execAsync('ROLLBACK').catch(noop);
    throw error;
  }
}
