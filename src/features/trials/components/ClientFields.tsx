import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MEASURES } from '@domain/clients/measures';
import { SHAREABLE_MEASURES } from '@domain/trials/sharing';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { ChoiceRow } from '@/components/ChoiceRow';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { ClientPicker } from '../../clients/components/ClientPicker';
import type { RequestModel } from '../request.vm';
import { PickedField } from './PickedField';

/** The client, and a tick for each measure that may go with the request. None is ticked at first. */
export function ClientFields({ model: { form, draft, client, latest } }: { model: RequestModel }): ReactNode {
  const { t } = useTranslation('trials');

  function setClient(clientId: string | null): void {
    for (const measure of SHAREABLE_MEASURES) form.setValue(`measures.${measure}`, null);
    form.setValue('clientId', clientId, { shouldValidate: true });
  }

  return (
    <Card gap="sm">
      <PickedField
        control={form.control}
        name="clientId"
        label={t('facts.client')}
        placeholder={t('form.chooseClient')}
        hint={t('form.clientHint')}
        chosen={client && { title: client.displayName }}
        leading={
          client ? (
            <Avatar name={client.displayName} size={40} />
          ) : (
            <IconTile icon="account-outline" tone="brand" />
          )
        }
        onClear={() => setClient(null)}
        picker={(close) => <ClientPicker onChoose={({ id }) => setClient(id)} onClose={close} />}
      />
      {SHAREABLE_MEASURES.map((measure) => {
        const ticked = draft.measures[measure];
        const value = ticked ?? latest[measure]?.value;
        const { label, unit } = MEASURES[measure];
        return (
          value !== undefined && (
            <ChoiceRow
              key={measure}
              role="checkbox"
              label={t('form.share', { measure: label.toLowerCase() })}
              trailing={<Text strong>{`${value} ${unit}`}</Text>}
              checked={ticked != null}
              onPress={() => form.setValue(`measures.${measure}`, ticked == null ? value : null)}
            />
          )
        );
      })}
    </Card>
  );
}
