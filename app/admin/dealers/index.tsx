import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DEALER_FILTERS, dealerStanding, type DealerRow } from '@domain/admin/dealers';
import { REGIONS } from '@domain/regions';
import { IconTile } from '@/components/IconTile';
import { Summary } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { ConsolePage } from '@/features/admin/components/ConsolePage';
import { DataTable } from '@/features/admin/components/DataTable';
import { SheetActions } from '@/features/admin/components/SheetActions';
import type { ScreenProps } from '@/lib/routes';

const TONES = {
  takesRequests: 'good',
  phoneOnly: 'brand',
  unverified: 'caution',
  unlisted: 'neutral',
} as const;

export default function AdminDealers({ navigation }: ScreenProps<'AdminDealers'>): ReactNode {
  const { t } = useTranslation('admin');
  const edit = (dealerId: string): void => navigation.push('AdminDealer', { dealerId });
  return (
    <ConsolePage
      section="AdminDealers"
      title={t('sections.AdminDealers')}
      actions={<SheetActions subject="dealers" onAdd={() => edit('new')} />}
    >
      <DataTable<DealerRow>
        url="/admin/dealers"
        label={t('sections.AdminDealers')}
        searchLabel={t('dealers.search')}
        sort="name"
        filters={DEALER_FILTERS.map((value) => ({ value, label: t(`dealers.show.${value}`) }))}
        empty={{
          icon: 'storefront-outline',
          title: t('dealers.emptyTitle'),
          body: t('dealers.emptyBody'),
          action: {
            label: t('dealers.import'),
            icon: 'tray-arrow-up',
            onPress: () => navigation.push('AdminImport', { subject: 'dealers' }),
          },
        }}
        columns={[
          {
            title: t('dealers.dealer'),
            sort: 'name',
            flex: 3,
            cell: ({ name, suburb, postcode }) => (
              <Summary
                title={name}
                subtitle={`${suburb} ${postcode}`.trim()}
                leading={<IconTile icon="storefront-outline" tone="brand" />}
              />
            ),
          },
          { title: t('dealers.region'), sort: 'region', flex: 1.8, cell: ({ region }) => REGIONS[region] },
          { title: t('dealers.phone'), flex: 1.3, desktopOnly: true, cell: ({ phone }) => phone },
          {
            title: t('dealers.staff'),
            sort: 'staff',
            flex: 0.7,
            numeric: true,
            desktopOnly: true,
            cell: ({ staff }) => staff,
          },
          {
            title: t('status'),
            flex: 1.4,
            cell: (dealer) => (
              <Pill
                label={t(`dealers.standing.${dealerStanding(dealer)}`)}
                tone={TONES[dealerStanding(dealer)]}
              />
            ),
          },
        ]}
        onOpen={({ id }) => edit(id)}
      />
    </ConsolePage>
  );
}
