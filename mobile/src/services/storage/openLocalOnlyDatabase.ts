import { createLocalOnlyDirectory } from './createLocalOnlyDirectory';
import { openDatabase } from './openDatabase';
import type { SqlConnection } from '../database/types';

/** expo-sqlite's default directory. It also holds the write-ahead log. */
const DATABASE_DIRECTORY_NAME = 'SQLite';

export async function openLocalOnlyDatabase(): Promise<SqlConnection> {
  createLocalOnlyDirectory(DATABASE_DIRECTORY_NAME);
  return openDatabase();
}
