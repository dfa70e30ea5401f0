import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Course } from '@domain/learning/course';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Grid } from '@/components/Grid';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Summary } from '@/components/ListRow';
import { Page } from '@/components/Page';
import { Section } from '@/components/Section';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { BadgeArt } from '@/features/cpd/components/BadgeArt';
import { useAppNavigation } from '@/lib/routes';
import { colors } from '@/styles';
import { Hero } from '@/ui-kit/Hero';
import { useCourses, useFreshCredit } from '../learning.api';
import { Celebration } from './Celebration';
import { CertificateButton } from './CertificateButton';
import { CourseCard } from './CourseCard';

const SUGGESTIONS = 2;

export function CourseFinish({
  course,
  certificateId,
}: {
  course: Course;
  certificateId: string;
}): ReactNode {
  const { t } = useTranslation('learning');
  const navigation = useAppNavigation();
  const badges = useFreshCredit(course.id)?.badges ?? [];
  const unfinished = useCourses().data?.filter(
    ({ id, enrolment }) => id !== course.id && !enrolment?.completedAt,
  );
  return (
    <Page back width="form" title={t('finished.title')} footer={<CertificateButton id={certificateId} />}>
      <Hero>
        <Celebration>
          {course.badgeId ? (
            <BadgeArt code={course.badgeId} />
          ) : (
            <Icon name="certificate-outline" size={68} color={colors.teal} />
          )}
        </Celebration>
        <Column gap="xs">
          <Text variant="page" center heading={2} color={colors.white}>
            {t('finished.cheer')}
          </Text>
          <Text center color={colors.white}>
            {t('finished.body', { title: course.title })}
          </Text>
        </Column>
      </Hero>
      <Grid min={280} most={badges.length > 0 ? 2 : 1} gap="lg">
        <Card>
          <Row>
            <IconTile icon="clock-check-outline" size={52} />
            <Column fill gap="none">
              <Text variant="section">
                {t('cpdHours', { count: course.enrolment?.hoursEarned ?? course.cpdHours })}
              </Text>
              <Text quiet>{t('finished.added')}</Text>
            </Column>
          </Row>
          <Text quiet>{t('finished.reflect')}</Text>
          <Button variant="tonal" label={t('openLog')} onPress={() => navigation.navigate('Cpd')} />
        </Card>
        {badges.length > 0 && (
          <Card title={t('finished.newBadges', { count: badges.length })}>
            {badges.map(({ code, name }) => (
              <Summary key={code} title={name} leading={<BadgeArt code={code} size={56} />} />
            ))}
          </Card>
        )}
      </Grid>
      {unfinished && unfinished.length > 0 && (
        <Section title={t('finished.next')}>
          <Grid min={260} most={SUGGESTIONS} gap="lg">
            {unfinished.slice(0, SUGGESTIONS).map((next) => (
              <CourseCard key={next.id} course={next} />
            ))}
          </Grid>
        </Section>
      )}
    </Page>
  );
}
