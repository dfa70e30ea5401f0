import { squash, type SheetColumn } from '@domain/admin/cells';
import { IMPORT_LIMITS } from '@domain/admin/imports';
import type { Refusal } from '@server/lib/refusal';
import { badFile } from '../../files/files.receive';

/** How far down a file its headings may stand, under titles and notes. */
export const HEADINGS_WITHIN = 30;

/** Without its punctuation, `Seat width (")` would pass for the column in centimetres. */
const INCHES = /\(["″”]+\)/;

/** Every row of a sheet as text, empty ones included, so that a row's place gives its number. */
export type Grid = string[][];

export type Headings = { place: number; cells: string[]; columns: (SheetColumn | undefined)[] };

export const tooManyRows = (): Refusal =>
  badFile(
    `That file has more than ${IMPORT_LIMITS.rows.toLocaleString('en-AU')} rows. Split it into smaller files.`,
  );

export const tooManyColumns = (): Refusal =>
  badFile(`That file has more than ${IMPORT_LIMITS.columns} columns. Remove those that are not needed.`);

/**
 * Finds the table among several readings of a file: a workbook's sheets, or a text split by each separator.
 * Its headings are the row that names the most columns, the first of `columns` among them.
 */
export function findHeadings<Reading extends { grid: Grid }>(
  readings: Reading[],
  columns: SheetColumn[],
): { reading: Reading; headings: Headings } {
  const spellings = new Map(
    columns.flatMap((column) =>
      [column.heading, column.field, ...(column.aliases ?? [])].map(
        (name) => [squash(name), column] as const,
      ),
    ),
  );
  const candidates = readings.flatMap((reading) =>
    reading.grid.slice(0, HEADINGS_WITHIN).map((cells, place) => {
      const named = cells
        .slice(0, IMPORT_LIMITS.columns)
        .map((cell) => (INCHES.test(cell) ? undefined : spellings.get(squash(cell))));
      return { reading, headings: { place, cells, columns: named }, known: new Set(named.filter(Boolean)) };
    }),
  );
  const [best] = candidates
    .filter(({ known }) => known.has(columns[0]))
    .sort((a, b) => b.known.size - a.known.size);
  if (!best) {
    throw badFile(
      `No column is headed ${columns[0]?.heading} in the first ${HEADINGS_WITHIN} lines. Add that heading, or start from the template.`,
    );
  }
  const { cells, columns: named, place } = best.headings;
  if (cells.length > IMPORT_LIMITS.columns) throw tooManyColumns();
  const repeated = named.find((column, at) => column && named.indexOf(column) !== at);
  if (repeated)
    throw badFile(`Line ${place + 1} has two columns for ${repeated.heading}. Remove one of them.`);
  return best;
}
