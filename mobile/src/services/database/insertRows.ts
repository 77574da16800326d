import type { SqlConnection, SqlValue } from './types';

/**
 * Inserts rows that have the same keys with one statement. SQLite allows 32,766 parameters in a
 * statement, which is nine times the values of a 20 s track.
 */
export async function insertRows<Row extends Record<keyof Row, SqlValue>>(
  connection: SqlConnection,
  table: string,
  rows: Row[]
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const columns = Object.keys(rows[0]) as (keyof Row & string)[];
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  await connection.runAsync(
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${rows.map(() => placeholders).join(', ')}`,
    rows.flatMap((row) => columns.map((column): SqlValue => row[column]))
  );
}
