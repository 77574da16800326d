import type { SqlConnection } from './types';

import { logError } from '~/utils/logError';

/**
 * Commits the task's statements together or not at all. expo-sqlite's withTransactionAsync is not
 * used because it replaces the task's error with that of a failed ROLLBACK.
 */
export async function runInTransaction(
  connection: SqlConnection,
  task: () => Promise<void>
): Promise<void> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    await task();
    await connection.execAsync('COMMIT');
  } catch (error) {
    // After a full disk SQLite may have rolled back already, and then rejects the ROLLBACK.
    await connection
      .execAsync('ROLLBACK')
      .catch((rollbackError: unknown) => logError('ROLLBACK failed.', rollbackError));
    throw error;
  }
}
