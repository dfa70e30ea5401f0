import writeExcelFile from 'write-excel-file/node';
import { writeCell, type SheetColumn } from '@domain/admin/cells';
import type { SheetFormat } from '@domain/admin/imports';
import { colors } from '@domain/brand';
import { formatCsv } from '@server/lib/csv';
import type { Fields } from './subject';

export const GUIDE_SHEET = 'How to fill it in';

/** Ready under the table, so that what is typed there keeps its leading zeros too. */
const BLANK_ROWS = 1000;

type Rows = (string | number)[][];

const heading = (value: string) => ({ value, fontWeight: 'bold', backgroundColor: colors.tealTint }) as const;

function workbook(name: string, columns: SheetColumn[], rows: Rows): Promise<Buffer> {
  // The text format keeps 00123 and =SUM(A1) as they are, even once the cell has been edited.
  const data = rows.map((row) =>
    row.map((value) => (typeof value === 'number' ? value : value && { value, type: String, format: '@' })),
  );
  const blankRow = columns.map(({ kind }) => (kind.isCode ? { type: String, format: '@' } : null));
  return writeExcelFile([
    {
      sheet: name,
      data: [
        columns.map((column) => heading(column.heading)),
        ...data,
        ...Array.from({ length: BLANK_ROWS }, () => blankRow),
      ],
      columns: columns.map((column) => ({
        width: column.field === 'name' ? 44 : Math.max(16, column.heading.length + 3),
      })),
      stickyRowsCount: 1,
    },
    {
      sheet: GUIDE_SHEET,
      data: [
        ['Column', 'What it takes'].map(heading),
        ...columns.map((column) => [column.heading, column.help]),
      ],
      columns: [{ width: 28 }, { width: 100 }],
    },
  ]).toBuffer();
}

export async function writeTable(
  format: SheetFormat,
  name: string,
  columns: SheetColumn[],
  records: Fields[],
): Promise<Buffer | string> {
  const rows = records.map((record) => columns.map((column) => writeCell(column, record[column.field])));
  if (format === 'xlsx') return workbook(name, columns, rows);
  return formatCsv([columns.map((column) => column.heading), ...rows]);
}
