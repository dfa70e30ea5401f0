import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgSelect } from 'drizzle-orm/pg-core';
import { TABLE_PAGE_SIZE, type TablePage, type TableQuery } from '@domain/admin/table';
import { searchWords } from '@domain/text';
import type { Queryable } from '@server/db/database';
import { invalid } from '@server/lib/refusal';

type TableSource = {
  where?: SQL;
  search: SQLWrapper[];
  /** By the key that `?sort=` names. The first is the default, ascending. */
  sorts: Record<string, SQLWrapper>;
  /** A unique column. It keeps equal rows in one order, so that no page repeats or skips one. */
  id: SQLWrapper;
};

const ACCENTS_AND_APOSTROPHES = "[\u0300-\u036f'‘’ʻʼ`]";

/** The same match as `matcher` makes on a device. Folded words hold no wildcard. */
function holdsEveryWord(columns: SQLWrapper[], query: string): SQL | undefined {
  const patterns = searchWords(query).map((word) => `%${word}%`);
  if (patterns.length === 0) return undefined;
  const text = sql`lower(normalize(concat_ws(' ', ${sql.join(columns, sql`, `)}), NFKD))`;
  return sql`regexp_replace(${text}, ${ACCENTS_AND_APOSTROPHES}, '', 'g') LIKE ALL (${sql.param(patterns)})`;
}

/** One searched and sorted page of `rows`, which is a `db.select(...).from(...).$dynamic()`. */
export async function queryTable<Rows extends PgSelect>(
  db: Queryable,
  rows: Rows,
  { q, sort, after }: TableQuery,
  { where, search, sorts, id }: TableSource,
): Promise<TablePage<Rows['_']['result'][number]>> {
  const [, column] = Object.entries(sorts).find(([key]) => !sort || key === sort.replace(/^-/, '')) ?? [];
  if (!column) throw invalid({ sort: `Sort by one of: ${Object.keys(sorts).join(', ')}.` });
  const direction = sort?.startsWith('-') ? sql`DESC` : sql`ASC`;

  const matching = rows.where(and(where, holdsEveryWord(search, q)));
  const [total, items] = await Promise.all([
    db.$count(sql`(${matching.getSQL()}) AS matching`),
    matching
      .orderBy(sql`${column} ${direction} NULLS LAST`, sql`${id} ${direction}`)
      .limit(TABLE_PAGE_SIZE)
      .offset(after),
  ]);
  const end = after + TABLE_PAGE_SIZE;
  return { items, total, next: end < total ? String(end) : null };
}
