import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DEALER_OUTCOMES } from '@domain/trials/terms';
import { trialAnswerSchema, type Trial, type TrialAnswer } from '@domain/trials/trial';
import { ChipsField } from '@/components/form/ChipsField';
import { DateField } from '@/components/form/DateField';
import { Submit } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/use-zod-form';
import { optionsOf } from '@/components/options';
import { Sheet } from '@/components/Sheet';
import { toast } from '@/components/toast';
import { useTrialWriter } from '../trials.api';

type Props = { trial: Trial; status: TrialAnswer['status']; title: string; onClose: () => void };

export function AnswerSheet({ trial, status, title, onClose }: Props): ReactNode {
  const { t } = useTranslation('trials');
  const { answer } = useTrialWriter();
  const form = useZodForm({
    schema: trialAnswerSchema,
    keepAs: `trial answer ${trial.id} ${status}`,
    defaults: { status, reply: trial.reply, trialDate: trial.trialDate, outcome: null },
    async onSubmit(values) {
      await answer(trial.id, values);
      toast.done(t('answer.sent'));
      onClose();
    },
  });
  const { control } = form;
  const closing = status === 'closed';
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Submit fill form={form} label={t(closing ? 'answer.sendAndClose' : 'answer.send')} />}
    >
      {closing && (
        <ChipsField
          control={control}
          name="outcome"
          label={t('answer.outcome')}
          hint={t('answer.outcomeHint')}
          options={optionsOf(DEALER_OUTCOMES)}
        />
      )}
      <TextField
        optional
        multiline
        control={control}
        name="reply"
        label={t('answer.reply')}
        hint={t('answer.replyHint')}
      />
      <DateField optional control={control} name="trialDate" label={t(`answer.${trial.kind}Date`)} />
    </Sheet>
  );
}
