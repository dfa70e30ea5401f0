import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/Button';
import { useCertificatePdf } from '@/features/cpd/certificate.vm';

export function CertificateButton({
  id,
  ...look
}: { id: string } & Pick<ButtonProps, 'variant' | 'fill'>): ReactNode {
  const { t } = useTranslation('learning');
  const download = useCertificatePdf();
  return <Button icon="tray-arrow-down" label={t('certificate')} onPress={() => download(id)} {...look} />;
}
