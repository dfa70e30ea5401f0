import type { Band, StandardTool } from '../assessments/instrument';
import { INSTRUMENTS } from '../assessments/instruments';
import type { Assessment } from '../assessments/record';

export type BandCount = { band: Band; count: number };

/** How many of `results` fall in each band of `tool`, in the instrument's order. Empty bands are omitted. */
export function countByBand(results: Assessment[], tool: StandardTool): BandCount[] {
  const toolResults = results.filter(({ type }) => type === tool);
  return INSTRUMENTS[tool].bands
    .map((band) => ({ band, count: toolResults.filter((result) => result.band === band.key).length }))
    .filter(({ count }) => count > 0);
}
