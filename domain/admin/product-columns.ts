import { CATEGORIES } from '../catalogue/categories';
import type { SeatSize } from '../catalogue/sizes';
import { NEEDS_TAGS } from '../terms';
import {
  CellProblem,
  lineCell,
  partsOf,
  proseCell,
  termCell,
  termsCell,
  yesNoCell,
  type CellKind,
  type SheetColumn,
} from './cells';
import { measureCell, priceCell } from './number-cells';

const kg = measureCell('kg', 136);
const cm = measureCell('cm', 46);

const skuCell: CellKind<string | null> = {
  read(text) {
    if (/^\d([.,]\d+)?E\+\d+$/i.test(text)) {
      throw new CellProblem('A spreadsheet has shortened it. Format the column as text and type it again.');
    }
    return lineCell.read(text) || null;
  },
  isCode: true,
  write: String,
};

const sizesCell: CellKind<SeatSize[]> = {
  read: (text) =>
    partsOf(text, /[;|\n]|, /).map((size) => {
      const [width = '', depth = '', ...more] = partsOf(size, /[x×]/i);
      // "41,46" is more likely two widths than one.
      if (more.length > 0 || /,\d\d/.test(size))
        throw new CellProblem('Write sizes in cm, such as 41 x 43; 46 x 45.5.');
      return { widthCm: cm.read(width), depthCm: cm.read(depth) };
    }),
  write: (sizes) =>
    sizes.map(({ widthCm, depthCm }) => (depthCm ? `${widthCm} x ${depthCm}` : widthCm)).join('; '),
};

const specsCell: CellKind<Record<string, string>> = {
  read(text) {
    const pairs = partsOf(text, /\n/).map((line) => {
      const colon = line.includes(': ') ? line.indexOf(': ') : line.indexOf(':');
      if (colon < 1) throw new CellProblem('Put each on a line of its own, such as Frame: Aluminium.');
      return [line.slice(0, colon).trim(), line.slice(colon + 1).trim()] as const;
    });
    if (new Map(pairs).size < pairs.length) throw new CellProblem('Name each specification once.');
    return Object.fromEntries(pairs);
  },
  write: (specs) =>
    Object.entries(specs)
      .map(([label, value]) => `${label}: ${value}`)
      .join('\n'),
};

const PRICE_HELP = 'Excluding GST. Blank or POA is price on application.';

export const PRODUCT_COLUMNS: SheetColumn[] = [
  {
    field: 'sku',
    heading: 'SKU',
    aliases: ['Product code', 'Item code'],
    help: 'Required. A known SKU changes its product, and a new one adds a product.',
    kind: skuCell,
  },
  {
    field: 'name',
    heading: 'Name',
    aliases: ['Product', 'Product name'],
    help: 'Required for a new product.',
    kind: lineCell,
  },
  {
    field: 'category',
    heading: 'Category',
    help: `Required for a new product: ${Object.values(CATEGORIES).join(', ')}.`,
    kind: termCell(CATEGORIES),
  },
  {
    field: 'priceAud',
    heading: 'Price (AUD)',
    aliases: ['AUD', 'AUD price', 'Price (AUD ex GST)'],
    help: PRICE_HELP,
    kind: priceCell('AUD'),
  },
  {
    field: 'priceNzd',
    heading: 'Price (NZD)',
    aliases: ['NZD', 'NZD price', 'Price (NZD ex GST)'],
    help: PRICE_HELP,
    kind: priceCell('NZD'),
  },
  {
    field: 'active',
    heading: 'Active',
    help: 'Yes or No. A new product is active unless this says No.',
    kind: yesNoCell,
  },
  {
    field: 'maxUserKg',
    heading: 'Maximum user weight (kg)',
    aliases: ['Max user weight (kg)', 'Max user weight', 'Maximum user weight'],
    help: 'The heaviest person, not the safe working load. Blank is unknown.',
    kind: kg,
  },
  {
    field: 'minUserKg',
    heading: 'Minimum user weight (kg)',
    aliases: ['Min user weight (kg)', 'Min user weight', 'Minimum user weight'],
    help: 'Blank when there is none.',
    kind: kg,
  },
  {
    field: 'seatWidthCm',
    heading: 'Seat width (cm)',
    aliases: ['Seat width'],
    help: 'Of the standard size.',
    kind: cm,
  },
  {
    field: 'seatDepthCm',
    heading: 'Seat depth (cm)',
    aliases: ['Seat depth'],
    help: 'Of the standard size.',
    kind: cm,
  },
  {
    field: 'seatSizes',
    heading: 'Other sizes (cm)',
    aliases: ['Other sizes', 'Sizes'],
    help: 'Width by depth, such as 41 x 43; 51 x 46.',
    kind: sizesCell,
  },
  {
    field: 'needsTags',
    heading: 'Needs',
    aliases: ['Tags'],
    help: 'As the editor names them, such as Self-propelling; Bariatric.',
    kind: termsCell(NEEDS_TAGS),
  },
  {
    field: 'summary',
    heading: 'Summary',
    aliases: ['Description'],
    help: 'A few sentences for clinicians.',
    kind: proseCell,
  },
  {
    field: 'specs',
    heading: 'Specifications',
    help: 'One on each line of the cell, such as Frame: Aluminium.',
    kind: specsCell,
  },
];
