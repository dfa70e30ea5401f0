import {
  adjustableFoot,
  AMBER,
  AQUA,
  castor,
  CHALK,
  CORAL,
  curvedPad,
  INK,
  MINT,
  NAVY,
  SKY,
  SLATE,
  STEEL,
  TEAL,
  TIMBER,
} from '../parts';
import {
  ball,
  box,
  crossbar,
  disc,
  hoop,
  move,
  pair,
  rail,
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

/** A sling in its seated shape, hanging from a spreader bar whose pivot is at the origin. */
function hangingSling(cloth: string, binding: string): Shape {
  const at = (down: number, across: number): Point => {
    const angle = (across - 0.5) * 2.7;
    const bend = Math.min(1, Math.max(0, (down - 0.4) / 0.4)) * 1.6;
    const lap = Math.max(0, down - 0.8) * 90;
    const radius = 22 - 15 * (1 - Math.cos(angle));
    const upright = Math.max(0, 0.4 - down) * 85;
    return [
      2 - radius * Math.cos(bend) + lap - upright * 0.22,
      -62 - radius * Math.sin(bend) + upright + lap * 0.25,
      23 * Math.sin(angle),
    ];
  };
  const steps = spread(0, 1, 24);
  const hook: Point = [0, -10, 24];
  return [
    sheet(cloth, at),
    [0, 1].map((end) =>
      tube(
        binding,
        0.8,
        steps.map((step) => at(end, step)),
        0,
      ),
    ),
    tube(STEEL, 1.4, [
      [0, -7, -24],
      [0, -1, -12],
      [0, -1, 12],
      [0, -7, 24],
    ]),
    ball(INK, 2.8, [0, 0, 0]),
    pair(
      tube(
        binding,
        0.8,
        steps.map((step) => at(step, 1)),
        0,
      ),
      tube(
        binding,
        0.55,
        steps.map((step) => at(step, 0.64)),
        0,
      ),
      hoop(INK, 2, 0.55, [0, -9, 24]),
      tube(AMBER, 0.75, [hook, at(0, 1)]),
      tube(CORAL, 0.75, [hook, at(1, 1)]),
    ),
  ];
}

const hoistBase = (reach: number, paint: string): Shape => [
  box(paint, [13, 8, 56], [0, 16, 0], 3),
  pair(
    tube(
      CHALK,
      2.8,
      [
        [0, 15, 24],
        [30, 13, 28],
        [reach, 13, 33],
      ],
      14,
    ),
    castor(5, -3, 25),
    castor(4, reach - 1, 33),
  ),
];

const controlBox = (y: number): Shape => [
  box(SLATE, [10, 26, 13], [-8, y, 0], 2.5),
  disc(CORAL, 2, 2, [-8, y + 6, 7]),
  box(MINT, [5, 3, 1], [-8, y - 2, 6.4], 0.4),
];

export const mobileHoist = (): Shape => [
  hoistBase(106, TEAL),
  box(CHALK, [8, 118, 8], [0, 76, 0], 2.4),
  rail(TEAL, 3.4, 0, '0,134 52,160 76,154', 22),
  disc(INK, 5, 10, [0, 134, 0], 1.5),
  rail(INK, 3, 0, '6,68 16,110'),
  rail(STEEL, 1.5, 0, '16,110 24,144'),
  tube(INK, 1.5, [
    [-2, 104, 0],
    [-14, 108, 20],
    [-22, 122, 20],
    [-22, 122, -20],
    [-14, 108, -20],
    [-2, 104, 0],
  ]),
  controlBox(82),
  move(turn(hangingSling(SKY, NAVY), 12), [76, 148, 0]),
];

export const standingHoist = (): Shape => [
  hoistBase(88, NAVY),
  box(CHALK, [9, 88, 9], [0, 60, 0], 2.6),
  disc(INK, 5, 11, [0, 103, 0], 1.5),
  box(INK, [34, 2.6, 38], [34, 12, 0], 1, 6),
  rail(STEEL, 1.8, 0, '2,48 24,48'),
  rail(INK, 2.8, 0, '6,58 13,86'),
  rail(STEEL, 1.4, 0, '13,86 19,112'),
  controlBox(72),
  pair(
    tube(
      NAVY,
      2.4,
      [
        [0, 103, 0],
        [22, 114, 2],
        [34, 120, 22],
        [62, 130, 24],
      ],
      10,
    ),
    tube(INK, 1.9, [
      [36, 121, 22],
      [33, 137, 22],
    ]),
    curvedPad(SKY, [6, 21, 19], [27, 38, 10], 3.5),
    tube(AMBER, 0.8, [
      [61, 129, 24],
      [66, 104, 21],
    ]),
    ball(INK, 3, [62, 130, 24]),
    tube(INK, 1.4, [
      [-2, 90, 0],
      [-14, 94, 17],
      [-18, 110, 17],
    ]),
  ),
  curvedPad(SKY, [2.6, 18, 44], [85, 88, 0], -20, -14),
];

export const gantryHoist = (): Shape => [
  box(CHALK, [11, 11, 204], [0, 208, 0], 2),
  box(TEAL, [24, 17, 36], [0, 194, 8], 6),
  box(MINT, [1, 4, 12], [12, 194, 8], 0.4),
  box(INK, [1, 30, 5], [0, 172, 8], 0.4),
  tube(
    INK,
    0.5,
    [
      [6, 188, 24],
      [8, 160, 44],
      [8, 140, 42],
    ],
    16,
  ),
  box(AMBER, [4, 14, 6], [8, 134, 42], 1.8),
  move(hangingSling(AQUA, INK), [0, 156, 8]),
  pair(
    box(STEEL, [7, 100, 7], [0, 156, 96], 1.5),
    box(TEAL, [10, 104, 10], [0, 66, 96], 2),
    box(INK, [13, 14, 14], [0, 208, 97], 2),
    box(SLATE, [88, 7, 10], [0, 15, 96], 3),
    tube(STEEL, 2, [
      [0, 176, 96],
      [0, 204, 68],
    ]),
    castor(4.5, 39, 96),
    castor(4.5, -39, 96),
  ),
];

export const sling = (): Shape => move(hangingSling(AQUA, INK), [0, 100, 0]);

export function transferBoard(): Shape {
  const board = [
    slab(TIMBER, [74, 1.6, 23], [0, 0.8, 0], 0.7, 9),
    [-30, 30].map((x) => box(INK, [3.6, 0.3, 12], [x, 1.6, 0], 0.1, 1.8)),
    [-4, 0, 4].map((z) => slab(z === 0 ? TEAL : MINT, [42, 0.2, 1.3], [0, 1.62, z], 0.08, 0.6)),
  ];
  return warp(board, ([x, y, z]) => [(62 + z) * Math.sin(x / 62), y, (62 + z) * Math.cos(x / 62)]);
}

export const standAid = (): Shape => [
  box(INK, [42, 3, 42], [24, 10, 0], 1.2, 7),
  tube(
    INK,
    2,
    [
      [50, 96, 22],
      [52, 106, 22],
      [52, 106, -22],
      [50, 96, -22],
    ],
    5,
  ),
  crossbar(STEEL, 1.5, [45, 46, 22]),
  crossbar(TEAL, 2.2, [44, 13, 25]),
  pair(
    rail(TEAL, 2.3, 25, '-22,13 56,13'),
    rail(TEAL, 2, 22, '44,13 45,60 50,96', 14),
    rail(TEAL, 1.8, 22, '45,58 20,62 2,76', 12),
    tilt(box(AMBER, [22, 5.5, 21], [0, 79, 11.5], 2.6, 7), -18, [0, 79, 0]),
    curvedPad(SLATE, [6, 19, 19], [41, 37, 10], -3),
    castor(4, -21, 25),
    castor(4, 55, 25, CORAL),
  ),
];

export const showerCommode = (): Shape => [
  warp(
    tube(
      SKY,
      7,
      [
        [39, 0, 12],
        [24, 0, 16],
        [6, 0, 15],
        [6, 0, -15],
        [24, 0, -16],
        [39, 0, -12],
      ],
      11,
    ),
    ([x, y, z]) => [x, 54 + y * 0.45, z],
  ),
  box(CHALK, [27, 15, 25], [21, 42, 0], 4, 12),
  curvedPad(SKY, [3.6, 26, 45], [-5, 67, 0], 3, 6),
  tube(CHALK, 1.6, [
    [0, 16, 23],
    [0, 54, 23],
    [-6, 98, 23],
    [-14, 101, 23],
    [-14, 101, -23],
    [-6, 98, -23],
    [0, 54, -23],
    [0, 16, -23],
  ]),
  pair(
    rail(CHALK, 1.6, 23, '0,49 43,49 43,16'),
    rail(CHALK, 1.4, 23, '0,24 43,24'),
    rail(CHALK, 1.4, 26, '-3,73 36,73 37,50'),
    box(NAVY, [27, 3.4, 6], [16, 75.4, 26], 1.6),
    rail(STEEL, 1.2, 20, '43,44 52,42 58,14'),
    box(NAVY, [16, 1.8, 17], [62, 13, 12], 0.8, 3),
    castor(6.3, 0, 23, SKY),
    castor(6.3, 43, 23, SKY),
  ),
];

export const bathBench = (): Shape => [
  [-25, 0, 25].map((z) => [
    box(CHALK, [41, 4.4, 24], [20, 49, z], 1.8, 4),
    [10, 20, 30].map((x) => [-5, 5].map((dz) => box(SLATE, [2, 0.3, 2], [x, 51.2, z + dz], 0.1, 1))),
  ]),
  curvedPad(AQUA, [3.4, 21, 44], [-3, 65, -10], 3, 6),
  [-22, 2].map((z) => rail(STEEL, 1.25, z, '12,45 -3,45 -7,80')),
  rail(STEEL, 1.3, -39, '5,45 6,68 34,68 35,45'),
  rail(TEAL, 2, -39, '13,68 27,68'),
  [5, 35].map((x) => {
    const foot = x + (x - 20) * 0.35;
    return [
      tube(STEEL, 1.3, [
        [foot, 4, 35],
        [x, 45, 31],
        [x, 45, -31],
        [foot, 4, -35],
      ]),
      pair(
        adjustableFoot(foot, 35, [x, 45, 31]),
        box(TEAL, [4, 2.6, 4], [foot + (x - foot) * 0.42, 21, 33.3], 0.6, 2),
      ),
    ];
  }),
];

export function slideSheets(): Shape {
  const cloth = (color: string, hem: string, lift: number): Shape => {
    const at = (along: number, across: number): Point => {
      const z = (across - 0.5) * 70;
      if (along > 0.5) {
        const x = (along - 0.5) * 150;
        return [x, lift + (x / 75) * 1.8 * (1 + Math.sin(x / 6 + across * 4)), z];
      }
      const angle = (0.5 - along) * 24;
      const radius = 9 - angle * 0.42;
      return [-radius * Math.sin(angle), lift + 9 - radius * Math.cos(angle), z];
    };
    const steps = spread(0, 1, 90);
    return [
      sheet(color, at, 90),
      [0, 1].map((side) =>
        tube(
          hem,
          0.6,
          steps.map((step) => at(step, side)),
          0,
        ),
      ),
      tube(
        hem,
        0.6,
        steps.map((step) => at(1, step)),
        0,
      ),
    ];
  };
  return [move(cloth(SKY, NAVY, 0.6), [-20, 0, 9]), cloth(CORAL, AMBER, 4.8)];
}
