import {
  adjustableFoot,
  AMBER,
  AQUA,
  castor,
  CHALK,
  CORAL,
  CREAM,
  curvedPad,
  INK,
  MINT,
  MOSS,
  NAVY,
  SAGE,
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
  move,
  pair,
  rail,
  sheet,
  slab,
  spread,
  tilt,
  tube,
  warp,
  type Point,
  type Shape,
} from '../shapes';

const mound = (distance: number, reach: number): number => Math.exp(-((distance / reach) ** 2));

export function contourCushion(): Shape {
  const contour = (x: number, z: number): number =>
    4.2 * mound(Math.abs(z) - 23, 7) +
    4 * mound(z, 5.5) * mound(x - 21, 13) -
    2.4 * mound(z, 13) * mound(x + 8, 10) +
    2 * mound(x + 23, 6);
  const onTop = (x: number, z: number): Point => [x, 7.8 + contour(x, z), z];
  const well = (out: number, round: number): Point =>
    onTop(-8 + 9.5 * out * Math.cos(round * 2 * Math.PI), 14 * out * Math.sin(round * 2 * Math.PI));
  return [
    sheet(NAVY, (out, round) => well(Math.max(out, 0.01), round), 40),
    sheet(SKY, (u, v) => [u * 37 - 18.5, 7.6 + contour(u * 37 - 18.5, v * 38 - 19), v * 38 - 19], 50),
    tube(
      CHALK,
      0.3,
      spread(0, 1, 40).map((round) => well(1, round)),
      0,
    ),
    pair(
      [7.5, 11, 14.5].map((z) =>
        tube(
          CHALK,
          0.28,
          spread(5, 19, 10).map((x) => onTop(x, z)),
          0,
        ),
      ),
    ),
    box(INK, [45, 3.6, 46], [0, 1.8, 0], 1.2, 6),
    warp(slab(SKY, [45, 5, 46], [0, 5, 0], 2, 6), ([x, y, z]) => [x, y + (contour(x, z) * (y - 2.5)) / 5, z]),
    tube(
      AMBER,
      0.5,
      [
        [22.4, 2, -6],
        [25, 1.6, -5],
        [25, 1.6, 5],
        [22.4, 2, 6],
      ],
      2,
    ),
  ];
}

export const backrest = (): Shape => [
  curvedPad(SLATE, [1.4, 42, 43], [-3, 9, 0], 12, 4),
  curvedPad(INK, [5, 46, 44], [0, 7, 0], 13, 4),
  curvedPad(AQUA, [2, 37, 21], [1.8, 11.5, 0], 3, 4),
  pair(
    rail(STEEL, 1.25, 23, '-2,1.2 -5,46'),
    [17, 36].map((y) => [box(TEAL, [12, 4, 3.6], [0, y, 22.6], 1.2), disc(AMBER, 1.3, 1.6, [-3.6, y, 24.8])]),
  ),
];

export const headrest = (): Shape => [
  curvedPad(INK, [4, 14, 27], [9, 24, 0], 6),
  curvedPad(AQUA, [2.4, 11, 23], [10.8, 25.5, 0], 4.4),
  rail(STEEL, 0.9, 0, '-6,1 -6,19'),
  rail(SLATE, 1, 0, '-6,19 -3,28 7,31', 0),
  [disc(TEAL, 2.1, 3.4, [-6, 19, 0]), disc(TEAL, 2.1, 3.4, [-3, 28, 0]), ball(STEEL, 2, [6, 31, 0])],
  [disc(STEEL, 0.8, 4, [-6, 19, 0]), disc(STEEL, 0.8, 4, [-3, 28, 0])],
  box(INK, [4.4, 6, 5], [-6, 7, 0], 0.8),
  box(SLATE, [1, 9, 11], [-3.4, 7, 0], 0.45),
  disc(AMBER, 1.9, 2, [-6, 7, 3.8], 0.7),
];

export const dayChair = (): Shape => [
  box(TEAL, [50, 12, 50], [25, 44, 0], 4.5, 6),
  curvedPad(TEAL, [10, 66, 51], [0, 46, 0], 4, 9),
  curvedPad(MINT, [6, 15, 34], [-1, 92, 0], 2, 9),
  crossbar(TIMBER, 1.8, [47, 35, 27]),
  pair(
    rail(TIMBER, 2.1, 28, '-5,12 1,66 47,66 49,12', 7),
    rail(TIMBER, 1.8, 28, '-2,35 48,35'),
    box(TEAL, [34, 4, 7.5], [24, 69, 28], 1.9),
    adjustableFoot(-6, 28, [1, 66, 28], 0.15),
    adjustableFoot(49.3, 28, [47, 66, 28], 0.15),
  ),
];

