import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Submit } from '@/components/form/FormPage';
import { PasswordField } from '@/components/form/TextField';
import type { CodeRequest } from '../auth.api';
import { useCodeRequest } from '../code.vm';
import { AuthFrame } from './AuthFrame';
import { CodeStep } from './CodeStep';
import { EmailField } from './EmailField';

type Props = { route: CodeRequest['route']; title: string; subtitle: string; children?: ReactNode };

/** Signing up, signing in by code and resetting a password all ask for an address and then for its code. */
export function CodeFlow({ route, title, subtitle, children }: Props): ReactNode {
  const { t } = useTranslation('auth');
  const { form, sent, askAgain } = useCodeRequest(route);
  const { control, submit } = form;
  if (sent) return <CodeStep sent={sent} onBack={askAgain} />;
  return (
    <AuthFrame back title={title} subtitle={subtitle}>
      <EmailField control={control} name="email" onSubmitEditing={submit} />
      {route === 'signup' && (
        <PasswordField
          control={control}
          name="password"
          label={t('password')}
          hint={t('passwordHint')}
          autoComplete="new-password"
          onSubmitEditing={submit}
        />
      )}
      <Submit form={form} label={route === 'signup' ? title : t('code.send')} />
      {children}
    </AuthFrame>
  );
}
