import { createTaskQueue } from '../async/taskQueue';
import type { Services, SqlDatabase } from '../services';

export interface Connection {
  open(): Promise<void>;
  /**
   * Runs `task` after every earlier one has finished. A task reads the store, writes the database and
   * only then updates the store, so the two agree whichever write fails.
   */
  runExclusive<Result>(task: (database: SqlDatabase) => Promise<Result>): Promise<Result>;
}

export function createConnection(services: Services): Connection {
  const enqueue = createTaskQueue();
  let database: SqlDatabase | null = null;

  return {
    async open() {
      database = await services.openDatabase();
    },
    runExclusive: task =>
      enqueue(() => {
        if (database === null) throw new Error('runExclusive was called before open');
        return task(database);
      }),
  };
}
