import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { CodeFlow } from '@/features/auth/components/CodeFlow';
import { useAppNavigation } from '@/lib/routes';

export default function SignUp(): ReactNode {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  return (
    <CodeFlow route="signup" title={t('signUp.title')} subtitle={t('signUp.subtitle')}>
      <Row wrap gap="xs" justify="center">
        <Text quiet>{t('signUp.haveAccount')}</Text>
        <Button variant="text" label={t('signIn.title')} onPress={() => navigation.replace('SignIn')} />
      </Row>
    </CodeFlow>
  );
}
