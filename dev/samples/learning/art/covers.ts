import { MARK_PATH } from '@domain/brand';
import {
  AQUA,
  box,
  CORAL,
  disc,
  faded,
  GOLD,
  hoop,
  INK,
  oval,
  placed,
  repeated,
  scene,
  shape,
  span,
  stroke,
  TEAL,
  turned,
  WHITE,
  type Point,
} from './canvas';
import {
  cloud,
  inBed,
  inHoist,
  inPowerChair,
  inWheelchair,
  onPlinth,
  potPlant,
  rollator,
  shadow,
  tree,
} from './equipment';
import { CAST, person, SEATED, type Pose } from './people';

const floor = (color: string): string => box([0, 308], 640, 52, 0, color);

const arch = (x: number, width: number, top: number, color: string): string =>
  shape(`M${x} 308V${top + width / 2}a${width / 2} ${width / 2} 0 0 1 ${width} 0V308Z`, color);

export const sparkle = (at: Point, scale: number, color = WHITE): string =>
  placed(at, scale, shape('M0 -10Q1 -1 10 0Q1 1 0 10Q-1 1 -10 0Q-1 -1 0 -10Z', color));

export const STANDING: Pose = {
  hip: [0, -132],
  waist: [1, -162],
  shoulder: [2, -192],
  head: [7, -229],
  arm: [
    [12, -156],
    [50, -166],
  ],
  leg: [
    [10, -72],
    [8, -14],
  ],
  farLeg: [
    [-6, -72],
    [-20, -14],
  ],
};

const PUSHING: Pose = {
  ...SEATED,
  waist: [16, -127],
  shoulder: [30, -154],
  head: [46, -187],
  arm: [
    [-2, -126],
    [20, -82],
  ],
  nod: 4,
};

const posture = scene(
  '#fde3d0',
  arch(176, 270, 26, '#fff4e8'),
  faded(
    0.5,
    repeated(7, (row) => stroke(`M196 ${122 + row * 28}H426`, '#f3c9ab', 1.2)),
    repeated(8, (column) => stroke(`M${213 + column * 28} 104V306`, '#f3c9ab', 1.2)),
  ),
  floor('#f6c9a8'),
  placed([86, 322], 1.15, potPlant(CORAL)),
  placed([256, 326], 1.22, inWheelchair(CAST.mere)),
  stroke('M372 0V96', TEAL, 2.4),
  placed([324, 62], 2, shape(MARK_PATH, TEAL)),
  placed(
    [540, 328],
    -1.1,
    shadow(0, 44),
    person(STANDING, CAST.lin),
    turned(24, [54, -176], box([42, -204], 26, 38, 4, WHITE), stroke('M48 -194h14M48 -186h14', '#a9b6c2', 2)),
  ),
  sparkle([112, 84], 1.3),
  sparkle([142, 54], 0.7, CORAL),
);

const TAPE = 'M112 286C250 290 236 170 150 170S50 60 190 46S420 -10 470 -20';

const measuring = scene(
  '#fdeeb8',
  disc([392, 178], 156, '#fff9e2'),
  floor('#f6d97f'),
  placed(
    [340, 326],
    1.22,
    onPlinth(CAST.walter),
    span([-52, -84], [-52, -172], TEAL),
    span([144, -22], [144, -84], TEAL),
    span([42, -146], [104, -146], TEAL),
  ),
  stroke(TAPE, '#e09a0b', 25),
  stroke(TAPE, WHITE, 21),
  `<path d="${TAPE}" fill="none" stroke="${INK}" stroke-width="10" stroke-dasharray="1.4 8"/>`,
  box([42, 232], 96, 92, 34, TEAL),
  disc([90, 278], 29, AQUA),
  disc([90, 278], 10, WHITE),
  sparkle([572, 76], 1.4, GOLD),
  sparkle([598, 116], 0.8, CORAL),
);

const park = (sky: string, sun: Point): string =>
  [
    box([0, 0], 640, 360, 0, sky),
    faded(0.4, disc(sun, 62, '#fff3c4')),
    disc(sun, 40, '#ffd966'),
    shape('M0 230Q110 150 250 214T640 180V360H0Z', '#a5dcc4'),
    shape('M0 262Q200 290 380 244T640 250V360H0Z', '#6cc5a5'),
    shape('M0 304Q320 288 640 300V360H0Z', '#f7ecd6'),
  ].join('');

const propelling = scene(
  WHITE,
  park('#d3ecfa', [500, 84]),
  cloud([120, 74], 1.1),
  cloud([440, 116], 0.7),
  placed([572, 282], 0.9, tree(TEAL, AQUA)),
  placed([56, 268], 0.55, tree(TEAL, AQUA)),
  stroke('M128 222h84M156 248h54M112 274h92', WHITE, 5),
  placed([286, 332], 1.3, inWheelchair(CAST.sam, PUSHING, 8)),
);

const PIVOT: Point = [322, 246];

