import { createEvent } from 'ics';
import { REMINDER_MINUTES } from '@domain/learning/timetable';
import { webinarPath } from './webinars.notices';
import type { ViewedWebinar } from './webinars.queries';

/** The event keeps its id and raises its sequence, so adding a moved webinar again replaces the old entry. */
export function calendarFile(webinar: ViewedWebinar, publicUrl: string): string {
  const link = new URL(webinarPath(webinar.id), publicUrl);
  const { error, value } = createEvent({
    productId: 'Plumbline',
    uid: `${webinar.id}@${link.hostname}`,
    sequence: webinar.revision,
    title: webinar.title,
    description: [webinar.presenter, webinar.summary, link.href].filter(Boolean).join('\n\n'),
    location: link.href,
    start: Date.parse(webinar.startsAt),
    duration: { minutes: webinar.durationMin },
    alarms: [{ action: 'display', trigger: { minutes: REMINDER_MINUTES.soon, before: true } }],
  });
  if (!value) throw error;
  return value;
}
