import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import {
  checkWeightRange,
  productFields,
  specLabel,
  specValue,
  type Product,
} from '@domain/catalogue/product';
import { useRecordEditor, type RecordEditor } from './editor.vm';

/** Specifications are edited as rows. Saved as a map, a repeated name would quietly replace the first. */
const specRows = z.array(z.object({ label: specLabel, value: specValue })).superRefine((rows, context) => {
  rows.forEach(({ label }, place) => {
    if (rows.findIndex((row) => row.label === label) === place) return;
    context.addIssue({
      code: 'custom',
      path: [place, 'label'],
      message: 'Another specification has this name.',
    });
  });
});

const schema = productFields.extend({ specs: specRows }).superRefine(checkWeightRange);
export type ProductForm = z.infer<typeof schema>;

const BLANK = {
  name: '',
  sku: '',
  summary: '',
  seatSizes: [],
  needsTags: [],
  imageUrls: [],
  docUrls: [],
  active: true,
};

export function useProductEditor(product?: Product): RecordEditor<ProductForm> {
  const { t } = useTranslation('admin');
  return useRecordEditor({
    collection: 'products',
    savedId: product?.id,
    schema,
    getDefaults: () => ({
      ...BLANK,
      ...product,
      specs: Object.entries(product?.specs ?? {}).map(([label, value]) => ({ label, value })),
    }),
    toRequestBody: ({ specs, ...details }) => ({
      ...details,
      specs: Object.fromEntries(specs.map(({ label, value }) => [label, value])),
    }),
    savedMessage: t('products.saved'),
  });
}
