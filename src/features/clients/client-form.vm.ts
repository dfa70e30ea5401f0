import { use, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { clientProblems, clientSchema, type ClientBody } from '@domain/records/client';
import { bodyOf } from '@domain/records/collections';
import { fold } from '@domain/text';
import { useZodForm, type Form } from '@/components/form/use-zod-form';
import { ShellContext } from '@/components/page-context';
import { toast } from '@/components/toast';
import { useToday } from '@/lib/clock';
import { newId } from '@/lib/ids';
import { useAppNavigation } from '@/lib/routes';
import { useRecords, useRecordWriter } from '@/lib/sync';
import type { Client } from './client-list.vm';

const BLANK = { displayName: '', dob: '', conditions: [], needsTags: [], consent: false };

export function useClientForm(current?: Client): Form<ClientBody> {
  const { t } = useTranslation('clients');
  const navigation = useAppNavigation();
  const { goBack } = use(ShellContext);
  const { save } = useRecordWriter();
  const today = useToday();
  // The save must name the version that the form was opened on, not one that arrived while it was open.
  const [client] = useState(current);

  return useZodForm({
    schema: clientSchema.extend({
      dob: clientSchema.shape.dob.superRefine((dob, context) => {
        const message = clientProblems({ dob }, today).dob;
        if (message) context.addIssue({ code: 'custom', message });
      }),
    }),
    defaults: client ? bodyOf<'clients'>(client) : BLANK,
    keepAs: `client ${client?.id ?? 'new'}`,
    async onSubmit(body) {
      const { id } = await save('clients', client?.id ?? newId(), body, client);
      toast.done(t('editor.saved'));
      if (client) goBack();
      else navigation.replace('Clients', { clientId: id });
    },
  });
}

/** Another client with the name and birth date now in the form. */
export function useTwin({ control }: Form<ClientBody>, ownId?: string): Client | undefined {
  const [name, dob] = useWatch({ control, name: ['displayName', 'dob'] });
  return useRecords('clients').data?.find(
    (other) => other.dob === dob && other.id !== ownId && fold(other.displayName) === fold(name),
  );
}
