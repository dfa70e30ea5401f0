import { jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { StandardTool } from '@domain/assessments/instrument';
import type { InstrumentWording } from '@domain/assessments/wording';

export const instrumentWording = pgTable('instrument_wording', {
  tool: text().$type<StandardTool>().primaryKey(),
  words: jsonb().$type<InstrumentWording>().notNull(),
});