const tilting = scene(
  '#e3dcfa',
  disc(PIVOT, 222, '#f1edff'),
  turned(-32, PIVOT, shape('M322 246V24A222 222 0 0 1 439.6 57.7Z', '#cfc2f7')),
  repeated(37, (tick) => turned(tick * 5 - 90, PIVOT, stroke(`M322 32v${tick % 3 ? 7 : 16}`, '#8f76d8', 2))),
  floor('#c5b8f0'),
  placed([320, 328], 1.25, inPowerChair({ ...CAST.mere, cut: 'short', skin: '#d9a279' }, 28, 4)),
  sparkle([64, 70], 1.4),
  sparkle([584, 62], 1, GOLD),
  placed([584, 324], 0.85, potPlant(WHITE)),
);

const hoisting = scene(
  '#cfeee6',
  arch(96, 250, 22, '#e9f9f4'),
  floor('#a5dccd'),
  placed([58, 322], 0.9, potPlant(GOLD)),
  placed([92, 330], 1.1, inHoist(CAST.june)),
  placed([474, 330], -1.08, shadow(0, 44), person(STANDING, { ...CAST.sam, cut: 'short' })),
  box([536, 70], 68, 84, 8, WHITE),
  box([543, 77], 54, 70, 4, '#fde3d0'),
  disc([582, 96], 8, GOLD),
  shape('M543 147v-14l18 -22l16 20l8 -8l12 14v10Z', TEAL),
);

const HEAT = [
  ['#19c3ae', '#0a8376'],
  ['#7ddc9b', '#3da672'],
  ['#f8d458', '#cf9f1c'],
  ['#fb9a4b', '#d06d22'],
  ['#f4664d', '#bf3f2c'],
] as const;

/** One air cell, lower and warmer the nearer it is to a sitting bone. */
function airCell(row: number, column: number): string {
  const nearness = Math.max(
    ...[1.6, 5.2].map((bone) => 1 - Math.hypot((row - 2) * 0.72, column - bone) / 2.5),
    0,
  );
  const [top, side] = HEAT[Math.min(4, Math.floor(nearness * 5.4))] ?? HEAT[0];
  const [x, y, height] = [320 + (column - row) * 28, 104 + (column + row) * 13.5, 40 - nearness * 20];
  return (
    oval([x, y], 18, 9.5, side) +
    box([x - 18, y - height], 36, height, 0, side) +
    faded(0.14, box([x + 6, y - height], 12, height + 4, 0, INK)) +
    oval([x, y - height], 18, 10, top) +
    faded(0.4, oval([x - 5, y - height - 2], 6, 2.6, WHITE))
  );
}

const cushion = scene(
  '#103c4a',
  repeated(5, (ring) => faded(0.16, hoop([320, 190], 170 + ring * 44, AQUA, 1.5))),
  stroke('M320 96L556 210L320 324L84 210Z', '#071f28', 26),
  stroke('M320 86L556 200L320 314L84 200Z', '#1d5a68', 18),
  shape('M320 86L556 200L320 314L84 200Z', '#0b2c37'),
  repeated(64, (cell) => airCell(Math.floor(cell / 8), cell % 8)),
  HEAT.map(([color], step) => disc([44 + step * 19, 42], 7, color)).join(''),
  sparkle([574, 58], 1.2, GOLD),
);

const night = scene(
  '#34407c',
  box([382, 30], 174, 140, 14, '#5663a6'),
  box([390, 38], 158, 124, 9, '#1b2350'),
  disc([506, 80], 22, '#ffe9a3'),
  disc([495, 73], 20, '#1b2350'),
  sparkle([420, 68], 0.7),
  sparkle([444, 122], 0.5),
  sparkle([524, 134], 0.45),
  stroke('M469 38V162', '#5663a6', 5),
  faded(0.1, disc([74, 190], 130, '#ffe9a3')),
  faded(0.14, disc([74, 190], 78, '#ffe9a3')),
  floor('#283266'),
  box([38, 248], 72, 76, 8, '#c98f5a'),
  stroke('M46 284h56M70 268h8M70 302h8', '#9c6a3c', 3),
  stroke('M74 206v40M62 246h24', WHITE, 4),
  shape('M58 168H90L102 210H46Z', '#ffd966'),
  placed([340, 330], 1.3, inBed({ ...CAST.walter, hair: '#dfe4ea', legs: '#8fb0e0' })),
);

const WALKING: Pose = {
  ...STANDING,
  waist: [4, -161],
  shoulder: [11, -189],
  head: [21, -225],
  arm: [
    [20, -152],
    [50, -127],
  ],
  leg: [
    [20, -74],
    [26, -14],
  ],
  farLeg: [
    [-8, -72],
    [-34, -15],
  ],
};

const walking = scene(
  WHITE,
  park('#fde0d8', [150, 132]),
  cloud([470, 58], 0.9),
  placed([548, 292], 1.2, tree(TEAL, AQUA)),
  placed([52, 280], 0.7, tree('#e0803c', GOLD)),
  placed([280, 334], 1.14, shadow(44, 100), person(WALKING, CAST.june), placed([42, 0], 1, rollator())),
);

export const COVERS = { posture, measuring, propelling, tilting, hoisting, cushion, night, walking };
