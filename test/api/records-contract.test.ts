import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { COLLECTIONS, EPOCH_HEADER, TIME_HEADER } from '@domain/records/collections';
import { startApi } from '../support/api';
import {
  BODIES,
  bradenBody,
  clientBody,
  cpdBody,
  draftBody,
  issuedReportBody,
  measurementBody,
  reportBody,
  templateBody,
} from '../support/bodies';
import { createFakeApi } from '../support/fake';

const servers = { 'the server': await startApi(), 'the in-memory fake': createFakeApi() };
const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();
const CHILDREN = ['measurements', 'assessments', 'reports'];

describe.each(Object.entries(servers))('%s', (_name, server) => {
  async function clinician() {
    const caller = await server.account();
    const call = (method) => async (path, body?) => {
      const reply = await caller[method](path, body);
      return { http: reply.statusCode, ...reply.json() };
    };
    const me = { caller, get: call('get'), put: call('put'), delete: call('delete') };
    const add = (collection, body) => me.put(`/${collection}/${randomUUID()}`, body);
    return { ...me, add, client: await add('clients', clientBody({ updatedAt: minutesAgo(60) })) };
  }

  test('has the same fields on an account', async () => {
    const [real, here] = await Promise.all([servers['the server'].account(), server.account()]);
    expect(Object.keys((await here.get('/me')).json()).sort()).toEqual(
      Object.keys((await real.get('/me')).json()).sort(),
    );
  });

  test.each(COLLECTIONS)(
    'stores, lists and deletes %s for a caller who sends no write ids',
    async (collection) => {
      const me = await clinician();
      const { http, ...saved } = await me.add(collection, {
        ...BODIES[collection](me.client.id),
        ownerId: randomUUID(),
        extra: 1,
      });
      expect(http).toBe(200);
      expect(saved).toMatchObject({
        ownerId: me.caller.user.id,
        conflict: false,
        writeId: expect.any(String),
      });
      expect(saved).not.toHaveProperty('extra');
      const path = `/${collection}/${saved.id}`;
      expect(await me.get(path)).toEqual({ http, ...saved });
      expect((await me.get(`/${collection}`)).items).toContainEqual(saved);

      expect(await me.delete(path)).toMatchObject({ http: 200, id: saved.id, deleted: true });
      expect(await me.get(path)).toMatchObject({ http: 404 });
      expect(await me.get(`${path}/versions`)).toMatchObject({ http: 404 });
      expect(await me.put(path, BODIES[collection](me.client.id))).toMatchObject({
        http: 410,
        code: 'deleted',
      });
    },
  );

  test.each(COLLECTIONS)(
    'a second account can read and change none of the first’s %s',
    async (collection) => {
      const [me, other] = [await clinician(), await clinician()];
      const saved = await me.add(collection, BODIES[collection](me.client.id));
      const path = `/${collection}/${saved.id}`;
      for (const address of [path, `${path}/versions`])
        expect(await other.get(address)).toMatchObject({ http: 404 });
      expect(await other.delete(`${path}/conflict`)).toMatchObject({ http: 404 });
      for (const address of [`/${collection}`, `/${collection}?clientId=${me.client.id}`, '/changes'])
        expect(JSON.stringify(await other.get(address))).not.toContain(saved.id);

      expect(await other.put(path, BODIES[collection](other.client.id))).toMatchObject({
        ownerId: other.caller.user.id,
      });
      await other.delete(path);
      await other.delete(`/clients/${me.client.id}`);
      expect(await me.get(path)).toEqual(saved);
    },
  );

  test('a second account can attach nothing to the first’s client, template or assessment', async () => {
    const [me, other] = [await clinician(), await clinician()];
    const cited = await me.add('assessments', bradenBody(me.client.id));
    const template = await me.add('templates', templateBody());
    const attempts = [
      ...CHILDREN.map((collection) => [collection, BODIES[collection](me.client.id)]),
      ['reports', reportBody(other.client.id, { assessmentIds: [cited.id] })],
      ['assessments', draftBody(other.client.id, { type: 'custom', templateId: template.id, answers: {} })],
    ];
    for (const [collection, body] of attempts)
      expect(await other.add(collection, body)).toMatchObject({ http: 409, code: 'parent_missing' });
  });

  test('refuses a bad record beside its field, and one that is too large', async () => {
    const me = await clinician();
    const refusals = [
      ['clients', clientBody({ consent: false }), 'consent'],
      ['clients', clientBody({ dob: '2999-01-01' }), 'dob'],
      ['clients', clientBody({ displayName: 'a\0b' }), 'displayName'],
      ['clients', clientBody({ updatedAt: 'yesterday' }), 'updatedAt'],
      ['measurements', measurementBody(me.client.id, { takenAt: '2999-01-01T00:00:00Z' }), 'takenAt'],
      ['assessments', bradenBody(me.client.id, { answers: {} }), 'answers.moisture'],
      ['cpd', cpdBody({ source: 'course' }), 'source'],
    ];
    for (const [collection, body, field] of refusals)
      expect(await me.add(collection, body)).toMatchObject({
        http: 422,
        fields: { [field]: expect.any(String) },
      });
    expect(await me.add('clients', clientBody({ goals: 'x'.repeat(300_000) }))).toMatchObject({ http: 413 });
    expect(await me.put('/clients/7', clientBody())).toMatchObject({ http: 422 });
    expect((await me.get('/changes')).items).toHaveLength(1);
  });

  test('ignores a score that it is sent', async () => {
    const me = await clinician();
    const saved = await me.add('assessments', bradenBody(me.client.id, { score: 23, band: 'no risk' }));
    expect(saved).toMatchObject({ score: 12, band: 'high' });
  });

  test('finds clients without their macrons and apostrophes, and keeps the spelling', async () => {
    const me = await clinician();
    await me.add('clients', clientBody({ displayName: 'Ōtaki Sample', identifier: '430 111 222' }));
    await me.add('clients', clientBody({ displayName: "O'Sample Two" }));
    const found = async (q) =>
      (await me.get(`/clients?q=${encodeURIComponent(q)}`)).items.map((one) => one.displayName);
    for (const q of ['otaki', 'sample otaki', '430111']) expect(await found(q)).toEqual(['Ōtaki Sample']);
    for (const q of ['O’Sample', 'osample']) expect(await found(q)).toEqual(["O'Sample Two"]);
    expect(await found('ot%zz_')).toEqual([]);
  });

  test('a replayed write changes nothing, even when stamped in the future and since edited', async () => {
    const me = await clinician();
    const path = `/clients/${me.client.id}`;
    const early = clientBody({ goals: 'fast clock', updatedAt: minutesAgo(-1440), writeId: randomUUID() });
    const first = await me.put(path, early);
    expect(Date.parse(first.updatedAt)).toBeLessThanOrEqual(Date.now());
    const edited = await me.put(path, clientBody({ goals: 'newer', baseWriteId: first.writeId }));
    expect(await me.put(path, early)).toEqual(edited);
    expect((await me.get(`${path}/versions`)).items.map((one) => one.goals)).toEqual([
      'newer',
      'fast clock',
      undefined,
    ]);
  });

  test.each([
    ['the earlier first', [10, 5], [0, 1]],
    ['the later first', [10, 5], [1, 0]],
    ['equal stamps, the lesser id first', [5, 5], [0, 1]],
    ['equal stamps, the greater id first', [5, 5], [1, 0]],
  ])('two edits have the same winner and a restorable loser: %s', async (_order, ages, arrivals) => {
    const me = await clinician();
    const path = `/clients/${me.client.id}`;
    const start = Date.now();
    const edits = [randomUUID(), randomUUID()].sort().map((writeId, at) =>
      clientBody({
        goals: `edit ${at}`,
        writeId,
        baseWriteId: me.client.writeId,
        updatedAt: new Date(start - ages[at] * 60_000).toISOString(),
      }),
    );
    const first = await me.put(path, edits[arrivals[0]]);
    expect(first.conflict).toBe(false);
    expect(await me.put(path, edits[arrivals[1]])).toMatchObject({
      http: 200,
      goals: 'edit 1',
      conflict: true,
    });
    expect((await me.get(`/changes?after=${first.seq}`)).items).toMatchObject([
      { collection: 'clients', conflict: true },
    ]);
    expect((await me.get(`${path}/versions?conflict=true`)).items).toMatchObject([{ goals: 'edit 0' }]);

    const { seq } = await me.get(path);
    await me.delete(`${path}/conflict`);
    expect((await me.get(`/changes?after=${seq}`)).items).toMatchObject([
      { goals: 'edit 1', conflict: false },
    ]);
  });

  test.each([
    ['assessments', 'notes', draftBody, bradenBody],
    ['reports', 'title', reportBody, issuedReportBody],
  ])('finished %s beat a later draft and never change', async (collection, field, draft, final) => {
    const me = await clinician();
    const { id } = await me.add(collection, draft(me.client.id, { [field]: 'later draft' }));
    const path = `/${collection}/${id}`;
    const stands = { http: 200, [field]: 'first' };
    expect(
      await me.put(path, final(me.client.id, { [field]: 'first', updatedAt: minutesAgo(30) })),
    ).toMatchObject(stands);
    expect(await me.put(path, draft(me.client.id, { [field]: 'latest draft' }))).toMatchObject(stands);
    expect(await me.put(path, final(me.client.id, { [field]: 'second' }))).toMatchObject(stands);
    const { items } = await me.get(`${path}/versions?conflict=true`);
    expect(items.map((one) => one[field])).toEqual(['second', 'latest draft', 'later draft']);
  });

  test('a deleted client takes its records with it, stays deleted and gains no orphan', async () => {
    const me = await clinician();
    const kept = await me.add('measurements', measurementBody((await me.add('clients', clientBody())).id));
    for (const collection of CHILDREN) await me.add(collection, BODIES[collection](me.client.id));
    const gone = await me.delete(`/clients/${me.client.id}`, { updatedAt: minutesAgo(90) });

    const { items } = await me.get(`/changes?after=${kept.seq}`);
    expect(items.map((one) => one.collection).sort()).toEqual(['clients', ...CHILDREN].sort());
    expect(new Set(items.map((one) => one.seq)).size).toBe(4);
    for (const one of items)
      expect(Object.keys(one).sort().join(' ')).toBe(
        'collection conflict createdAt deleted id ownerId seq updatedAt writeId',
      );
    expect(await me.put(`/clients/${me.client.id}`, clientBody())).toMatchObject({ http: 410 });
    for (const collection of CHILDREN)
      expect(await me.add(collection, BODIES[collection](me.client.id))).toMatchObject({
        http: 410,
        code: 'client_deleted',
      });
    expect(await me.delete(`/clients/${me.client.id}`)).toEqual(gone);
    expect(await me.get(`/measurements/${kept.id}`)).toEqual(kept);
  });

  test('a deletion that arrives before its record still holds', async () => {
    const me = await clinician();
    const path = `/clients/${randomUUID()}`;
    expect(await me.delete(path)).toMatchObject({ http: 200, deleted: true });
    expect(await me.put(path, clientBody())).toMatchObject({ http: 410 });
  });

  test('a report waits for the completion that it cites, and refuses another one or another client’s', async () => {
    const me = await clinician();
    const { id } = await me.add('assessments', draftBody(me.client.id));
    const citing = (fields = {}) =>
      me.add('reports', reportBody(me.client.id, { assessmentIds: [id], ...fields }));
    expect(await citing()).toMatchObject({ http: 409, code: 'parent_missing' });
    const { writeId } = await me.put(`/assessments/${id}`, bradenBody(me.client.id));
    expect(await citing({ citedWrites: { [id]: randomUUID() } })).toMatchObject({ http: 422 });
    expect(await citing({ clientId: (await me.add('clients', clientBody())).id })).toMatchObject({
      http: 422,
    });
    expect(await citing({ citedWrites: { [id]: writeId } })).toMatchObject({ http: 200 });
  });

  test('pages through lists and changes, and stamps sync replies with the epoch and the time', async () => {
    const me = await clinician();
    await Promise.all(
      Array.from({ length: 510 }, () => me.add('measurements', measurementBody(me.client.id))),
    );
    async function pageSizes(path) {
      const pages = [await me.get(path)];
      while (pages.at(-1).next) pages.push(await me.get(`${path}&after=${pages.at(-1).next}`));
      const ids = pages.flatMap(({ items }) => items.map((one) => one.id));
      expect(new Set(ids).size).toBe(ids.length);
      return pages.map(({ items }) => items.length);
    }
    expect(await pageSizes(`/measurements?clientId=${me.client.id}`)).toEqual([100, 100, 100, 100, 100, 10]);
    expect(await pageSizes('/changes?')).toEqual([500, 11]);

    const pulled = await me.caller.get('/changes?after=600');
    const written = await me.caller.put(`/clients/${me.client.id}`, clientBody());
    expect(written.headers[EPOCH_HEADER]).toMatch(/^[\da-f-]{36}$/);
    expect(pulled.headers[EPOCH_HEADER]).toBe(written.headers[EPOCH_HEADER]);
    expect(Number(written.headers[TIME_HEADER])).toBeGreaterThanOrEqual(Date.parse(written.json().updatedAt));
  });
});
