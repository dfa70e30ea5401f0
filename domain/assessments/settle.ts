import { addDays } from 'date-fns/addDays';
import { ageOn, dayOf, daysBetween, plusDays, type Day } from '../dates';
import { chosen, indexFields } from './answers';
import { ageBar, evaluate, malformed } from './evaluate';
import type { Answers, Instrument } from './instrument';
import { instrumentOf } from './instruments';
import type { AssessmentFields } from './record';
import { STARTER_TEMPLATES } from './starters';
import type { Template } from './template';

type Fields = Record<string, string>;
type Context = { client?: { dob: Day } | null; template?: Template | null; now: Date };

/** The band of a draft that cannot be scored yet. */
const INCOMPLETE = 'incomplete';

/** True when the owner's stored template is the only source for the assessment's copy. */
export const needsStoredTemplate = ({ type, template, templateId }: AssessmentFields): boolean =>
  type === 'custom' && !template && templateId != null && !STARTER_TEMPLATES.has(templateId);

/** A template's own fields, without those of the record that held it. */
export const copyOfTemplate = ({ area, title, items, bands, higherIsBetter }: Template): Template => ({
  area,
  title,
  items,
  bands,
  higherIsBetter,
});

const underAnswers = (problems: Fields): Fields =>
  Object.fromEntries(Object.entries(problems).map(([key, message]) => [`answers.${key}`, message]));

function withTicksInOrder({ items }: Instrument, answers: Answers): Answers {
  const ticked = [...indexFields(items).values()].filter(
    ({ kind, key }) => kind === 'several' && key in answers,
  );
  const ordered = ticked.map((item) => [
    item.key,
    chosen(item, answers[item.key])
      .map(({ key }) => key)
      .join(','),
  ]);
  return { ...answers, ...Object.fromEntries(ordered) };
}

/** A fast clock cannot put it in the future. */
function momentOf({ completedAt, assessedOn }: AssessmentFields, now: Date): Date {
  const given = completedAt
    ? new Date(completedAt)
    : addDays(now, daysBetween(dayOf(now), assessedOn ?? dayOf(now)));
  return given < now ? given : now;
}

export function dateProblem(assessedOn: Day, latest: Day, dob = '1900-01-01'): string | undefined {
  if (assessedOn > latest) return 'An assessment cannot be dated in the future.';
  return assessedOn < dob ? 'This is before the client was born.' : undefined;
}

/** Checks and scores an assessment for storing. The device does it on each save, and the server does it again. */
export function settleAssessment(
  sent: AssessmentFields,
  { client, template: stored, now }: Context,
): { body: AssessmentFields } | { fields: Fields } {
  const isCustom = sent.type === 'custom';
  const source = isCustom ? (sent.template ?? STARTER_TEMPLATES.get(sent.templateId ?? '') ?? stored) : null;
  if (isCustom && !source) return { fields: { templateId: 'Choose a template for a custom assessment.' } };
  const template = source && copyOfTemplate(source);
  const instrument = instrumentOf({ type: sent.type, template });
  if (sent.version && sent.version !== instrument.version)
    return { fields: { version: `Only ${instrument.version} can be scored here.` } };

  const flaws = malformed(instrument, sent.answers);
  if (Object.keys(flaws).length > 0) return { fields: underAnswers(flaws) };

  // A device in New Zealand can be a calendar day ahead of the server.
  const misdated = sent.assessedOn && dateProblem(sent.assessedOn, plusDays(dayOf(now), 1), client?.dob);
  if (misdated) return { fields: { assessedOn: misdated } };

  const moment = momentOf(sent, now);
  const age = client ? ageOn(client.dob, sent.assessedOn ?? dayOf(moment)) : undefined;
  const tooYoung = ageBar(instrument, age);
  const { outcome, missing, problems } = evaluate(instrument, sent.answers, age);
  const isComplete = sent.status === 'complete';
  if (isComplete && tooYoung) return { fields: { clientId: tooYoung } };
  if (isComplete && !outcome) {
    const unanswered = missing.map(({ key, label }) => [key, `Answer “${label}” before completing.`]);
    return { fields: underAnswers({ ...Object.fromEntries(unanswered), ...problems }) };
  }

  const scored = tooYoung ? null : outcome;
  return {
    body: {
      ...sent,
      templateId: isCustom ? sent.templateId : null,
      template,
      version: instrument.version,
      answers: withTicksInOrder(instrument, sent.answers),
      score: scored?.score ?? null,
      band: scored?.band.key ?? INCOMPLETE,
      completedAt: isComplete ? moment.toISOString() : null,
    },
  };
}
