import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatDay } from '@domain/dates';
import type { CaseFile } from '@domain/reports/freeze';
import { printable, withOutline } from '@domain/reports/justification';
import { reportTitle } from '@domain/reports/naming';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { Summary } from '@/components/ListRow';
import { toast } from '@/components/toast';
import { ClientPicker } from '@/features/clients/components/ClientPicker';
import { useAppNavigation } from '@/lib/routes';
import { useRecordWriter } from '@/lib/sync';
import type { Draft } from '../draft.vm';
import { useDrafts } from '../start.vm';

type Props = { draft: Draft; client: CaseFile['client']; readOnly: boolean };

export function ClientChoice({ draft, client, readOnly }: Props): ReactNode {
  const { t } = useTranslation('reports');
  const navigation = useAppNavigation();
  const drafts = useDrafts();
  const writer = useRecordWriter();
  const [choosing, setChoosing] = useState(false);
  const { control } = draft.form;
  const outline = useWatch({ control, name: 'outline' });

  /** Words and results belong to one client, so another client gets a new draft with only the equipment and outline. */
  async function changeTo(clientId: string): Promise<void> {
    if (clientId === client.id) return;
    const { id, productIds, justification, title } = await draft.save();
    const reportId = await drafts.start(clientId, {
      productIds,
      outline,
      justification: outline ? withOutline('', outline) : '',
    });
    navigation.replace('Report', { reportId });
    if (title || printable(justification)) toast.note(t('builder.earlierKept'));
    else await writer.remove('reports', id);
  }

  return (
    <Card>
      <Summary
        leading={<Avatar name={client.displayName} />}
        title={client.displayName}
        subtitle={t('builder.born', { dob: formatDay(client.dob) })}
        trailing={
          <Button
            variant="text"
            label={t('builder.change')}
            name={t('builder.changeClient')}
            onPress={() => setChoosing(true)}
          />
        }
      />
      <TextField
        optional
        control={control}
        name="title"
        label={t('builder.reportTitle')}
        placeholder={reportTitle({ outline })}
        readOnly={readOnly}
      />
      {choosing && (
        <ClientPicker
          onClose={() => setChoosing(false)}
          onChoose={({ id }) => changeTo(id).catch(toast.failed)}
        />
      )}
    </Card>
  );
}
