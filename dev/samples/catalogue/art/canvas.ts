import type { Patch, Point } from './shapes';

// A depth-buffered canvas. SVG cannot draw these models, because their parts pass in front of and behind each other.

export type Rgb = [number, number, number];

export const rgb = (hex: string): Rgb => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16)) as Rgb;

export const blend = (a: Rgb, b: Rgb, share: number): Rgb =>
  a.map((part, at) => part + (b[at]! - part) * share) as Rgb;

const packed = ([red, green, blue]: Rgb, opacity = 1): number =>
  red | (green << 8) | (blue << 16) | ((255 * opacity) << 24);

/** From above, to the left and in front. The canvas's y runs down. */
const LIGHT: Point = [-0.3, -0.72, 0.62];
const LEVELS = 128;
const LINE_WIDTH = 3;

const ease = (from: number, to: number, value: number): number =>
  Math.min(1, Math.max(0, (value - from) / (to - from)));

/** Three flat tones with soft steps between them, which reads as a drawing and not as a photograph. */
function tonesOf(color: Rgb): Uint32Array {
  const shade = blend(color, [12, 34, 56], 0.27);
  const lit = blend(color.map((part) => Math.min(255, part * 1.1)) as Rgb, [255, 255, 250], 0.13);
  return Uint32Array.from({ length: LEVELS + 1 }, (_, level) => {
    const facing = (2 * level) / LEVELS - 1;
    return packed(blend(blend(shade, color, ease(-0.12, 0.3, facing)), lit, ease(0.58, 0.86, facing)));
  });
}

type Corner = { x: number; y: number; near: number; light: number };

export class Canvas {
  private readonly pixels: Uint32Array;
  private readonly nearness: Float32Array;
  private readonly tones = new Map<number, Uint32Array>();

  constructor(readonly side: number) {
    this.pixels = new Uint32Array(side * side);
    this.nearness = new Float32Array(side * side);
  }

  clear(): void {
    this.pixels.fill(0);
    this.flatten();
  }

  /** Makes what is drawn so far a backdrop, which gets no outline. */
  flatten(): void {
    this.nearness.fill(-1e6);
  }

  /** The patch's points are in pixels, with z toward the viewer. */
  draw({ grid, closed }: Patch, color: Rgb, { flat = false } = {}): void {
    const key = packed(color);
    if (!this.tones.has(key)) this.tones.set(key, tonesOf(color));
    const tones = flat ? new Uint32Array(LEVELS + 1).fill(key) : this.tones.get(key)!;
    const count = grid[0]!.length;
    let above: Corner[] | undefined;
    grid.forEach((row, place) => {
      const corners = lightRow(row, grid[place - 1] ?? row, grid[place + 1] ?? row, closed);
      for (let at = 0; above && at < (closed ? count : count - 1); at++) {
        const next = (at + 1) % count;
        this.fill(above[at]!, above[next]!, corners[at]!, tones);
        this.fill(above[next]!, corners[next]!, corners[at]!, tones);
      }
      above = corners;
    });
  }

  private fill(a: Corner, b: Corner, c: Corner, tones: Uint32Array): void {
    const area = (b.x - a.x) * (c.y - a.y) - (c.x - a.x) * (b.y - a.y);
    if (Math.abs(area) < 1e-6) return;
    const { side, pixels, nearness } = this;
    const top = a.y <= b.y && a.y <= c.y ? a : b.y <= c.y ? b : c;
    const low = c.y >= a.y && c.y >= b.y ? c : b.y >= a.y ? b : a;
    const mid = a !== top && a !== low ? a : b !== top && b !== low ? b : c;
    const nearX = ((b.near - a.near) * (c.y - a.y) - (c.near - a.near) * (b.y - a.y)) / area;
    const nearY = ((c.near - a.near) * (b.x - a.x) - (b.near - a.near) * (c.x - a.x)) / area;
    const lightX = ((b.light - a.light) * (c.y - a.y) - (c.light - a.light) * (b.y - a.y)) / area;
    const lightY = ((c.light - a.light) * (b.x - a.x) - (b.light - a.light) * (c.x - a.x)) / area;
    // Whichever face of the sheet is toward the viewer takes the light.
    const gain = (Math.sign(area) * LEVELS) / 2.01;

    for (let y = Math.max(0, Math.ceil(top.y)); y < low.y && y < side; y++) {
      const long = crossing(top, low, y);
      const short = y < mid.y ? crossing(top, mid, y) : crossing(mid, low, y);
      const from = Math.max(0, Math.ceil(Math.min(long, short)));
      const end = y * side + Math.min(side, Math.ceil(Math.max(long, short)));
      let near = a.near + nearX * (from - a.x) + nearY * (y - a.y);
      let light = a.light + lightX * (from - a.x) + lightY * (y - a.y);
      for (let at = (y * side + from) | 0; at < end; at++, near += nearX, light += lightX) {
        if (near <= nearness[at]!) continue;
        nearness[at] = near;
        pixels[at] = tones[(LEVELS / 2 + gain * light) | 0]!;
      }
    }
  }

  /** RGBA, with a line behind every edge so that parts of one colour stay apart. */
  outlined(ink: Rgb, strength: number): Buffer {
    const { side, nearness } = this;
    const neighbours = [-LINE_WIDTH, LINE_WIDTH, -LINE_WIDTH * side, LINE_WIDTH * side];
    const pixels = this.pixels.map((pixel, at) => {
      const step = nearness[at]! + side / 90;
      if (!neighbours.some((offset) => nearness[at + offset]! > step)) return pixel;
      if (pixel === 0) return packed(ink, strength);
      return packed(blend([pixel & 255, (pixel >> 8) & 255, (pixel >> 16) & 255], ink, strength));
    });
    return Buffer.from(pixels.buffer);
  }
}

const crossing = (from: Corner, to: Corner, y: number): number =>
  from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y);

function lightRow(row: Point[], before: Point[], after: Point[], closed: boolean): Corner[] {
  const last = row.length - 1;
  return row.map((point, at) => {
    const left = at > 0 ? row[at - 1]! : closed ? row[last]! : point;
    const right = at < last ? row[at + 1]! : closed ? row[0]! : point;
    return {
      x: point[0],
      y: point[1],
      near: point[2],
      light: facingOf(left, right, before[at]!, after[at]!),
    };
  });
}

/** How squarely the surface between four neighbours faces the light, from -1 to 1. */
function facingOf(left: Point, right: Point, before: Point, after: Point): number {
  const ux = right[0] - left[0],
    uy = right[1] - left[1],
    uz = right[2] - left[2];
  const vx = after[0] - before[0],
    vy = after[1] - before[1],
    vz = after[2] - before[2];
  const x = uy * vz - uz * vy,
    y = uz * vx - ux * vz,
    z = ux * vy - uy * vx;
  return (x * LIGHT[0] + y * LIGHT[1] + z * LIGHT[2]) / (Math.sqrt(x * x + y * y + z * z) || 1);
}
