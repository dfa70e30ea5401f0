import {
  AQUA,
  arrow,
  box,
  CORAL,
  disc,
  faded,
  GOLD,
  INK,
  placed,
  scene,
  shape,
  span,
  stroke,
  TEAL,
  WHITE,
  words,
  type Point,
} from './canvas';
import { STANDING } from './covers';
import {
  inBed,
  inHoist,
  inPowerChair,
  inWheelchair,
  ON_PLINTH,
  onPlinth,
  rollator,
  shadow,
} from './equipment';
import { CAST, person, SEATED, type Pose } from './people';

const PAPER = '#e6f2ef';

const hotSpot = (at: Point): string =>
  faded(0.3, disc(at, 13, '#dc2626')) + disc(at, 7.5, WHITE) + disc(at, 5.5, '#dc2626');

const tag = (letter: string, [x, y]: Point): string =>
  disc([x, y], 13, INK) + words(letter, [x, y + 5.5], { size: 16, weight: 800, color: WHITE });

/** Lettered points on the drawing, with what each letter means listed on the right. */
const keyed = (left: number, entries: [label: string, at: Point][]): string =>
  entries
    .map(([label, at], row) => {
      const [letter, y] = ['ABCDEF'.charAt(row), 180 + (row - (entries.length - 1) / 2) * 52];
      return tag(letter, at) + tag(letter, [left, y]) + words(label, [left + 24, y + 7], { anchor: 'start' });
    })
    .join('');

/** Figures side by side, each over its name. */
const compared = (scale: number, figures: [name: string, drawing: string][]): string =>
  scene(
    PAPER,
    ...figures.map(([name, drawing], place) => {
      const x = (640 / figures.length) * (place + 0.5);
      return placed([x - 44 * scale, 292], scale, drawing) + words(name, [x, 332], { size: 21, weight: 800 });
    }),
  );

const SLUMPED: Pose = {
  hip: [22, -98],
  waist: [2, -120],
  shoulder: [12, -148],
  head: [34, -178],
  nod: 22,
  arm: [
    [24, -118],
    [64, -114],
  ],
  leg: [
    [90, -95],
    [92, -34],
  ],
};
const ARCHED: Pose = {
  ...ON_PLINTH,
  hip: [6, -98],
  waist: [22, -127],
  shoulder: [14, -158],
  head: [14, -195],
  nod: -8,
};

const pelvis = (pose: Pose, lean: number): string =>
  onPlinth(CAST.mere, pose) +
  stroke('M10 -236V-84', INK, 1.4, '2 6') +
  stroke(`M${pose.hip}m${-lean * 0.4} 12l${lean * 1.4} -38`, WHITE, 9) +
  stroke(`M${pose.hip}m${-lean * 0.4} 12l${lean * 1.4} -38`, '#dc2626', 5);

const pelvicTilt = compared(1.04, [
  ['Posterior tilt', pelvis(SLUMPED, -18)],
  ['Neutral', pelvis(ON_PLINTH, 0)],
  ['Anterior tilt', pelvis(ARCHED, 14)],
]);

const threePoints = scene(
  PAPER,
  box([96, 296], 220, 22, 10, TEAL),
  stroke('M200 96L208 66', CAST.mere.skin, 20),
  disc([210, 52], 27, CAST.mere.hair),
  shape(
    'M156 262C150 220 128 190 146 116Q150 92 176 90L232 98Q260 104 254 130C232 180 240 220 256 262Z',
    GOLD,
  ),
  shape('M156 256H256Q272 296 250 296H162Q140 296 156 256Z', CAST.mere.legs),
  stroke('M206 268C196 220 168 180 202 102', WHITE, 6, '1 11'),
  box([118, 170], 14, 52, 7, INK) + arrow([66, 196], [108, 196], CORAL, 5),
  box([256, 116], 14, 46, 7, INK) + arrow([322, 138], [280, 138], CORAL, 5),
  box([266, 252], 14, 42, 7, INK) + arrow([332, 272], [290, 272], CORAL, 5),
  keyed(410, [
    ['Below the apex', [44, 196]],
    ['Upper trunk', [344, 138]],
    ['Pelvis', [354, 272]],
  ]),
);

