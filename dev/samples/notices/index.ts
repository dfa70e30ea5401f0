import { randomUUID } from 'node:crypto';
import { subMinutes } from 'date-fns/subMinutes';
import { inArray, lt, sql } from 'drizzle-orm';
import { audienceSchema } from '@domain/admin/announcements';
import { totalHours } from '@domain/cpd/entries';
import { dayInRegion } from '@domain/cpd/local-day';
import { cpdRules, yearOf, yearStarting } from '@domain/cpd/year';
import { daysBetween, plusDays, type Day } from '@domain/dates';
import { announcements } from '@server/features/admin/admin.tables';
import { users } from '@server/features/me/me.tables';
import { notify } from '@server/features/notifications/notifications.send';
import { notifications } from '@server/features/notifications/notifications.tables';
import { accepted } from '../../caller';
import type { SampleContext, SampleSet } from '../sample-set';
import { EARLIER_YEARS, THIS_YEAR, type Activity } from './activities';

const HOURS_THIS_YEAR = 12.5;
const READ_AFTER_MINUTES = 3000;

const ANNOUNCEMENTS = [
  {
    minutesAgo: 190,
    title: 'New webinars are open for registration',
    body: 'Attend live and the hours go into your CPD log by themselves.',
    link: '/learning',
  },
  {
    minutesAgo: 1620,
    title: 'More cushions are available to trial',
    body: 'Dealers now carry trial stock across the pressure care range. Ask from any product’s page.',
    link: '/catalogue',
  },
  {
    minutesAgo: 5900,
    title: 'Allow longer for made-to-measure seating',
    body: 'Custom backrests are taking about four weeks from order. Standard sizes still ship within five working days.',
  },
  {
    minutesAgo: 17_350,
    title: 'Is your CPD log ready for an audit?',
    body: 'A certificate alone is rarely enough. Add a reflection to each activity while it is fresh.',
    link: '/cpd',
  },
];

async function addActivities({ services, as: { clinician } }: SampleContext): Promise<void> {
  const { startMonth } = cpdRules(clinician.user);
  const today = dayInRegion(services.now(), clinician.user.region);
  const year = yearOf(today, startMonth);

  async function spread(activities: Activity[], { from, to }: { from: Day; to: Day }): Promise<void> {
    for (const [place, activity] of activities.entries()) {
      const date = plusDays(from, Math.floor((daysBetween(from, to) * (place + 0.7)) / activities.length));
      const entry = { ...activity, source: 'manual', date, updatedAt: services.now() };
      await accepted(clinician.put(`/cpd/${randomUUID()}`, entry));
    }
  }

  // Sample courses and webinars have already earned some of this year's hours.
  const credited = await accepted<{ hours: number }>(clinician.get('/cpd/summary'));
  const fitting: Activity[] = [];
  for (const activity of THIS_YEAR) {
    if (totalHours([credited, ...fitting, activity]) <= HOURS_THIS_YEAR) fitting.push(activity);
  }
  await spread(fitting, { from: year.from, to: today });
  for (const [back, activities] of EARLIER_YEARS.entries()) {
    await spread(activities, yearStarting(year.startYear - 1 - back, startMonth));
  }
}

async function addNotices({
  services: { db, now },
  as: { empty: _empty, ...others },
}: SampleContext): Promise<void> {
  const logins = inArray(
    users.id,
    Object.values(others).map(({ user }) => user.id),
  );
  for (const { minutesAgo, link, ...words } of ANNOUNCEMENTS) {
    const [id, sentAt] = [randomUUID(), subMinutes(now(), minutesAgo)];
    const recipients = await notify(db, logins, {
      ...words,
      key: `announcement:${id}`,
      topic: 'update',
      link,
      sentAt,
    });
    const audience = audienceSchema.parse({ group: 'everyone' });
    await db.insert(announcements).values({ ...words, id, sentAt, recipients, audience });
  }
  await db
    .update(notifications)
    .set({ readAt: sql`${notifications.sentAt}` })
    .where(lt(notifications.sentAt, subMinutes(now(), READ_AFTER_MINUTES)));
}

export const notices: SampleSet = {
  async add(context) {
    await addActivities(context);
    await addNotices(context);
  },
};
