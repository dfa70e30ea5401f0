import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeFlow } from '@/features/auth/components/CodeFlow';

export default function ForgotPassword(): ReactNode {
  const { t } = useTranslation('auth');
  return <CodeFlow route="forgot" title={t('forgot.title')} subtitle={t('forgot.subtitle')} />;
}
