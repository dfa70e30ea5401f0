import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeAudience, type Audience, type Reach } from '@domain/admin/announcements';
import { dayOf } from '@domain/dates';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Section } from '@/components/Section';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { NotificationCard } from '@/features/notifications/components/NotificationCard';
import { useNow } from '@/lib/clock';
import { useMe } from '@/lib/me';
import type { Draft } from '../announcement.vm';

type Props = { control: Control<Draft>; audience: Audience; reach?: Reach };

export function AnnouncementPreview({ control, audience, reach }: Props): ReactNode {
  const { t } = useTranslation('admin');
  const [id, title, body] = useWatch({ control, name: ['id', 'title', 'body'] });
  const sentAt = useNow().toISOString();
  const words = {
    title: title || t('announcements.yourTitle'),
    body: body || t('announcements.yourMessage'),
  };
  return (
    <Section title={t('announcements.preview')}>
      {/* The inbox's own card. Shown as read, it has nothing to press. */}
      <NotificationCard
        notification={{
          ...words,
          id,
          userId: useMe().id,
          topic: 'update',
          link: null,
          sentAt,
          readAt: sentAt,
        }}
        today={dayOf(sentAt)}
      />
      {reach && (
        <Card>
          <Row role="status">
            <IconTile icon="account-multiple-outline" />
            <Column fill gap="none">
              <Text variant="section">{t('announcements.people', { count: reach.recipients })}</Text>
              <Text variant="caption" quiet>
                {describeAudience(audience)}
              </Text>
            </Column>
          </Row>
          {reach.optedOut > 0 && (
            <Text variant="caption" quiet>
              {t('announcements.optedOut', { count: reach.optedOut })}
            </Text>
          )}
        </Card>
      )}
    </Section>
  );
}
