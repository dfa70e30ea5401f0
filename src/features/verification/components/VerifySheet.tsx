import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { approvalSchema, type DealerRequest } from '@domain/catalogue/verification';
import { REGIONS } from '@domain/regions';
import { Facts } from '@/components/Facts';
import { Submit } from '@/components/form/FormPage';
import { SelectField } from '@/components/form/SelectField';
import { useZodForm } from '@/components/form/use-zod-form';
import { Sheet } from '@/components/Sheet';
import { Loaded } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { businessNumberText, dealerOptions } from '../applicant';
import { useDecide, useDirectory } from '../verification.api';

/** Verifies an applicant, or changes the directory link of one who is verified already. */
export function VerifySheet({
  request,
  onClose,
}: {
  request: DealerRequest;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('catalogue', { keyPrefix: 'verification' });
  const { name, email, region, dealerId, businessNumber } = request;
  const step = request.status === 'verified' ? 'relink' : 'verify';
  const decide = useDecide();
  const directory = useDirectory();
  const form = useZodForm({
    schema: approvalSchema,
    defaults: { status: 'verified', dealerId, businessNumber },
    onSubmit: (approval) => decide(request.id, approval, t(`${step}.done`, { name })).then(onClose),
  });
  return (
    <Sheet
      title={t(`${step}.title`, { name })}
      onClose={onClose}
      footer={<Submit fill form={form} label={t(`${step}.submit`)} />}
    >
      <Facts
        facts={[
          [t('businessNumber'), businessNumberText(request)],
          [t('email'), email],
          [t('region'), region && REGIONS[region]],
        ]}
      />
      {step === 'verify' && (
        <Text variant="caption" quiet>
          {t('checksumOnly')}
        </Text>
      )}
      <Loaded query={directory} rows={1}>
        {(dealers) => (
          <SelectField
            control={form.control}
            name="dealerId"
            label={t('dealer')}
            hint={t('dealerHint')}
            options={dealerOptions(dealers, request)}
            optional
          />
        )}
      </Loaded>
    </Sheet>
  );
}
