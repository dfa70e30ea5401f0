import type { Tone } from '../../brand';
import { SHORT_BAND_NAMES } from '../starters';
import type { Template, TemplateItem } from '../template';
import { isScored, rangeOf } from '../answers';
import { byTotal, NOT_BANDED } from '../bands';
import type { Band, Instrument, Item } from '../instrument';

export const AREAS = { seating: 'Seating', mobility: 'Mobility', pressure: 'Pressure care' };

export const LARGEST_NUMBER = 100_000;

const TONES: Tone[] = ['good', 'mild', 'caution', 'high', 'severe'];

/** A template's options have no keys, so an answer is stored as its points. */
export function customItem({ key, label, kind, options, min, max, unit, scored }: TemplateItem): Item {
  if (kind === 'text') return { key, label, kind };
  if (kind === 'choice')
    return {
      key,
      label,
      kind: 'one',
      options: (options ?? []).map((option) => ({ ...option, key: option.points })),
    };
  return {
    key,
    label,
    kind,
    min: min ?? 0,
    max: max ?? LARGEST_NUMBER,
    unit: unit ?? undefined,
    whole: scored,
    scored,
  };
}

function customBands({ bands, higherIsBetter }: Template): Band[] {
  const last = bands.length - 1;
  return [...bands]
    .sort((a, b) => a.min - b.min)
    .map((band, place) => {
      const severity = (higherIsBetter ? last - place : place) / last;
      return {
        ...band,
        key: band.label,
        short: SHORT_BAND_NAMES.get(band.label),
        tone: TONES[Math.round(severity * (TONES.length - 1))] ?? 'brand',
      };
    });
}

export function customInstrument(template: Template): Instrument {
  const items = template.items.map(customItem);
  const bands = customBands(template);
  const range = rangeOf(items);
  const scoring: Partial<Instrument> = {
    bands,
    unit: `of ${range.max}`,
    scale: { ...range, step: 1 },
    better: template.higherIsBetter ? 'higher' : 'lower',
    reading: template.higherIsBetter ? 'A higher score is better.' : 'A higher score means more concern.',
    score: byTotal(bands),
  };
  return {
    type: 'custom',
    version: 'custom_1',
    // The caveat says the same wherever there is room for it.
    name: template.title.replace(/ \(unvalidated\)$/, ''),
    title: template.title,
    purpose: AREAS[template.area],
    items,
    bands: [],
    unit: '',
    caveat: 'Screening checklist, not a validated instrument',
    source: 'A custom template, as it stood when this assessment was made.',
    limits: ['It does not predict risk or establish eligibility for funding.'],
    score: () => ({ score: null, band: NOT_BANDED }),
    ...(items.some(isScored) && scoring),
  };
}
