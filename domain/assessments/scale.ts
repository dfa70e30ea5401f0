import type { Tone } from '../brand';
import type { Trend, Zone } from '../charts/trend';
import { roundTo } from '../numbers';
import type { Range } from './answers';
import type { Band, Instrument } from './instrument';
import { instrumentOf } from './instruments';
import type { Assessment } from './record';
import { assessmentDay, formatScore } from './summary';

export type ScaleSegment = {
  label: string;
  /** "10–12", or the band's name where there is no score. */
  caption: string;
  tone: Tone;
  /** Its share of the scale's width. */
  share: number;
  current: boolean;
};

export type BandScaleShape = {
  segments: ScaleSegment[];
  /** Where the score falls, from 0 to 1. */
  marker?: number;
};

type Scaled = Pick<Instrument, 'bands' | 'scale'>;

/** A narrow band is widened to about this share, so that its caption fits. */
const NARROWEST = 0.15;

function caption({ min, max, label, short }: Band, step: number): string {
  if (min === undefined) return max === undefined ? (short ?? label) : `<${roundTo(max + step, 1)}`;
  if (max === undefined) return `${min}+`;
  return min === max ? String(min) : `${min}–${max}`;
}

/** A band's stretch within a range, reaching half a step past each end so that neighbours meet. */
const zoneOf = ({ min = -Infinity, max = Infinity, tone }: Band, range: Range, step: number): Zone => ({
  from: Math.max(min, range.min) - step / 2,
  to: Math.min(max, range.max) + step / 2,
  tone,
});

const reaching = ({ min, max }: Range, scores: number[]): Range => ({
  min: Math.floor(Math.min(min, ...scores)),
  max: Math.ceil(Math.max(max, ...scores)),
});

/** The bands side by side, with a result's place among them. Null where bands do not apply. */
export function bandScale(
  { bands, scale }: Scaled,
  result?: { score?: number | null; band: string },
): BandScaleShape | null {
  const place = bands.findIndex(({ key }) => key === result?.band);
  if (bands.length === 0 || (result && place < 0)) return null;
  const { step, ...drawn } = scale ?? { min: 0, max: 0, step: 1 };
  const score = result?.score ?? drawn.min;
  const range = reaching(drawn, [score]);
  const parts = bands.map((band) => {
    const { from, to } = zoneOf(band, range, step);
    return {
      band,
      weight: Math.max(NARROWEST, (to - from) / (range.max - range.min + step)),
      within: (score - from) / (to - from),
    };
  });
  const weightOf = (some: typeof parts): number => some.reduce((total, { weight }) => total + weight, 0);
  const own = parts[place];
  return {
    segments: parts.map((part) => ({
      label: part.band.label,
      caption: caption(part.band, step),
      tone: part.band.tone,
      share: part.weight / weightOf(parts),
      current: part === own,
    })),
    marker: own && (weightOf(parts.slice(0, place)) + own.weight * own.within) / weightOf(parts),
  };
}

/** The chart of one series, given oldest first. Null for an instrument without a score. */
export function trendOf(history: Assessment[]): Trend | null {
  const latest = history.at(-1);
  const instrument = latest && instrumentOf(latest);
  if (!latest || !instrument?.scale) return null;
  const { scale, bands } = instrument;
  const points = history.flatMap((one) =>
    one.score == null
      ? []
      : [{ day: assessmentDay(one), value: one.score, label: formatScore(instrument, one.score) }],
  );
  const range = reaching(
    scale,
    points.map(({ value }) => value),
  );
  const banded = bands.some(({ key }) => key === latest.band);
  return { points, range, zones: banded ? bands.map((band) => zoneOf(band, range, scale.step)) : [] };
}
