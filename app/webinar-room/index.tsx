import type { ReactNode } from 'react';
import { Room } from '@/features/webinars/components/Room';
import { WebinarPage } from '@/features/webinars/components/WebinarPage';
import type { ScreenProps } from '@/lib/routes';

export default function WebinarRoomScreen({ route }: ScreenProps<'WebinarRoom'>): ReactNode {
  return <WebinarPage id={route.params.webinarId}>{(webinar) => <Room webinar={webinar} />}</WebinarPage>;
}
