import type { Instrument, StandardTool } from '../instrument';
import type { AssessmentFields } from '../record';
import { reworded, type Wording } from '../wording';
import { bmi } from './bmi';
import { braden } from './braden';
import { customInstrument } from './custom';
import { fim } from './fim';
import { purposeT } from './purpose-t';
import { waterlow } from './waterlow';

export const INSTRUMENTS: Record<StandardTool, Instrument> = {
  bmi,
  fim,
  waterlow,
  braden,
  purpose_t: purposeT,
};

/** The instrument that an assessment was answered under, in the operator's licensed words if there are any. */
export function instrumentOf(
  { type, template }: Pick<AssessmentFields, 'type' | 'template'>,
  wording?: Wording,
): Instrument {
  if (type === 'custom') {
    if (!template) throw new Error('A custom assessment always holds a copy of its template');
    return customInstrument(template);
  }
  const words = wording?.[type];
  return words ? reworded(INSTRUMENTS[type], words) : INSTRUMENTS[type];
}
