import type { DrawnSite } from '@domain/assessments/instruments/skin-sites';
import { keysOf } from '@domain/terms';

// A figure seen from behind, in points from its midline and its top. Only the right half is drawn, then mirrored.

export const BODY_HEIGHT = 404;

export const HALF_OUTLINE =
  'M9 46C9 56 10 61 13 64C22 69 35 70 42 76C49 82 50 94 51 106C52 120 55 132 57 144C61 158 61 176 62 196' +
  'C66 202 68 210 66 218C65 226 59 229 56 224C53 218 52 206 52 197C48 180 44 164 42 148C40 136 37 124 35 112' +
  'C34 128 30 142 30 156C30 170 39 182 40 204C41 230 35 258 32 282C31 292 34 304 33 318C32 338 25 356 24 372' +
  'C25 378 30 384 31 390C31 396 22 397 15 397C9 397 8 392 9 386C10 380 11 376 11 371C10 354 6 336 6 318' +
  'C6 304 9 294 8 282C7 262 3 240 2 222L0 218';

/** Shoulder blade, spine, buttock and the back of the knee. */
export const HALF_LINES =
  'M13 88C13 102 18 112 27 110M0 70V166M0 190V212C4 224 22 226 33 217M14 286Q20 289 27 286';

type Spot = { x: number; y: number; /** The middle of its label. */ labelY: number };

const PAIRS = {
  elbow: { x: 50, y: 146, labelY: 118 },
  hip: { x: 36, y: 187, labelY: 168 },
  buttock: { x: 19, y: 198, labelY: 218 },
  ischial: { x: 14, y: 219, labelY: 268 },
  ankle: { x: 24, y: 370, labelY: 330 },
  heel: { x: 16, y: 390, labelY: 380 },
} satisfies Record<string, Spot>;

export type Landmark = Spot & { site: DrawnSite; part: keyof typeof PAIRS | 'sacrum'; side: -1 | 0 | 1 };

/** From behind, the person's left is on the left. */
export const LANDMARKS: Landmark[] = [
  { site: 'sacrum', part: 'sacrum', side: 0, x: 0, y: 179, labelY: 141 },
  ...keysOf(PAIRS).flatMap((part): Landmark[] => [
    { ...PAIRS[part], site: `${part}_left`, part, side: -1 },
    { ...PAIRS[part], site: `${part}_right`, part, side: 1 },
  ]),
];
