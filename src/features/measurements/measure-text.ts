import { MEASURES } from '@domain/clients/measures';
import type { MeasurementBody } from '@domain/records/measurement';
import { keysOf } from '@domain/terms';

/** "170 cm", "82 kg", "hip width 43 cm". Height and weight need no name. */
export const measurePhrases = (measurement: MeasurementBody): string[] =>
  keysOf(MEASURES)
    .filter((measure) => measurement[measure] != null)
    .map((measure) => {
      const { label, unit } = MEASURES[measure];
      const amount = `${measurement[measure]}\u00a0${unit}`;
      return measure.startsWith('seat') ? `${label.toLowerCase()} ${amount}` : amount;
    });
