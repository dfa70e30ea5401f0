import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestStatus, type DealerRequest } from '@domain/catalogue/verification';
import { formatDay } from '@domain/dates';
import { REGIONS } from '@domain/regions';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Summary } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { ConsolePage } from '@/features/admin/components/ConsolePage';
import { DataTable } from '@/features/admin/components/DataTable';
import type { TableColumn } from '@/features/admin/components/table-props';
import { businessNumberText } from '@/features/verification/applicant';
import { RejectSheet } from '@/features/verification/components/RejectSheet';
import { VerifySheet } from '@/features/verification/components/VerifySheet';
import { useSize } from '@/lib/layout';
import type { ScreenProps } from '@/lib/routes';

const STEPS = {
  pending: [
    { step: 'reject', variant: 'dangerOutline', Sheet: RejectSheet },
    { step: 'verify', variant: 'primary', Sheet: VerifySheet },
  ],
  verified: [
    { step: 'relink', variant: 'outline', Sheet: VerifySheet },
    { step: 'revoke', variant: 'dangerOutline', Sheet: RejectSheet },
  ],
  rejected: [{ step: 'verify', variant: 'outline', Sheet: VerifySheet }],
} as const;

export function AdminVerification({ route }: ScreenProps<'AdminVerification'>): ReactNode {
  const { t } = useTranslation('catalogue', { keyPrefix: 'verification' });
  const isTablet = useSize() === 'tablet';
  const [open, setOpen] = useState<{ request: DealerRequest; Sheet: typeof VerifySheet }>();

  const lastColumn: Record<DealerRequest['status'], TableColumn<DealerRequest>> = {
    pending: {
      title: t('applied'),
      sort: 'appliedAt',
      cell: ({ appliedAt }) => appliedAt && formatDay(appliedAt),
    },
    verified: {
      title: t('dealer'),
      flex: 1.5,
      cell: ({ dealerName }) => dealerName ?? <Pill tone="caution" label={t('unlinked')} />,
    },
    rejected: { title: t('reason'), flex: 1.5, cell: ({ reason }) => reason },
  };

  return (
    <ConsolePage section="AdminVerification" title={t('title')} subtitle={t('subtitle')}>
      <DataTable<DealerRequest>
        url="/admin/dealer-requests"
        label={t('title')}
        searchLabel={t('search')}
        sort="appliedAt"
        filters={requestStatus.options.map((value) => ({ value, label: t(`show.${value}`) }))}
        empty={{ icon: 'check-decagram-outline', title: t('emptyTitle'), body: t('emptyBody') }}
        columns={[
          {
            title: t('applicant'),
            sort: 'name',
            flex: 2.2,
            cell: ({ name, email }) => (
              <Summary
                title={name}
                subtitle={email}
                leading={!isTablet && <Avatar name={name} size={40} />}
              />
            ),
          },
          { title: t('businessNumber'), flex: 1.7, cell: businessNumberText },
          {
            title: t('region'),
            flex: 1.2,
            desktopOnly: true,
            cell: ({ region }) => region && REGIONS[region],
          },
          lastColumn[requestStatus.catch('pending').parse(route.params?.show)],
        ]}
        actionsWidth={isTablet ? 96 : 176}
        actions={(request) =>
          STEPS[request.status].map(({ step, variant, Sheet }) => (
            <Button
              key={step}
              compact
              variant={variant}
              label={t(`${step}.action`)}
              name={t(`${step}.title`, { name: request.name })}
              onPress={() => setOpen({ request, Sheet })}
            />
          ))
        }
      />
      {open && <open.Sheet request={open.request} onClose={() => setOpen(undefined)} />}
    </ConsolePage>
  );
}
