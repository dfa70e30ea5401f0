import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import {
  checkWeightRange,
  productFields,
  specLabel,
  specValue,
  type Product,
} from '@domain/catalogue/product';
import { useZodForm, type Form } from '@/components/form/use-zod-form';
import { http } from '@/lib/http';
import { newId } from '@/lib/ids';
import { useEditorExit } from './editor.vm';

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

export function useProductEditor(product?: Product): { form: Form<ProductForm>; leave: () => void } {
  const { t } = useTranslation('admin');
  const { leave, finish } = useEditorExit('AdminProducts');
  const [id] = useState(() => product?.id ?? newId());
  const form = useZodForm({
    schema,
    keepAs: `product ${product?.id}`,
    defaults: {
      ...BLANK,
      ...product,
      specs: Object.entries(product?.specs ?? {}).map(([label, value]) => ({ label, value })),
    },
    async onSubmit({ specs, ...details }) {
      await http.put(`/admin/products/${id}`, {
        ...details,
        specs: Object.fromEntries(specs.map(({ label, value }) => [label, value])),
      });
      finish(t('products.saved'));
    },
  });
  return { form, leave };
}
