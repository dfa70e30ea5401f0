import { needsWords } from '../../catalogue/fit';
import { ageOn, formatDay, type Day } from '../../dates';
import { html, type Content, type Html } from '../../documents/html';
import { factTable, typed } from '../../documents/parts';
import { FUNDERS, SEXES } from '../../terms';
import { joinDetails } from '../../text';
import type { Snapshot } from '../snapshot';

type Client = Snapshot['client'];

/** Stands on every page, so that a loose sheet can be traced. */
export const identityLine = ({ displayName, dob }: Client): string =>
  joinDetails(displayName, `born ${formatDay(dob)}`);

export function identityPanel(
  { displayName, identifier, dob, sex, funder, funderRef }: Client,
  day: Day,
): Html {
  const cell = (label: string, value: string, detail: Content): Html =>
    html`<div>
      <p class="small">${label}</p>
      <p class="value">${value}</p>
      <p class="small">${detail}</p>
    </div>`;
  return html`<div class="identity keep">
    ${cell('Client', displayName, identifier && `ID ${identifier}`)}
    ${cell('Date of birth', formatDay(dob), joinDetails(`Aged ${ageOn(dob, day)}`, sex && sex !== 'other' && SEXES[sex]))}
    ${(funder || funderRef) && cell('Funder', funder ? FUNDERS[funder] : 'Not stated', funderRef && `Reference ${funderRef}`)}
  </div>`;
}

export function background({ conditions, disabilityInfo, goals, needsTags }: Client): Content {
  const facts = Object.entries({
    Conditions: conditions.join('; '),
    'Disability and function': disabilityInfo,
    'The client’s goals': goals ?? '',
    'Equipment needs': needsWords(needsTags),
  }).filter(([, text]) => text.trim());
  return (
    facts.length > 0 && [
      html`<h2>Background</h2>`,
      factTable(facts.map(([label, text]) => [label, typed(text)])),
    ]
  );
}
