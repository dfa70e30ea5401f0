import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, gte, isNull, lte, sql } from 'drizzle-orm';
import { secondsRequired } from '@domain/learning/attendance';
import { REMINDER_MINUTES } from '@domain/learning/timetable';
import { asOwner } from '@server/db/database';
import type { Job } from '@server/lib/jobs';
import { creditAttendance } from './webinars.attendance';
import { tellRegistered } from './webinars.notices';
import { attendances, webinars } from './webinars.tables';

const LONGEST_OVERRUN_MINUTES = 60;

/** Reads the timetable afresh each minute, so there is no queued reminder to go stale when a webinar moves. */
export const watchTimetable: Job = {
  name: 'watch_webinar_timetable',
  cron: '* * * * *',
  async run({ db, now }) {
    const at = now();
    const near = await db
      .select()
      .from(webinars)
      .where(
        and(
          webinars.active,
          eq(webinars.status, 'scheduled'),
          gt(webinars.startsAt, at),
          lte(webinars.startsAt, addMinutes(at, REMINDER_MINUTES.day)),
        ),
      );
    for (const webinar of near) {
      await tellRegistered(
        db,
        webinar,
        webinar.startsAt <= addMinutes(at, REMINDER_MINUTES.soon) ? 'soon' : 'day',
        at,
      );
    }

    // A room that nobody closed would go on earning hours.
    const closesAt = sql`greatest(${webinars.startsAt}, ${webinars.liveAt})
      + (${webinars.durationMin} + ${LONGEST_OVERRUN_MINUTES}) * interval '1 minute'`;
    await db
      .update(webinars)
      .set({ status: 'ended' })
      .where(and(eq(webinars.status, 'live'), sql`${closesAt} < ${at}`));
  },
};

export const announceLive: Job<{ id: string }> = {
  name: 'announce_live_webinar',
  async run({ db, now }, { id }) {
    const [webinar] = await db.select().from(webinars).where(eq(webinars.id, id));
    if (webinar?.status === 'live') await tellRegistered(db, webinar, 'live', now());
  },
};

/** After a webinar's length is corrected downwards, as when it finished early, more people may have stayed long enough. */
export const creditAttendees: Job<{ id: string }> = {
  name: 'credit_webinar_attendees',
  async run({ db, now }, { id }) {
    const [webinar] = await db.select().from(webinars).where(eq(webinars.id, id));
    if (!webinar) return;
    const owed = await db
      .select({ userId: attendances.userId })
      .from(attendances)
      .where(
        and(
          eq(attendances.webinarId, id),
          isNull(attendances.certificateId),
          gte(attendances.secondsAttended, secondsRequired(webinar.durationMin)),
        ),
      );
    for (const { userId } of owed) {
      await asOwner(db, userId, (tx) => creditAttendance(tx, userId, webinar, webinar.liveAt ?? now()));
    }
  },
};
