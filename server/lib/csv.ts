import { stringify } from 'csv-stringify/sync';

/** Excel needs the byte-order mark to read macrons, and would evaluate an unescaped cell that starts with "=". */
export const formatCsv = (rows: unknown[][]): string =>
  stringify(rows, {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n\t;]/,
  });
