import { bearing, disc, faded, INK, placed, shape, stroke, swung, turned, WHITE, type Point } from './canvas';

// People are drawn from the side, facing right, with the ground at y = 0.

type Limb = [middle: Point, end: Point];

export type Pose = {
  hip: Point;
  waist: Point;
  shoulder: Point;
  head: Point;
  arm: Limb;
  leg: Limb;
  farArm?: Limb;
  farLeg?: Limb;
  /** Degrees clockwise. */
  nod?: number;
  foot?: number;
  barefoot?: boolean;
};

const CAP = 'M14 -9C10 -23 -16 -23 -18 -4C-18 4 -14 11 -9 12L-6 1L-1 0L1 -7C6 -6 11 -7 14 -9Z';
const CURLS: Point[] = [
  [9, -15],
  [-1, -18],
  [-11, -14],
  [-16, -4],
  [-14, 6],
];

const HAIR = {
  short: (color: string) => shape(CAP, color),
  bun: (color: string) => disc([-17, -15], 8.5, color) + shape(CAP, color),
  long: (color: string) =>
    shape('M-14 -12C-30 -10 -22 16 -33 27C-14 30 -10 10 -10 0Z', color) + shape(CAP, color),
  curls: (color: string) => shape(CAP, color) + CURLS.map((at) => disc(at, 8, color)).join(''),
};

export type Look = {
  skin: string;
  hair: string;
  cut: keyof typeof HAIR;
  top: string;
  sleeve: string;
  legs: string;
};

export const CAST = {
  mere: { skin: '#b9794f', hair: '#2a1c18', cut: 'bun', top: '#f4b41a', sleeve: '#e09a0b', legs: '#33507a' },
  walter: {
    skin: '#f0bfa0',
    hair: '#8d99a6',
    cut: 'short',
    top: '#ee6a4d',
    sleeve: '#d8543a',
    legs: '#4a5d78',
  },
  sam: { skin: '#85543a', hair: '#1d1512', cut: 'curls', top: '#ee6a4d', sleeve: '#d8543a', legs: '#33507a' },
  june: {
    skin: '#edb897',
    hair: '#b9c0c9',
    cut: 'curls',
    top: '#9672d6',
    sleeve: '#7f5bc2',
    legs: '#4a5d78',
  },
  lin: { skin: '#e8b48c', hair: '#231a1c', cut: 'long', top: '#08b8a2', sleeve: '#079a89', legs: '#263a58' },
} satisfies Record<string, Look>;

export const SEATED: Pose = {
  hip: [10, -98],
  waist: [11, -128],
  shoulder: [9, -158],
  head: [13, -195],
  arm: [
    [14, -122],
    [56, -116],
  ],
  leg: [
    [78, -96],
    [90, -34],
  ],
};

/** The pose with everything above the hips swung back. */
export function leaningBack(pose: Pose, degrees: number): Pose {
  const swing = (point: Point): Point => swung(point, -degrees, pose.hip);
  const elbow = swing(pose.arm[0]);
  const hand: Point = [pose.arm[1][0] + elbow[0] - pose.arm[0][0], pose.arm[1][1]];
  return {
    ...pose,
    waist: swing(pose.waist),
    shoulder: swing(pose.shoulder),
    head: swing(pose.head),
    arm: [elbow, hand],
    nod: -degrees,
  };
}

function tapered(from: Point, to: Point, wide: number, narrow: number, color: string): string {
  const length = Math.hypot(to[0] - from[0], to[1] - from[1]);
  const sides = shape(
    `M${from}m0 ${-wide}l${length} ${wide - narrow}v${2 * narrow}l${-length} ${wide - narrow}Z`,
    color,
  );
  return turned(bearing(from, to), from, sides) + disc(from, wide, color) + disc(to, narrow, color);
}

function leg({ hip, foot = 0, barefoot }: Pose, [knee, ankle]: Limb, color: string, skin: string): string {
  const shoe = barefoot
    ? shape('M-7 -2H7C10 5 25 5 25 10Q25 13 20 13H-3Q-11 13 -7 -2Z', skin)
    : shape('M-8 -2H7C10 4 25 4 26 12H-9Z', WHITE) + stroke('M-8 12.5H25', INK, 3);
  return (
    turned(foot, ankle, placed(ankle, 1, shoe)) +
    tapered(hip, knee, 17.5, 12, color) +
    tapered(knee, ankle, 12, 7, color)
  );
}

export const armOf = ({ shoulder }: Pose, [elbow, hand]: Limb, { skin, sleeve }: Look): string =>
  tapered(elbow, hand, 6.5, 4.5, skin) + disc(hand, 6.2, skin) + tapered(shoulder, elbow, 10, 7.8, sleeve);

function face({ skin, hair, cut }: Look): string {
  return [
    disc([0, 0], 16, skin),
    disc([5, 7], 10.5, skin),
    shape('M14 -4L20 4Q19 7 14 7Z', skin),
    faded(0.22, disc([6, 6], 4, '#e5484d')),
    HAIR[cut](hair),
    disc([-3, 2], 3.6, skin),
    disc([10, -1.5], 1.5, INK),
    stroke('M10 10q2.5 1.6 4.5 .6', INK, 1.1),
  ].join('');
}

export function person(pose: Pose, look: Look): string {
  const { hip, waist, shoulder, head, farArm, farLeg, nod = 0 } = pose;
  return [
    farArm ? armOf(pose, farArm, look) : '',
    farLeg ? leg(pose, farLeg, INK, look.skin) : '',
    tapered(shoulder, head, 7, 6.5, look.skin),
    tapered(hip, waist, 17.5, 17, look.top),
    tapered(waist, shoulder, 17, 16.5, look.top),
    leg(pose, pose.leg, look.legs, look.skin),
    turned(nod, head, placed(head, 1, face(look))),
    armOf(pose, pose.arm, look),
  ].join('');
}
