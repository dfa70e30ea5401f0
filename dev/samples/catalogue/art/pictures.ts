import path from 'node:path';
import sharp, { type OverlayOptions, type Sharp } from 'sharp';
import { colors } from '@domain/brand';
import { blend, Canvas, rgb } from './canvas';
import { boundsOf, box, patchesOf, radians, warp, type Point, type Shape } from './shapes';

const SIDE = 840;
/** Drawn larger and reduced, which smooths the edges. */
const OVERSIZE = 2;
const MARGIN = { across: 0.045, down: 0.08 };
const SHADOW = rgb('#dbe8e5');
const FONT = path.join(__dirname, '../../../../assets/fonts/PlusJakartaSans-SemiBold.ttf');

const canvas = new Canvas(SIDE * OVERSIZE);

/** In degrees: how far round from the side toward the front, and how far above. */
export type Viewpoint = [round: number, above: number];

type Lens = (point: Point) => Point;

/** Looks at the shape from the viewpoint, and fits it to the canvas. */
function lensFor(shape: Shape, [round, above]: Viewpoint, across = MARGIN.across): Lens {
  const [cosRound, sinRound] = [Math.cos(radians(round)), Math.sin(radians(round))];
  const [cosAbove, sinAbove] = [Math.cos(radians(above)), Math.sin(radians(above))];
  const lens =
    (zoom: number, left: number, top: number): Lens =>
    (point) => {
      const toward = point[0] * sinRound + point[2] * cosRound;
      return [
        left + zoom * (point[0] * cosRound - point[2] * sinRound),
        top + zoom * (toward * sinAbove - point[1] * cosAbove),
        zoom * (toward * cosAbove + point[1] * sinAbove),
      ];
    };
  const { least, size } = boundsOf(warp(shape, lens(1, 0, 0)));
  const zoom = canvas.side * Math.min((1 - 2 * across) / size[0], (1 - 2 * MARGIN.down) / size[1]);
  const offset = (axis: 0 | 1): number => canvas.side / 2 - zoom * (least[axis] + size[axis] / 2);
  return lens(zoom, offset(0), offset(1));
}

const reduced = (bytes: Buffer): Sharp =>
  sharp(bytes, { raw: { width: canvas.side, height: canvas.side, channels: 4 } })
    .resize(SIDE, SIDE, { kernel: 'lanczos2' })
    .webp({ quality: 78, alphaQuality: 70, effort: 5, smartSubsample: true });

function shadowOf(shape: Shape): Shape {
  const { least, size } = boundsOf(shape, 8);
  if (!Number.isFinite(least[0])) return [];
  const spill = Math.min(size[0], size[2]) * 0.16;
  return box(
    '',
    [size[0] + spill, 0.1, size[2] + spill],
    [least[0] + size[0] / 2, 0, least[2] + size[2] / 2],
    0.04,
    spill,
  );
}

export function illustration(shape: Shape, viewpoint: Viewpoint): Promise<Buffer> {
  const shadow = shadowOf(shape);
  const lens = lensFor([shape, shadow], viewpoint);
  canvas.clear();
  for (const patch of patchesOf(warp(shadow, lens))) canvas.draw(patch, SHADOW, { flat: true });
  canvas.flatten();
  for (const patch of patchesOf(warp(shape, lens))) canvas.draw(patch, rgb(patch.color));
  return reduced(canvas.outlined(rgb('#0c2238'), 0.3)).toBuffer();
}

type Dimension = { cm: number; ends: [Point, Point]; marks: [Point, Point] };

function dimensionsOf(shape: Shape): Dimension[] {
  const { least, most, size } = boundsOf(shape);
  const [[back, floor, far], [front, top, near]] = [least, most];
  const gap = Math.max(...size) * 0.11;
  const dimension = (cm: number, from: Point, to: Point, [dx, dz]: [number, number]): Dimension => {
    const aside = ([x, y, z]: Point): Point => [x + dx * gap, y, z + dz * gap];
    return { cm, ends: [from, to], marks: [aside(from), aside(to)] };
  };
  return [
    dimension(size[0], [back, floor, near], [front, floor, near], [0, 1]),
    dimension(size[2], [front, floor, near], [front, floor, far], [1, 0]),
    dimension(size[1], [front, floor, far], [front, top, far], [0, -1]),
  ];
}

const LABEL = { width: 136, height: 52 };

async function labelAt(cm: number, x: number, y: number): Promise<OverlayOptions> {
  const text = `<span foreground="white">${Math.round(cm)} cm</span>`;
  const { data, info } = await sharp({
    text: { text, font: 'Plus Jakarta Sans SemiBold 30', fontfile: FONT, rgba: true },
  })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return {
    input: data,
    raw: info,
    left: Math.round(x - info.width / 2),
    top: Math.round(y - info.height / 2),
  };
}

/** A line drawing with the overall length, width and height marked. */
export async function dimensionDrawing(shape: Shape, viewpoint: Viewpoint): Promise<Buffer> {
  const dimensions = dimensionsOf(shape);
  const lens = lensFor(
    [shape, { color: '', closed: false, grid: dimensions.map(({ marks }) => marks) }],
    viewpoint,
    0.1,
  );
  canvas.clear();
  for (const patch of patchesOf(warp(shape, lens))) {
    const darkness = 1 - rgb(patch.color)[1] / 255;
    canvas.draw(patch, blend(rgb(colors.white), rgb('#b4e0d8'), darkness ** 2), { flat: true });
  }
  const picture = reduced(canvas.outlined(rgb(colors.tealDeep), 1));

  const place = (point: Point): Point => lens(point).map((part) => part / OVERSIZE) as Point;
  const drawn = dimensions.map(({ cm, ends, marks }) => {
    const [[ax, ay], [bx, by]] = [place(marks[0]), place(marks[1])];
    const [[sx, sy], [ex, ey]] = [place(ends[0]), place(ends[1])];
    // A label that would hide its whole line stands above it.
    const [x, y] = [(ax + bx) / 2, Math.hypot(bx - ax, by - ay) < 2 * LABEL.height ? by - 40 : (ay + by) / 2];
    const svg = `
      <path d="M${sx} ${sy}L${ax} ${ay}M${ex} ${ey}L${bx} ${by}" stroke="${colors.outline}" stroke-width="1.5" stroke-dasharray="5 5"/>
      <path d="M${ax} ${ay}L${bx} ${by}" stroke="${colors.ink}" stroke-width="2.5"/>
      <circle cx="${ax}" cy="${ay}" r="5"/><circle cx="${bx}" cy="${by}" r="5"/>
      <rect x="${x - LABEL.width / 2}" y="${y - LABEL.height / 2}" width="${LABEL.width}" height="${LABEL.height}" rx="26"/>`;
    return { svg, label: labelAt(cm, x, y) };
  });
  const lines = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}" fill="${colors.ink}">${drawn.map(({ svg }) => svg).join('')}</svg>`;
  const labels = await Promise.all(drawn.map(({ label }) => label));
  return picture
    .composite([{ input: Buffer.from(lines) }, ...labels])

    .toBuffer();
}
