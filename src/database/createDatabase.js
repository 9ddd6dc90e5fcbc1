import { migrateSchema } from './migrate';

/** Returns a function that starts each task after the previous one has settled. */
function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueueTask(task) {
    const result = lastTask.then(task);
    // The caller receives the rejection through `result`; the queue only needs to continue.
    lastTask = result.catch(() => {});
    return result;
  };
}

/**
 * Migrates the expo-sqlite `connection` and serializes all access to it. Reads are queued too: on
 * a shared connection they would otherwise see the inside of an open transaction.
 */
export async function createDatabase(connection) {
  // secure_delete overwrites deleted text instead of leaving it in free pages.
  await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  await migrateSchema(connection);
  const enqueueTask = createTaskQueue();

  return {
    readRows: (sql, parameters = []) => enqueueTask(() => connection.getAllAsync(sql, parameters)),

    /** Runs `task(connection)` in a transaction and resolves to its result. */
    runTransaction: (task) =>
      enqueueTask(async () => {
        let result;
        await connection.withTransactionAsync(async () => {
          result = await task(connection);
        });
        return result;
      }),

    /** A single statement is atomic, so it needs no transaction. */
    runStatement: (sql, parameters = []) => enqueueTask(() => connection.runAsync(sql, parameters)),

    vacuumFile: () => enqueueTask(() => connection.execAsync('VACUUM')),
  };
}
