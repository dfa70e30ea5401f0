import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { afterRestore } from '@server/features/records/records.restore';
import { orphansWith, saveAsNewClient } from '@/lib/sync/rescue';
import { startApi } from '../support/api';
import { bradenBody, clientBody, draftBody, measurementBody, reportBody } from '../support/bodies';
import { backUp, lost } from '../support/device';
import { gate, newPractice } from '../support/practice';

const api = await startApi();
const DAY = 86_400_000;
const isWrite = ({ method }) => method === 'put' || method === 'delete';
const dropAnswers = (config, deliver) => (isWrite(config) ? deliver().then(lost) : deliver());
const answer = (config, status, data, type = 'application/json') => ({
  config,
  status,
  data,
  headers: { 'content-type': type },
});

describe('a failing network', () => {
  test('a write waits through restarts and lost answers, and arrives once', async () => {
    const { phone, client, historyOf, converge } = await newPractice(api);
    const { id } = await phone.app.save('assessments', randomUUID(), bradenBody(client.id));
    for (const network of [dropAnswers, lost, dropAnswers]) {
      phone.network = network;
      expect(await phone.app.sync()).toBe(false);
      expect(await phone.launch().app.read('assessments')).toMatchObject([{ id, waiting: true }]);
    }
    phone.heal();
    await converge();
    expect(await historyOf(id)).toHaveLength(1);
    expect(phone.values.size).toBe(0);
  });

  test('a future-stamped write replayed after a newer edit does not undo it', async () => {
    const { phone, tablet, client, edit, historyOf, onServer, converge } = await newPractice(api);
    Object.assign(phone, { skewMs: DAY, network: dropAnswers });
    await edit(phone, 'fast');
    await phone.app.sync();
    await tablet.app.sync();
    await edit(tablet, 'newer');
    phone.heal();
    await converge([tablet, phone]);
    expect(await onServer('clients')).toMatchObject([{ goals: 'newer', conflict: false }]);
    expect(await historyOf(client.id)).toHaveLength(3);
  });

  test.each([
    [200, '<h1>Sign in to Wi-Fi</h1>', 'text/html'],
    [403, '<h1>Sign in to Wi-Fi</h1>', 'text/html'],
    [200, '{"ok":true}', 'application/json'],
    [400, '{"error":"blocked"}', 'application/json'],
    [429, '{"code":"too_many_requests","message":"Wait."}', 'application/json'],
  ])('an answer of %i %s leaves the outbox as it was', async (status, data, type) => {
    const { phone, edit } = await newPractice(api);
    await edit(phone, 'unsent');
    const before = new Map(phone.values);
    phone.network = async (config) => answer(config, status, data, type);
    expect(await phone.app.sync()).toBe(false);
    expect(phone.values).toEqual(before);
    expect(phone).toMatchObject({ signedOut: false });
    expect(phone.status()).toMatchObject({ waiting: 1, reachable: false });
  });
});

describe('an app that dies', () => {
  test('at any step of saving, sending and pulling loses nothing and doubles nothing', async () => {
    for (let steps = 0, survived = false; !survived; steps++) {
      const { phone, tablet, client, historyOf, onServer, converge } = await newPractice(api);
      await tablet.app.save('measurements', randomUUID(), measurementBody(client.id));
      await tablet.app.sync();
      const id = randomUUID();
      const saved = [];
      phone.stepsLeft = steps;
      for (const [notes, body] of [
        ['1', draftBody],
        ['2', draftBody],
        ['sync'],
        ['3', bradenBody],
        ['sync'],
      ]) {
        if (!body) await phone.app.sync();
        else
          await phone.app.save('assessments', id, body(client.id, { notes })).then(
            () => saved.push(notes),
            () => undefined,
          );
      }
      survived = phone.stepsLeft >= 0;
      phone.launch();
      await converge();
      expect((await onServer('assessments')).map(({ notes }) => notes)).toEqual(saved.slice(-1));
      const history = (await historyOf(id)).map(({ notes }) => notes);
      expect(history).toEqual([...new Set(history)]);
      expect(await phone.app.read('measurements')).toHaveLength(1);
    }
  });

  test('at any step of giving back to a restored server carries on where it stopped', async () => {
    for (let steps = 0, survived = false; !survived; steps++) {
      const { user, phone, client, onServer, converge } = await newPractice(api);
      const restore = await backUp(api, user.id);
      await phone.app.save('assessments', randomUUID(), bradenBody(client.id));
      await phone.app.sync();
      await restore();
      await afterRestore({ query: api.sql });
      (await phone.signIn(user)).stepsLeft = steps;
      survived = await phone.app.sync();
      await converge([phone.launch()]);
      expect(await onServer('assessments')).toHaveLength(1);
    }
  });
});

