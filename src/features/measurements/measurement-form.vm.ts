import { parseISO } from 'date-fns/parseISO';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod';
import { dayOf, formatDay, type Day } from '@domain/dates';
import { measuresSchema, NOT_IN_FUTURE } from '@domain/records/measurement';
import { day } from '@domain/schema';
import { confirm } from '@/components/confirm';
import { useZodForm, type Form } from '@/components/form/use-zod-form';
import { ShellContext } from '@/components/page-context';
import { toast } from '@/components/toast';
import { useToday } from '@/lib/clock';
import { newId } from '@/lib/ids';
import { useRecordWriter, type Local } from '@/lib/sync';

type Values = z.infer<typeof measuresSchema> & { takenOn: Day };

/** The form asks only for a day. An earlier one is stored as noon, which is the same day across both countries. */
function instantOn(takenOn: Day, known = new Date().toISOString()): string {
  return dayOf(known) === takenOn ? known : parseISO(`${takenOn}T12:00`).toISOString();
}

export function useMeasurementForm(
  clientId: string,
  current?: Local<'measurements'>,
): { form: Form<Values>; discard?: () => Promise<void> } {
  const { t } = useTranslation(['clients', 'common']);
  const { goBack } = use(ShellContext);
  const { save, remove } = useRecordWriter();
  const today = useToday();
  const [opened] = useState(current);

  const form = useZodForm({
    schema: measuresSchema.safeExtend({ takenOn: day.refine((takenOn) => takenOn <= today, NOT_IN_FUTURE) }),
    defaults: { ...opened, takenOn: opened ? dayOf(opened.takenAt) : today },
    keepAs: `measurement ${opened?.id ?? clientId}`,
    async onSubmit({ takenOn, ...measures }) {
      await save(
        'measurements',
        opened?.id ?? newId(),
        { ...measures, clientId, takenAt: instantOn(takenOn, opened?.takenAt) },
        opened,
      );
      toast.done(t('measure.saved'));
      goBack();
    },
  });

  async function discard({ id, takenAt }: Local<'measurements'>): Promise<void> {
    const body = t('measure.deleteBody', { day: formatDay(takenAt) });
    if (
      !(await confirm({
        title: t('measure.deleteTitle'),
        body,
        action: t('common:delete'),
        destructive: true,
      }))
    )
      return;
    await remove('measurements', id);
    goBack();
  }
  return { form, discard: opened && (() => discard(opened)) };
}
