import { expect, test } from 'vitest';
import { latestOfEach, reviewDateOf } from '@domain/assessments/history';
import { TOOLS } from '@domain/assessments/instrument';
import { dayOf } from '@domain/dates';
import { caseload } from '../../dev/samples/caseload';
import { startApi } from '../support/api';

const api = await startApi();

test('the sample caseload passes the real routes, with every tool, some drafts and a few reviews due', async () => {
  const clinician = await api.account();
  await caseload.add({ services: api.services, as: { clinician } });
  const clients = (await clinician.get('/clients')).json().items;
  const histories = await Promise.all(
    clients.map(async ({ id }) => (await clinician.get(`/assessments?clientId=${id}`)).json().items),
  );
  const assessments = histories.flat();
  const reviews = histories.flatMap((history, place) =>
    latestOfEach(history).map((one) => reviewDateOf(one, clients[place])),
  );

  expect(clients).toHaveLength(25);
  expect(new Set(assessments.map(({ type }) => type))).toEqual(new Set(Object.keys(TOOLS)));
  expect(assessments.filter(({ status }) => status === 'draft')).toHaveLength(2);
  expect(reviews.filter((day) => day && day <= dayOf(new Date()))).toHaveLength(4);
}, 30_000);
