import {
  AQUA,
  box,
  disc,
  faded,
  hoop,
  INK,
  oval,
  placed,
  repeated,
  shape,
  STEEL,
  stroke,
  TEAL,
  turned,
  WHITE,
  type Point,
} from './canvas';
import { armOf, leaningBack, person, SEATED, type Look, type Pose } from './people';

export const shadow = (x: number, reach: number): string => faded(0.12, oval([x, 1], reach, 5, INK));

const castor = (at: Point, r: number): string =>
  disc(at, r, INK) + disc(at, r * 0.55, '#dfe6ec') + disc(at, r * 0.2, TEAL);

function driveWheel(hub: Point): string {
  const spokes = repeated(8, (spoke) =>
    turned(spoke * 22.5, hub, stroke(`M${hub}m-43 0h86`, '#8494a3', 0.9)),
  );
  return (
    faded(0.3, disc(hub, 44, WHITE)) +
    spokes +
    hoop(hub, 45, INK, 5.5) +
    hoop(hub, 37.5, '#e8edf1', 3) +
    disc(hub, 6, TEAL) +
    disc(hub, 2.2, WHITE)
  );
}

export function inWheelchair(look: Look, pose = SEATED, axle = 4): string {
  return [
    shadow(38, 92),
    stroke('M-14 -136L-10 -70H68Q76 -70 77 -60L82 -17H116M-10 -70L0 -46H76M72 -46L68 -11', TEAL, 5.5),
    castor([66, -10], 10),
    box([-17, -146], 11, 56, 5.5, INK),
    box([-9, -85], 76, 13, 6, INK),
    person(pose, look),
    driveWheel([axle, -47]),
    armOf(pose, pose.arm, look),
  ].join('');
}

export function inPowerChair(look: Look, tilt: number, recline = 0): string {
  const pose = leaningBack(SEATED, recline);
  const back =
    stroke('M-17 -160v-32h6', STEEL, 4) +
    box([-21, -172], 15, 90, 7, INK) +
    box([-17, -211], 13, 32, 6.5, INK);
  const seat = [
    stroke('M-8 -68H64L76 -16H116', STEEL, 5.5),
    turned(-recline, SEATED.hip, back),
    box([-12, -85], 80, 15, 7, INK),
    person(pose, look),
    stroke('M6 -74V-106', STEEL, 5) +
      stroke('M-8 -108H66', INK, 7) +
      stroke('M64 -110v-10', INK, 3) +
      disc([64, -122], 4, AQUA),
    armOf(pose, pose.arm, look),
  ];
  return [
    shadow(18, 88),
    stroke('M-40 -10Q-38 -36 -14 -36M64 -10Q62 -36 40 -36', INK, 6),
    box([4, -72], 22, 30, 3, '#5d6d7e'),
    turned(-tilt, [2, -66], ...seat),
    box([-28, -52], 82, 34, 13, TEAL),
    stroke('M-17 -42h9', AQUA, 4),
    castor([-40, -10], 10),
    castor([64, -10], 10),
    castor([14, -25], 25),
  ].join('');
}

export const ON_PLINTH: Pose = {
  ...SEATED,
  leg: [
    [80, -95],
    [82, -34],
  ],
};

export const onPlinth = (look: Look, pose = ON_PLINTH): string =>
  [
    shadow(40, 92),
    stroke('M-22 -70V-2M46 -70V-2M-22 -30H46', STEEL, 6),
    box([-36, -83], 98, 17, 7, TEAL),
    box([66, -20], 64, 20, 5, '#c98f5a'),
    person(pose, look),
  ].join('');

const IN_SLING: Pose = {
  hip: [122, -92],
  waist: [106, -118],
  shoulder: [96, -146],
  head: [98, -186],
  nod: -6,
  arm: [
    [116, -116],
    [150, -132],
  ],
  leg: [
    [184, -114],
    [200, -56],
  ],
  foot: 18,
};

