import type { Band, Instrument } from './instrument';

export const NOT_BANDED: Band = { key: 'not_banded', label: 'Not banded', tone: 'brand' };
export const NOT_CLASSIFIED: Band = { key: 'not_classified', label: 'Not classified', tone: 'neutral' };

export const bandAt = (bands: Band[], score: number): Band =>
  bands.find(({ min = -Infinity, max = Infinity }) => score >= min && score <= max) ?? NOT_BANDED;

/** The scoring function of every instrument that adds up points. */
export const byTotal =
  (bands: Band[]): Instrument['score'] =>
  ({ total }) => ({ score: total, band: bandAt(bands, total) });

export const bandNamed = ({ bands }: Instrument, key: string): Band =>
  [...bands, NOT_CLASSIFIED].find((band) => band.key === key) ?? NOT_BANDED;
