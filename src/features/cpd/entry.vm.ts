import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { entryTitle, hoursInWords } from '@domain/cpd/entries';
import { cpdRules, startYearOf } from '@domain/cpd/year';
import { cpdProblems, cpdSchema, type CpdBody } from '@domain/records/cpd';
import { confirm } from '@/components/confirm';
import { useZodForm, type Form } from '@/components/form/use-zod-form';
import { ShellContext } from '@/components/page-context';
import { toast } from '@/components/toast';
import { useToday } from '@/lib/clock';
import { newId } from '@/lib/ids';
import { useMe } from '@/lib/me';
import { useAppNavigation } from '@/lib/routes';
import { useRecordWriter } from '@/lib/sync';
import type { Entry } from './log.vm';

export function useEntryForm(entry?: Entry): { form: Form<CpdBody>; remove: () => Promise<void> } {
  const { t } = useTranslation('cpd', { keyPrefix: 'entry' });
  const navigation = useAppNavigation();
  const { goBack } = use(ShellContext);
  const writer = useRecordWriter();
  const today = useToday();
  const { startMonth } = cpdRules(useMe());
  // The version that the form opened on, whatever arrives from another device meanwhile.
  const [{ id, opened }] = useState(() => ({ id: entry?.id ?? newId(), opened: entry }));

  const form = useZodForm<CpdBody>({
    schema: cpdSchema.superRefine((body, context) => {
      for (const [field, message] of Object.entries(cpdProblems(body, today)))
        context.addIssue({ code: 'custom', path: [field], message });
    }),
    defaults: opened ?? { source: 'manual', date: today },
    keepAs: `cpd ${entry?.id ?? 'new'}`,
    async onSubmit(body) {
      await writer.save('cpd', id, body, opened);
      toast.done(t('saved'));
      navigation.popTo('Cpd', { year: String(startYearOf(body.date, startMonth)) });
    },
  });

  async function remove(): Promise<void> {
    if (!entry) return;
    const body = t('deleteBody', { title: entryTitle(entry), hours: hoursInWords(entry.hours) });
    if (!(await confirm({ title: t('deleteTitle'), body, action: t('delete'), destructive: true }))) return;
    await writer.remove('cpd', id);
    toast.done(t('deleted'));
    goBack();
  }

  return { form, remove };
}
