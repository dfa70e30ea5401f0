import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

// Every picture is SVG on a canvas of 640 by 360, where a standing adult is about 260 tall.

export type Point = [x: number, y: number];

export const INK = '#1c2a3a';
export const STEEL = '#a9b6c2';
export const TEAL = '#08766a';
export const AQUA = '#08b8a2';
export const CORAL = '#ee6a4d';
export const GOLD = '#f4b41a';
export const WHITE = '#ffffff';

export const shape = (d: string, fill: string): string => `<path d="${d}" fill="${fill}"/>`;

export const stroke = (d: string, color: string, width: number, dashes = 'none'): string =>
  `<path d="${d}" fill="none" stroke="${color}" stroke-width="${width}" stroke-dasharray="${dashes}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const disc = ([x, y]: Point, r: number, fill: string): string =>
  `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}"/>`;

export const hoop = ([x, y]: Point, r: number, color: string, width: number): string =>
  `<circle cx="${x}" cy="${y}" r="${r}" fill="none" stroke="${color}" stroke-width="${width}"/>`;

export const oval = ([x, y]: Point, rx: number, ry: number, fill: string): string =>
  `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;

export const box = ([x, y]: Point, width: number, height: number, corner: number, fill: string): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${corner}" fill="${fill}"/>`;

export const placed = ([x, y]: Point, scale: number, ...parts: string[]): string =>
  `<g transform="translate(${x} ${y}) scale(${scale} ${Math.abs(scale)})">${parts.join('')}</g>`;

export const turned = (degrees: number, [x, y]: Point, ...parts: string[]): string =>
  `<g transform="rotate(${degrees} ${x} ${y})">${parts.join('')}</g>`;

export const faded = (opacity: number, ...parts: string[]): string =>
  `<g opacity="${opacity}">${parts.join('')}</g>`;

export const repeated = (count: number, draw: (step: number) => string): string =>
  Array.from({ length: count }, (_, step) => draw(step)).join('');

export function swung([x, y]: Point, degrees: number, [aboutX, aboutY]: Point): Point {
  const [sin, cos] = [Math.sin((degrees * Math.PI) / 180), Math.cos((degrees * Math.PI) / 180)];
  return [aboutX + (x - aboutX) * cos - (y - aboutY) * sin, aboutY + (x - aboutX) * sin + (y - aboutY) * cos];
}

export const bearing = (from: Point, to: Point): number =>
  (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;

export const arrow = (from: Point, to: Point, color: string, width = 3): string =>
  stroke(`M${from}L${to}`, color, width) +
  turned(bearing(from, to), to, stroke(`M${to}m-7 -6l7 6l-7 6`, color, width));

export const span = (from: Point, to: Point, color: string): string =>
  arrow(from, to, color, 2.2) + arrow(to, from, color, 2.2);

type Lettering = { size?: number; weight?: 400 | 600 | 800; color?: string; anchor?: 'start' | 'middle' };

export const words = (
  text: string,
  [x, y]: Point,
  { size = 19, weight = 600, color = INK, anchor = 'middle' }: Lettering = {},
): string =>
  text
    .split('\n')
    .map(
      (line, row) =>
        `<text x="${x}" y="${y + row * size * 1.3}" font-family="Plus Jakarta Sans, sans-serif" font-size="${size}" font-weight="${weight}" fill="${color}" text-anchor="${anchor}">${line}</text>`,
    )
    .join('');

export const scene = (ground: string, ...parts: string[]): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="720" viewBox="0 0 640 360">${box([0, 0], 640, 360, 0, ground)}${parts.join('')}</svg>`;

/** Setting any text from a font file makes that font known to every SVG drawn afterwards. */
export async function loadLettering(): Promise<void> {
  for (const weight of ['Regular', 'SemiBold', 'ExtraBold']) {
    const fontfile = path.resolve(`assets/fonts/PlusJakartaSans-${weight}.ttf`);
    await sharp({ text: { text: weight, fontfile } }).toBuffer();
  }
}

export const rendered = (svg: string): Sharp => sharp(Buffer.from(svg));
