import type { StandardTool } from '@domain/assessments/instrument';
import type { InstrumentWording, Wording } from '@domain/assessments/wording';
import type { Queryable } from '@server/db/database';
import { instrumentWording } from './wording.tables';

export async function readWording(db: Queryable): Promise<Wording> {
  const rows = await db.select().from(instrumentWording);
  return Object.fromEntries(rows.map(({ tool, words }) => [tool, words]));
}

export async function saveWording(
  db: Queryable,
  tool: StandardTool,
  words: InstrumentWording,
): Promise<void> {
  await db
    .insert(instrumentWording)
    .values({ tool, words })
    .onConflictDoUpdate({ target: instrumentWording.tool, set: { words } });
}
