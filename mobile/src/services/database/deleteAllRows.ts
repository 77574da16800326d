import { runInTransaction } from './runInTransaction';
import type { SqlConnection } from './types';

/**
 * Empties every table. Without foreign keys SQLite frees whole pages instead of visiting each row.
 * The freed pages need no zeroing, because auto_vacuum cuts them off the file at the commit.
 */
export async function deleteAllRows(connection: SqlConnection): Promise<void> {
  const tables = await connection.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    []
  );
  await connection.execAsync('PRAGMA foreign_keys = OFF; PRAGMA secure_delete = FAST');
  try {
    await runInTransaction(connection, async () => {
      for (const { name } of tables) {
        await connection.runAsync(`DELETE FROM ${name}`, []);
      }
    });
  } finally {
    await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  }
}
