import type { ReactNode } from 'react';
import { WebinarOverview } from '@/features/webinars/components/WebinarOverview';
import { WebinarPage } from '@/features/webinars/components/WebinarPage';
import type { ScreenProps } from '@/lib/routes';

export default function WebinarScreen({ route }: ScreenProps<'Webinar'>): ReactNode {
  return (
    <WebinarPage id={route.params.webinarId}>
      {(webinar) => <WebinarOverview webinar={webinar} />}
    </WebinarPage>
  );
}
