import type { Instrument, Item, StandardTool } from './instrument';

// Licensed text that the operator loads. The shape has room for words alone, so it can never change a key or a point.

export type ItemWording = {
  label?: string;
  prompt?: string;
  options?: Record<string, { label?: string; detail?: string }>;
};

/** Whatever is absent or blank keeps Plumbline's own words. */
export type InstrumentWording = {
  /** The licence statement, shown after the instrument's source. */
  notice?: string;
  items: Record<string, ItemWording>;
};

export type Wording = Partial<Record<StandardTool, InstrumentWording>>;

function rewordedItem(item: Item, words: ItemWording | undefined): Item {
  if (!words) return item;
  const named = { ...item, label: words.label || item.label, prompt: words.prompt || item.prompt };
  if (!('options' in named)) return named;
  const options = named.options.map((option) => {
    const own = words.options?.[option.key];
    return { ...option, label: own?.label || option.label, detail: own?.detail || option.detail };
  });
  return { ...named, options };
}

export const reworded = (instrument: Instrument, { notice, items }: InstrumentWording): Instrument => ({
  ...instrument,
  source: [instrument.source, notice].filter(Boolean).join(' '),
  items: instrument.items.map((item) => rewordedItem(item, items[item.key])),
});
