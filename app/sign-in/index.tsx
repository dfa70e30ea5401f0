import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { signInSchema } from '@domain/accounts/credentials';
import { Button } from '@/components/Button';
import { Submit } from '@/components/form/FormPage';
import { PasswordField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/use-zod-form';
import { Notice } from '@/components/Notice';
import { Column, Row } from '@/components/Stack';
import { signInWith } from '@/features/auth/auth.api';
import { AuthFrame } from '@/features/auth/components/AuthFrame';
import { EmailField } from '@/features/auth/components/EmailField';
import { useOnline } from '@/lib/network';
import { useAppNavigation } from '@/lib/routes';
import { useStanding } from '@/lib/session';

export default function SignIn(): ReactNode {
  const { t } = useTranslation('auth');
  const navigation = useAppNavigation();
  const online = useOnline();
  const expiredEmail = useStanding((standing) => standing.expiredEmail);
  const form = useZodForm({
    schema: signInSchema,
    defaults: { email: expiredEmail ?? '', password: '' },
    onSubmit: (values) => signInWith('signin', values),
  });
  return (
    <AuthFrame back title={t('signIn.title')} subtitle={t('signIn.subtitle')}>
      {!online && <Notice tone="caution" icon="cloud-off-outline" text={t('signIn.offline')} />}
      {online && expiredEmail !== undefined && <Notice text={t('signIn.expired')} />}
      <EmailField control={form.control} name="email" onSubmitEditing={form.submit} />
      <PasswordField
        control={form.control}
        name="password"
        label={t('password')}
        onSubmitEditing={form.submit}
      />
      <Column>
        <Submit form={form} label={t('signIn.title')} />
        <Button
          variant="outline"
          label={t('byCode.title')}
          onPress={() => navigation.navigate('CodeSignIn')}
        />
        <Row wrap justify="space-between">
          <Button
            variant="text"
            label={t('signIn.forgot')}
            onPress={() => navigation.navigate('ForgotPassword')}
          />
          <Button variant="text" label={t('signUp.title')} onPress={() => navigation.replace('SignUp')} />
        </Row>
      </Column>
    </AuthFrame>
  );
}
