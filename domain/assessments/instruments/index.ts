import type { AssessmentFields } from '../record';
import type { Instrument, Item, StandardTool } from '../instrument';
import type { InstrumentWording, Wording } from '../wording';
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

function reworded(item: Item, words: InstrumentWording['items'][string] | undefined): Item {
  if (!words) return item;
  const named = { ...item, label: words.label || item.label, prompt: words.prompt || item.prompt };
  if (!('options' in named)) return named;
  const options = named.options.map((option) => {
    const own = words.options?.[option.key];
    return { ...option, label: own?.label || option.label, detail: own?.detail || option.detail };
  });
  return { ...named, options };
}

/** The instrument that an assessment was answered under, in the operator's licensed words if there are any. */
export function instrumentOf(
  { type, template }: Pick<AssessmentFields, 'type' | 'template'>,
  wording?: Wording,
): Instrument {
  if (type === 'custom') {
    if (!template) throw new Error('A custom assessment always holds a copy of its template');
    return customInstrument(template);
  }
  const instrument = INSTRUMENTS[type];
  const words = wording?.[type];
  if (!words) return instrument;
  return {
    ...instrument,
    source: [instrument.source, words.notice].filter(Boolean).join(' '),
    items: instrument.items.map((item) => reworded(item, words.items[item.key])),
  };
}
