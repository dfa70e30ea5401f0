import type { Tone } from '../brand';
import type { LatestMeasures } from '../clients/measures';
import { roundTo } from '../numbers';
import { NEEDS_TAGS, type NeedsTag } from '../terms';
import type { UnpricedProduct } from './product';
import { seatSizesOf, smallestFirst, type SeatSize } from './sizes';

/** The person. As in a measurement, the seat figures are the body's: hip width and thigh length. */
export type FitCriteria = {
  weightKg?: number | null;
  seatWidthCm?: number | null;
  seatDepthCm?: number | null;
  needsTags: NeedsTag[];
  /** The weight on the record, which still rules equipment out while the clinician tries another figure. */
  recordedKg?: number | null;
};

export const VERDICTS = {
  fits: 'Fits',
  unchecked: 'Not fully checked',
  check: 'Needs a check',
  excluded: 'Does not fit',
};
export type Verdict = keyof typeof VERDICTS;

export const VERDICT_TONES: Record<Verdict, Tone> = {
  fits: 'good',
  unchecked: 'neutral',
  check: 'caution',
  excluded: 'severe',
};

/** A product takes the gravest verdict among its tests. */
export const GRAVITY: Record<Verdict, number> = { fits: 0, unchecked: 1, check: 2, excluded: 3 };

export type Finding = { verdict: Verdict; text: string };

export type Fit = {
  verdict: Verdict;
  findings: Finding[];
  /** The size that the seat findings speak of. */
  size?: SeatSize;
  needsMet: NeedsTag[];
};

const LOAD_SHARE_TO_CHECK = 0.9;
const SPARE_WIDTH_CM = { fits: 5, check: 8 };
const KNEE_GAP_CM = { least: 2, fitsFrom: 3, fitsTo: 6 };

// A product for one of these is sat in, so a missing seat figure is a gap in its data and not a pass.
const SEATED_NEEDS: NeedsTag[] = ['self_propel', 'attendant_propel', 'powered_mobility', 'pressure_seat'];

const finding = (verdict: Verdict, text: string): Finding => ({ verdict, text });

const less = (a: number, b: number): number => roundTo(a - b, 4);

export function weightFinding(
  { maxUserKg: most, minUserKg: least }: UnpricedProduct,
  weight: number | null | undefined,
): Finding {
  if (weight == null) {
    return finding('unchecked', `Weight not measured yet${most == null ? '' : `; rated to ${most} kg`}`);
  }
  if (least != null && weight < least) {
    return finding('excluded', `For users from ${least} kg: ${less(least, weight)} kg under the minimum`);
  }
  if (most == null) return finding('unchecked', 'No weight rating listed, so not checked');
  const rated = `Rated to ${most} kg`;
  if (weight > most) return finding('excluded', `${rated}: ${less(weight, most)} kg over the limit`);
  if (weight === most) return finding('check', `${rated}: nothing to spare`);
  return less(weight, most * LOAD_SHARE_TO_CHECK) > 0
    ? finding('check', `${rated}: only ${less(most, weight)} kg to spare`)
    : finding('fits', `${rated}: ${less(most, weight)} kg to spare`);
}

function widthFinding({ widthCm }: SeatSize, hips: number | null | undefined): Finding {
  if (hips == null) return finding('unchecked', 'Hip width not measured yet');
  if (widthCm == null) return finding('unchecked', 'No seat width listed, so not checked');
  const seat = `${widthCm} cm seat`;
  const spare = less(widthCm, hips);
  if (spare < 0) return finding('excluded', `${seat}: ${-spare} cm narrower than the hips`);
  if (spare === 0) return finding('fits', `${seat}: the same as the hips`);
  if (spare <= SPARE_WIDTH_CM.fits) return finding('fits', `${seat}: ${spare} cm wider than the hips`);
  return spare <= SPARE_WIDTH_CM.check
    ? finding('check', `${seat}: ${spare} cm wider than the hips, so check side support`)
    : finding('excluded', `${seat}: too wide, at ${spare} cm more than the hips`);
}

