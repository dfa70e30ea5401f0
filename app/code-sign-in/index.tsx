import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeFlow } from '@/features/auth/components/CodeFlow';

export default function CodeSignIn(): ReactNode {
  const { t } = useTranslation('auth');
  return <CodeFlow route="code" title={t('byCode.title')} subtitle={t('byCode.subtitle')} />;
}
