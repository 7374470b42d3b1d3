import type { Database } from 'sql.js';
import type { SqlValue } from '@/shared/services';

export function executeWithSqlJs(database: Database, sql: string, parameters: SqlValue[]): unknown[] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
}
