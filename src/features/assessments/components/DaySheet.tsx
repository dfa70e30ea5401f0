import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import type { Day } from '@domain/dates';
import { day } from '@domain/schema';
import { DateField } from '@/components/form/DateField';
import { Submit } from '@/components/form/FormPage';
import { useZodForm } from '@/components/form/use-zod-form';
import { Sheet } from '@/components/Sheet';

type Props = {
  title: string;
  value: Day | null;
  min?: Day;
  max?: Day;
  problem: (day: Day) => string | undefined;
  onSave: (day: Day) => unknown;
  onClose: () => void;
  /** Shortcuts, above the field. */
  children?: ReactNode;
};

export function DaySheet({ title, value, min, max, problem, onSave, onClose, children }: Props): ReactNode {
  const { t } = useTranslation(['assessments', 'common']);
  const allowed = z.string().superRefine((typed, context) => {
    const message = problem(typed);
    if (message) context.addIssue({ code: 'custom', message });
  });
  const form = useZodForm({
    schema: z.object({ day: day.pipe(allowed) }),
    defaults: { day: value ?? '' },
    onSubmit: (values) => onSave(values.day),
  });
  return (
    <Sheet
      title={title}
      width={420}
      onClose={onClose}
      footer={<Submit fill form={form} label={t('common:save')} />}
    >
      {children}
      <DateField
        control={form.control}
        name="day"
        label={t('form.day')}
        min={min}
        max={max}
        onSubmitEditing={form.submit}
      />
    </Sheet>
  );
}
