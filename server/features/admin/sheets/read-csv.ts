import { CsvError, parse } from 'csv-parse/sync';
import type { SheetColumn } from '@domain/admin/cells';
import { IMPORT_LIMITS } from '@domain/admin/imports';
import { badFile } from '../../files/files.receive';
import { findHeadings, HEADINGS_WITHIN, tooManyRows, type Grid, type Headings } from './grid';

const SEPARATORS = [',', ';', '\t'];
const LONGEST_LINE = 64 * 1024;
// Leaves room for an empty line after every row.
const MOST_LINES = 2 * IMPORT_LIMITS.rows + HEADINGS_WITHIN;

const LENIENT = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
  max_record_size: LONGEST_LINE,
  // Empty cells do not count towards a record's size, so their number needs a limit of its own.
  ignore_last_delimiters: IMPORT_LIMITS.columns + 1,
};

function decode(content: Buffer): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(content);
  } catch {
    throw badFile(
      'That file is neither UTF-8 text nor an .xlsx workbook. In Excel, choose Save As, then “CSV UTF-8” or “Excel Workbook”, with no password.',
    );
  }
}

/** Excel can leave a million lines of bare separators under a table. */
function withoutEmptyEnd(text: string): string {
  let end = text.length;
  while (end > 0 && ' ,;\t\r\n'.includes(text.charAt(end - 1))) end -= 1;
  const lineEnd = text.slice(end).search(/[\r\n]/);
  return lineEnd < 0 ? text : text.slice(0, end + lineEnd);
}

export function readCsv(content: Buffer, columns: SheetColumn[]): { grid: Grid; headings: Headings } {
  const text = withoutEmptyEnd(decode(content));
  if (text.trim() === '') throw badFile('That file is empty. Save it again, or start from the template.');
  // Only the headings decide the separator, and they hold no quoted one, so a plain split is enough here.
  const opening = text.slice(0, LONGEST_LINE).split(/\r\n?|\n/, HEADINGS_WITHIN);
  const { delimiter } = findHeadings(
    SEPARATORS.map((separator) => ({
      delimiter: separator,
      grid: opening.map((line) => line.split(separator)),
    })),
    columns,
  ).reading;

  try {
    const grid = parse(text, { ...LENIENT, delimiter, to: MOST_LINES + 1 });
    if (grid.length > MOST_LINES) throw tooManyRows();
    return { grid, headings: findHeadings([{ grid }], columns).headings };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw badFile(
      `Line ${Number(error.records) + 1} is too long or has a quotation mark out of place. Correct it, or save the file again from a spreadsheet.`,
    );
  }
}
