import * as z from 'zod';
import { measurementSchema } from '../records/measurement';
import { productFields } from './product';

const { maxUserKg, seatWidthCm, needsTags } = productFields.shape;
const body = measurementSchema.shape;

/** The catalogue's own filters, which are about the equipment. */
export const filtersSchema = z.object({ userKg: maxUserKg, seatWidthCm, needsTags });
export type FilterValues = z.infer<typeof filtersSchema>;

/** What Find equipment matches on, which is about the person. */
export const criteriaSchema = z.object({
  weightKg: body.weightKg,
  seatWidthCm: body.seatWidthCm,
  seatDepthCm: body.seatDepthCm,
  needsTags,
});
