import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { fileNameFor } from '@domain/documents/paper';
import type { Webinar } from '@domain/learning/webinar';
import { Button, type ButtonProps } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { shareFile } from '@/lib/documents';
import { useHandIns } from '@/lib/hand-ins';
import { useMe } from '@/lib/me';
import { useAppNavigation } from '@/lib/routes';
import { fetchCalendarFile, useWebinarActions } from '../webinars.api';

/** There is nothing to join in a build that was handed no live room. */
export function JoinButton({
  webinarId,
  ...look
}: { webinarId: string } & Pick<ButtonProps, 'variant' | 'fill'>): ReactNode {
  const { t } = useTranslation('learning');
  const navigation = useAppNavigation();
  if (!useHandIns().liveRoom) return null;
  return (
    <Button
      icon="video-outline"
      label={t('webinar.join')}
      onPress={() => navigation.navigate('WebinarRoom', { webinarId })}
      {...look}
    />
  );
}

export function CalendarButton({ webinar: { id, title } }: { webinar: Webinar }): ReactNode {
  const { t } = useTranslation('learning');
  const addToCalendar = async (): Promise<void> =>
    shareFile({
      name: fileNameFor(title, 'ics'),
      type: 'text/calendar',
      content: await fetchCalendarFile(id),
    });
  return (
    <Button variant="outline" icon="calendar-plus" label={t('webinar.calendar')} onPress={addToCalendar} />
  );
}

export function RegisterButton({ webinarId }: { webinarId: string }): ReactNode {
  const { t } = useTranslation('learning');
  return (
    <Button
      icon="bell-plus-outline"
      label={t('webinar.register')}
      onPress={useWebinarActions(webinarId).register}
    />
  );
}

export function Registration({ webinarId }: { webinarId: string }): ReactNode {
  const { t } = useTranslation('learning');
  const isReminded = useMe().notifyTopics.includes('webinar');
  return (
    <>
      <Notice
        tone={isReminded ? 'good' : 'caution'}
        icon={isReminded ? 'bell-check-outline' : 'bell-off-outline'}
        title={t('webinar.registered')}
        text={t(isReminded ? 'webinar.registeredBody' : 'webinar.remindersOff')}
      />
      <Button
        variant="text"
        label={t('webinar.unregister')}
        onPress={useWebinarActions(webinarId).unregister}
      />
    </>
  );
}
