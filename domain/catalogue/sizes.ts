import type { UnpricedProduct } from './product';

export type SeatSize = { widthCm?: number | null; depthCm?: number | null };

type Sized = Pick<UnpricedProduct, 'seatWidthCm' | 'seatDepthCm' | 'seatSizes'>;

/** Every size on offer, the standard one first. */
export function seatSizesOf({ seatWidthCm, seatDepthCm, seatSizes }: Sized): SeatSize[] {
  if (seatWidthCm == null && seatDepthCm == null) return seatSizes;
  return [{ widthCm: seatWidthCm, depthCm: seatDepthCm }, ...seatSizes];
}

export const smallestFirst = (sizes: SeatSize[]): SeatSize[] =>
  [...sizes].sort((a, b) => (a.widthCm ?? 0) - (b.widthCm ?? 0) || (a.depthCm ?? 0) - (b.depthCm ?? 0));

/** 46 × 43 cm, width first. */
export function sizeLabel({ widthCm, depthCm }: SeatSize): string {
  if (depthCm == null) return `${widthCm} cm wide`;
  return widthCm == null ? `${depthCm} cm deep` : `${widthCm} × ${depthCm} cm`;
}

/** "46" or "41–51", or nothing when no width is listed. */
export function widthRange(product: Sized): string | undefined {
  const widths = seatSizesOf(product).flatMap(({ widthCm }) => widthCm ?? []);
  if (widths.length === 0) return undefined;
  return [...new Set([Math.min(...widths), Math.max(...widths)])].join('–');
}
