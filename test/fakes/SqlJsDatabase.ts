import initSqlJs, { type Database, type SqlJsStatic } from 'sql.js';

import type { SqlConnection, SqlValue } from '~/services/database/types';

/** A database file in memory, run by the real SQLite. */
export class SqlJsDatabase implements SqlConnection {
  /** While true, every write rejects with SQLite's error for a full disk. */
  isDiskFull = false;

  private database: Database;

  private constructor(
    private readonly sqlJs: SqlJsStatic,
    fileContent?: Uint8Array
  ) {
    this.database = new sqlJs.Database(fileContent);
  }

  static async create(fileContent?: Uint8Array): Promise<SqlJsDatabase> {
    return new SqlJsDatabase(await initSqlJs(), fileContent);
  }

  /** Reopens the file, which rolls back an open transaction and resets the connection's pragmas. */
  reopen(): void {
    // The savepoint begins a transaction unless one is open, so the ROLLBACK always applies.
    this.database.exec('SAVEPOINT reopening; ROLLBACK');
    // Exporting an empty file would write its header, which fixes auto_vacuum too early.
    const isEmpty = this.database.exec('PRAGMA page_count')[0].values[0][0] === 0;
    const fileContent = isEmpty ? undefined : this.exportFile();
    this.database.close();
    this.database = new this.sqlJs.Database(fileContent);
  }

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

  async runAsync(source: string, parameters: SqlValue[]): Promise<void> {
    if (this.isDiskFull) {
      throw new Error('database or disk is full');
    }
    this.database.run(source, parameters);
  }

  async getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]> {
    const [result] = this.database.exec(source, parameters);
    return (result?.values ?? []).map(
      (values) =>
        Object.fromEntries(result.columns.map((column, index) => [column, values[index]])) as Row
    );
  }
}
