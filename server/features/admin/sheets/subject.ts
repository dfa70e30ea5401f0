import type { ZodType } from 'zod';
import type { SheetSubject } from '@domain/admin/imports';
import { compareNames } from '@domain/text';
import type { Queryable } from '@server/db/database';
import type { KeyedTable } from '../admin.writes';

export type Fields = Record<string, unknown>;

export type Kept = Fields & { plumblineId: string; name: string };

/** Why a whole row cannot be taken, and how to fix it. */
export class RowProblem extends Error {}

/** What differs between importing products and importing dealers. */
export type Subject = {
  name: SheetSubject;
  table: KeyedTable;
  /** The editor's own rules. */
  schema: ZodType<Fields>;
  /** Finds the record that a row means, if there is one. */
  finder(kept: Kept[]): (given: Fields) => Kept | undefined;
  /** Two new rows with the same key would add the same record. */
  keyOf(given: Fields): string;
  /** What follows from a row without being written in it. */
  derive?(given: Fields, before?: Kept): Fields;
};

export async function loadAll(db: Queryable, { table }: Subject): Promise<Kept[]> {
  const rows = await db.select().from(table);
  return rows
    .map((row) => ({ ...row, plumblineId: String(row.id), name: String(row.name) }))
    .sort((a, b) => compareNames(a.name, b.name));
}
