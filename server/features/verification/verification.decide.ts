import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { isVerifiedDealer } from '@domain/accounts/user';
import type { DealerRequest, Decision } from '@domain/catalogue/verification';
import { inTransaction } from '@server/db/database';
import { queueMail } from '@server/lib/mail';
import { Refusal } from '@server/lib/refusal';
import type { Services } from '@server/lib/services';
import { logChange } from '../audit/audit.queries';
import { updateUser } from '../me/me.queries';
import { users, type UserRow } from '../me/me.tables';
import { notify } from '../notifications/notifications.send';
import { lockApplicant, toRequest, vouchForDealer } from './verification.queries';

type Standing = Pick<UserRow, 'role' | 'dealerStatus' | 'dealerId' | 'dealerReason'>;

function standingAfter(user: UserRow, decision: Decision): Standing {
  const { dealerId = user.dealerId } = decision.status === 'verified' ? decision : { dealerId: null };
  const standing: Standing =
    decision.status === 'verified'
      ? { role: 'dealer', dealerStatus: 'verified', dealerId, dealerReason: null }
      : { role: 'clinician', dealerStatus: 'rejected', dealerId, dealerReason: decision.reason };
  // A decision on an admin's own application must not lock them out of the console.
  return user.role === 'admin' ? { ...standing, role: 'admin' } : standing;
}

type Outcome = { action: string; title: string; body: string; link: string };

function outcomeOf(before: UserRow, after: UserRow, dealerName: string | null): Outcome {
  const wasVerified = before.dealerStatus === 'verified';
  if (after.dealerStatus === 'rejected') {
    return {
      action: wasVerified ? 'Revoked a dealer' : 'Rejected a dealer application',
      title: wasVerified ? 'Your dealer access has ended' : 'Your dealer application was not approved',
      body: `The supplier’s reason: ${after.dealerReason}`,
      link: '/settings/dealer',
    };
  }
  const prices = isVerifiedDealer(after) ? 'You can see prices in the catalogue. ' : '';
  const requests = dealerName
    ? `Your account is linked to ${dealerName} for trial requests.`
    : 'Your account is not linked to a dealer in the directory, so it gets no trial requests.';
  return {
    action: wasVerified ? 'Changed a dealer’s directory link' : 'Verified a dealer',
    title: wasVerified ? 'Your dealer account has changed' : 'Your dealer account is verified',
    body: prices + requests,
    link: '/catalogue',
  };
}

export const decide = (
  { db, now, settings }: Services,
  adminId: string,
  userId: string,
  decision: Decision,
): Promise<DealerRequest> =>
  inTransaction(db, async (tx) => {
    const before = await lockApplicant(tx, userId);
    const checkedNumber = decision.status === 'verified' && decision.businessNumber;
    if (checkedNumber && checkedNumber !== before.businessNumber) {
      throw new Refusal(
        409,
        'changed',
        'The applicant has changed their business number. Check the new one.',
      );
    }
    const standing = standingAfter(before, decision);
    const dealerName = standing.dealerId && (await vouchForDealer(tx, standing.dealerId));
    const isRepeat = Object.entries(standing).every(
      ([key, value]) => before[key as keyof Standing] === value,
    );
    if (isRepeat) return toRequest(before, dealerName);

    const after = await updateUser(tx, userId, standing);
    const { action, ...notice } = outcomeOf(before, after, dealerName);
    await logChange(tx, { adminId, action, subject: dealerName ?? '', subjectUserId: userId });
    await notify(tx, eq(users.id, userId), {
      ...notice,
      key: `dealer-decision:${randomUUID()}`,
      topic: 'update',
      sentAt: now(),
    });
    await queueMail(tx, {
      to: after.email,
      subject: notice.title,
      text: `${notice.title}.\n\n${notice.body}\n\n${new URL(notice.link, settings.PUBLIC_URL).href}`,
    });
    return toRequest(after, dealerName);
  });
