import { runInTransaction } from './runInTransaction';
import type { SqlConnection } from './types';

const BUSY_TIMEOUT_MS = 5_000;

/**
 * Configures the connection and applies the missing migrations. The data stays untouched when a
 * migration fails or when a later release wrote the database.
 */
export async function prepareDatabase(
  connection: SqlConnection,
  migrations: string[]
): Promise<void> {
  await connection.execAsync(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);
  const [{ user_version: version }] = await connection.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    []
  );
  if (version > migrations.length) {
    throw new Error(
      `Schema version ${version} is newer than the supported version ${migrations.length}.`
    );
  }
  if (version === 0) {
    // Returns deleted pages to the file system. It takes effect only before the first write.
    await connection.execAsync('PRAGMA auto_vacuum = FULL');
  }
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON');
  if (version < migrations.length) {
    await runInTransaction(connection, async () => {
      for (const migration of migrations.slice(version)) {
        await connection.execAsync(migration);
      }
      await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
    });
  }
  // Enabled last, so that a migration that rebuilds a table does not cascade into its children.
  await connection.execAsync('PRAGMA foreign_keys = ON');
}
