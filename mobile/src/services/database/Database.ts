import pLimit from 'p-limit';

import { MIGRATIONS } from './migrations';
import { prepareDatabase } from './prepareDatabase';
import type { SqlConnection } from './types';

/**
 * The app's only connection. Tasks run one at a time, because a statement issued during another
 * task's transaction would become part of that transaction.
 */
export class Database {
  private readonly limit = pLimit(1);
  private connection: SqlConnection | null = null;
  private isPrepared = false;

  constructor(private readonly openConnection: () => Promise<SqlConnection>) {}

  /** Opens and migrates the database on first use. After a failure the next task tries again. */
  runTask<Result>(task: (connection: SqlConnection) => Promise<Result>): Promise<Result> {
    return this.limit(async () => {
      this.connection ??= await this.openConnection();
      if (!this.isPrepared) {
        await prepareDatabase(this.connection, MIGRATIONS);
        this.isPrepared = true;
      }
      return task(this.connection);
    });
  }
}
