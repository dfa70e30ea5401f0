import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { badgeName } from '@domain/cpd/badges';
import { formatDay } from '@domain/dates';
import type { Course } from '@domain/learning/course';
import { fractionDone } from '@domain/learning/progress';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Summary } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { BadgeArt } from '@/features/cpd/components/BadgeArt';
import { Ring } from '@/ui-kit/Progress';
import { CertificateButton } from './CertificateButton';

export function CourseProgress({ course }: { course: Course }): ReactNode {
  const { t } = useTranslation('learning');
  const { enrolment, lessons } = course;
  const fraction = fractionDone(course);

  function words(): { title: string; subtitle: string } {
    if (!enrolment) {
      const count = lessons.reduce((sum, { minutes }) => sum + minutes, 0);
      return { title: t('course.notStarted'), subtitle: t('course.allow', { count }) };
    }
    return {
      title: enrolment.completedAt
        ? t('course.completedOn', { date: formatDay(enrolment.completedAt) })
        : t('course.done', { done: enrolment.lessonsDone, total: lessons.length }),
      subtitle: t('course.spent', { count: Math.floor(enrolment.secondsSpent / 60) }),
    };
  }

  const ring = (
    <Ring size={64} fraction={fraction} label={t('course.progress')}>
      <Text variant="caption" strong allowFontScaling={false}>{`${Math.round(fraction * 100)}%`}</Text>
    </Ring>
  );
  return (
    <Card>
      <Summary leading={ring} {...words()} />
    </Card>
  );
}

export function CourseRewards({ course: { cpdHours, badgeId, enrolment } }: { course: Course }): ReactNode {
  const { t } = useTranslation('learning');
  const certificateId = enrolment?.certificateId;
  return (
    <Card title={t(certificateId ? 'course.earned' : 'course.earns')}>
      <Summary
        leading={<IconTile icon="clock-check-outline" tone="brand" size={44} />}
        title={t('cpdHours', { count: enrolment?.hoursEarned ?? cpdHours })}
        subtitle={t('course.hoursDetail')}
      />
      <Summary
        leading={<IconTile icon="certificate-outline" tone="brand" size={44} />}
        title={t('course.certificate')}
        subtitle={t('course.certificateDetail')}
      />
      {badgeId && (
        <Summary
          leading={<BadgeArt code={badgeId} size={44} />}
          title={badgeName(badgeId)}
          subtitle={t('course.badgeDetail')}
        />
      )}
      {certificateId && <CertificateButton id={certificateId} variant="tonal" />}
    </Card>
  );
}
