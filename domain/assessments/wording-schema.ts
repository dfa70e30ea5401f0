import * as z from 'zod';
import { line, oneOf } from '../schema';
import type { StandardTool } from './instrument';
import { INSTRUMENTS } from './instruments';
import type { InstrumentWording } from './wording';

const key = z.string().max(60);

export const standardTool = oneOf(INSTRUMENTS);

export const optionWords = z.strictObject({ label: line(200).optional(), detail: line(1000).optional() });
export const itemWords = z.strictObject({ label: line(120).optional(), prompt: line(1000).optional() });

export const instrumentWordingSchema = z.strictObject({
  notice: line(500).optional(),
  items: z.record(key, itemWords.extend({ options: z.record(key, optionWords).optional() })),
}) satisfies z.ZodType<InstrumentWording>;

export const wordingSchema = z.partialRecord(standardTool, instrumentWordingSchema);

/** The paths of any items and options that the instrument does not have. */
export const unknownWordingKeys = (tool: StandardTool, { items }: InstrumentWording): string[] =>
  Object.entries(items).flatMap(([itemKey, { options = {} }]) => {
    const item = INSTRUMENTS[tool].items.find((known) => known.key === itemKey);
    if (!item) return [`items.${itemKey}`];
    const known = 'options' in item ? item.options.map((option) => String(option.key)) : [];
    return Object.keys(options).flatMap((option) =>
      known.includes(option) ? [] : [`items.${itemKey}.options.${option}`],
    );
  });
