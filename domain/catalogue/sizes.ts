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
