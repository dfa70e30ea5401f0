import {
  AMBER,
  AQUA,
  castor,
  CHALK,
  CORAL,
  CREAM,
  INK,
  MINT,
  NAVY,
  pump,
  SKY,
  SLATE,
  STEEL,
  TEAL,
  TIMBER,
} from '../parts';
import {
  box,
  crossbar,
  disc,
  move,
  pair,
  rail,
  scale,
  sheet,
  slab,
  spread,
  tilt,
  tube,
  turn,
  warp,
  type Point,
  type Shape,
} from '../shapes';

const cells = (xs: number[], zs: number[], cell: (x: number, z: number, row: number) => Shape): Shape =>
  xs.map((x, row) => zs.map((z) => cell(x, z, row)));

const valve = (x: number, z: number): Shape => [
  rail(INK, 0.6, z, `${x},1.4 ${x + 2},1.4`),
  rail(AMBER, 0.9, z, `${x + 2},1.4 ${x + 2.6},1.4`),
];

export const airCushion = (): Shape => [
  box(INK, [43, 2.4, 46], [0, 1.2, 0], 1, 3),
  cells(spread(-17, 17, 6), spread(-18.4, 18.4, 6), (x, z) => [
    box(TEAL, [6.2, 6, 6.6], [x, 4.6, z], 1, 2.8),
    box(AQUA, [6.3, 4.6, 6.7], [x, 8.2, z], 2.2, 2.9),
  ]),
  valve(21, 18),
];

export const wideAirCushion = (): Shape => [
  box(INK, [51, 2.2, 61], [0, 1.1, 0], 1, 3),
  cells(spread(-21, 21, 7), spread(-26, 26, 8), (x, z) =>
    box(z > 0 ? SKY : NAVY, [6.5, 6, 6.8], [x, 4, z], 2.4, 3),
  ),
  pair(valve(25, 24)),
];

export const gelCushion = (): Shape => [
  box(NAVY, [43, 4, 43], [0, 2, 0], 1.2, 5),
  box(CREAM, [43, 4.4, 43], [0, 5.6, 0], 1.8, 5),
  box(TEAL, [25, 1, 33], [-5, 7.7, 0], 0.4, 4),
  cells(spread(-13, 3, 3), spread(-12, 12, 4), (x, z) => box(MINT, [7.2, 2.4, 7.2], [x, 8.2, z], 1.2, 2.6)),
  spread(11, 17, 3).map((x) => box(TIMBER, [0.6, 0.2, 31], [x, 7.8, 0], 0.08)),
];

export const alternatingCushion = (): Shape => [
  box(INK, [46, 3, 46], [0, 1.5, 0], 1.2, 4),
  spread(-18.5, 18.5, 6).map((x, row) =>
    box(row % 2 ? MINT : TEAL, [7.2, row % 2 ? 6 : 8, 43], [x, row % 2 ? 5 : 6, 0], 3.4),
  ),
];

export const cushionPump = (): Shape => [
  move(scale(pump([0, 0, 0]), 0.5), [2, 0, 35]),
  [0, 1.6].map((gap) =>
    tube(
      STEEL,
      0.55,
      [
        [9, 2 + gap, 35],
        [20 + gap, 1, 35],
        [17 + gap, 1.6, 22],
      ],
      7,
    ),
  ),
];

export const foamMattress = (): Shape => [
  box(NAVY, [198, 8, 88], [0, 4, 0], 2, 4),
  pair(box(SKY, [198, 8, 9], [0, 11.4, 39.5], 2)),
  cells(spread(-91, 91, 13), spread(-27.6, 27.6, 5), (x, z, row) => {
    const zone = row > 9 ? CORAL : row > 4 && row < 8 ? AQUA : CREAM;
    return box(zone, [13.6, 8, 12.4], [x, 11.8, z], 1.5);
  }),
];

export const airMattress = (): Shape => [
  box(INK, [200, 8, 88], [0, 4, 0], 3, 6),
  spread(-92, 92, 16).map((x, row) => {
    const resting = row > 2 && row % 2 === 1;
    return box(resting ? MINT : TEAL, [12, resting ? 11 : 14, 85], [x, resting ? 11.5 : 13, 0], 5.6);
  }),
];

