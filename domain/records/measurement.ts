import * as z from 'zod';
import { dayOf, type Day } from '../dates';
import { between, id, instant, prose } from '../schema';

const heightCm = between(50, 250, 'cm');
const weightKg = between(2, 350, 'kg');

/** What is measured, apart from whom and when. */
export const measuresSchema = z
  .object({
    heightCm: heightCm.nullish(),
    weightKg: weightKg.nullish(),
    /** The body's hip width when seated, not a chair's. */
    seatWidthCm: between(10, 100, 'cm').nullish(),
    /** The body's length from buttock to the back of the knee. */
    seatDepthCm: between(10, 80, 'cm').nullish(),
    notes: prose(2000).nullish(),
  })
  .refine((taken) => (taken.heightCm ?? taken.weightKg ?? taken.seatWidthCm ?? taken.seatDepthCm) != null, {
    path: ['heightCm'],
    message: 'Enter at least one measure.',
  });

export const measurementSchema = measuresSchema.safeExtend({ clientId: id, takenAt: instant });
export type MeasurementBody = z.infer<typeof measurementSchema>;

export const NOT_IN_FUTURE = 'A measurement cannot be dated in the future.';

export const measurementProblems = ({ takenAt }: MeasurementBody, today: Day): Record<string, string> =>
  dayOf(takenAt) > today ? { takenAt: NOT_IN_FUTURE } : {};
