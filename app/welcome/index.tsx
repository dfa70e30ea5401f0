import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Column } from '@/components/Stack';
import { AuthFrame } from '@/features/auth/components/AuthFrame';
import { useAppNavigation } from '@/lib/routes';

export default function Welcome(): ReactNode {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  return (
    <AuthFrame pitch title={t('welcome.title')} subtitle={t('welcome.subtitle')}>
      <Column>
        <Button label={t('signUp.title')} onPress={() => navigation.navigate('SignUp')} />
        <Button variant="outline" label={t('signIn.title')} onPress={() => navigation.navigate('SignIn')} />
      </Column>
    </AuthFrame>
  );
}
