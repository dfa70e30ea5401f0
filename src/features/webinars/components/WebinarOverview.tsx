import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { minutesRequired } from '@domain/learning/attendance';
import { formatStart, phaseOf, type Phase } from '@domain/learning/timetable';
import type { Webinar } from '@domain/learning/webinar';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Summary } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { Pill, type PillProps } from '@/components/Pill';
import { Text } from '@/components/Text';
import { Beside } from '@/features/learning/components/Beside';
import { Cover } from '@/features/learning/components/Cover';
import { Video } from '@/features/learning/components/Video';
import { useNow } from '@/lib/clock';
import { useHandIns } from '@/lib/hand-ins';
import { useSize } from '@/lib/layout';
import { radius } from '@/styles';
import { Attendance } from './Attendance';
import { DateTile } from './DateTile';
import { WebinarAbout } from './WebinarAbout';
import { CalendarButton, JoinButton, RegisterButton, Registration } from './WebinarActions';

const PHASE_LOOKS: Record<Phase, Omit<PillProps, 'label'>> = {
  live: { tone: 'severe', icon: 'broadcast' },
  upcoming: { tone: 'brand', icon: 'calendar-clock-outline' },
  recorded: { icon: 'play' },
  over: {},
};

export function WebinarOverview({ webinar }: { webinar: Webinar }): ReactNode {
  const { t } = useTranslation('learning');
  const stacked = useSize() !== 'desktop';
  const { liveRoom } = useHandIns();
  const now = useNow();
  const { id, title, presenter, startsAt, durationMin, recordingUrl, registered } = webinar;
  const phase = phaseOf(webinar, now);

  const action =
    (phase === 'live' && liveRoom && <JoinButton webinarId={id} />) ||
    (phase === 'upcoming' && !registered && <RegisterButton webinarId={id} />);

  const side = (
    <>
      <Card>
        <Pill {...PHASE_LOOKS[phase]} label={t(`webinar.${phase}`)} />
        <Summary
          leading={<DateTile when={startsAt} />}
          title={formatStart(startsAt)}
          subtitle={t('webinar.inYourZone', { count: durationMin })}
        />
        {phase === 'live' || phase === 'upcoming' ? (
          <Summary
            leading={<IconTile icon="clock-check-outline" tone="brand" size={56} />}
            title={t('cpdHours', { count: webinar.cpdHours })}
            subtitle={t('webinar.rule', { required: minutesRequired(durationMin), total: durationMin })}
          />
        ) : (
          <Text variant="caption" quiet>
            {t(phase === 'over' ? 'webinar.overBody' : 'webinar.recordingNote')}
          </Text>
        )}
        {!stacked && action}
        {phase === 'upcoming' && <CalendarButton webinar={webinar} />}
        {phase === 'upcoming' && registered && <Registration webinarId={id} />}
      </Card>
      {webinar.secondsAttended > 0 && <Attendance webinar={webinar} />}
      {stacked && <WebinarAbout webinar={webinar} />}
    </>
  );

  return (
    <Page back title={title} subtitle={presenter} footer={stacked && action}>
      {phase === 'live' && !liveRoom && (
        <Notice
          tone="caution"
          icon="video-off-outline"
          title={t('room.notSetUp')}
          text={t('room.notSetUpBody')}
        />
      )}
      {phase === 'upcoming' && new Date(startsAt) <= now && <Notice text={t('webinar.waiting')} />}
      <Beside stacked={stacked} side={side}>
        {phase === 'recorded' && recordingUrl ? (
          <Video url={recordingUrl} label={t('webinar.recorded')} />
        ) : (
          <Cover url={webinar.coverUrl} icon="broadcast" style={styles.cover} />
        )}
        {!stacked && <WebinarAbout webinar={webinar} />}
      </Beside>
    </Page>
  );
}

const styles = StyleSheet.create({ cover: { borderRadius: radius.sheet } });
