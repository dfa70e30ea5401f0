import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { minutesRequired, secondsRequired } from '@domain/learning/attendance';
import type { Webinar } from '@domain/learning/webinar';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { CertificateButton } from '@/features/learning/components/CertificateButton';
import { colors } from '@/styles';
import { Ring } from '@/ui-kit/Progress';

/** How far the viewer is towards the webinar's hours, by the server's count. */
export function Attendance({ webinar }: { webinar: Webinar }): ReactNode {
  const { t } = useTranslation('learning');
  const { durationMin, secondsAttended, certificateId, status } = webinar;
  const required = minutesRequired(durationMin);
  const minutes = Math.floor(secondsAttended / 60);
  const hours = t('cpdHours', { count: webinar.cpdHours });

  function words(): [title: string, body: string] {
    if (certificateId) return [t('room.earned'), t('room.earnedBody')];
    if (status !== 'live') return [t('room.short'), t('room.shortBody')];
    return [t('room.toGo', { count: Math.max(1, required - minutes), hours }), t('room.counting')];
  }
  const [title, body] = words();

  return (
    <Card title={t('room.attendance')}>
      <Row gap="lg">
        <Ring
          size={108}
          fraction={certificateId ? 1 : secondsAttended / secondsRequired(durationMin)}
          label={t('room.progress')}
        >
          {certificateId ? (
            <Icon name="check-decagram" size={52} color={colors.teal} />
          ) : (
            <>
              <Text variant="page" allowFontScaling={false}>
                {minutes}
              </Text>
              <Text variant="caption" quiet allowFontScaling={false}>
                {t('room.ofMinutes', { count: required })}
              </Text>
            </>
          )}
        </Ring>
        <Column fill gap="xs">
          <Text strong>{title}</Text>
          <Text variant="caption" quiet>
            {body}
          </Text>
        </Column>
      </Row>
      {certificateId && <CertificateButton id={certificateId} variant="tonal" />}
    </Card>
  );
}
