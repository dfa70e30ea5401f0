import type { MeasurementBody } from '../records/measurement';
import { keysOf } from '../terms';

export const MEASURES = {
  heightCm: { label: 'Height', unit: 'cm' },
  weightKg: { label: 'Weight', unit: 'kg' },
  seatWidthCm: { label: 'Hip width', unit: 'cm' },
  seatDepthCm: { label: 'Thigh length', unit: 'cm' },
};
export type Measure = keyof typeof MEASURES;

export type LatestMeasures = Partial<Record<Measure, { value: number; takenAt: string }>>;

/** The newest value of each measure. They can come from different visits, so each carries its own date. */
export function latestMeasures(measurements: MeasurementBody[]): LatestMeasures {
  const latest: LatestMeasures = {};
  for (const { takenAt, ...values } of measurements) {
    for (const measure of keysOf(MEASURES)) {
      const value = values[measure];
      const known = latest[measure];
      if (value != null && (!known || Date.parse(takenAt) >= Date.parse(known.takenAt))) {
        latest[measure] = { value, takenAt };
      }
    }
  }
  return latest;
}
