import { clientIdOf, isDraft, isFinal, isLive, pathOf, type Stored } from '@domain/records/collections';
import type { ApiError } from '../api-error';
import type { Device } from './device';
import { needsAttention, type Entry, type Problem, type Queued } from './outbox';
import { overlay } from './reading';
import { isRefusal, mayPass, pushWrite } from './remote';

export async function problemOf(device: Device, queued: Queued, refusal: ApiError): Promise<Problem> {
  const { code, message, fields } = refusal;
  const problem = { code, message, fields, held: !mayPass(refusal), skips: (queued.problem?.skips ?? 0) + 1 };
  const id = clientIdOf(queued.version);
  if (!id || refusal.status !== 410) return problem;
  await device.cache.load('clients', { id });
  const client = overlay(device, 'clients', { id })[0]?.version;
  return { ...problem, client: isLive(client) ? (client as Stored<'clients'>) : undefined };
}

/** The entry, unless it has been replaced. From here on, autosave leaves it alone. */
function claim({ outbox }: Device, listed: Entry): Promise<Entry | undefined> {
  return outbox.locked(async () => {
    const entry = await outbox.reread(listed);
    // Full storage must not stop the sending that would empty it. Unmarked, the worst is a needless conflict.
    if (entry && isDraft(entry.version) && !entry.tried)
      await outbox.put({ ...entry, tried: true }).catch(() => undefined);
    return entry;
  });
}

/** Records a refusal, and says whether later writes of the record must wait behind this one. */
function setAside(device: Device, sent: Entry, refusal: ApiError): Promise<boolean> {
  const { outbox } = device;
  return device.changeOutbox(async () => {
    await outbox.refresh();
    const stored = await outbox.reread(sent);
    if (!stored) return false;
    const entry = { ...stored, problem: await problemOf(device, stored, refusal) };
    const edit = outbox.entries.find(({ baseWriteId }) => baseWriteId === entry.version.writeId);
    if (edit && needsAttention(entry) && !(isFinal(entry.version) && isDraft(edit.version))) {
      // The user has already edited this version, and the edit carries the whole record.
      await outbox.put({ ...edit, baseWriteId: entry.baseWriteId });
      await outbox.remove(entry.key);
      return false;
    }
    await outbox.put(entry);
    return !entry.problem.held;
  });
}

type Pass = 'done' | 'again' | 'restored';

async function sendOnce(device: Device, epoch: string): Promise<Pass> {
  const { outbox } = device;
  const blocked = new Set<string>();
  let awaitsParent = false;
  let pass: Pass = 'done';
  for (const listed of outbox.entries) {
    const path = pathOf({ collection: listed.collection, id: listed.version.id });
    const entry = listed.problem?.held || blocked.has(path) ? undefined : await claim(device, listed);
    if (!entry) continue;
    try {
      const answer = await pushWrite(device, entry);
      if (answer.epoch !== epoch) return 'restored';
      await device.receive([answer.data], epoch);
      await device.changeOutbox(() => outbox.remove(entry.key));
      if (awaitsParent) pass = 'again';
    } catch (error) {
      if (!isRefusal(error)) throw error;
      if (await setAside(device, entry, error).catch(() => true)) blocked.add(path);
      awaitsParent ||= error.code === 'parent_missing';
    }
  }
  return pass;
}

/** Sends the outbox, oldest first. It stops early if the server turns out to have been restored. */
export async function sendOutbox(device: Device, epoch: string): Promise<void> {
  // A corrected client is queued behind the assessment that waits for it.
  while ((await sendOnce(device, epoch)) === 'again');
}