const bodyMeasures = scene(
  PAPER,
  placed(
    [140, 330],
    1.36,
    onPlinth(CAST.walter),
    span([-8, -58], [66, -58], INK),
    span([122, -22], [122, -83], INK),
    span([-22, -86], [-22, -116], INK),
    span([-56, -84], [-56, -148], INK),
  ),
  keyed(396, [
    ['Thigh depth', [180, 272]],
    ['Lower leg length', [330, 258]],
    ['Elbow height', [108, 152]],
    ['Scapula height', [40, 172]],
  ]),
);

const AT_TOP_OF_RIM: Pose = {
  ...SEATED,
  arm: [
    [-16, -124],
    [8, -86],
  ],
};

const axlePosition = compared(1.15, [
  [
    'Rearward: steadier',
    inWheelchair(
      CAST.sam,
      {
        ...SEATED,
        arm: [
          [-26, -130],
          [-18, -86],
        ],
      },
      -18,
    ) + stroke('M9 -158V0', INK, 1.6, '2 6'),
  ],
  [
    'Forward: easier to push',
    inWheelchair(CAST.sam, AT_TOP_OF_RIM, 12) + stroke('M9 -158V0', INK, 1.6, '2 6'),
  ],
]);

const seatFunctions = compared(0.98, [
  ['Upright', placed([24, 0], 1, inPowerChair(CAST.walter, 0))],
  ['Tilt', placed([32, 0], 1, inPowerChair(CAST.walter, 30))],
  ['Recline', placed([12, 0], 1, inPowerChair(CAST.walter, 0, 30))],
]);

const hoistParts = scene(
  PAPER,
  placed([-10, 334], 1.14, inHoist(CAST.june)),
  keyed(430, [
    ['Boom', [250, 30]],
    ['Spreader bar', [98, 58]],
    ['Sling', [62, 216]],
    ['Mast', [324, 110]],
    ['Base', [340, 306]],
  ]),
);

/** A sitting bone inside soft tissue, lowered by `sink`. */
const sittingBone = (sink: number): string =>
  placed(
    [0, sink],
    1,
    shape('M-92 60V116C-92 214 92 214 92 116V60Z', '#f0bfa0'),
    shape('M-40 60C-30 100 -30 150 0 152C30 150 30 100 40 60Z', '#fffaf0'),
  );

const immersion = scene(
  PAPER,
  placed(
    [164, 0],
    1,
    box([-128, 188], 256, 98, 12, '#8494a3'),
    sittingBone(0),
    hotSpot([0, 172]),
    arrow([0, 270], [0, 200], WHITE, 8),
  ),
  placed(
    [476, 0],
    1,
    box([-128, 166], 256, 120, 18, AQUA),
    sittingBone(44),
    ...[-2, -1, 0, 1, 2].map((step) =>
      arrow([step * 50, 268 - step ** 2 * 8], [step * 42, 244 - step ** 2 * 7.5], WHITE, 3.5),
    ),
  ),
  words('Firm and flat', [164, 326], { size: 21, weight: 800 }),
  words('Immersed', [476, 326], { size: 21, weight: 800 }),
);

const lyingSites = scene(
  PAPER,
  placed(
    [300, 336],
    1.55,
    inBed(CAST.walter),
    ...(
      [
        [-100, -134],
        [-62, -112],
        [-24, -104],
        [4, -91],
      ] satisfies Point[]
    ).map(hotSpot),
    arrow([138, -70], [136, -102], TEAL),
  ),
  words('Head, shoulder blades,\nelbows and sacrum', [300, 56]),
  words('Heels clear\nof the bed', [530, 56], { color: TEAL }),
);

const handleHeight = scene(
  PAPER,
  placed(
    [120, 338],
    1.24,
    shadow(44, 100),
    person(
      {
        ...STANDING,
        arm: [
          [0, -154],
          [4, -116],
        ],
        farLeg: undefined,
        leg: [
          [3, -72],
          [0, -14],
        ],
      },
      CAST.june,
    ),
    placed([38, 0], 1, rollator()),
    stroke('M-44 -122H130', INK, 1.6, '2 6'),
  ),
  keyed(372, [
    ['Wrist crease', [48, 187]],
    ['Handle level with it', [186, 156]],
    ['Feet near the wheels', [76, 318]],
  ]),
);

export const DIAGRAMS = {
  pelvicTilt,
  threePoints,
  bodyMeasures,
  axlePosition,
  seatFunctions,
  hoistParts,
  immersion,
  lyingSites,
  handleHeight,
};
