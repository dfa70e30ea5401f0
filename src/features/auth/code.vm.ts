import { useState } from 'react';
import { addressSchema, signUpSchema } from '@domain/accounts/credentials';
import { useZodForm, type Form } from '@/components/form/use-zod-form';
import { requestCode, type CodeRequest } from './auth.api';

type Asking = { form: Form<Omit<CodeRequest, 'route'>>; sent?: CodeRequest; askAgain: () => void };

/** The first step of each flow that mails a code. */
export function useCodeRequest(route: CodeRequest['route']): Asking {
  const [sent, setSent] = useState<CodeRequest>();
  const form = useZodForm<Omit<CodeRequest, 'route'>>({
    schema: route === 'signup' ? signUpSchema : addressSchema,
    defaults: { email: '', password: '' },
    async onSubmit(values) {
      await requestCode({ route, ...values });
      setSent({ route, ...values });
    },
  });
  return { form, sent, askAgain: () => setSent(undefined) };
}
