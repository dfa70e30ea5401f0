import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { resetSchema, verifySchema } from '@domain/accounts/credentials';
import { Button } from '@/components/Button';
import { Submit } from '@/components/form/FormPage';
import { PasswordField, TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/use-zod-form';
import { Row } from '@/components/Stack';
import { toast } from '@/components/toast';
import { requestCode, signInWith, type CodeRequest } from '../auth.api';
import { AuthFrame } from './AuthFrame';

/** The second step of each flow that mails a code. It ends signed in. */
export function CodeStep({ sent, onBack }: { sent: CodeRequest; onBack: () => void }): ReactNode {
  const { t } = useTranslation('auth');
  const { route, email, password } = sent;
  const isReset = route === 'forgot';
  const form = useZodForm<{ email: string; code: string; password?: string }>({
    schema: isReset ? resetSchema : verifySchema,
    defaults: { email, code: '', password: '' },
    onSubmit: (values) => signInWith(isReset ? 'reset' : 'verify', { password, ...values }),
  });
  const { control, submit } = form;

  async function resend(): Promise<void> {
    await requestCode(sent);
    toast.done(t('code.resent'));
  }

  return (
    <AuthFrame
      back={onBack}
      title={t('code.title')}
      subtitle={t(route === 'signup' ? 'code.sentNew' : 'code.sentKnown', { email })}
    >
      <TextField
        control={control}
        name="code"
        label={t('code.label')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={submit}
      />
      {isReset && (
        <PasswordField
          control={control}
          name="password"
          label={t('newPassword')}
          hint={t('passwordHint')}
          autoComplete="new-password"
          onSubmitEditing={submit}
        />
      )}
      <Submit form={form} label={t(isReset ? 'code.setPassword' : 'code.confirm')} />
      <Row wrap justify="space-between">
        <Button variant="text" label={t('code.resend')} onPress={resend} />
        <Button variant="text" label={t('code.changeAddress')} onPress={onBack} />
      </Row>
    </AuthFrame>
  );
}
