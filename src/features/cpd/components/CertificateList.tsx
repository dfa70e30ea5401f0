import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Certificate } from '@domain/cpd/certificate';
import { CERTIFICATE_NAMES, hoursInWords } from '@domain/cpd/entries';
import { formatDay } from '@domain/dates';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow, Rows } from '@/components/ListRow';
import { Loaded } from '@/components/state/Loaded';
import { useAppNavigation } from '@/lib/routes';
import { shareCertificate } from '../certificate.vm';
import { useCertificates } from '../cpd.api';
import { FirstFew } from './FirstFew';

export function CertificateList(): ReactNode {
  const { t } = useTranslation('cpd', { keyPrefix: 'certificates' });
  const navigation = useAppNavigation();
  const seal = <IconTile icon="certificate-outline" tone="caution" />;

  const row = (certificate: Certificate): ReactNode => (
    <ListRow
      key={certificate.id}
      title={certificate.title}
      subtitle={`${formatDay(certificate.date)} · ${hoursInWords(certificate.hours)}`}
      leading={seal}
      trailing={
        <Button
          variant="text"
          icon="tray-arrow-down"
          label={t('pdf')}
          name={`${CERTIFICATE_NAMES[certificate.source]}, ${certificate.title}, ${t('pdf')}`}
          onPress={() => shareCertificate(certificate)}
        />
      }
    />
  );
  const invitation = (
    <Rows>
      <ListRow
        title={t('emptyTitle')}
        subtitle={t('emptyBody')}
        leading={seal}
        onPress={() => navigation.navigate('Learning')}
      />
    </Rows>
  );
  return (
    <Card title={t('title')}>
      <Loaded query={useCertificates()} rows={1}>
        {(all) => (all.length > 0 ? <FirstFew most={4}>{all.map(row)}</FirstFew> : invitation)}
      </Loaded>
    </Card>
  );
}
