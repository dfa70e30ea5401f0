import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Webinar } from '@domain/learning/webinar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Page } from '@/components/Page';
import { EmptyView } from '@/components/state/EmptyView';
import { useOnTop } from '@/features/learning/attention';
import { Beside } from '@/features/learning/components/Beside';
import { VideoFrame } from '@/features/learning/components/Video';
import { useHandIns } from '@/lib/hand-ins';
import { useSize } from '@/lib/layout';
import type { LiveRoom } from '@/lib/live-room';
import { useMe } from '@/lib/me';
import { useAppNavigation } from '@/lib/routes';
import { usePresence } from '../presence.vm';
import { Attendance } from './Attendance';
import { WebinarAbout } from './WebinarAbout';

/** Video and attendance start and stop together, so no time counts without the room on screen. */
function Visit({ webinar, service }: { webinar: Webinar; service: LiveRoom }): ReactNode {
  usePresence(webinar);
  return (
    <service.View
      roomName={webinar.roomName}
      displayName={useMe().name}
      recordingUrl={webinar.recordingUrl ?? undefined}
    />
  );
}

export function Room({ webinar }: { webinar: Webinar }): ReactNode {
  const { t } = useTranslation('learning');
  const navigation = useAppNavigation();
  const stacked = useSize() !== 'desktop';
  const onTop = useOnTop();
  const { liveRoom } = useHandIns();
  const { id, title, presenter, status } = webinar;
  const isOpen = status === 'live' && liveRoom;
  const leave = (): void => navigation.popTo('Webinar', { webinarId: id });

  const whyClosed = {
    live: { title: t('room.notSetUp'), body: t('room.notSetUpBody') },
    scheduled: { title: t('room.notLive') },
    ended: { title: t('room.ended') },
  };
  const side = (
    <>
      {(isOpen || webinar.secondsAttended > 0) && <Attendance webinar={webinar} />}
      <WebinarAbout webinar={webinar} />
      {isOpen && (
        <Button variant="dangerOutline" icon="exit-to-app" label={t('webinar.leave')} onPress={leave} />
      )}
    </>
  );

  return (
    <Page
      back
      width="full"
      title={title}
      subtitle={isOpen ? `${t('webinar.live')} · ${presenter}` : presenter}
    >
      <Beside stacked={stacked} side={side}>
        {isOpen ? (
          <VideoFrame label={t('room.video')}>
            {onTop && <Visit key={id} webinar={webinar} service={liveRoom} />}
          </VideoFrame>
        ) : (
          <Card>
            <EmptyView
              icon="video-off-outline"
              {...whyClosed[status]}
              action={{ label: t('webinar.details'), variant: 'tonal', onPress: leave }}
            />
          </Card>
        )}
      </Beside>
    </Page>
  );
}
