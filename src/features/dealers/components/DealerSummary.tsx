import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatKm } from '@domain/dealers/geography';
import { whereabouts, type Located } from '@domain/dealers/locator';
import { IconTile } from '@/components/IconTile';
import { Summary } from '@/components/ListRow';
import { Pill } from '@/components/Pill';

export function DealerSummary({ dealer, selected }: { dealer: Located; selected?: boolean }): ReactNode {
  const { t } = useTranslation('dealers');
  return (
    <Summary
      title={dealer.name}
      subtitle={dealer.takesRequests ? whereabouts(dealer) : `${whereabouts(dealer)} · ${t('phoneOnly')}`}
      leading={<IconTile icon="storefront-outline" size={44} tone={selected ? undefined : 'brand'} />}
      trailing={
        dealer.km !== undefined && <Pill label={formatKm(dealer.km)} tone={selected ? 'brand' : 'neutral'} />
      }
    />
  );
}
