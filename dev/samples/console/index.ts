import { subHours } from 'date-fns/subHours';
import { auditLog } from '@server/features/audit/audit.tables';
import { users } from '@server/features/me/me.tables';
import type { SampleSet } from '../sample-set';

const CHANGES: [hoursAgo: number, action: string, subject: string][] = [
  [340, 'Imported products', '38 added, 0 changed'],
  [338, 'Imported dealers', '43 added, 0 changed'],
  [98, 'Sent an announcement', 'Allow longer for made-to-measure seating'],
  [75, 'Changed a dealer', 'Harbourlight Mobility: Opening hours'],
  [27, 'Sent an announcement', 'More cushions are available to trial'],
  [5, 'Changed a product', 'Kestrel tilt-in-space wheelchair: Price (AUD), Price (NZD)'],
];

/** A past for the admin console, and someone in its deletion queue. */
export const adminConsole: SampleSet = {
  async add({ services: { db, now }, as: { admin } }) {
    await db.insert(auditLog).values(
      CHANGES.map(([hoursAgo, action, subject]) => ({
        adminId: admin.user.id,
        action,
        subject,
        at: subHours(now(), hoursAgo),
      })),
    );
    await db.insert(users).values({
      email: 'leaving@plumbline.test',
      passwordHash: admin.user.passwordHash,
      name: 'Morgan Whitlock',
      profession: 'physio',
      region: 'AU-QLD',
      createdAt: subHours(now(), 9000),
      deletionRequestedAt: subHours(now(), 30),
    });
  },
};
