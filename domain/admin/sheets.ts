import { id } from '../schema';
import { CellProblem, type SheetColumn } from './cells';
import { DEALER_COLUMNS } from './dealer-columns';
import type { SheetSubject } from './imports';
import { PRODUCT_COLUMNS } from './product-columns';

/** Lets an export find a renamed dealer again, or a product that has no SKU. */
const idColumn: SheetColumn = {
  // Not "id", so that another system's ID column is ignored like any other.
  field: 'plumblineId',
  heading: 'Plumbline ID',
  help: 'Exports fill it in. Leave it as it is, and blank on a new row.',
  kind: {
    read(text) {
      const { data } = id.safeParse(text);
      if (text && !data) throw new CellProblem('Leave it as it was exported, or blank on a new row.');
      return data;
    },
    write: String,
  },
};

/** The first column of each is the one that a file must have. */
export const SHEET_COLUMNS: Record<SheetSubject, SheetColumn[]> = {
  products: [...PRODUCT_COLUMNS, idColumn],
  dealers: [...DEALER_COLUMNS, idColumn],
};
