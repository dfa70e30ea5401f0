import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Transaction } from '@server/db/database';

export type KeyedTable = PgTable & { id: PgColumn };

/** Editors and imports take turns, so what one has checked is still true when it writes. Readers never wait. */
export async function lockForWriting(tx: Transaction, table: PgTable): Promise<void> {
  await tx.execute(sql`LOCK TABLE ${table} IN SHARE ROW EXCLUSIVE MODE`);
}

/** Makes an insert replace the whole of the row that has its id. */
export function replacing(table: KeyedTable): { target: PgColumn; set: Record<string, SQL> } {
  const fields = Object.keys(getTableColumns(table)).filter((field) => field !== 'id');
  const set = fields.map((field) => [field, sql`excluded.${sql.identifier(toSnakeCase(field))}`]);
  return { target: table.id, set: Object.fromEntries(set) };
}

/** Adds or replaces whole rows. They travel as one JSON value, where a parameter for each cell would be thousands. */
export async function replaceRows(tx: Transaction, table: KeyedTable, rows: object[]): Promise<void> {
  const columns = Object.entries(getTableColumns(table)).map(
    ([field, column]) => sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`,
  );
  await tx
    .insert(table)
    .select(
      sql`SELECT * FROM json_to_recordset(${JSON.stringify(rows)}) AS given(${sql.join(columns, sql`, `)})`,
    )
    .onConflictDoUpdate(replacing(table));
}
