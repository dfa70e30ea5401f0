import type { ReactNode } from 'react';

export type TableColumn<Row> = {
  title: string;
  /** Plain text, or something drawn such as a `Pill` or `Summary`. It holds no control. */
  cell: (row: Row) => ReactNode;
  /** The key that the server sorts this column by. */
  sort?: string;
  /** Its share of the width. The default is 1. */
  flex?: number;
  /** Figures line up on the right. */
  numeric?: boolean;
  /** Left out of a tablet's table and a phone's cards. */
  desktopOnly?: boolean;
};

export type RowsProps<Row> = {
  /** The first column names the row, and heads its card on a phone. */
  columns: TableColumn<Row>[];
  onOpen?: (row: Row) => void;
  /** Buttons at the end of a row. */
  actions?: (row: Row) => ReactNode;
  actionsWidth?: number;
};

export type Keyed = { id: string | number };
