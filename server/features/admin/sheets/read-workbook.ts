import { text as readText } from 'node:stream/consumers';
import { zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { fromBufferPromise } from 'yauzl';
import { IMPORT_LIMITS } from '@domain/admin/imports';
import { MEGABYTE } from '@domain/admin/uploads';
import { Refusal } from '@server/lib/refusal';
import { badFile } from '../../files/files.receive';
import type { Grid } from './grid';

const MOST_PARTS = 5000;
const EXCEL_ROWS = 1_048_576;
/** Over all sheets. It leaves room for a few that are formatted down to Excel's last row. */
const MOST_CELLS = IMPORT_LIMITS.rows * IMPORT_LIMITS.columns + 2 * EXCEL_ROWS;

const ROW_OR_CELL = /<(?:\w+:)?(row|c)\s[^<>]*/g;
const ADDRESS = /\sr\s*=\s*["']([A-Z]*)([^"']*)/;

/** The reader makes a place for every cell up to the farthest one that has a value, however few that is. */
function cellsSpanned(sheet: string): number {
  let [lastRow, rows, columns] = [0, 0, 0];
  for (const [tag, element] of sheet.matchAll(ROW_OR_CELL)) {
    const [, letters = '', digits = ''] = ADDRESS.exec(tag) ?? [];
    lastRow = Math.max(lastRow, Number(digits));
    if (element === 'row' || tag.endsWith('/')) continue;
    rows = lastRow;
    columns = Math.max(
      columns,
      [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0),
    );
  }
  return lastRow + rows * columns;
}

/** A copy of the workbook that is known to be within the limits. yauzl stops at a part that outgrows its stated size. */
async function withinLimits(content: Buffer): Promise<Buffer> {
  const zip = await fromBufferPromise(content);
  const parts: Record<string, Buffer> = {};
  let [bytes, cells] = [0, 0];
  for await (const entry of zip.eachEntry()) {
    bytes += entry.uncompressedSize;
    if (bytes > IMPORT_LIMITS.unpackedMegabytes * MEGABYTE || zip.entryCount > MOST_PARTS) {
      throw badFile(
        `That workbook unpacks to more than ${IMPORT_LIMITS.unpackedMegabytes} MB. Copy the table into a new workbook, or save it as CSV.`,
      );
    }
    if (!/\.(xml|rels)$/.test(entry.fileName)) continue;
    const xml = await readText(await zip.openReadStreamPromise(entry));
    cells += xml.includes('sheetData') ? cellsSpanned(xml) : 0;
    if (Number.isNaN(cells) || cells > MOST_CELLS) {
      throw badFile(
        `That workbook reaches past ${IMPORT_LIMITS.rows.toLocaleString('en-AU')} rows or ${IMPORT_LIMITS.columns} columns. Copy the table into a new workbook.`,
      );
    }
    // The reader gives an error such as #N/A as an empty cell, which would clear a price. As text it is refused.
    parts[entry.fileName] = Buffer.from(xml.replace(/(<(?:\w+:)?c\s[^<>]*\bt=)"e"/g, '$1"str"'));
  }
  return Buffer.from(zipSync(parts, { level: 0 }));
}

function asText(value: unknown): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  // Excel shows 15 digits. Beyond them is the noise of a formula's binary arithmetic.
  return String(typeof value === 'number' ? Number(value.toPrecision(15)) : (value ?? ''));
}

export async function readWorkbook(content: Buffer): Promise<{ name: string; grid: Grid }[]> {
  try {
    const sheets = await readXlsxFile(await withinLimits(content));
    return sheets.map(({ sheet, data }) => ({ name: sheet, grid: data.map((row) => row.map(asText)) }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw badFile('That workbook cannot be read. Open it and save it again as an Excel Workbook (.xlsx).');
  }
}