describe('autosave', () => {
  test('keeps one unsent write of a draft, and never drops one that is being sent', async () => {
    const { phone, client, historyOf, onServer, converge } = await newPractice(api);
    const opened = await phone.app.save('assessments', randomUUID(), draftBody(client.id, { notes: 'a' }));
    await phone.app.sync();
    const save = (notes) => phone.app.save('assessments', opened.id, draftBody(client.id, { notes }), opened);
    await Promise.all(['b', 'c', 'd'].map(save));
    expect(phone.values.size).toBe(1);

    const [reached, released] = [gate(), gate()];
    phone.network = (_config, deliver) => (reached.open(), released.then(deliver));
    const sending = phone.app.sync();
    await reached;
    await save('e');
    released.open();
    await sending;
    await converge();
    expect((await historyOf(opened.id)).map(({ notes }) => notes)).toEqual(['a', 'd', 'e']);
    expect(await onServer('assessments')).toMatchObject([{ notes: 'e', conflict: false }]);
  });

  test('a form left open while another device’s edit arrives marks that edit as overwritten', async () => {
    const { phone, tablet, client, edit, onServer, converge } = await newPractice(api);
    await edit(tablet, 'unseen');
    await converge();
    await phone.app.save('clients', client.id, clientBody({ goals: 'from the open form' }), client);
    await converge();
    expect(await onServer('clients')).toMatchObject([{ goals: 'from the open form', conflict: true }]);
  });
});

describe('clocks', () => {
  test.each([365 * DAY, -365 * DAY])('with a clock %i ms out, each next edit still wins', async (skewMs) => {
    const { phone, tablet, edit, onServer, converge } = await newPractice(api);
    phone.skewMs = skewMs;
    for (const [turn, device] of [phone, tablet, phone, tablet].entries()) {
      await edit(device, `turn ${turn}`);
      await converge();
      expect(await onServer('clients')).toMatchObject([{ goals: `turn ${turn}` }]);
    }
    await phone.launch().app.read('clients');
    expect(phone.status().offsetMs / -skewMs).toBeCloseTo(1, 5);
  });

  test('a clock set back around a refused edit does not keep the correction out', async () => {
    const { phone, edit, onServer, converge } = await newPractice(api);
    phone.skewMs = DAY;
    await edit(phone, 'refused', { dob: '2999-01-01' });
    await phone.app.sync();
    phone.skewMs = -DAY;
    await edit(phone, 'corrected');
    await converge();
    expect(await onServer('clients')).toMatchObject([{ goals: 'corrected', conflict: false }]);
  });

  test('a correct phone’s later edit beats a fast tablet’s, and both see that another version exists', async () => {
    const { phone, tablet, edit, converge } = await newPractice(api);
    tablet.skewMs = DAY;
    await edit(tablet, 'a day ahead');
    await tablet.app.sync();
    api.advanceClock(10 * 60_000);
    await edit(phone, 'ten minutes later');
    await converge();
    expect(await tablet.app.read('clients')).toMatchObject([{ goals: 'ten minutes later', conflict: true }]);
  });
});

