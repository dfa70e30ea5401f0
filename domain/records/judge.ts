import { summariseFieldErrors } from '../schema';
import {
  bodyOf,
  clientIdOf,
  isDraft,
  isLive,
  type Body,
  type Collection,
  type Meta,
  type Ref,
  type Stored,
  type Tombstone,
  type Version,
} from './collections';
import { stampAfter, tombstone, wins } from './merge';
import { rulesOf, type Envelope, type Surroundings } from './rules';

/** A body of `null` is a deletion. */
export type Write = Ref & Envelope & { ownerId: string; writeId: string; body: Body | null };

/** What the store held once the owner's counter was locked. */
export type Held = {
  /** Answers for each of `refsOf(write)`. */
  find(ref: Ref): Version | undefined;
  /** The write is already in the record's history. */
  seen: boolean;
  /** The number that a changed row takes. */
  seq: number;
};

type Refused = {
  outcome: 'refused';
  status: 409 | 410 | 422;
  code: 'parent_missing' | 'deleted' | 'client_deleted' | 'invalid';
  message: string;
  fields?: Record<string, string>;
};

export type Kept = {
  outcome: 'kept';
  current: Stored;
  /** Joins the history, whether it won or lost. */
  version: Stored;
  /** The version, this one or an earlier one, that its author may not know is no longer the record. */
  overruled: string | null;
};

export type Verdict =
  Refused | Kept | { outcome: 'unchanged'; current: Version } | { outcome: 'deleted'; current: Tombstone };

const refuse = (status: Refused['status'], code: Refused['code'], message: string): Refused => ({
  outcome: 'refused',
  status,
  code,
  message,
});

function invalid(fields: Record<string, string>): Refused {
  return { ...refuse(422, 'invalid', summariseFieldErrors(fields)), fields };
}

function parentsOf({ collection, body }: Write): Ref[] {
  if (!body) return [];
  const clientId = clientIdOf(body);
  const others = rulesOf(collection).needs?.(body) ?? [];
  return clientId ? [{ collection: 'clients', id: clientId }, ...others] : others;
}

/** The records that a write is judged against. */
export const refsOf = (write: Write): Ref[] => [write, ...parentsOf(write)];

function parentRefusal(write: Write, { find }: Held): Refused | undefined {
  for (const ref of parentsOf(write)) {
    const parent = find(ref);
    if (!parent || isDraft(parent)) {
      const name = ref.collection === 'assessments' ? 'completed assessment' : ref.collection.slice(0, -1);
      return refuse(409, 'parent_missing', `It is waiting for a ${name} that the server does not have.`);
    }
    if (ref.collection === 'clients' && !isLive(parent))
      return refuse(410, 'client_deleted', 'Its client has been deleted.');
  }
  return undefined;
}

const sameBody = (one: Stored, other: Stored): boolean =>
  JSON.stringify(bodyOf(one)) === JSON.stringify(bodyOf(other));

function merge(version: Stored, stored: Stored | undefined, baseWriteId: Write['baseWriteId']): Kept {
  if (!stored) return { outcome: 'kept', current: version, version, overruled: null };
  const [winner, loser] = wins(version, stored) ? [version, stored] : [stored, version];
  const clash = loser.writeId !== baseWriteId && !sameBody(winner, loser);
  return {
    outcome: 'kept',
    current: { ...winner, seq: version.seq, conflict: stored.conflict || clash },
    version,
    overruled: clash ? loser.writeId : null,
  };
}

/** What a write does. The first rule that matches decides. */
export function judge(write: Write, held: Held, now: Date): Verdict {
  const { collection, id, ownerId, writeId, body } = write;
  const stored = held.find(write);
  if (stored && (held.seen || (!body && !isLive(stored)))) return { outcome: 'unchanged', current: stored };

  // Lowering a future stamp keeps a fast clock from freezing the record.
  const limit = stampAfter(stored, now.getTime());
  const capped = (stamp: string | undefined): string =>
    new Date(stamp ? Math.min(Date.parse(stamp), limit) : limit).toISOString();
  const updatedAt = capped(write.updatedAt);
  const around: Surroundings = {
    id,
    now,
    live<C extends Collection>(of: C, wanted: string | null | undefined) {
      const found = wanted ? held.find({ collection: of, id: wanted }) : undefined;
      return isLive(found) ? (found as Meta as Stored<C>) : undefined;
    },
  };

  if (!body) {
    const settled = rulesOf(collection).settleDeletion?.(around);
    if (settled && 'fields' in settled) return invalid(settled.fields);
    return { outcome: 'deleted', current: tombstone({ id, ownerId, updatedAt, writeId }, held.seq) };
  }
  if (stored && !isLive(stored)) return refuse(410, 'deleted', 'It has been deleted.');
  const refusal = parentRefusal(write, held);
  if (refusal) return refusal;
  const settled = rulesOf(collection).settle(body, around);
  if ('fields' in settled) return invalid(settled.fields);

  const createdAt = stored?.createdAt ?? (write.createdAt ? capped(write.createdAt) : updatedAt);
  const meta = { id, ownerId, createdAt, updatedAt, writeId, seq: held.seq, conflict: false };
  return merge({ ...settled.body, ...meta }, stored, write.baseWriteId);
}
