import { randomUUID } from 'node:crypto';
import { array, constantFrom, nat, record, sample } from 'fast-check';
import { expect, test } from 'vitest';
import { startApi } from '../support/api';
import { bradenBody, clientBody, draftBody, measurementBody } from '../support/bodies';
import { backUp, lost, newDevice } from '../support/device';
import { newPractice } from '../support/practice';

// SCHEDULES=5000 runs more of them. FIRST_SEED=n SCHEDULES=1 repeats the steps of one.
const COUNT = Number(process.env.SCHEDULES ?? 30);
const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const DAY = 86_400_000;

const api = await startApi();

const pick = (list, n) => list[n % list.length];
const json = { 'content-type': 'application/json' };
const NETWORK_FAULTS = [
  lost,
  (_config, deliver) => deliver().then(lost),
  (_config, deliver) => deliver().then(deliver),
  async (config) => ({ config, status: 200, data: 'Sign in', headers: { 'content-type': 'text/html' } }),
  async (config) => ({
    config,
    status: 500,
    data: '{"code":"server_error","message":"Failed."}',
    headers: json,
  }),
];

/** What a step can do. Each is given the device, two random numbers, and the state of the run. */
const MOVES = {
  addClient: ({ save }) => save('clients', { id: randomUUID() }, clientBody()),
  editClient: async ({ save, one, b }) =>
    save('clients', await one('clients'), clientBody({ goals: `${b}` })),
  editAgain: (step) => MOVES.editClient(step),
  spoilClient: async ({ save, one }) =>
    save('clients', await one('clients'), clientBody({ dob: '2999-01-01' })),
  async addChild({ save, one, b }) {
    const [collection, body] = pick(
      [
        ['measurements', measurementBody],
        ['assessments', draftBody],
        ['assessments', draftBody],
      ],
      b,
    );
    const client = await one('clients');
    await save(collection, client && { id: randomUUID() }, body(client?.id));
  },
  addAnother: (step) => MOVES.addChild(step),
  async answer({ save, one, b }) {
    const draft = await one('assessments');
    if (draft?.status === 'draft')
      await save('assessments', draft, (b % 2 ? draftBody : bradenBody)(draft.clientId, { notes: `${b}` }));
  },
  answerAgain: (step) => MOVES.answer(step),
  async remove({ device, one, b, run }) {
    const collection = pick(['clients', 'assessments', 'measurements'], b);
    const doomed = await one(collection);
    if (doomed) await device.app.remove(collection, doomed.id).then(() => run.deleted.add(doomed.id));
  },
  sync: ({ device }) => device.app.sync(),
  syncAll: ({ run }) => Promise.all(run.devices.map((device) => device.app.sync())),
  saveWhileSyncing: (step) =>
    Promise.allSettled([step.device.app.sync(), MOVES.answer(step), MOVES.editClient(step)]),
  async syncBadly({ device, a, b }) {
    let calls = a % 4;
    device.network = (config, deliver) =>
      calls-- === 0 ? pick(NETWORK_FAULTS, b)(config, deliver) : deliver();
    await device.app.sync();
    device.heal();
  },
  dieSoon: ({ device, b }) => (device.stepsLeft = b % 16),
  changeClock: ({ device, b }) => (device.skewMs = pick([0, 365 * DAY, -365 * DAY, 3_600_000], b)),
  async backUpOrRestore({ run, b }) {
    if (b % 3 > 0) return;
    // pg_dump reads one snapshot and a restore stops the servers, so no request may overlap these statements.
    await Promise.all(run.devices.flatMap((device) => [...device.pendingRequests]));
    if (!run.restore) return void (run.restore = await backUp(api, run.user.id));
    await run.restore();
    await api.sql('UPDATE record_counters SET epoch = gen_random_uuid() WHERE owner_id = $1', [run.user.id]);
    // What no device holds is lost with the server's history. Everything else must come back.
    const held = (await Promise.all(run.devices.map(writesOn))).flat();
    run.saved = run.saved.filter(({ writeId }) => held.includes(writeId));
  },
};

