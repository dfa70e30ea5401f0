import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page } from '@/components/Page';
import { Loaded } from '@/components/state/Loaded';
import { Tabs } from '@/components/Tabs';
import { CourseShelf } from '@/features/learning/components/CourseShelf';
import { useCourses } from '@/features/learning/learning.api';
import { LiveBanner } from '@/features/webinars/components/LiveBanner';
import { WebinarShelf } from '@/features/webinars/components/WebinarShelf';
import { useSize } from '@/lib/layout';
import type { ScreenProps } from '@/lib/routes';

export default function LearningScreen({
  navigation,
  route: { params },
}: ScreenProps<'Learning'>): ReactNode {
  const { t } = useTranslation('learning');
  const isPhone = useSize() === 'phone';
  const query = useCourses();
  const tab = params?.tab === 'webinars' ? 'webinars' : 'courses';
  const tabs = (
    <Tabs
      label={t('title')}
      options={[
        { value: 'courses', label: t('courses'), icon: 'school-outline' },
        { value: 'webinars', label: t('webinars'), icon: 'broadcast' },
      ]}
      value={tab}
      onChange={(next) => navigation.setParams({ tab: next })}
    />
  );
  return (
    <Page title={t('title')} {...(isPhone ? { toolbar: tabs } : { actions: tabs })}>
      {tab === 'webinars' ? (
        <WebinarShelf onSeeCourses={() => navigation.setParams({ tab: 'courses' })} />
      ) : (
        <Loaded query={query}>
          {(courses) => (
            <CourseShelf
              courses={courses}
              subject={params?.subject}
              onSubject={(subject) => navigation.setParams({ subject })}
              banner={<LiveBanner />}
            />
          )}
        </Loaded>
      )}
    </Page>
  );
}
