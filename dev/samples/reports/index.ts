import { randomUUID } from 'node:crypto';
import { latestOfEach } from '@domain/assessments/history';
import { reportSchema } from '@domain/records/report';
import { asIssued, takeSnapshot } from '@domain/reports/freeze';
import { withOutline } from '@domain/reports/justification';
import { SECTIONS } from '@domain/reports/outlines';
import { keysOf } from '@domain/terms';
import { asOwner } from '@server/db/database';
import { activeProducts } from '@server/features/catalogue/catalogue.queries';
import { readRecords } from '@server/features/records/records.queries';
import { readCaseFile } from '@server/features/reports/reports.queries';
import { found } from '@server/lib/refusal';
import { accepted } from '../../caller';
import type { SampleSet } from '../sample-set';
import { SAMPLE_REPORTS } from './writing';

const DAY = 86_400_000;

export const reports: SampleSet = {
  async add({ services: { db, now }, as: { clinician } }) {
    const { user } = clinician;
    const products = await activeProducts(db, user);
    const clients = await asOwner(db, user.id, (tx) => readRecords(tx, user.id, 'clients'));

    for (const { client, skus, daysAgo, issued, outline, title, sections } of SAMPLE_REPORTS) {
      const then = new Date(now().getTime() - daysAgo * DAY);
      const clientId = found(
        clients.find(({ displayName }) => displayName === client),
        'client',
      ).id;
      const file = await asOwner(db, user.id, (tx) => readCaseFile(tx, user, clientId, then));
      const written = keysOf(SECTIONS).flatMap((key) =>
        sections[key] ? `## ${SECTIONS[key]}\n${sections[key]}` : [],
      );
      const draft = reportSchema.parse({
        clientId,
        title,
        outline,
        assessmentIds: latestOfEach(file.assessments).flatMap(({ id, type }) => (type === 'bmi' ? [] : id)),
        productIds: skus.flatMap((sku) => products.find((product) => product.sku === sku)?.id ?? []),
        justification: withOutline(written.join('\n\n'), outline),
      });
      const report = issued ? asIssued(draft, takeSnapshot(draft, file, products)) : draft;
      await accepted(clinician.put(`/reports/${randomUUID()}`, { ...report, updatedAt: then.toISOString() }));
    }
  },
};
