import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadingPage } from '@/components/state/LoadingPage';
import { EntryEditor } from '@/features/cpd/components/EntryEditor';
import type { ScreenProps } from '@/lib/routes';
import { useRecord } from '@/lib/sync';

function SavedEntry({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('cpd');
  const entry = useRecord('cpd', id);
  if (entry.data) return <EntryEditor entry={entry.data} />;
  return <LoadingPage width="form" title={t('entry.edit')} query={entry} />;
}

export default function CpdEntry({ route }: ScreenProps<'CpdEntry'>): ReactNode {
  const id = route.params?.entryId;
  return id ? <SavedEntry key={id} id={id} /> : <EntryEditor />;
}
