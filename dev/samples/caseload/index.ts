import { randomUUID } from 'node:crypto';
import { latestOfEach, reviewDateOf } from '@domain/assessments/history';
import { offeredAnswers, offersFor } from '@domain/assessments/offers';
import type { Assessment } from '@domain/assessments/record';
import { settleAssessment } from '@domain/assessments/settle';
import { dayOf, plusDays, type Day } from '@domain/dates';
import type { MeasurementBody } from '@domain/records/measurement';
import { accepted, type Caller } from '../../caller';
import type { SampleSet } from '../sample-set';
import { filledIn } from './answers';
import { OLDER_ADULTS } from './older-adults';
import type { SampleClient } from './sample-client';
import { YOUNGER_PEOPLE } from './younger-people';

const MINUTE = 60_000;

const before = (now: Date, days: number, minutes: number): string =>
  new Date(now.getTime() - (days * 24 * 60 + minutes) * MINUTE).toISOString();

/** A well-kept caseload has only a few reviews waiting, so the other late ones get a date ahead. */
function rebooked(
  assessments: Assessment[],
  due: SampleClient['due'],
  today: Day,
  inDays: number,
): Record<string, Day> {
  const late = latestOfEach(assessments).filter((one) => {
    const review = reviewDateOf(one);
    return one.type !== due && review !== null && review <= today;
  });
  return Object.fromEntries(late.map(({ id }) => [id, plusDays(today, inDays)]));
}

async function addClient(api: Caller, sample: SampleClient, index: number, now: Date): Promise<void> {
  const { age, heightCm, seatCm, weights, visits, due, ...profile } = sample;
  const clientId = randomUUID();
  const today = dayOf(now);
  const client = {
    ...profile,
    identifier: String(20417 + index * 83),
    dob: plusDays(today, -Math.round(age * 365.25) - 20 - ((index * 97) % 320)),
    consent: true,
  };

  const measurements = weights.map(([daysAgo, weightKg], visit): MeasurementBody => ({
    clientId,
    takenAt: before(now, daysAgo, 150),
    heightCm,
    weightKg,
    ...(visit === weights.length - 1 && { seatWidthCm: seatCm?.[0], seatDepthCm: seatCm?.[1] }),
  }));

  const assessments = visits.map(([daysAgo, tool, given = {}, notes], visit): Assessment => {
    const completedAt = before(now, daysAgo, (visits.length - visit) * 12);
    const fromRecord = offeredAnswers(
      tool === 'waterlow' ? offersFor(tool, { client, measurements, day: dayOf(completedAt) }) : [],
    );
    const weighed = tool === 'bmi' && { height_cm: heightCm, weight_kg: new Map(weights).get(daysAgo) ?? 0 };
    const filled = filledIn(
      tool,
      typeof given === 'string' ? given : { ...fromRecord, ...weighed, ...given },
    );
    const settled = settleAssessment(
      { ...filled, clientId, completedAt, notes, score: null, band: '' },
      { client, now },
    );
    if ('fields' in settled) throw new Error(`A sample ${tool} is wrong: ${JSON.stringify(settled.fields)}`);
    return { ...settled.body, id: randomUUID(), updatedAt: completedAt };
  });

  const put = (path: string, body: object): Promise<unknown> =>
    accepted(api.put(path, { updatedAt: now.toISOString(), ...body }));
  await put(`/clients/${clientId}`, {
    ...client,
    createdAt: before(now, Math.max(4, ...[...weights, ...visits].map(([daysAgo]) => daysAgo)), 180),
    reviewDates: rebooked(assessments, due, today, 16 + index * 2),
  });
  for (const measurement of measurements) await put(`/measurements/${randomUUID()}`, measurement);
  for (const { id, ...assessment } of assessments) await put(`/assessments/${id}`, assessment);
}

export const caseload: SampleSet = {
  async add({ as, services }) {
    const clients = [...OLDER_ADULTS, ...YOUNGER_PEOPLE];
    await Promise.all(clients.map((client, index) => addClient(as.clinician, client, index, services.now())));
  },
};
