import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Webinar } from '@domain/learning/webinar';
import { Page } from '@/components/Page';
import { Awaiting } from '@/components/state/Loaded';
import { OfflineView } from '@/components/state/ProblemView';
import { useOnline } from '@/lib/network';
import { useWebinar } from '../webinars.api';

/** Nothing about a webinar works without a connection, so a kept copy is not shown offline. */
export function WebinarPage({
  id,
  children,
}: {
  id: string;
  children: (webinar: Webinar) => ReactNode;
}): ReactNode {
  const { t } = useTranslation('learning');
  const online = useOnline();
  const query = useWebinar(id);
  if (online && query.data) return children(query.data);
  return (
    <Page back title={t('webinar.title')}>
      {online ? <Awaiting query={query} /> : <OfflineView />}
    </Page>
  );
}