describe('deletions and refusals', () => {
  test('work on a client deleted elsewhere is held 60 days on, and can be saved as a new client', async () => {
    const { user, phone, tablet, client, edit, onServer, converge } = await newPractice(api);
    await phone.app.remove('clients', client.id);
    await phone.app.sync();
    await edit(tablet, 'edited offline');
    const { id } = await tablet.app.save('assessments', randomUUID(), bradenBody(client.id));
    await tablet.app.save('reports', randomUUID(), reportBody(client.id, { assessmentIds: [id] }));
    api.advanceClock(60 * DAY);
    const erased = [];
    tablet.onDeleted = (gone) => erased.push(gone);
    await (await tablet.signIn(user)).app.sync();

    expect([...(await onServer('clients')), ...(await onServer('assessments'))]).toEqual([]);
    expect([...(await tablet.app.read('clients')), ...(await tablet.app.read('assessments'))]).toEqual([]);
    expect(erased).toEqual([client.id]);
    const { attention } = tablet.status();
    expect(attention.map(({ problem }) => problem.code)).toEqual([
      'deleted',
      'client_deleted',
      'client_deleted',
    ]);

    const orphans = await orphansWith(tablet.app, attention[1]);
    for (let taps = 0; taps < 2; taps++) await saveAsNewClient(tablet.app, orphans.entries, orphans.client);
    await converge([tablet]);
    const [renewed] = await onServer('clients');
    const [assessment, ...doubles] = await onServer('assessments');
    expect(renewed).toMatchObject({ goals: 'edited offline', id: expect.not.stringMatching(client.id) });
    expect([assessment.clientId, doubles]).toEqual([renewed.id, []]);
    expect(await onServer('reports')).toMatchObject([
      { clientId: renewed.id, assessmentIds: [assessment.id] },
    ]);
    expect(tablet.values.size).toBe(0);
  });

  test('a deletion that arrives after a later edit and a new child takes them too', async () => {
    const { phone, tablet, client, edit, onServer, historyOf, converge } = await newPractice(api);
    await phone.app.save('measurements', randomUUID(), measurementBody(client.id));
    await phone.app.remove('clients', client.id);
    expect(phone.values.size).toBe(1);
    await edit(tablet, 'later');
    const { id } = await tablet.app.save('assessments', randomUUID(), bradenBody(client.id));
    await converge([tablet, phone]);
    expect([await onServer('clients'), await onServer('assessments'), await historyOf(id)].flat()).toEqual(
      [],
    );
  });

  test('of two completions the first to arrive stands on both devices', async () => {
    const { phone, tablet, client, converge } = await newPractice(api);
    const id = randomUUID();
    await phone.app.save('assessments', id, bradenBody(client.id, { notes: 'first' }));
    await tablet.app.save('assessments', id, bradenBody(client.id, { notes: 'second' }));
    await converge();
    expect(await tablet.app.read('assessments')).toMatchObject([{ notes: 'first', conflict: true }]);
  });

  test.each(['422', '500'])('a client that gets %s holds up only its own assessment', async (status) => {
    const { phone, client, onServer, converge } = await newPractice(api);
    const bad = await phone.app.save('clients', randomUUID(), clientBody({ dob: '2999-01-01' }));
    await phone.app.save('assessments', randomUUID(), bradenBody(bad.id));
    for (let n = 0; n < 100; n++)
      await phone.app.save('measurements', randomUUID(), measurementBody(client.id));
    phone.network = async (config, deliver) =>
      status === '500' && config.data?.includes('2999-01')
        ? answer(config, 500, '{"code":"server_error","message":"Failed."}')
        : deliver();
    await phone.app.sync();
    expect(await onServer('measurements')).toHaveLength(100);
    await phone.app.sync();
    await phone.app.sync();
    expect(phone.status().attention.map(({ collection }) => collection)).toEqual(['clients', 'assessments']);
    expect(await phone.launch().app.read('clients', { id: bad.id })).toMatchObject([{ held: true }]);

    await phone.app.save('clients', bad.id, clientBody(), bad);
    await phone.app.sync();
    expect(await onServer('assessments')).toHaveLength(1);
    expect(phone.status()).toMatchObject({ waiting: 0, attention: [] });
    await converge();
  });
});

describe('a restored server', () => {
  test('gets back cached writes and deletions, twice over, whatever cursor a device holds', async () => {
    const { user, phone, tablet, client, edit, onServer, converge } = await newPractice(api);
    const doomed = await phone.app.save('clients', randomUUID(), clientBody());
    await converge();
    const restore = await backUp(api, user.id);
    await edit(phone, 'after the backup');
    await phone.app.remove('clients', doomed.id);
    await converge();
    const { id, writeId } = await tablet.app.save('assessments', randomUUID(), bradenBody(client.id));
    await tablet.app.save(
      'reports',
      randomUUID(),
      reportBody(client.id, { assessmentIds: [id], citedWrites: { [id]: writeId } }),
    );
    await tablet.app.sync();

    for (const round of [1, 2]) {
      await restore();
      await afterRestore({ query: api.sql });
      await phone.app.sync();
      expect(phone.signedOut).toBe(true);
      await phone.signIn(user);
      // The new numbering runs past the tablet's old cursor before the tablet comes back.
      for (let n = 0; n < 12; n++)
        await phone.app.save('measurements', randomUUID(), measurementBody(client.id));
      await phone.app.sync();
      await tablet.signIn(user);
      await converge();
      expect(await onServer('clients')).toMatchObject([{ goals: 'after the backup' }]);
      expect(await onServer('assessments')).toMatchObject([{ id, writeId }]);
      expect(await onServer('reports')).toHaveLength(1);
      expect(await onServer('measurements')).toHaveLength(12 * round);
    }
  });
});
