import {
  around,
  box,
  disc,
  hoop,
  move,
  rail,
  slab,
  tilt,
  tube,
  warp,
  type Point,
  type Shape,
} from './shapes';

export const INK = '#252f3f';
export const SLATE = '#4d5a6e';
export const STEEL = '#aab5c2';
export const CHALK = '#ced8df';
export const TEAL = '#0a8576';
export const AQUA = '#17b8a3';
export const MINT = '#8fdccd';
export const NAVY = '#2c4f7c';
export const SKY = '#5b9fd6';
export const CREAM = '#eadfc6';
export const TIMBER = '#c48f56';
export const AMBER = '#eeae24';
export const SAGE = '#6fa58f';
export const MOSS = '#4c8270';
export const CORAL = '#e4694b';

/** A self-propelling wheel with its push rim on the outer side. */
export function spokedWheel(radius: number, centre: Point, hub: string, spokes = 18): Shape {
  const rim = radius - 3.6;
  const spoke = (angle: number): Shape =>
    tube(spokes < 8 ? SLATE : STEEL, spokes < 8 ? 1.1 : 0.26, [
      [0, 0, 1],
      [rim * Math.cos(angle), rim * Math.sin(angle), 0],
    ]);
  return move(
    [
      hoop(INK, radius - 1.7, 1.7, [0, 0, 0]),
      hoop(STEEL, rim, 1, [0, 0, 0]),
      hoop(STEEL, radius - 4.6, 0.85, [0, 0, 4.4]),
      around(spokes).map(spoke),
      disc(hub, 3.4, 6, [0, 0, 0.5], 1.2),
    ],
    centre,
  );
}

/** Stands on the floor at `x` and `z`. */
export const wheel = (radius: number, width: number, x: number, z: number, hub = STEEL): Shape => [
  disc(INK, radius, width, [x, radius, z], width * 0.42),
  disc(hub, radius * 0.6, width + 0.4, [x, radius, z]),
  disc(SLATE, radius * 0.2, width + 1.2, [x, radius, z]),
];

/** A wheel trailing from a swivel whose top is 4 cm above it. */
export function castor(radius: number, x: number, z: number, hub = STEEL): Shape {
  const width = Math.max(2.6, radius * 0.42);
  const [axle, crown, half] = [x - radius * 0.45, 2 * radius + 1.4, width / 2 + 0.8];
  return [
    wheel(radius, width, axle, z, hub),
    tube(
      SLATE,
      0.75,
      [
        [axle, radius, z - half],
        [x, crown, z - half],
        [x, crown, z + half],
        [axle, radius, z + half],
      ],
      1.5,
    ),
    box(SLATE, [4, 3, 4], [x, crown + 1.2, z], 0.6, 2),
  ];
}

/** An upright pad whose sides curve forward by `wrap`. It stands on `foot` and leans back by `lean` degrees. */
export function curvedPad(
  color: string,
  [thick, height, width]: Point,
  foot: Point,
  wrap: number,
  lean = 0,
): Shape {
  const flat = slab(
    color,
    [height, thick, width],
    [height / 2, 0, 0],
    thick / 2,
    Math.max(thick / 2, Math.min(height, width) / 4),
  );
  const curved = warp(flat, ([x, y, z]) => [y + wrap * ((2 * z) / width) ** 2, x, z]);
  return move(tilt(curved, lean), foot);
}

/** A leg that ends in an adjustable extension and a rubber foot. */
export const adjustableFoot = (x: number, z: number, top: Point, share = 0.4): Shape => [
  tube(STEEL, 1.6, [
    [x, 3, z],
    [x + (top[0] - x) * share, 3 + (top[1] - 3) * share, z + (top[2] - z) * share],
  ]),
  box(INK, [4.8, 4.6, 4.8], [x, 2.3, z], 1, 2.4),
];

/** An air pump with its display on the outer side. */
export const pump = (at: Point): Shape =>
  move(
    [
      box(CHALK, [30, 20, 12], [0, 10, 0], 3),
      box(INK, [24, 13, 1], [0, 10.5, 5.8], 0.4),
      box(MINT, [10, 6, 1], [-4.5, 12, 6.1], 0.4),
      disc(AQUA, 3, 2, [6.5, 11, 6.4]),
      [-8, -4.5, -1].map((x) => disc(x === -8 ? AMBER : STEEL, 1, 1, [x, 6.5, 6.3])),
      rail(SLATE, 1, 0, '-8,19 -7,24 7,24 8,19', 2),
    ],
    at,
  );

export const joystick = (at: Point): Shape =>
  move(
    [
      box(SLATE, [14, 4.5, 7], [0, 0, 0], 2),
      box(MINT, [4, 1, 4.5], [3.6, 2.1, 0], 0.4),
      rail(INK, 0.7, 0, '-2,2 -2,6'),
      box(INK, [3.6, 4, 3.6], [-2, 7, 0], 1.8),
    ],
    at,
  );
