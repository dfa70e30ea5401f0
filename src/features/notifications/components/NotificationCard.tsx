import { useLinkTo } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatTime, type Day } from '@domain/dates';
import type { Notification } from '@domain/notifications/notification';
import { sentenceCase } from '@domain/text';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Pill } from '@/components/Pill';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { toast } from '@/components/toast';
import { relativeDay } from '@/lib/clock';
import { colors } from '@/styles';
import { useMarkRead } from '../notifications.api';
import { TOPIC_ICONS } from '../topic-icons';

export function NotificationCard({
  notification,
  today,
}: {
  notification: Notification;
  today: Day;
}): ReactNode {
  const { t } = useTranslation('notifications');
  const linkTo = useLinkTo();
  const markRead = useMarkRead();
  const { id, topic, title, body, link, sentAt, readAt } = notification;
  const pressable = link !== null || readAt === null;

  function open(): void {
    if (!readAt) markRead.one(id).catch(toast.failed);
    if (link) linkTo(link);
  }

  return (
    <Card onPress={pressable ? open : undefined}>
      <Row align="flex-start">
        <IconTile icon={TOPIC_ICONS[topic]} tone={readAt ? 'neutral' : undefined} />
        <Column fill gap="xs">
          <Row align="flex-start" gap="sm">
            <Text strong fill style={styles.title}>
              {title}
            </Text>
            {!readAt && <Pill label={t('new')} tone="brand" />}
          </Row>
          <Text quiet>{body}</Text>
          <Row wrap gap="xs" justify="space-between">
            <Text variant="caption" quiet>
              {t('sentAt', { day: sentenceCase(relativeDay(sentAt, today)), time: formatTime(sentAt) })}
            </Text>
            {pressable && (
              <Row gap="xs">
                <Text variant="caption" strong color={colors.teal}>
                  {link ? t(`open.${topic}`) : t('markRead')}
                </Text>
                <Icon name={link ? 'arrow-right' : 'check'} size={16} color={colors.teal} />
              </Row>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ title: { fontSize: 16 } });