export const inHoist = (look: Look): string =>
  [
    shadow(180, 130),
    stroke('M84 -20H284', STEEL, 10),
    castor([90, -8], 8),
    castor([278, -9], 9),
    stroke('M262 -128L222 -236', STEEL, 6) + stroke('M262 -128L243 -180', INK, 12),
    stroke('M268 -22V-216', WHITE, 14) + stroke('M270 -150h24v-22', INK, 5),
    box([272, -124], 17, 44, 5, INK) + disc([280.5, -113], 2.6, AQUA),
    stroke('M268 -216Q200 -262 140 -264', TEAL, 13) +
      disc([268, -216], 10, TEAL) +
      disc([268, -216], 4, WHITE),
    stroke('M140 -262v22M116 -230Q140 -250 166 -230', INK, 5),
    stroke('M88 -158L117 -230', TEAL, 3.5),
    person(IN_SLING, look),
    shape('M74 -166C70 -116 96 -66 126 -70L176 -96L164 -122L128 -100Q108 -118 104 -158Z', AQUA),
    stroke('M166 -120V-230', TEAL, 3.5),
    stroke('M164 -122L128 -100Q108 -118 104 -158L74 -166', TEAL, 3.5),
  ].join('');

const LYING: Pose = {
  hip: [0, -108],
  waist: [-30, -116],
  shoulder: [-58, -128],
  head: [-91, -148],
  nod: -58,
  arm: [
    [-26, -112],
    [12, -126],
  ],
  leg: [
    [66, -126],
    [128, -118],
  ],
  foot: -78,
  barefoot: true,
};

export const inBed = (look: Look): string =>
  [
    shadow(10, 170),
    stroke('M-100 -16H124M-50 -16L70 -62M70 -16L-50 -62', STEEL, 6),
    castor([-100, -9], 9),
    castor([124, -9], 9),
    stroke('M-134 -63H158M-70 -63l-12 -36', '#5d6d7e', 7),
    stroke('M-114 -116L-14 -80H146', '#a9e0d5', 24),
    box([-146, -136], 13, 88, 6, '#c98f5a'),
    box([160, -112], 13, 64, 6, '#c98f5a'),
    turned(22, [-98, -130], box([-126, -140], 58, 20, 10, WHITE)),
    box([56, -116], 62, 25, 12, '#f6cf6b'),
    person(LYING, look),
  ].join('');

export const rollator = (): string =>
  [
    stroke('M22 -122L76 -15M46 -74L-2 -15M30 -54H56', '#c2412d', 6),
    stroke('M22 -122H4', INK, 7) + stroke('M22 -118l-15 7', INK, 2.5),
    stroke('M30 -106Q62 -112 66 -100', INK, 5),
    box([18, -84], 46, 9, 4.5, INK),
    box([50, -68], 32, 24, 6, '#f6cf6b'),
    castor([-2, -14], 14),
    castor([76, -14], 14),
  ].join('');

export const potPlant = (pot: string, leaf = TEAL): string =>
  [-52, 46, -24, 22, -2]
    .map((lean, order) =>
      turned(
        lean,
        [0, -34],
        placed(
          [0, -34],
          0.72 + order * 0.09,
          shape('M0 0C-20 -34 -14 -66 0 -88C14 -66 20 -34 0 0Z', order % 2 ? AQUA : leaf),
          faded(0.35, stroke('M0 -6V-68', WHITE, 1.4)),
        ),
      ),
    )
    .join('') + shape('M-24 -40H24L18 -5Q17 0 12 0H-12Q-17 0 -18 -5Z', pot);

export const tree = (crown: string, light: string): string =>
  disc([-26, -104], 30, crown) +
  disc([26, -110], 32, crown) +
  disc([-2, -138], 38, light) +
  stroke('M0 0V-116M0 -66l-20 -26M0 -82l18 -22', '#5b4636', 5);

export const cloud = (at: Point, scale: number): string =>
  placed(
    at,
    scale,
    box([-42, -10], 88, 22, 11, WHITE),
    disc([-10, -11], 18, WHITE),
    disc([16, -7], 13, WHITE),
  );
