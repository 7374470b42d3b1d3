import type { SqliteConnection, SqlValue } from '@/shared/services';
import { MIGRATIONS } from './migrations';

/** The account's encrypted SQLite store. Calls are synchronous, so transactions cannot interleave. */
export class Database {
  private isInTransaction = false;

  constructor(private readonly connection: SqliteConnection) {
    this.migrate();
  }

  execute<Row = never>(sql: string, ...parameters: SqlValue[]): Row[] {
    return this.connection.execute(sql, parameters) as Row[];
  }

  /** A nested call joins the outer transaction. */
  runTransaction<Result>(run: () => Result): Result {
    if (this.isInTransaction) {
      return run();
    }
    this.execute('BEGIN');
    this.isInTransaction = true;
    try {
      const result = run();
      this.execute('COMMIT');
      return result;
    } catch (error) {
      this.execute('ROLLBACK');
      throw error;
    } finally {
      this.isInTransaction = false;
    }
  }

  getValue<Value>(key: string): Value | undefined {
    const [row] = this.execute<{ json: string }>('SELECT json FROM key_values WHERE key = ?', key);
    return row && JSON.parse(row.json);
  }

  setValue(key: string, value: unknown): void {
    this.execute('INSERT OR REPLACE INTO key_values (key, json) VALUES (?, ?)', key, JSON.stringify(value));
  }

  deleteValue(key: string): void {
    this.execute('DELETE FROM key_values WHERE key = ?', key);
  }

  close(): void {
    this.connection.close();
  }

  private migrate(): void {
    const version = this.execute<{ user_version: number }>('PRAGMA user_version')[0]?.user_version ?? 0;
    if (version < MIGRATIONS.length) {
      this.runTransaction(() => {
        MIGRATIONS.slice(version)
          .flat()
          .forEach(statement => this.execute(statement));
        this.execute(`PRAGMA user_version = ${MIGRATIONS.length}`);
      });
    }
  }
}
