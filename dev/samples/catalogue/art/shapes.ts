// Equipment is modelled in centimetres, so one model gives every view and the sizes in its specifications.
// x runs forward, y up from the floor, and z out to the side.

export type Point = [x: number, y: number, z: number];

/** A sheet stretched over a grid of points. In a closed one, each row is a loop. */
export type Patch = { color: string; grid: Point[][]; closed: boolean };

export type Shape = Patch | Shape[];

const { PI, cos, sin, min, hypot } = Math;

export const patchesOf = (shape: Shape): Patch[] =>
  Array.isArray(shape) ? shape.flatMap(patchesOf) : [shape];

export const radians = (degrees: number): number => (degrees * PI) / 180;

/** `count` evenly spaced numbers, both ends included. */
export const spread = (from: number, to: number, count: number): number[] =>
  Array.from({ length: count }, (_, step) => from + ((to - from) * step) / (count - 1));

export const around = (count: number): number[] => spread(0, 2 * PI, count + 1).slice(1);

const plus = (a: Point, b: Point, times = 1): Point => [
  a[0] + b[0] * times,
  a[1] + b[1] * times,
  a[2] + b[2] * times,
];
const cross = (a: Point, b: Point): Point => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];
const unit = (a: Point): Point => plus([0, 0, 0], a, 1 / (hypot(...a) || 1));
const heading = (from: Point, to: Point): Point => unit(plus(to, from, -1));
const between = (a: Point, b: Point, share: number): Point => plus(a, plus(b, a, -1), share);

export const warp = (shape: Shape, shift: (point: Point) => Point): Shape =>
  patchesOf(shape).map((patch) => ({ ...patch, grid: patch.grid.map((row) => row.map(shift)) }));

export const move = (shape: Shape, by: Point): Shape => warp(shape, (point) => plus(point, by));

export const scale = (shape: Shape, times: number): Shape =>
  warp(shape, (point) => plus([0, 0, 0], point, times));

type Rotation = (shape: Shape, degrees: number, pivot?: Point) => Shape;

const rotation =
  (a: 0 | 1 | 2, b: 0 | 1 | 2): Rotation =>
  (shape, degrees, pivot = [0, 0, 0]) => {
    const [along, across] = [cos(radians(degrees)), sin(radians(degrees))];
    return warp(shape, (point) => {
      const arm = plus(point, pivot, -1);
      const turned = plus(pivot, arm);
      turned[a] = pivot[a] + arm[a] * along - arm[b] * across;
      turned[b] = pivot[b] + arm[a] * across + arm[b] * along;
      return turned;
    });
  };

/** Backwards, as a chair reclines. */
export const tilt = rotation(0, 1);
/** About the upright. */
export const turn = rotation(0, 2);
/** Sideways. */
export const roll = rotation(1, 2);

/** The shape and its mirror image on the other side. */
export const pair = (...shapes: Shape[]): Shape => [shapes, warp(shapes, ([x, y, z]) => [x, y, -z])];

/** Any curved sheet, with `u` and `v` each running from 0 to 1. */
export const sheet = (color: string, at: (u: number, v: number) => Point, steps = 28): Shape => ({
  color,
  closed: false,
  grid: spread(0, 1, steps).map((u) => spread(0, 1, steps).map((v) => at(u, v))),
});

function outline(
  halfLength: number,
  halfWidth: number,
  corner: number,
  arcSteps: number,
  steps: number,
): Point[] {
  const arcs = [0, 1, 2, 3].map((quarter) =>
    spread((quarter * PI) / 2, ((quarter + 1) * PI) / 2, arcSteps).map((angle): Point => [
      (quarter % 3 === 0 ? 1 : -1) * (halfLength - corner) + corner * cos(angle),
      0,
      (quarter < 2 ? 1 : -1) * (halfWidth - corner) + corner * sin(angle),
    ]),
  );
  return arcs.flatMap((arc, quarter) => {
    const [end, next] = [arc.at(-1)!, arcs[(quarter + 1) % 4]![0]!];
    return [
      ...arc,
      ...spread(0, 1, steps + 1)
        .slice(1, -1)
        .map((share) => between(end, next, share)),
    ];
  });
}

/** `edge` rounds the top and bottom edges, and `corner` the corners as seen from above. */
type Block = (color: string, size: Point, centre: Point, edge?: number, corner?: number) => Shape;

