import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DEALER_SERVICES, type DealerService } from '@domain/dealers/services';
import { Button } from '@/components/Button';
import { optionsOf } from '@/components/options';
import { OptionSheet } from '@/components/OptionSheet';

type Props = { service?: DealerService; onChange: (service?: string) => void };

export function ServiceFilter({ service, onChange }: Props): ReactNode {
  const { t } = useTranslation('dealers');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        compact
        variant={service ? 'primary' : 'outline'}
        icon="tune-variant"
        label={t('service')}
        name={`${t('service')}: ${service ? DEALER_SERVICES[service] : t('allServices')}`}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          title={t('filter')}
          options={[{ value: '', label: t('allServices') }, ...optionsOf(DEALER_SERVICES)]}
          value={service ?? ''}
          onChoose={(chosen) => onChange(chosen || undefined)}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
