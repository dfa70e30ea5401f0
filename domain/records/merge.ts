import { isFinal, isLive, type Meta, type Tombstone, type Version } from './collections';

const timeOf = (version: Pick<Meta, 'updatedAt'> | undefined): number =>
  version ? Date.parse(version.updatedAt) : -Infinity;

/** The one rule, on the server and on devices, for which of two versions is the record. */
export function wins(incoming: Version, current: Version | undefined): boolean {
  if (!current) return true;
  if (!isLive(current)) return false;
  if (!isLive(incoming)) return true;
  if (isFinal(current)) return false;
  if (isFinal(incoming)) return true;
  const lead = timeOf(incoming) - timeOf(current);
  return lead === 0 ? incoming.writeId > current.writeId : lead > 0;
}

/** The earliest stamp that is not in the past and beats the edited version, however slow the clock. */
export const stampAfter = (edited: Version | undefined, now: number): number =>
  Math.max(now, timeOf(edited) + 1);

/** It says that a record was deleted and when, and nothing about what it held. */
export const tombstone = (
  { id, ownerId, updatedAt, writeId }: Pick<Meta, 'id' | 'ownerId' | 'updatedAt' | 'writeId'>,
  seq: number,
): Tombstone => ({
  id,
  ownerId,
  createdAt: updatedAt,
  updatedAt,
  writeId,
  seq,
  conflict: false,
  deleted: true,
});