export function liftRecliner(): Shape {
  const chair = [
    box(MOSS, [58, 24, 54], [28, 24, 0], 3),
    box(SAGE, [54, 15, 52], [33, 41, 0], 6.5),
    box(SAGE, [9, 26, 50], [58, 24, 0], 4.4),
    tilt(
      [
        box(MOSS, [10, 72, 58], [-4, 70, 0], 4.8),
        [58, 78, 97].map((y) => box(SAGE, [y > 90 ? 20 : 17, 22, 56], [4, y, 0], 8)),
      ],
      17,
      [0, 40, 0],
    ),
    pair(box(MOSS, [62, 42, 12], [28, 33, 32], 4), box(SAGE, [62, 12, 16], [31, 57, 32], 5.8)),
    box(CREAM, [22, 15, 2], [28, 30, 38.4], 0.9),
    box(INK, [5.5, 13, 2], [33, 39, 38.6], 0.9),
    [40, 43].map((y) => disc(AQUA, 1.1, 1, [33, y, 39.6])),
  ];
  return [
    move(tilt(chair, -11, [58, 12, 0]), [0, 1, 0]),
    pair(
      rail(INK, 1.9, 28, '-8,2 58,2'),
      rail(SLATE, 1.5, 27, '-4,2 26,21'),
      rail(SLATE, 1.5, 24, '34,2 6,24'),
    ),
    crossbar(INK, 1.9, [-6, 2, 28]),
    crossbar(INK, 1.9, [56, 2, 28]),
  ];
}

export function careChair(): Shape {
  const seat = [
    box(SKY, [52, 13, 50], [26, 50, 0], 6),
    tilt(
      [
        box(NAVY, [7, 78, 60], [-5, 86, 0], 3.4),
        [65, 85, 105].map((y) => box(SKY, [13, 21, 50], [3, y, 0], 6)),
        curvedPad(CREAM, [8, 15, 38], [9, 108, 0], 5),
        pair(box(NAVY, [22, 46, 7], [5, 98, 28], 3.4)),
        tube(STEEL, 1.4, [
          [-8, 104, 22],
          [-19, 110, 22],
          [-19, 110, -22],
          [-8, 104, -22],
        ]),
      ],
      14,
      [0, 50, 0],
    ),
    tilt(
      [box(SKY, [40, 9, 48], [71, 50, 0], 4.4), box(NAVY, [3, 22, 44], [93, 56, 0], 1.4)],
      -42,
      [51, 52, 0],
    ),
    pair(box(NAVY, [58, 31, 7], [22, 57, 29], 3.4), box(CREAM, [50, 5, 10], [26, 74, 29], 2.4)),
  ];
  return [
    tilt(seat, 11, [24, 44, 0]),
    box(SLATE, [24, 24, 30], [20, 31, 0], 2),
    pair(rail(STEEL, 2.1, 29, '-18,19 56,19'), castor(7.5, -17, 29), castor(7.5, 55, 29)),
    [10, 30].map((x) => crossbar(STEEL, 2, [x, 19, 29])),
  ];
}

export const activityChair = (): Shape => [
  pair(rail(CHALK, 2, 23, '-14,12 -8,19 40,19 46,12'), castor(4, -14, 23, CORAL), castor(4, 46, 23, CORAL)),
  crossbar(CHALK, 2.2, [12, 19, 23]),
  rail(STEEL, 2.6, 0, '12,20 12,40'),
  box(SLATE, [30, 2.5, 30], [14, 41, 0]),
  box(CORAL, [30, 6, 30], [15, 45, 0], 2.8, 5),
  curvedPad(CORAL, [6, 34, 30], [-2, 48, 0], 3, 5),
  rail(STEEL, 1, 0, '-6,44 -10,90'),
  curvedPad(AMBER, [5, 12, 22], [-6, 85, 0], 6, 3),
  pair(
    box(AMBER, [12, 8, 3.4], [4, 72, 14], 1.6),
    rail(STEEL, 1, 17.5, '10,41 10,60 30,60', 3),
    rail(STEEL, 1, 8, '28,41 34,39 36,24', 3),
  ),
  box(TIMBER, [28, 2, 46], [35, 62, 0], 0.9, 9),
  box(SLATE, [17, 1.8, 27], [42, 24, 0], 0.8, 4),
  box(AQUA, [5, 5, 5], [38, 65.5, -9], 0.6),
  ball(SKY, 3, [40, 66, 2]),
];

export const perchingStool = (): Shape => [
  tilt(box(AQUA, [32, 6, 41], [17, 60, 0], 2.8, 6), -8, [17, 60, 0]),
  curvedPad(AQUA, [4.5, 15, 40], [-3, 78, 0], 3, 5),
  pair(
    tube(
      CHALK,
      1.4,
      [
        [-6, 4, 26],
        [2, 78, 22],
        [32, 76, 22],
        [40, 4, 26],
      ],
      7,
    ),
    rail(INK, 2, 22, '10,77.5 25,76.5'),
    rail(CHALK, 1.2, 16, '0,57 -5,88'),
    rail(CHALK, 1.1, 24.3, '-2.5,36 36.4,36'),
    adjustableFoot(-6, 26, [2, 78, 22], 0.3),
    adjustableFoot(40, 26, [32, 76, 22], 0.3),
  ),
  crossbar(CHALK, 1.2, [0, 58, 23]),
  crossbar(CHALK, 1.2, [34.4, 54, 23]),
];