export const mattressPump = (): Shape => [
  move(scale(pump([0, 0, 0]), 1.35), [22, 0, 76]),
  [0, 4].map((gap) =>
    tube(
      STEEL,
      1.3,
      [
        [42, 5 + gap, 76],
        [78 + gap, 2, 76],
        [72 + gap, 4, 43],
      ],
      20,
    ),
  ),
];

export function heelBoot(): Shape {
  // The boot's spine runs down the calf, round the heel and along the sole.
  const at = (along: number, across: number, girth = 7.5): Point => {
    const bend = Math.min(1, Math.max(0, (along - 0.45) / 0.3)) * (Math.PI / 2);
    const angle = (across - 0.5) * 4.3;
    const quilted = girth + 0.35 * Math.abs(Math.sin(along * 22));
    const radius = 5 + quilted * Math.cos(angle);
    return [
      -radius * Math.cos(bend) + Math.max(0, along - 0.75) * 52,
      13.5 - radius * Math.sin(bend) + Math.max(0, 0.45 - along) * 42,
      quilted * Math.sin(angle),
    ];
  };
  const steps = spread(0, 1, 40);
  const strap = (along: number): Shape => sheet(TEAL, (u, v) => at(along + u * 0.075, v * 1.47, 8.3));
  return [
    sheet(SKY, at, 70),
    sheet(CREAM, (u, v) => at(u, v, 6.2), 50),
    [0, 1].map((end) => [
      tube(
        CREAM,
        1.15,
        steps.map((step) => at(end, step, 6.9)),
        0,
      ),
      tube(
        CREAM,
        1.05,
        steps.map((step) => at(step, end, 6.9)),
        0,
      ),
    ]),
    [0.08, 0.28, 0.86].map((along) => [strap(along), disc(AMBER, 1.1, 0.8, at(along + 0.037, 0.865, 8.4))]),
  ];
}

export const sockedFoot = (): Shape => [
  rail(NAVY, 5, 0, '-5,38 -5,9 6,8.6', 5),
  box(NAVY, [26, 7, 9.6], [10, 6.6, 0], 3.4, 4.8),
  box(CORAL, [10.6, 5, 10.6], [-5, 41, 0], 1, 5.3),
];

export function wedge(color = TEAL): Shape {
  const sloped = (shape: Shape): Shape => warp(shape, ([x, y, z]) => [x, y * (0.56 - x / 31), z]);
  return sloped([
    slab(color, [28, 18, 55], [0, 9, 0], 1.6, 2.4),
    spread(-18, 18, 4).map((z) => box(color === TEAL ? MINT : CHALK, [20, 0.5, 2.4], [0, 18.1, z], 0.2, 1.2)),
  ]);
}

export const secondWedge = (): Shape => move(turn(wedge(SKY), -6), [-36, 0, -4]);

export const profilingBed = (): Shape => {
  const section = (length: number, x: number): Shape => [
    box(SLATE, [length, 3, 86], [x, 47, 0]),
    box(AQUA, [length + 3, 14, 86], [x, 55.5, 0], 5),
  ];
  return [
    tilt([section(74, -59), box(CHALK, [30, 10, 56], [-76, 66, 0], 4.9, 9)], -32, [-22, 50, 0]),
    section(26, -9),
    tilt(section(34, 21), 15, [4, 50, 0]),
    tilt(move(section(58, 66), [0, 9, 0]), -8, [37, 59, 0]),
    box(TIMBER, [4.5, 66, 96], [-103, 66, 0], 2.2),
    box(TIMBER, [4.5, 42, 96], [103, 54, 0], 2.2),
    box(CREAM, [1, 22, 72], [105.2, 55, 0], 0.45),
    [-72, 72].map((x) => crossbar(SLATE, 2.4, [x, 15, 38])),
    pair(
      box(TIMBER, [204, 10, 3], [0, 41, 46], 1.2),
      rail(SLATE, 2.6, 38, '-80,15 80,15'),
      rail(STEEL, 2.4, 34, '-66,15 -34,40'),
      rail(STEEL, 2.4, 34, '66,15 34,40'),
      castor(5, -79, 38),
      castor(5, 79, 38),
    ),
  ];
};
