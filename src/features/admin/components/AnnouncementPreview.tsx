import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeAudience, type Audience, type Reach } from '@domain/admin/announcements';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Summary } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Draft } from '../announcement.vm';

type Props = { control: Control<Draft>; audience: Audience; reach?: Reach };

export function AnnouncementPreview({ control, audience, reach }: Props): ReactNode {
  const { t } = useTranslation('admin');
  const [title, body] = useWatch({ control, name: ['title', 'body'] });
  const words = {
    title: title || t('announcements.yourTitle'),
    body: body || t('announcements.yourMessage'),
  };
  return (
    <Section title={t('announcements.preview')}>
      <Card>
        <Summary title={words.title} subtitle={words.body} leading={<IconTile icon="bullhorn-outline" />} />
      </Card>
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