const block =
  (steps: number): Block =>
  (color, [length, height, width], [cx, cy, cz], wanted = 1, corner = wanted) => {
    const edge = min(wanted, length / 2.01, height / 2.01, width / 2.01);
    const loop = (angle: number, side: number, shrink = 1): Point[] => {
      const inset = edge * (1 - cos(angle));
      const y = cy + side * (height / 2 - edge + edge * sin(angle));
      const radius = min(corner, length / 2, width / 2) - inset + 0.001;
      return outline(length / 2 - inset, width / 2 - inset, radius, corner > 4 ? 9 : 5, steps).map(
        ([x, , z]) => [cx + x * shrink, y, cz + z * shrink],
      );
    };
    const half = (side: number): Point[][] => [
      ...spread(0, PI / 2, edge > 1.5 ? 6 : 3).map((angle) => loop(angle, side)),
      ...spread(1, 0.001, steps + 1)
        .slice(1)
        .map((shrink) => loop(PI / 2, side, shrink)),
    ];
    return { color, closed: true, grid: [...half(-1).reverse(), ...half(1)] };
  };

export const box = block(1);

/** A box meshed finely enough to be warped into a contour. */
export const slab = block(16);

export const ball = (color: string, radius: number, centre: Point): Shape =>
  box(color, [2 * radius, 2 * radius, 2 * radius], centre, radius);

/** A cylinder on a sideways axle. */
export const disc = (color: string, radius: number, width: number, centre: Point, edge = 0.5): Shape =>
  roll(box(color, [2 * radius, width, 2 * radius], centre, edge, radius), 90, centre);

/** A hoop on a sideways axle. */
export const hoop = (color: string, radius: number, gauge: number, [x, y, z]: Point): Shape => ({
  color,
  closed: true,
  grid: spread(0, 2 * PI, radius > 8 ? 49 : 17).map((along) =>
    around(10).map((angle) => {
      const reach = radius + gauge * cos(angle);
      return [x + reach * cos(along), y + reach * sin(along), z + gauge * sin(angle)];
    }),
  ),
});

function withBends(points: Point[], bend: number): Point[] {
  return points.flatMap((point, place) => {
    const [before, after] = [points[place - 1], points[place + 1]];
    if (!before || !after || bend === 0) return [point];
    const toward = (other: Point): Point =>
      between(point, other, min(0.49, bend / hypot(...plus(other, point, -1))));
    // The close steps at each end keep the straight runs beside a bend evenly lit.
    return [0, 0.02, 0.2, 0.4, 0.6, 0.8, 0.98, 1].map((share) =>
      between(between(toward(before), point, share), between(point, toward(after), share), share),
    );
  });
}

/** A round-ended tube through the points, bent at each of them. */
export function tube(color: string, radius: number, points: Point[], bend = 6): Shape {
  const path = withBends(points, bend);
  const angles = around(radius < 0.5 ? 5 : radius < 3 ? 10 : 20);
  let side = unit([0.13, 0.21, 1]);
  const grid = path.flatMap((point, place) => {
    const forward = unit(
      plus(heading(path[place - 1] ?? point, point), heading(point, path[place + 1] ?? point)),
    );
    const up = unit(cross(forward, side));
    side = cross(up, forward);
    const domes = { 0: [-1.56, -1, -0.5, 0], [path.length - 1]: [0, 0.5, 1, 1.56] }[place] ?? [0];
    return domes.map((dome) => {
      const centre = plus(point, forward, radius * sin(dome));
      const reach = radius * cos(dome);
      return angles.map((angle) => plus(plus(centre, side, reach * cos(angle)), up, reach * sin(angle)));
    });
  });
  return { color, closed: true, grid };
}

/** A tube in one upright plane, given by its side view as in an SVG polyline: "x,y x,y". */
export const rail = (color: string, radius: number, z: number, profile: string, bend?: number): Shape =>
  tube(
    color,
    radius,
    profile.split(' ').map((xy) => [...xy.split(',').map(Number), z] as Point),
    bend,
  );

/** A tube straight across, from one side to the other. */
export const crossbar = (color: string, radius: number, [x, y, z]: Point): Shape =>
  tube(color, radius, [
    [x, y, -z],
    [x, y, z],
  ]);

export function boundsOf(shape: Shape, below = Infinity): { least: Point; most: Point; size: Point } {
  const least: Point = [Infinity, Infinity, Infinity];
  const most: Point = [-Infinity, -Infinity, -Infinity];
  for (const row of patchesOf(shape).flatMap(({ grid }) => grid)) {
    for (const point of row) {
      for (let axis = 0; axis < 3 && point[1] < below; axis++) {
        least[axis] = min(least[axis]!, point[axis]!);
        most[axis] = Math.max(most[axis]!, point[axis]!);
      }
    }
  }
  return { least, most, size: plus(most, least, -1) };
}
