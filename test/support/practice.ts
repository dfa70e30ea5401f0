import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { COLLECTIONS } from '@domain/records/collections';
import { clientBody } from './bodies';
import { newDevice } from './device';

const byId = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

/** A clinician with one client, and a phone and a tablet that have both synced. */
export async function newPractice(api) {
  const { user } = await api.account();
  const [phone, tablet] = [await newDevice(api).signIn(user), await newDevice(api).signIn(user)];
  const client = await phone.app.save('clients', randomUUID(), clientBody());
  await phone.app.sync();
  await tablet.app.sync();

  const docs = async (text, value) => (await api.sql(text, [user.id, value])).map(({ doc }) => doc);
  const onServer = (collection) =>
    docs(
      'SELECT doc FROM records WHERE owner_id = $1 AND collection = $2 AND NOT deleted ORDER BY seq',
      collection,
    );
  return {
    user,
    phone,
    tablet,
    client,
    onServer,
    historyOf: (id) =>
      docs('SELECT doc FROM record_versions WHERE owner_id = $1 AND id = $2 ORDER BY seq', id),
    edit: (device, goals, fields = {}) =>
      device.app.save('clients', client.id, clientBody({ goals, ...fields })),
    /** Syncs until all is quiet, and checks that each device then shows exactly the server's records. */
    async converge(devices = [phone, tablet]) {
      for (const device of [...devices, ...devices]) expect(await device.app.sync()).toBe(true);
      for (const collection of COLLECTIONS) {
        const records = (await onServer(collection)).map((doc) => ({ ...doc, waiting: false, held: false }));
        for (const device of devices) expect(byId(await device.app.read(collection))).toEqual(byId(records));
      }
    },
  };
}

/** A promise that a test settles by calling `open`. */
export function gate() {
  let open;
  return Object.assign(new Promise((resolve) => (open = resolve)), { open });
}
