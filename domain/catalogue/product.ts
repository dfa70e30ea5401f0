import * as z from 'zod';
import { roundTo } from '../numbers';
import { between, id, line, oneOf, prose } from '../schema';
import { NEEDS_TAGS } from '../terms';
import { CATEGORIES } from './categories';

const MOST_SPECS = 60;

const userKg = between(1, 1000, 'kg');
const seatCm = between(10, 150, 'cm');

const dollars = z
  .number('Enter an amount in dollars, such as 1250.00.')
  .positive('Enter an amount above zero, or leave it blank for price on application.')
  .max(999_999.99)
  .refine((amount) => roundTo(amount, 2) === amount, 'Give the price in whole cents.');

/** A file on our server. The app loads nothing from other hosts. */
const storedFile = line(600).regex(/^\/api\/files\/[0-9a-f-]{36}\/[^\s/\\?#]+$/, 'Upload the file.');

// JavaScript moves keys that are whole numbers to the front of an object, which would reorder the table.
export const specLabel = line(80).min(1).regex(/\D/, 'Name the specification in words.');
export const specValue = line(400).min(1);

const seatSize = z.object({ widthCm: seatCm, depthCm: seatCm.nullish() });

const details = {
  sku: line(40).nullish(),
  category: oneOf(CATEGORIES, 'Choose a category.'),
  name: line(160).min(1, 'Enter the product’s name.'),
  summary: prose(2000).default(''),
  specs: z
    .record(specLabel, specValue)
    .refine((specs) => Object.keys(specs).length <= MOST_SPECS, `Use at most ${MOST_SPECS} specifications.`)
    .default({}),
  /** The heaviest person, which is less than a safe working load. */
  maxUserKg: userKg.nullish(),
  minUserKg: userKg.nullish(),
  seatWidthCm: seatCm.nullish(),
  seatDepthCm: seatCm.nullish(),
  /** Sizes besides the standard one above. */
  seatSizes: z.array(seatSize).max(40).default([]),
  needsTags: z.array(oneOf(NEEDS_TAGS)).max(40).default([]),
  imageUrls: z.array(storedFile).max(12).default([]),
  docUrls: z.array(storedFile).max(12).default([]),
  active: z.boolean().default(true),
};

/** Ex GST. Null is "price on application"; a field that is absent was withheld. */
const prices = { priceAud: dollars.nullish(), priceNzd: dollars.nullish() };

/** The fields without the rules between them, for forms and imports that need to pick or extend. */
export const productFields = z.object({ ...details, ...prices });

export function checkWeightRange(
  { minUserKg, maxUserKg }: Pick<z.infer<typeof productFields>, 'minUserKg' | 'maxUserKg'>,
  context: z.RefinementCtx,
): void {
  if (minUserKg == null || maxUserKg == null || minUserKg <= maxUserKg) return;
  context.addIssue({
    code: 'custom',
    path: ['minUserKg'],
    message: 'The minimum user weight cannot be above the maximum.',
  });
}

/** What the supplier's editor saves. */
export const productEditSchema = productFields.superRefine(checkWeightRange);
export type ProductEdit = z.infer<typeof productEditSchema>;

export const productSchema = z.object({ id, ...details, ...prices });
export type Product = z.infer<typeof productSchema>;

export type UnpricedProduct = Omit<Product, keyof typeof prices>;
