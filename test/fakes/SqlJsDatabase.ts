import initSqlJs, { type Database } from 'sql.js';

import type { SqlConnection, SqlValue } from '~/services/database/types';

/** A database file in memory, run by the real SQLite. */
export class SqlJsDatabase implements SqlConnection {
  /** While true, every write rejects with SQLite's error for a full disk. */
  isDiskFull = false;

  private constructor(private readonly database: Database) {}

  static async create(fileContent?: Uint8Array): Promise<SqlJsDatabase> {
    const sqlJs = await initSqlJs();
    return new SqlJsDatabase(new sqlJs.Database(fileContent));
  }

  /** Reopens the file, which rolls back an open transaction and resets the connection's pragmas. */
  reopen(): void {
    this.database.export();
  }

  /** Also reopens the file. */
  exportFile(): Uint8Array {
    return this.database.export();
  }

  close(): void {
    this.database.close();
  }

  countRows(table: string): number {
    return Number(this.database.exec(`SELECT count(*) FROM ${table}`)[0].values[0][0]);
  }

  async execAsync(source: string): Promise<void> {
    this.database.exec(source);
  }

  async runAsync(source: string, parameters: SqlValue[]): Promise<{ changes: number }> {
    if (this.isDiskFull) {
      throw new Error('database or disk is full');
    }
    this.database.run(source, parameters);
    return { changes: this.database.getRowsModified() };
  }

  async getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]> {
    const [result] = this.database.exec(source, parameters);
    return (result?.values ?? []).map(
      (values) =>
        Object.fromEntries(result.columns.map((column, index) => [column, values[index]])) as Row
    );
  }
}
