import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { rejectionSchema, type DealerRequest } from '@domain/catalogue/verification';
import { Submit } from '@/components/form/FormPage';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/use-zod-form';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useDecide } from '../verification.api';

/** Rejects an applicant, or revokes a verified dealer. */
export function RejectSheet({
  request,
  onClose,
}: {
  request: DealerRequest;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('catalogue', { keyPrefix: 'verification' });
  const { id, name, status } = request;
  const step = status === 'verified' ? 'revoke' : 'reject';
  const decide = useDecide();
  const form = useZodForm({
    schema: rejectionSchema,
    defaults: { status: 'rejected', reason: '' },
    keepAs: `dealer rejection ${id}`,
    onSubmit: (rejection) => decide(id, rejection, t(`${step}.done`, { name })).then(onClose),
  });
  return (
    <Sheet
      title={t(`${step}.title`, { name })}
      onClose={onClose}
      footer={<Submit fill form={form} variant="danger" label={t(`${step}.submit`)} />}
    >
      <Text>{t(`${step}.effect`)}</Text>
      <TextField control={form.control} name="reason" label={t('reason')} hint={t('reasonHint')} multiline />
    </Sheet>
  );
}
