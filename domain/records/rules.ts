import * as z from 'zod';
import type { Day } from '../dates';
import { reportPdfPath } from '../reports/naming';
import { id, instant } from '../schema';
import { assessmentSchema, needsStoredTemplate, settleAssessment } from './assessment';
import { clientProblems, clientSchema } from './client';
import type { Body, Collection, Ref, Stored } from './collections';
import { cpdProblems, cpdSchema, settleCpd } from './cpd';
import { measurementProblems, measurementSchema } from './measurement';
import { reportProblems, reportSchema } from './report';
import { templateSchema } from './template';

type Fields = Record<string, string>;
type Settled<B> = { body: B } | { fields: Fields };

export type Surroundings = {
  id: string;
  now: Date;
  /** The record itself, its client or one that it `needs`, unless that is deleted. */
  live<C extends Collection>(collection: C, id: string | null | undefined): Stored<C> | undefined;
};

/** All that differs between collections. */
type Rules<B> = {
  schema: z.ZodObject & z.ZodType<B>;
  /** Records besides its client that must have arrived first. */
  needs?(body: B): Ref[];
  /** Applies the rules that the schema cannot, and fills in what only the server may say. */
  settle(body: B, around: Surroundings): Settled<B>;
  settleDeletion?(around: Surroundings): Settled<null>;
};

/** What every write may carry beside the record. */
export const envelopeSchema = z.object({
  updatedAt: instant.optional(),
  createdAt: instant.optional(),
  writeId: id.optional(),
  baseWriteId: id.nullish(),
});
export type Envelope = z.infer<typeof envelopeSchema>;

// The Chatham Islands in summer. No user's calendar is further ahead.
const LATEST_OFFSET_MS = 13.75 * 3_600_000;
const latestDay = (now: Date): Day => new Date(now.getTime() + LATEST_OFFSET_MS).toISOString().slice(0, 10);

const unless = <B>(fields: Fields, body: B): Settled<B> =>
  Object.keys(fields).length > 0 ? { fields } : { body };

const RULES: { [C in Collection]: Rules<Body<C>> } = {
  clients: {
    schema: clientSchema,
    settle: (body, { now }) => unless(clientProblems(body, latestDay(now)), body),
  },
  templates: { schema: templateSchema, settle: (body) => ({ body }) },
  measurements: {
    schema: measurementSchema,
    settle: (body, { now }) => unless(measurementProblems(body, latestDay(now)), body),
  },
  assessments: {
    schema: assessmentSchema,
    needs: (body) =>
      body.templateId && needsStoredTemplate(body) ? [{ collection: 'templates', id: body.templateId }] : [],
    settle: (body, { live, now }) =>
      settleAssessment(body, {
        client: live('clients', body.clientId),
        template: live('templates', body.templateId),
        now,
      }),
  },
  reports: {
    schema: reportSchema,
    needs: ({ assessmentIds }) => assessmentIds.map((cited) => ({ collection: 'assessments', id: cited })),
    settle(body, around) {
      const cited = body.assessmentIds.flatMap((one) => around.live('assessments', one) ?? []);
      return unless(reportProblems(body, cited), { ...body, pdfPath: reportPdfPath(around.id) });
    },
  },
  cpd: {
    schema: cpdSchema,
    settle(body, around) {
      const settled = settleCpd(body, around.live('cpd', around.id));
      return 'fields' in settled ? settled : unless(cpdProblems(body, latestDay(around.now)), settled.body);
    },
    settleDeletion: (around) => settleCpd(null, around.live('cpd', around.id)),
  },
};

export const rulesOf = <C extends Collection>(collection: C): Rules<Body<C>> => RULES[collection];

/** A record together with its envelope, as one object schema. An intersection would parse the body twice. */
export const buildWriteSchema = (collection: Collection): z.ZodType<Body & Envelope> =>
  rulesOf(collection).schema.safeExtend(envelopeSchema.shape) as z.ZodType as z.ZodType<Body & Envelope>;
