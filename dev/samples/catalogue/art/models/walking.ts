import {
  adjustableFoot,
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
  STEEL,
  TEAL,
  wheel,
} from '../parts';
import { box, crossbar, pair, rail, tube, type Shape } from '../shapes';

export const rollator = (): Shape => [
  pair(
    rail(TEAL, 1.7, 25, '12,72 24,48 48,30 49,23', 14),
    rail(TEAL, 1.7, 25, '25,47 6,32 -4,10', 14),
    rail(STEEL, 1.3, 25, '12,72 5,89 -8,89', 5),
    rail(INK, 2.1, 25, '0,89 -11,89'),
    rail(CORAL, 0.8, 25, '5,86 1,81 -11,81 -11,84', 3),
    rail(INK, 0.32, 26.5, '6,86 22,74 14,44 0,22', 16),
    wheel(10, 3.6, -4, 28, CHALK),
    castor(10, 49, 25, CHALK),
    rail(SLATE, 1.2, 23, '6,54 34,54'),
    tube(SLATE, 1, [
      [14, 38, 25],
      [14, 53, -20],
    ]),
  ),
  box(INK, [27, 3.6, 45], [19, 56, 0], 1.7, 4),
  curvedPad(INK, [1.8, 8, 51], [31, 68, 0], -18),
  box(AQUA, [16, 19, 34], [37, 41, 0], 3),
  box(TEAL, [17, 6, 35], [37, 48.5, 0], 2),
  box(AMBER, [1, 4, 4], [45.6, 45, 0], 0.4),
];

export const forearmWalker = (): Shape => [
  pair(
    rail(NAVY, 1.8, 27, '-12,17 54,17'),
    rail(NAVY, 1.9, 27, '40,17 30,74'),
    rail(NAVY, 1.4, 27, '0,17 12,46 35,46', 10),
    rail(STEEL, 1.4, 27, '30,74 26,99'),
    box(INK, [4.6, 4, 7], [30, 74, 28], 1.5),
    box(INK, [36, 5, 13], [16, 102, 24], 2.4, 5),
    box(SKY, [32, 2, 8.5], [16, 104.2, 24], 1, 4),
    rail(STEEL, 1.1, 22, '32,101 43,101 46,110', 4),
    rail(INK, 2, 22, '45,108 48,118'),
    rail(CORAL, 0.7, 22, '46,105 51,107 54,116', 2),
    castor(6.5, -11, 27),
    castor(6.5, 53, 27),
  ),
  crossbar(NAVY, 1.5, [38, 28, 27]),
  crossbar(NAVY, 1.5, [31.5, 66, 27]),
  box(SKY, [7, 20, 36], [35, 56, 0], 2.5),
];

export const walkingFrame = (): Shape => [
  pair(
    tube(
      STEEL,
      1.35,
      [
        [-4, 4, 29],
        [4, 84, 24],
        [34, 84, 24],
        [41, 7, 28],
      ],
      8,
    ),
    rail(TEAL, 2.2, 24, '12,84 27,84'),
    tube(STEEL, 1.1, [
      [0.2, 46, 26.4],
      [37.5, 46, 26],
    ]),
    adjustableFoot(-4, 29, [4, 84, 24], 0.3),
    wheel(6.3, 2.8, 41, 31, AQUA),
    box(TEAL, [4.4, 7, 4.4], [35.3, 70, 24.7], 1, 2.2),
  ),
  [70, 54].map((y) =>
    tube(STEEL, 1.25, [
      [36, y, 25],
      [42, y, 17],
      [42, y, -17],
      [36, y, -25],
    ]),
  ),
  box(CORAL, [4, 3.6, 9], [42, 71, 0], 1.5),
];
