import type { Answers, Item } from '@domain/assessments/instrument';
import { instrumentOf } from '@domain/assessments/instruments';
import { SCREENING } from '@domain/assessments/instruments/purpose-t-items';
import type { AssessmentFields } from '@domain/assessments/record';
import { STARTER_TEMPLATES } from '@domain/assessments/starters';
import type { SampleTool } from './sample-client';

type Filled = Pick<AssessmentFields, 'type' | 'templateId' | 'answers' | 'status'>;

function nothingApplies(item: Item): [string, string | number][] {
  if (item.kind === 'sites') return item.needs.map((key) => [key, 'normal']);
  const none = 'options' in item && item.options.find(({ clear, points }) => clear || points === 0);
  return none ? [[item.key, none.key]] : [];
}

const byPlace = (items: Item[], digits: string): Answers =>
  Object.fromEntries(
    items.flatMap((item, place) => {
      const option = 'options' in item && item.options[Number(digits[place]) - 1];
      return option ? [[item.key, option.key]] : [];
    }),
  );

/** Expands a visit's shorthand. */
export function filledIn(tool: SampleTool, given: string | Answers): Filled {
  const [templateId, template] = [...STARTER_TEMPLATES].find(([, { area }]) => area === tool) ?? [];
  const type = template ? 'custom' : (tool as Filled['type']);
  const items = instrumentOf({ type, template }).items.filter(({ kind }) => kind !== 'text');
  if (typeof given === 'string')
    return {
      type,
      templateId,
      answers: byPlace(items, given),
      status: given.length < items.length ? 'draft' : 'complete',
    };
  const asked = type === 'purpose_t' && Object.keys(given).length === 0 ? SCREENING : items;
  return {
    type,
    answers: { ...Object.fromEntries(asked.flatMap(nothingApplies)), ...given },
    status: 'complete',
  };
}
