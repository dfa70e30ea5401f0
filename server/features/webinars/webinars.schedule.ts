import { and, eq, gt, isNull } from 'drizzle-orm';
import { NO_PRESENCE } from '@domain/learning/attendance';
import { instantOf } from '@domain/learning/schedule';
import type { WebinarEdit } from '@domain/learning/webinar';
import { inTransaction, type Transaction } from '@server/db/database';
import { enqueue } from '@server/lib/jobs';
import { found, invalid, Refusal } from '@server/lib/refusal';
import type { Services } from '@server/lib/services';
import { logChange } from '../audit/audit.queries';
import { announceLive, creditAttendees } from './webinars.jobs';
import { tellRegistered } from './webinars.notices';
import { attendances, webinars, type StoredWebinar } from './webinars.tables';

type Details = Omit<StoredWebinar, 'id' | 'status' | 'liveAt' | 'revision'>;

const locked = async (tx: Transaction, id: string): Promise<StoredWebinar | undefined> =>
  (await tx.select().from(webinars).where(eq(webinars.id, id)).for('update'))[0];

const isAwaited = ({ active, status, startsAt }: StoredWebinar, now: Date): boolean =>
  active && status === 'scheduled' && startsAt > now;

/** Returns what was done, in the change log's words. */
async function change(tx: Transaction, before: StoredWebinar, details: Details, now: Date): Promise<string> {
  const { id } = before;
  const moved = details.startsAt.getTime() !== before.startsAt.getTime();
  const movedAhead = moved && details.startsAt > now;
  const revised = moved || details.active !== before.active;
  if (before.status === 'live' && movedAhead) throw invalid({ day: 'End the webinar before moving it.' });
  if (before.status === 'live' && !details.active) {
    throw new Refusal(409, 'still_live', 'End the webinar before withdrawing it.');
  }

  const after: StoredWebinar = {
    ...before,
    ...details,
    ...(movedAhead && { status: 'scheduled', liveAt: null }),
    revision: before.revision + (revised ? 1 : 0),
  };
  await tx.update(webinars).set(after).where(eq(webinars.id, id));

  if (after.status !== before.status) {
    // It will be held again. Minutes from two sittings must not add up to one attendance.
    await tx
      .update(attendances)
      .set({ presence: NO_PRESENCE, secondsAttended: 0 })
      .where(and(eq(attendances.webinarId, id), isNull(attendances.certificateId)));
  }
  if (after.durationMin < before.durationMin) await enqueue(tx, creditAttendees, { id });
  if (revised && isAwaited(after, now)) await tellRegistered(tx, after, 'moved', now);
  if (!after.active && isAwaited(before, now)) await tellRegistered(tx, before, 'cancelled', now);

  if (after.active !== before.active) return after.active ? 'Published a webinar' : 'Withdrew a webinar';
  return moved ? 'Rescheduled a webinar' : 'Edited a webinar';
}

export const saveWebinar = (
  { db, now }: Services,
  adminId: string,
  id: string,
  edit: WebinarEdit,
): Promise<void> =>
  inTransaction(db, async (tx) => {
    const { day, time, ...rest } = edit;
    const details = { ...rest, startsAt: instantOf({ day, time, timeZone: edit.timeZone }) };
    const added = await tx
      .insert(webinars)
      .values({ id, ...details })
      .onConflictDoNothing();
    const action = added.rowCount
      ? 'Scheduled a webinar'
      : await change(tx, found(await locked(tx, id), 'webinar'), details, now());
    await logChange(tx, { adminId, action, subject: edit.title });
  });

export const setStatus = (
  { db, now }: Services,
  adminId: string,
  id: string,
  status: 'live' | 'ended',
): Promise<void> =>
  inTransaction(db, async (tx) => {
    const webinar = found(await locked(tx, id), 'webinar');
    if (webinar.status === status) return;
    const opens = status === 'live';
    if (opens && !webinar.active)
      throw new Refusal(409, 'not_published', 'Publish the webinar before going live.');
    await tx
      .update(webinars)
      .set({ status, ...(opens && { liveAt: now() }) })
      .where(eq(webinars.id, id));
    if (opens) await enqueue(tx, announceLive, { id });
    await logChange(tx, {
      adminId,
      action: opens ? 'Took a webinar live' : 'Ended a webinar',
      subject: webinar.title,
    });
  });

export const deleteWebinar = ({ db, now }: Services, adminId: string, id: string): Promise<void> =>
  inTransaction(db, async (tx) => {
    const webinar = found(await locked(tx, id), 'webinar');
    if (
      await tx.$count(attendances, and(eq(attendances.webinarId, id), gt(attendances.secondsAttended, 0)))
    ) {
      throw new Refusal(
        409,
        'in_use',
        'People have attended this webinar. Switch off Published to withdraw it instead.',
      );
    }
    if (isAwaited(webinar, now())) await tellRegistered(tx, webinar, 'cancelled', now());
    await tx.delete(webinars).where(eq(webinars.id, id));
    await logChange(tx, { adminId, action: 'Deleted a webinar', subject: webinar.title });
  });
