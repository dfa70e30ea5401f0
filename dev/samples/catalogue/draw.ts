// Redraws the sample products' pictures: npx tsx dev/samples/catalogue/draw.ts [SKU...]
// They are committed, because drawing them all takes far longer than the rest of the first start.
import { writeFile } from 'node:fs/promises';
import { dimensionDrawing, illustration, type Viewpoint } from './art/pictures';
import { picturePath, VIEWS } from './gallery';
import { SAMPLE_PRODUCTS } from './products';
import type { SampleProduct } from './products/sample-product';

const THREE_QUARTER: Viewpoint = [36, 16];

async function draw({ sku, model, prop, viewpoint = THREE_QUARTER }: SampleProduct): Promise<void> {
  const shape = model();
  const scene = [shape, prop?.() ?? []];
  const [round, above] = viewpoint;
  const pictures = {
    main: illustration(scene, viewpoint),
    // Seen from dead level, a cushion or a mattress would be a line.
    side: illustration(scene, above > 25 ? [-16, 20] : [0, 4]),
    dimensions: dimensionDrawing(shape, [round, Math.max(above, 20)]),
  };
  await Promise.all(VIEWS.map(async (view) => writeFile(picturePath(sku, view), await pictures[view])));
}

async function main(skus: string[]): Promise<void> {
  for (const { sample } of SAMPLE_PRODUCTS) {
    if (skus.length === 0 || skus.includes(sample.sku)) await draw(sample);
  }
}

void main(process.argv.slice(2));
