/** expo-sqlite reports SQLITE_FULL only through SQLite's message text. */
export function isDiskFullError(error: unknown): boolean {
  return String(error).includes('database or disk is full');
}
