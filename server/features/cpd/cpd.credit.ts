import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { Certificate, Credit } from '@domain/cpd/certificate';
import { dayInRegion } from '@domain/cpd/local-day';
import type { CpdBody } from '@domain/records/cpd';
import type { Transaction } from '@server/db/database';
import { found } from '@server/lib/refusal';
import { users } from '../me/me.tables';
import { lockRecords, writeRecord } from '../records/records.queries';
import { badgesOf } from './cpd.queries';
import { certificates } from './cpd.tables';

type Completion = Pick<Certificate, 'userId' | 'source' | 'title' | 'hours'> & {
  /** The course or webinar. */
  refId: string;
  at: Date;
  badgeId?: string | null;
  presenter?: string;
};

/**
 * Adds the entry and issues the certificate, in a transaction from `asOwner`. The owner's lock makes racing
 * completions take turns, and all but the first get the certificate that is already there.
 */
export async function creditCpd(
  tx: Transaction,
  { at, badgeId, ...completion }: Completion,
): Promise<Credit> {
  const { userId, source, refId, title, hours, presenter } = completion;
  await lockRecords(tx, userId);
  const [issued] = await tx
    .select()
    .from(certificates)
    .where(
      and(eq(certificates.userId, userId), eq(certificates.source, source), eq(certificates.refId, refId)),
    );
  if (issued) return { certificateId: issued.id, hours: issued.hours, badges: [] };

  const user = found((await tx.select().from(users).where(eq(users.id, userId)))[0], 'account');
  const held = new Set((await badgesOf(tx, user)).map(({ id }) => id));
  const certificateId = randomUUID();
  const date = dayInRegion(at, user.region);
  const entry: CpdBody = {
    source,
    refId,
    title,
    hours,
    date,
    certificateId,
    badgeId,
    provider: presenter ?? 'Plumbline',
    interactive: source === 'webinar',
  };
  await tx
    .insert(certificates)
    .values({ ...completion, id: certificateId, recipient: user.name, date, issuedAt: at });
  await writeRecord(tx, userId, 'cpd', randomUUID(), entry, at);
  const won = (await badgesOf(tx, user)).filter(({ id }) => !held.has(id));
  return { certificateId, hours, badges: won.map(({ code, name }) => ({ code, name })) };
}
