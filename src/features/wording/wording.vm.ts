import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import type { Choice, Item, StandardTool } from '@domain/assessments/instrument';
import { INSTRUMENTS } from '@domain/assessments/instruments';
import type { InstrumentWording } from '@domain/assessments/wording';
import { instrumentWordingSchema, itemWords, optionWords } from '@domain/assessments/wording-schema';
import { useZodForm, type Form } from '@/components/form/use-zod-form';
import { toast } from '@/components/toast';
import { http } from '@/lib/http';
import { WORDING_KEY } from './wording.api';

// The form holds lists in the instrument's order. It would take FIM's numeric option keys for list places anyway.
const formSchema = instrumentWordingSchema.extend({
  items: z.array(itemWords.extend({ options: z.array(optionWords) })),
});
export type WordingValues = z.infer<typeof formSchema>;

export const choicesOf = (item: Item): Choice[] => ('options' in item ? item.options : []);

const toValues = (items: Item[], stored?: InstrumentWording): WordingValues => ({
  notice: stored?.notice,
  items: items.map((item) => {
    const words = stored?.items[item.key];
    return { ...words, options: choicesOf(item).map(({ key }) => words?.options?.[key] ?? {}) };
  }),
});

const toWording = (items: Item[], values: WordingValues): InstrumentWording => ({
  notice: values.notice,
  items: Object.fromEntries(
    items.map((item, place) => {
      const words = values.items[place];
      const options = choicesOf(item).map(({ key }, option) => [key, words?.options[option] ?? {}]);
      return [item.key, { ...words, options: Object.fromEntries(options) }];
    }),
  ),
});

export function useWordingForm(tool: StandardTool, stored?: InstrumentWording): Form<WordingValues> {
  const { t } = useTranslation('assessments');
  const queryClient = useQueryClient();
  const { items } = INSTRUMENTS[tool];
  return useZodForm({
    schema: formSchema,
    defaults: toValues(items, stored),
    keepAs: `wording ${tool}`,
    async onSubmit(values) {
      await http.put(`/admin/wording/${tool}`, toWording(items, values));
      await queryClient.invalidateQueries({ queryKey: WORDING_KEY });
      toast.done(t('wording.saved'));
    },
  });
}
