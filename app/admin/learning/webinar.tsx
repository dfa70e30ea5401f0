import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Hero } from '@/ui-kit/Hero';
import { HeroFigures } from '@/ui-kit/HeroFigures';
import { formatStart } from '@domain/learning/timetable';
import type { WebinarRow } from '@domain/learning/webinar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Page } from '@/components/Page';
import { Section } from '@/components/Section';
import { Column, Row } from '@/components/Stack';
import { Loaded } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { useAdminRecord } from '@/features/admin/admin.api';
import { useEditorExit } from '@/features/admin/editor.vm';
import { Cover } from '@/features/learning/components/Cover';
import { AttendeeTable } from '@/features/learning-admin/components/AttendeeTable';
import { RoomButton, StatusPill } from '@/features/learning-admin/components/WebinarStatus';
import { useRemoval } from '@/features/learning-admin/removal.vm';
import { useSize } from '@/lib/layout';
import type { ScreenProps } from '@/lib/routes';
import { joinDetails } from '@domain/text';

/** Where a webinar is run from: its room is opened and closed here, and its attendance read. */
export function AdminWebinar({ navigation, route }: ScreenProps<'AdminWebinar'>): ReactNode {
  const { t } = useTranslation(['learning', 'common']);
  const isPhone = useSize() === 'phone';
  const { leave } = useEditorExit('AdminWebinars');
  const remove = useRemoval('webinars');
  const { webinarId } = route.params;
  const query = useAdminRecord<WebinarRow>(`/admin/webinars/${webinarId}`);
  return (
    <Page
      back={leave}
      title={query.data?.title ?? t('webinar.title')}
      subtitle={query.data?.presenter}
      actions={
        query.data && (
          <IconButton
            icon="trash-can-outline"
            label={t('common:delete')}
            onPress={() => remove(query.data)}
          />
        )
      }
    >
      <Loaded query={query}>
        {(webinar) => (
          <>
            <Card>
              <Row wrap gap="lg">
                {!isPhone && <Cover url={webinar.coverUrl} icon="broadcast" width={148} />}
                <Column fill gap="xs" style={styles.when}>
                  <StatusPill webinar={webinar} />
                  <Text variant="item">{formatStart(webinar.startsAt, webinar.timeZone)}</Text>
                  <Text variant="caption" quiet>
                    {joinDetails(
                      t('minutes', { count: webinar.durationMin }),
                      t('cpdHours', { count: webinar.cpdHours }),
                      t('admin.room', { name: webinar.roomName }),
                    )}
                  </Text>
                </Column>
                <Row wrap gap="sm">
                  <Button
                    compact
                    variant="tonal"
                    icon="pencil-outline"
                    label={t(
                      webinar.status === 'ended' && !webinar.recordingUrl
                        ? 'admin.addRecording'
                        : 'common:edit',
                    )}
                    onPress={() => navigation.navigate('AdminWebinarEditor', { webinarId })}
                  />
                  <RoomButton webinar={webinar} />
                </Row>
              </Row>
            </Card>
            <Hero>
              <HeroFigures
                figures={[
                  { label: t('webinar.registered'), value: webinar.registered },
                  { label: t('webinar.attended'), value: webinar.attended },
                  { label: t('admin.credited'), value: webinar.credited },
                ]}
              />
            </Hero>
            <Section title={t('admin.attendance')}>
              <AttendeeTable webinarId={webinarId} />
            </Section>
          </>
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({ when: { minWidth: 220 } });
