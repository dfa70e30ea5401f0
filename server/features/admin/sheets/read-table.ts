import { tidyCell, type SheetColumn } from '@domain/admin/cells';
import { IMPORT_LIMITS } from '@domain/admin/imports';
import { badFile } from '../../files/files.receive';
import { findHeadings, tooManyColumns, tooManyRows, type Grid, type Headings } from './grid';
import { readCsv } from './read-csv';
import { readWorkbook } from './read-workbook';
import { GUIDE_SHEET } from './write-table';

export type Line = { line: number; cells: string[] };

export type Table = { headings: Headings; lines: Line[]; ignoredSheets: string[] };

const isZip = (content: Buffer): boolean => content.toString('latin1', 0, 4) === 'PK\x03\x04';

async function readGrid(
  content: Buffer,
  columns: SheetColumn[],
): Promise<Omit<Table, 'lines'> & { grid: Grid }> {
  if (!isZip(content)) return { ...readCsv(content, columns), ignoredSheets: [] };
  const sheets = (await readWorkbook(content)).filter(
    ({ name, grid }) => name !== GUIDE_SHEET && grid.length > 0,
  );
  const { reading, headings } = findHeadings(sheets, columns);
  return {
    grid: reading.grid,
    headings,
    ignoredSheets: sheets.filter((sheet) => sheet !== reading).map(({ name }) => name),
  };
}

/** The headings of a CSV file or a workbook, and each line under them that holds anything. */
export async function readTable(content: Buffer, columns: SheetColumn[]): Promise<Table> {
  const { grid, ...table } = await readGrid(content, columns);
  const lines = grid.flatMap((cells, place) =>
    place > table.headings.place && cells.some((cell) => cell.trim()) ? { line: place + 1, cells } : [],
  );
  if (lines.length > IMPORT_LIMITS.rows) throw tooManyRows();
  if (lines.some(({ cells }) => cells.length > IMPORT_LIMITS.columns)) throw tooManyColumns();
  if (lines.length === 0) throw badFile('That file has headings but no rows under them.');
  const clarified = table.headings.columns.map((column, place) =>
    column?.kind.clarify?.(lines.map(({ cells }) => cells[place] ?? '')),
  );
  return {
    ...table,
    lines: lines.map(({ line, cells }, row) => ({
      line,
      cells: cells.map((cell, place) => tidyCell(clarified[place]?.[row] ?? cell)),
    })),
  };
}
