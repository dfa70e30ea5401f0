import { secondsPresent, secondsRequired, withBeat } from '@domain/learning/attendance';
import type { Webinar } from '@domain/learning/webinar';
import { asOwner, type Database, type Transaction } from '@server/db/database';
import { found, Refusal } from '@server/lib/refusal';
import { creditCpd } from '../cpd/cpd.credit';
import { attendanceOf, webinarFor } from './webinars.queries';
import { attendances } from './webinars.tables';

type Credited = Pick<Webinar, 'id' | 'title' | 'presenter' | 'cpdHours'>;

/** Adds the hours and returns the certificate's id. `tx` must be the user's own. */
export async function creditAttendance(
  tx: Transaction,
  userId: string,
  { id, title, presenter, cpdHours: hours }: Credited,
  now: Date,
): Promise<string> {
  const { certificateId } = await creditCpd(tx, {
    userId,
    source: 'webinar',
    refId: id,
    title,
    presenter,
    hours,
    at: now,
  });
  await tx.update(attendances).set({ certificateId }).where(attendanceOf(id, userId));
  return certificateId;
}

/** Notes that a visit to the room is still going. The device gives no time: only the server's clock counts. */
export const recordBeat = (
  db: Database,
  userId: string,
  webinarId: string,
  visitId: string,
  now: Date,
): Promise<Webinar> =>
  asOwner(db, userId, async (tx) => {
    const webinar = await webinarFor(tx, userId, webinarId);
    if (webinar.status !== 'live') throw new Refusal(409, 'not_live', 'That webinar is not live.');

    // The upsert locks the row, so beats from two devices take turns.
    const [row] = await tx
      .insert(attendances)
      .values({ webinarId, userId })
      .onConflictDoUpdate({ target: [attendances.webinarId, attendances.userId], set: { userId } })
      .returning();
    const before = found(row, 'attendance');
    const presence = withBeat(before.presence, visitId, now);
    const secondsAttended = secondsPresent(presence);
    await tx.update(attendances).set({ presence, secondsAttended }).where(attendanceOf(webinarId, userId));

    const earns = !before.certificateId && secondsAttended >= secondsRequired(webinar.durationMin);
    const certificateId = earns ? await creditAttendance(tx, userId, webinar, now) : before.certificateId;
    return { ...webinar, secondsAttended, certificateId };
  });