async function writesOn(device) {
  const { cache, outbox, opened } = device.launch().app.device;
  const collections = ['clients', 'measurements', 'assessments'];
  await Promise.all([opened(), ...collections.map((collection) => cache.load(collection))]);
  const versions = [
    ...collections.flatMap((collection) => cache.list(collection)),
    ...outbox.entries.map(({ version }) => version),
  ];
  return versions.map(({ writeId }) => writeId);
}

async function play(run, { move, on, a, b }) {
  const device = run.devices[on];
  // In order of making, so that a seed picks the same records whatever their random ids.
  const one = async (collection) =>
    pick(
      (await device.app.read(collection)).sort((x, y) => run.ids.indexOf(x.id) - run.ids.indexOf(y.id)),
      a,
    );
  async function save(collection, edited, body) {
    if (!edited) return;
    const saved = await device.app.save(collection, edited.id, body, edited.writeId && edited);
    // An edit may take the place of the unsent draft or the refused write that it was made from.
    const replaceable =
      edited.waiting && (edited.status === 'draft' || edited.held || edited.dob === '2999-01-01');
    run.saved = [...run.saved.filter(({ writeId }) => !(replaceable && writeId === edited.writeId)), saved];
    run.ids.push(saved.id);
  }
  try {
    await MOVES[move]({ run, device, a, b, one, save });
  } catch (error) {
    if (device.stepsLeft >= 0) throw error;
  }
  for (const each of run.devices) if (each.stepsLeft < 0) each.launch();
}

/** Worked out from the history alone, without the product's merge rule. */
const rightWinner = (history) =>
  history.find(({ status }) => status === 'complete') ??
  history.reduce((best, next) =>
    next.updatedAt + next.writeId > best.updatedAt + best.writeId ? next : best,
  );

const step = record({ move: constantFrom(...Object.keys(MOVES)), on: nat(2), a: nat(999), b: nat(999) });
const schedule = array(step, { minLength: 40, maxLength: 40 });

test.concurrent.each(Array.from({ length: COUNT }, (_none, n) => FIRST_SEED + n))(
  'three devices keep every invariant under the faults of seed %i',
  async (seed) => {
    const { user, phone, tablet, client, onServer, historyOf, converge } = await newPractice(api);
    const devices = [phone, tablet, await newDevice(api).signIn(user)];
    const run = { user, devices, saved: [], deleted: new Set(), ids: [client.id] };
    for (const next of sample(schedule, { seed, numRuns: 1, unbiased: true })[0]) await play(run, next);

    for (const device of devices) device.launch();
    for (const device of [...devices, ...devices, ...devices]) expect(await device.app.sync()).toBe(true);
    expect(devices.map((device) => device.status().waiting)).toEqual([0, 0, 0]);
    const held = devices.flatMap((device) => device.status().attention.map(({ version }) => version.writeId));

    for (const { id, clientId, writeId } of run.saved) {
      if (run.deleted.has(id) || run.deleted.has(clientId) || held.includes(writeId)) continue;
      expect(
        (await historyOf(id)).filter((version) => version.writeId === writeId),
        'a saved write',
      ).toHaveLength(1);
    }
    const clientIds = (await onServer('clients')).map(({ id }) => id);
    for (const live of (await Promise.all(['clients', 'measurements', 'assessments'].map(onServer))).flat()) {
      expect(run.deleted.has(live.id), 'a deleted record is back').toBe(false);
      expect(clientIds, 'an orphan').toContain(live.clientId ?? live.id);
      expect(live.writeId, 'the winner').toBe(rightWinner(await historyOf(live.id)).writeId);
    }
    for (const device of devices) await device.app.discard(device.status().attention.map(({ key }) => key));
    await converge(devices);
  },
  600_000,
);
