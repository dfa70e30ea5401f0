import * as z from 'zod';
import { badgeSchema, certificateSchema, type Certificate } from '@domain/cpd/certificate';
import { certificatePaper } from '@domain/cpd/certificate-paper';
import { certificateFileName, summaryFileName } from '@domain/cpd/file-names';
import { dayInRegion } from '@domain/cpd/local-day';
import { standingIn, type Standing } from '@domain/cpd/standing';
import { summaryPaper } from '@domain/cpd/summary-paper';
import { cpdRules, startYearOf } from '@domain/cpd/year';
import { day, paged } from '@domain/schema';
import { asOwner } from '@server/db/database';
import type { Api } from '@server/lib/feature';
import { idParams } from '@server/lib/paging';
import { renderPaper, sendPdf } from '@server/lib/papers';
import { found } from '@server/lib/refusal';
import type { Services } from '@server/lib/services';
import type { UserRow } from '../me/me.tables';
import { readRecords } from '../records/records.queries';
import { badgesOf, certificatesOf } from './cpd.queries';

const config = { access: 'user' } as const;

/** `year` is the calendar year in which the registration year starts. Without it, the current one. */
const querystring = z.object({ year: z.coerce.number().int().min(1989).max(2200).optional() });

const summarySchema = z.object({
  from: day,
  to: day,
  hours: z.number(),
  interactiveHours: z.number(),
  targetHours: z.number().nullable(),
});

export function cpdRoutes(api: Api, services: Services): void {
  const { db, now } = services;

  const certificateOf = async (user: UserRow, id: string): Promise<Certificate> =>
    found((await certificatesOf(db, user.id, id))[0], 'certificate');

  async function standingOf(user: UserRow, year?: number): Promise<Standing> {
    const rules = cpdRules(user);
    const log = await asOwner(db, user.id, (tx) => readRecords(tx, user.id, 'cpd'));
    return standingIn(year ?? startYearOf(dayInRegion(now(), user.region), rules.startMonth), log, rules);
  }

  api.get(
    '/cpd/summary',
    { config, schema: { querystring, response: { 200: summarySchema } } },
    async ({ user, query }) => {
      const { year, rules, hours, interactiveHours } = await standingOf(user, query.year);
      return { ...year, hours, interactiveHours, targetHours: rules.targetHours ?? null };
    },
  );

  api.get('/cpd/summary/pdf', { config, schema: { querystring } }, async ({ user, query }, reply) => {
    const standing = await standingOf(user, query.year);
    const paper = summaryPaper(user, standing, dayInRegion(now(), user.region));
    return sendPdf(reply, summaryFileName(standing.year, user.name), await renderPaper(services, paper));
  });

  api.get(
    '/certificates',
    { config, schema: { response: { 200: paged(certificateSchema) } } },
    async ({ user }) => ({
      items: await certificatesOf(db, user.id),
      next: null,
    }),
  );

  api.get(
    '/certificates/:id',
    { config, schema: { params: idParams, response: { 200: certificateSchema } } },
    ({ user, params }) => certificateOf(user, params.id),
  );

  api.get(
    '/certificates/:id/pdf',
    { config, schema: { params: idParams } },
    async ({ user, params }, reply) => {
      const certificate = await certificateOf(user, params.id);
      return sendPdf(
        reply,
        certificateFileName(certificate),
        await renderPaper(services, certificatePaper(certificate)),
      );
    },
  );

  api.get('/badges', { config, schema: { response: { 200: paged(badgeSchema) } } }, async ({ user }) => ({
    items: await asOwner(db, user.id, (tx) => badgesOf(tx, user)),
    next: null,
  }));
}