function depthFinding({ depthCm }: SeatSize, thigh: number | null | undefined): Finding {
  if (thigh == null) return finding('unchecked', 'Thigh length not measured yet');
  if (depthCm == null) return finding('unchecked', 'No seat depth listed, so not checked');
  const seat = `${depthCm} cm deep`;
  const gap = less(thigh, depthCm);
  if (gap < KNEE_GAP_CM.least) return finding('excluded', `${seat}: too deep for a ${thigh} cm thigh`);
  if (gap < KNEE_GAP_CM.fitsFrom) return finding('check', `${seat}: only ${gap} cm clear of the knee`);
  return gap <= KNEE_GAP_CM.fitsTo
    ? finding('fits', `${seat}: ${gap} cm clear of the knee`)
    : finding('check', `${seat}: ${gap} cm short of the knee, so check thigh support`);
}

const gravest = (findings: Finding[]): Verdict =>
  findings.reduce<Verdict>(
    (worst, { verdict }) => (GRAVITY[verdict] > GRAVITY[worst] ? verdict : worst),
    'fits',
  );

type SeatFit = { size: SeatSize; verdict: Verdict; findings: Finding[] };

function seatFit(size: SeatSize, person: FitCriteria): SeatFit {
  const findings = [widthFinding(size, person.seatWidthCm), depthFinding(size, person.seatDepthCm)];
  return { size, findings, verdict: gravest(findings) };
}

/** Width and depth must hold in one and the same size. Among equals, the nearest to the hips wins. */
function bestSeat(sizes: SeatSize[], person: FitCriteria): SeatFit | undefined {
  const hips = person.seatWidthCm;
  const doubts = ({ findings }: SeatFit): number =>
    findings.reduce((sum, { verdict }) => sum + GRAVITY[verdict], 0);
  const slack = ({ size }: SeatFit): number => (hips == null ? 0 : Math.abs((size.widthCm ?? 0) - hips));
  return sizes
    .map((size) => seatFit(size, person))
    .sort(
      (a, b) => GRAVITY[a.verdict] - GRAVITY[b.verdict] || doubts(a) - doubts(b) || slack(a) - slack(b),
    )[0];
}

/** Mobility and seating count as sat in unless their tags say otherwise: a walking aid, or a backrest or headrest. */
const isSatIn = ({ category, needsTags }: UnpricedProduct): boolean =>
  (category === 'mobility' && !needsTags.includes('walking_support')) ||
  (category === 'seating' && needsTags.join() !== 'postural_support') ||
  needsTags.some((tag) => SEATED_NEEDS.includes(tag));

function loadFinding(product: UnpricedProduct, { weightKg, recordedKg }: FitCriteria): Finding {
  const found = weightFinding(product, weightKg);
  const most = product.maxUserKg;
  if (found.verdict === 'excluded' || most == null || recordedKg == null || recordedKg <= most) return found;
  return finding('excluded', `Rated to ${most} kg: under the recorded weight of ${recordedKg} kg`);
}

export function fitOf(product: UnpricedProduct, person: FitCriteria): Fit {
  const seat = bestSeat(seatSizesOf(product), person);
  const seatFindings = seat?.findings ?? (isSatIn(product) ? seatFit({}, person).findings : []);
  const findings = [loadFinding(product, person), ...seatFindings];
  const sized = seatFindings.some(({ verdict }) => verdict !== 'unchecked');
  return {
    verdict: gravest(findings),
    findings,
    size: sized ? seat?.size : undefined,
    needsMet: person.needsTags.filter((tag) => product.needsTags.includes(tag)),
  };
}

/** Each size on offer, smallest first. The weight counts too, so no size of an overloaded product "fits". */
export const sizeVerdicts = (
  product: UnpricedProduct,
  person: FitCriteria,
): { size: SeatSize; verdict: Verdict }[] =>
  smallestFirst(seatSizesOf(product)).map((size) => ({
    size,
    verdict: gravest([loadFinding(product, person), ...seatFit(size, person).findings]),
  }));

export const needsWords = (tags: NeedsTag[]): string => tags.map((tag) => NEEDS_TAGS[tag]).join(' · ');

export const criteriaFor = (needsTags: NeedsTag[], latest: LatestMeasures): FitCriteria => ({
  weightKg: latest.weightKg?.value ?? null,
  seatWidthCm: latest.seatWidthCm?.value ?? null,
  seatDepthCm: latest.seatDepthCm?.value ?? null,
  needsTags,
});
