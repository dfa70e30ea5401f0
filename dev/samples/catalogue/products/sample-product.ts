import type { Category } from '@domain/catalogue/categories';
import type { ProductEdit } from '@domain/catalogue/product';
import type { NeedsTag } from '@domain/terms';
import type { Viewpoint } from '../art/pictures';
import { boundsOf, type Shape } from '../art/shapes';

/** Every product, figure and price here is made up. */
export type SampleProduct = {
  sku: string;
  name: string;
  summary: string;
  userKg: [least: number | null, most: number | null];
  /** Width × depth in centimetres, the standard size first: "46x43 41x41". */
  seats?: string;
  needs: NeedsTag[];
  price: [aud: number | null, nzd: number | null];
  specs: Record<string, string>;
  model: () => Shape;
  /** Pictured with the product but not measured with it. */
  prop?: () => Shape;
  viewpoint?: Viewpoint;
};

export const FROM_ABOVE: Viewpoint = [42, 33];
export const FROM_THE_FRONT: Viewpoint = [56, 16];

export function productOf(
  sample: SampleProduct,
  category: Category,
): Omit<ProductEdit, 'imageUrls' | 'docUrls'> {
  const { sku, name, summary, userKg, price } = sample;
  const [standard, ...seatSizes] = [...(sample.seats ?? '').matchAll(/(\d+)x(\d+)/g)].map(
    ([, width, depth]) => ({
      widthCm: Number(width),
      depthCm: Number(depth),
    }),
  );
  const [length, height, width] = boundsOf(sample.model()).size.map(Math.round);
  return {
    sku,
    category,
    name,
    summary,
    minUserKg: userKg[0],
    maxUserKg: userKg[1],
    seatWidthCm: standard?.widthCm,
    seatDepthCm: standard?.depthCm,
    seatSizes,
    needsTags: sample.needs,
    priceAud: price[0],
    priceNzd: price[1],
    specs: {
      'Overall width': `${width} cm`,
      'Overall length': `${length} cm`,
      'Overall height': `${height} cm`,
      ...sample.specs,
    },
    active: true,
  };
}
