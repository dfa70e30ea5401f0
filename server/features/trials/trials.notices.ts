import { eq, type SQL } from 'drizzle-orm';
import type { Trial } from '@domain/trials/trial';
import type { Queryable } from '@server/db/database';
import { queueMail } from '@server/lib/mail';
import type { Services } from '@server/lib/services';
import { staffOf } from '../dealers/dealers.queries';
import { users } from '../me/me.tables';
import { notify, subscribers } from '../notifications/notifications.send';

/** All that a mail or a notice can draw on. Who asked, and what they wrote or measured, stays in the request. */
type Envelope = Pick<Trial, 'id' | 'kind' | 'userId' | 'dealerId' | 'dealerName' | 'updatedAt'>;

type TrialEvent = 'sent' | 'withdrawn' | 'acknowledged' | 'updated' | 'closed';

export const getTrialLink = (trialId: string): string => `/trials/${trialId}`;

function wordsFor(event: TrialEvent, trial: Envelope): { audience: SQL; title: string; body: string } {
  const request = `${trial.kind} request`;
  if (event !== 'sent' && event !== 'withdrawn') {
    return {
      audience: eq(users.id, trial.userId),
      title: `Your ${request} was ${event}`,
      body: `${trial.dealerName} ${event} your ${request}.`,
    };
  }
  return {
    audience: staffOf(trial.dealerId),
    title: event === 'sent' ? `New ${request}` : `A ${request} was withdrawn`,
    body: `A clinician ${event === 'sent' ? 'sent' : 'withdrew'} a ${request} to ${trial.dealerName}.`,
  };
}

/** Tells the other party, in their inbox and by mail. */
export async function tellOf(
  tx: Queryable,
  { settings, now }: Services,
  event: TrialEvent,
  trial: Envelope,
): Promise<void> {
  const { audience, title, body } = wordsFor(event, trial);
  const link = getTrialLink(trial.id);
  const key = `trial:${trial.id}:${event}:${trial.updatedAt}`;
  await notify(tx, audience, { key, topic: 'trial', title, body, link, sentAt: now() });
  const text = `${body}\n\nSign in to read it:\n${new URL(link, settings.PUBLIC_URL).href}`;
  for (const { to } of await tx
    .select({ to: users.email })
    .from(users)
    .where(subscribers(audience, 'trial'))) {
    await queueMail(tx, { to, subject: title, text });
  }
}
