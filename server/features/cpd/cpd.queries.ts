import { and, desc, eq } from 'drizzle-orm';
import { v5 } from 'uuid';
import { earnedBadges } from '@domain/cpd/badges';
import type { Badge, Certificate } from '@domain/cpd/certificate';
import { cpdRules } from '@domain/cpd/year';
import type { Queryable, Transaction } from '@server/db/database';
import type { UserRow } from '../me/me.tables';
import { readRecords } from '../records/records.queries';
import { certificates } from './cpd.tables';

/** Newest first. */
export async function certificatesOf(db: Queryable, userId: string, id?: string): Promise<Certificate[]> {
  const rows = await db
    .select()
    .from(certificates)
    .where(and(eq(certificates.userId, userId), id ? eq(certificates.id, id) : undefined))
    .orderBy(desc(certificates.issuedAt));
  return rows.map((row) => ({
    ...row,
    issuedAt: row.issuedAt.toISOString(),
    pdfPath: `/api/certificates/${row.id}/pdf`,
  }));
}

/** Needs a transaction from `asOwner`. A badge's id is derived, so it is the same at every reading. */
export async function badgesOf(tx: Transaction, user: UserRow): Promise<Badge[]> {
  const earned = earnedBadges(await readRecords(tx, user.id, 'cpd'), cpdRules(user).startMonth);
  return earned.map(({ key, code, name, earnedOn }) => ({
    id: v5(key, user.id),
    userId: user.id,
    code,
    name,
    earnedAt: earnedOn,
  }));
}
