import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../database/types';

const DATABASE_NAME = 'sideon.db';

export function openDatabase(): Promise<SqlConnection> {
  return openDatabaseAsync(DATABASE_NAME);
}
