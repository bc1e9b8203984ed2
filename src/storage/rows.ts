import type { Database, SqlValue } from './types';

/** A record as SQLite returns it: a boolean is 0 or 1, and an object or array is JSON text. */
export type Row<Fields> = { [Name in keyof Fields]: Column<Fields[Name]> };
type Column<Value> = Value extends boolean ? number : Value extends object ? string : Value;

type FieldValue = SqlValue | boolean | object;

function toSqlValue(value: FieldValue): SqlValue {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}

/** Inserts `record`, or replaces the row with its primary key. Columns have the names of its fields. */
export async function putRow(database: Database, table: string, record: object): Promise<void> {
  const columns = Object.keys(record);
  await database.runAsync(
    `INSERT OR REPLACE INTO ${table} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})`,
    Object.values(record).map(toSqlValue),
  );
}

/** Sets the given fields of the row with `id`, and returns false where there is no such row. */
export async function updateRow<Changes extends { id: SqlValue }>(
  database: Database,
  table: string,
  { id, ...fields }: Changes,
): Promise<boolean> {
  const assignments = Object.keys(fields).map((column) => `${column} = ?`);
  const { changes } = await database.runAsync(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(fields as object).map(toSqlValue),
    id,
  ]);
  return changes > 0;
}
