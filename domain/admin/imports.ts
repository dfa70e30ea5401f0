import * as z from 'zod';

export const IMPORT_LIMITS = {
  formats: 'Excel or CSV',
  types: ['.csv', '.tsv', '.txt', '.xlsx'],
  megabytes: 20,
  unpackedMegabytes: 100,
  rows: 20_000,
  columns: 200,
};

export const SHEET_TYPES = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};
export type SheetFormat = keyof typeof SHEET_TYPES;

export const SHEET_SUBJECTS = ['products', 'dealers'] as const;
export type SheetSubject = (typeof SHEET_SUBJECTS)[number];

export const OUTCOMES = ['refused', 'added', 'changed'] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** A report counts every row, and lists this many of each outcome. */
export const MOST_ROWS_LISTED = 500;

const importRowSchema = z.object({
  /** The row's number as a spreadsheet shows it. */
  line: z.int(),
  outcome: z.enum(OUTCOMES),
  name: z.string(),
  changes: z.array(z.object({ column: z.string(), from: z.string(), to: z.string() })),
  problems: z.array(z.string()),
});
export type ImportRow = z.infer<typeof importRowSchema>;

export const importReportSchema = z.object({
  added: z.int(),
  changed: z.int(),
  unchanged: z.int(),
  refused: z.int(),
  ignoredColumns: z.array(z.string()),
  ignoredSheets: z.array(z.string()),
  rows: z.array(importRowSchema),
  /** Stands for exactly these changes. Sent with the import, it makes sure that they are the ones applied. */
  fingerprint: z.string(),
});
export type ImportReport = z.infer<typeof importReportSchema>;
