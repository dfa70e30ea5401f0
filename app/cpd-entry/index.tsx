import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/Page';
import { Awaiting } from '@/components/state/Loaded';
import { EntryEditor } from '@/features/cpd/components/EntryEditor';
import type { ScreenProps } from '@/lib/routes';
import { useRecord } from '@/lib/sync';

function SavedEntry({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('cpd');
  const entry = useRecord('cpd', id);
  if (entry.data) return <EntryEditor entry={entry.data} />;
  return (
    <Page back width="form" title={t('entry.edit')}>
      <Awaiting query={entry} />
    </Page>
  );
}

export default function CpdEntry({ route }: ScreenProps<'CpdEntry'>): ReactNode {
  const id = route.params?.entryId;
  return id ? <SavedEntry key={id} id={id} /> : <EntryEditor />;
}
