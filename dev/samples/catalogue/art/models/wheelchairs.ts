import {
  AMBER,
  AQUA,
  castor,
  CHALK,
  CORAL,
  curvedPad,
  INK,
  NAVY,
  SKY,
  SLATE,
  spokedWheel,
  STEEL,
  TEAL,
  wheel,
} from '../parts';
import { around, box, crossbar, disc, pair, rail, roll, scale, tilt, tube, type Shape } from '../shapes';

/** The cross-braced frame of a folding chair, without its rear wheels. */
const foldingFrame = (paint: string, cloth: string, half: number): Shape => [
  pair(
    rail(paint, 1.4, half, '0,18 0,50 -4,92 -15,92'),
    rail(INK, 1.9, half, '-11,92 -19,92'),
    rail(paint, 1.4, half, '0,45 47,47 59,10', 9),
    rail(paint, 1.4, half, '0,24 41,24'),
    rail(paint, 1.4, half, '41,21 41,46'),
    rail(SLATE, 1.1, half + 1, '-2,68 31,68 33,47'),
    box(INK, [27, 3.4, 5.5], [13, 70.4, half + 1], 1.6),
    box(SLATE, [24, 12, 0.8], [16, 57, half + 1], 0.4),
    tilt(box(INK, [16, 1.8, half - 2], [63, 9.5, half / 2 + 0.5], 0.8, 3), 8, [59, 9, 0]),
    tube(SLATE, 1.2, [
      [22, 24, half],
      [22, 45, -half],
    ]),
    castor(8.5, 41, half),
  ),
  tilt(box(cloth, [43, 6.5, 2 * half - 2], [22, 49.5, 0], 2.8, 4), 2, [0, 48, 0]),
  curvedPad(cloth, [3.6, 35, 2 * half], [-2.5, 54, 0], 3, 5.5),
];

export const foldingChair = (): Shape => [
  foldingFrame(TEAL, INK, 23),
  pair(spokedWheel(30.5, [0, 30.5, 27.5], AQUA)),
];

export const bariatricChair = (): Shape => [
  foldingFrame(NAVY, SLATE, 31),
  pair(
    spokedWheel(30.5, [0, 30.5, 35.5], SKY, 6),
    tube(SLATE, 1.2, [
      [33, 24, 31],
      [33, 45, -31],
    ]),
    rail(STEEL, 1.2, 29, '0,22 -22,18 -33,7'),
    disc(INK, 3, 2.4, [-33, 6, 29], 1),
  ),
  curvedPad(INK, [1, 8, 62], [49, 24, 0], 5, 16),
];

export const transitChair = (): Shape => [
  foldingFrame(CORAL, INK, 22),
  pair(
    wheel(15.5, 4.4, -1, 26, CHALK),
    rail(STEEL, 0.7, 22, '-8,90 -11,86 -20,85', 2),
    rail(INK, 0.35, 23.5, '-8,89 -10,60 -2,32', 20),
  ),
];

const rigidFrame = (paint: string, rearWheel: Shape): Shape => [
  pair(
    tube(
      paint,
      1.7,
      [
        [-2, 41, 19],
        [47, 48, 19],
        [55, 9, 13],
        [55, 9, 0],
      ],
      10,
    ),
    tube(
      paint,
      1.4,
      [
        [52.5, 20, 15],
        [45, 17, 22],
        [45, 13, 22],
      ],
      3,
    ),
    rail(paint, 1.3, 19, '-1,41 -4,70'),
    rail(SLATE, 1.5, 19, '7,42 7,30'),
    box(SLATE, [24, 14, 0.7], [11, 54, 21], 0.3),
    roll(rearWheel, -4, [7, 30.5, 26]),
    castor(4.8, 45, 22, paint),
  ),
  crossbar(SLATE, 1.5, [7, 30.5, 25]),
  box(INK, [14, 1.2, 24], [58, 10.6, 0], 0.5, 4),
  tilt(box(INK, [41, 7, 39], [20, 46.5, 0], 3, 5), 8, [0, 42, 0]),
  curvedPad(INK, [4.5, 27, 40], [-4, 52, 0], 6, 5),
];

export const rigidChair = (): Shape => rigidFrame(AMBER, spokedWheel(30.5, [7, 30.5, 26], AMBER, 12));

export function childChair(): Shape {
  const petal = (angle: number): Shape =>
    disc(CHALK, 4.2, 0.6, [7 + 14 * Math.cos(angle), 30.5 + 14 * Math.sin(angle), 27.8], 0.2);
  const guarded = [
    spokedWheel(30.5, [7, 30.5, 26], CORAL, 0),
    disc(AMBER, 26, 1, [7, 30.5, 27]),
    around(7).map(petal),
  ];
  return scale(
    [
      rigidFrame(SKY, guarded),
      tube(SKY, 1.4, [
        [-4, 68, 19],
        [-12, 100, 19],
        [-24, 112, 19],
        [-24, 112, -19],
        [-12, 100, -19],
        [-4, 68, -19],
      ]),
      crossbar(INK, 2.2, [-24, 112, 12]),
    ],
    0.8,
  );
}

export function tiltChair(): Shape {
  const seat = [
    box(SLATE, [46, 3, 46], [22, 45, 0]),
    box(INK, [46, 9, 46], [23, 51, 0], 4),
    curvedPad(INK, [8, 52, 46], [-2, 55, 0], 7, 4),
    rail(STEEL, 1, 0, '-11,95 -12,116 -6,117', 3),
    curvedPad(AQUA, [6, 14, 28], [-4, 111, 0], 6),
    pair(
      rail(TEAL, 1.5, 22, '-4,45 -9,100 -22,103'),
      rail(INK, 2, 22, '-18,102 -26,104'),
      rail(TEAL, 1.5, 22, '-4,44 50,44 62,8', 8),
      rail(STEEL, 1.3, 26, '16,45 16,71'),
      box(INK, [34, 4.5, 8], [19, 73, 26], 2.2),
      box(AQUA, [15, 12, 3.5], [9, 86, 21], 1.7),
      tilt(box(AQUA, [4, 13, 16], [54, 27, 12], 2), 18, [54, 27, 0]),
      box(INK, [18, 1.8, 19], [67, 7.5, 12], 0.8, 3),
    ),
  ];
  return [
    tilt(seat, 17, [22, 44, 0]),
    pair(
      rail(TEAL, 1.8, 24, '-14,22 48,22'),
      rail(STEEL, 1.5, 19, '0,37 18,18 42,49', 22),
      wheel(20, 4.6, -8, 29, CHALK),
      castor(8.5, 48, 24),
    ),
    crossbar(SLATE, 1.5, [20, 23, 24]),
  ];
}
