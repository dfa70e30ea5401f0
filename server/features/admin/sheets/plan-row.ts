import { CellProblem, readCell, tidyCell, writeCell, type SheetColumn } from '@domain/admin/cells';
import type { ImportRow } from '@domain/admin/imports';
import { SHEET_COLUMNS } from '@domain/admin/sheets';
import type { Headings } from './grid';
import { RowProblem, type Fields, type Kept, type Subject } from './subject';

const TOTAL = /^(grand |sub-?)?totals?:?$/i;

type Reading = { column: SheetColumn; text: string; value?: unknown; problem?: string };

export type RowPlan = Pick<ImportRow, 'name' | 'changes' | 'problems'> & {
  given: Fields;
  before?: Kept;
  after?: Fields;
};

export const shorten = (text: string, most = 60): string =>
  text.length > most ? `${text.slice(0, most - 1)}…` : text;

/** Price (AUD) “1,250”: It could mean 1250 or 1.25. */
const about = (heading: string, text: string | undefined, problem: string): string =>
  text ? `${heading} “${shorten(text)}”: ${problem}` : `${heading}: ${problem}`;

function read(column: SheetColumn, text: string): Reading {
  try {
    return { column, text, value: readCell(column, text) };
  } catch (error) {
    if (!(error instanceof CellProblem)) throw error;
    return { column, text, problem: about(column.heading, text, error.message) };
  }
}

const fieldsOf = (readings: Reading[]): Fields =>
  Object.fromEntries(
    readings.flatMap(({ column, value }) => (value === undefined ? [] : [[column.field, value]])),
  );

function show(column: SheetColumn, record?: Fields): string {
  const value = record?.[column.field];
  return value == null ? '' : (column.kind.show?.(value) ?? String(column.kind.write(value)));
}

/** What one line of a file would do, or why it is refused. */
export function planRow(
  subject: Subject,
  find: ReturnType<Subject['finder']>,
  headings: Headings,
  cells: string[],
): RowPlan {
  const columns = SHEET_COLUMNS[subject.name];
  const readings = headings.columns.flatMap((column, place) =>
    column ? read(column, cells[place] ?? '') : [],
  );
  const given = fieldsOf(readings);
  const nameOf = ({ sku, name }: Fields): string => shorten([sku, name].filter(Boolean).join(' · '), 220);
  const refused = (...problems: string[]): RowPlan => ({
    name: nameOf(given),
    given,
    changes: [],
    problems: TOTAL.test(cells.find(Boolean) ?? '') ? ['This is a line of totals. Delete it.'] : problems,
  });

  // With a value too many or too few, every later one would land in the wrong column.
  if (cells.length !== headings.cells.length) {
    return refused(
      `This line has ${cells.length} ${cells.length === 1 ? 'value' : 'values'} under ${headings.cells.length} headings. Give one for each, with quotation marks around any that holds a comma.`,
    );
  }
  const keyProblem = readings.find(({ column }) => column === columns[0])?.problem;
  if (keyProblem) return refused(keyProblem);

  try {
    const before = find(given);
    // A cell that still says what an export would write is left alone, so exports always read back unchanged.
    const edited = readings.filter(
      ({ column, text }) => !before || text !== tidyCell(String(writeCell(column, before[column.field]))),
    );
    const unread = edited.flatMap(({ problem }) => problem ?? []);
    if (unread.length > 0) return refused(...unread);

    const { data: after, error } = subject.schema.safeParse({
      ...before,
      ...fieldsOf(edited),
      ...subject.derive?.(given, before),
    });
    if (!after) {
      const problems = (error?.issues ?? []).slice(0, 20).map(({ path: [field], message }) => {
        const column = columns.find((each) => each.field === field);
        return about(
          column?.heading ?? String(field),
          readings.find((each) => each.column === column)?.text,
          message,
        );
      });
      return refused(...new Set(problems));
    }
    const changes = columns
      .filter(({ field }) => field in after)
      .map((column) => ({ column: column.heading, from: show(column, before), to: show(column, after) }))
      .filter(({ from, to }) => from !== to);
    return { name: nameOf(after), given, before, after, changes, problems: [] };
  } catch (error) {
    if (!(error instanceof RowProblem)) throw error;
    return refused(error.message);
  }
}
