import * as z from 'zod';
import { line, oneOf } from '../schema';
import { TOOLS } from './instrument';

// Licensed text that the operator loads. The shape has room for words alone, so it can never change a key or a point.

const key = z.string().max(60);

export const standardTool = oneOf(TOOLS).exclude(['custom']);

export const optionWords = z.strictObject({ label: line(200).optional(), detail: line(1000).optional() });
export const itemWords = z.strictObject({ label: line(120).optional(), prompt: line(1000).optional() });

/** Whatever is absent or blank keeps Plumbline's own words. */
export const instrumentWordingSchema = z.strictObject({
  /** The licence statement, shown after the instrument's source. */
  notice: line(500).optional(),
  items: z.record(key, itemWords.extend({ options: z.record(key, optionWords).optional() })),
});
export type InstrumentWording = z.infer<typeof instrumentWordingSchema>;

export const wordingSchema = z.partialRecord(standardTool, instrumentWordingSchema);
export type Wording = z.infer<typeof wordingSchema>;
