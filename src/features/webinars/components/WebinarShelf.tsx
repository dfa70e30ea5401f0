import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '@domain/dates';
import { formatStart, inPhase } from '@domain/learning/timetable';
import type { Webinar } from '@domain/learning/webinar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { Summary } from '@/components/ListRow';
import { Pill } from '@/components/Pill';
import { Section } from '@/components/Section';
import { Row } from '@/components/Stack';
import { EmptyView } from '@/components/state/EmptyView';
import { Awaiting } from '@/components/state/Loaded';
import { OfflineView } from '@/components/state/ProblemView';
import { Text } from '@/components/Text';
import { CoverCard } from '@/features/learning/components/CoverCard';
import { CoverHero } from '@/features/learning/components/CoverHero';
import { useNow } from '@/lib/clock';
import { useSize } from '@/lib/layout';
import { useOnline } from '@/lib/network';
import { useAppNavigation } from '@/lib/routes';
import { HeroChips } from '@/ui-kit/Hero';
import { useWebinars } from '../webinars.api';
import { DateTile } from './DateTile';
import { JoinButton } from './WebinarActions';

type Props = { webinar: Webinar; onOpen: () => void };

function LiveHero({ webinar, onOpen }: Props): ReactNode {
  const { t } = useTranslation('learning');
  const fill = useSize() === 'phone';
  const { id, title, presenter, coverUrl, cpdHours, startsAt } = webinar;
  return (
    <CoverHero
      coverUrl={coverUrl}
      icon="broadcast"
      eyebrow={t('webinar.live')}
      title={title}
      text={presenter}
    >
      <HeroChips labels={[formatStart(startsAt), t('cpdHours', { count: cpdHours })]} />
      <Row wrap gap="sm">
        <JoinButton webinarId={id} variant="onHero" fill={fill} />
        <Button variant="tonal" fill={fill} label={t('webinar.details')} onPress={onOpen} />
      </Row>
    </CoverHero>
  );
}

function UpcomingCard({ webinar, onOpen }: Props): ReactNode {
  const { t } = useTranslation('learning');
  const { title, presenter, startsAt, cpdHours, registered } = webinar;
  return (
    <Card onPress={onOpen} style={{ flexGrow: 1, justifyContent: 'space-between' }}>
      <Summary leading={<DateTile when={startsAt} />} title={title} subtitle={formatStart(startsAt)} />
      <Text quiet numberOfLines={2}>
        {presenter}
      </Text>
      <Row wrap gap="sm" justify="space-between">
        <Pill tone="brand" label={t('cpdHours', { count: cpdHours })} />
        {registered && <Pill tone="good" icon="check" label={t('webinar.registered')} />}
      </Row>
    </Card>
  );
}

function RecordingCard({ webinar, onOpen }: Props): ReactNode {
  const { t } = useTranslation('learning');
  const { title, coverUrl, startsAt, certificateId } = webinar;
  return (
    <CoverCard coverUrl={coverUrl} icon="play" eyebrow={formatDay(startsAt)} title={title} onPress={onOpen}>
      <Row wrap gap="sm" justify="space-between">
        <Pill icon="play" label={t('webinar.recorded')} />
        {certificateId && <Pill tone="good" icon="check" label={t('webinar.attended')} />}
      </Row>
    </CoverCard>
  );
}

export function WebinarShelf({ onSeeCourses }: { onSeeCourses: () => void }): ReactNode {
  const { t } = useTranslation('learning');
  const navigation = useAppNavigation();
  const online = useOnline();
  const now = useNow();
  const query = useWebinars();
  if (!online) return <OfflineView />;
  if (!query.data) return <Awaiting query={query} />;

  const live = inPhase(query.data, 'live', now);
  const upcoming = inPhase(query.data, 'upcoming', now);
  const recorded = inPhase(query.data, 'recorded', now);
  if (live.length + upcoming.length + recorded.length === 0) {
    const action = { label: t('webinar.seeCourses'), onPress: onSeeCourses };
    return (
      <EmptyView
        icon="broadcast"
        title={t('webinar.emptyTitle')}
        body={t('webinar.emptyBody')}
        action={action}
      />
    );
  }

  const each = (webinars: Webinar[], Item: (props: Props) => ReactNode): ReactNode =>
    webinars.map((webinar) => (
      <Item
        key={webinar.id}
        webinar={webinar}
        onOpen={() => navigation.navigate('Webinar', { webinarId: webinar.id })}
      />
    ));
  return (
    <>
      {each(live, LiveHero)}
      <Section title={t('webinar.upcoming')}>
        {upcoming.length === 0 && <Text quiet>{t('webinar.noUpcoming')}</Text>}
        <Grid min={300} most={3} gap="lg">
          {each(upcoming, UpcomingCard)}
        </Grid>
      </Section>
      {recorded.length > 0 && (
        <Section title={t('webinar.recordings')}>
          <Grid min={300} most={3} gap="lg">
            {each(recorded, RecordingCard)}
          </Grid>
        </Section>
      )}
    </>
  );
}
