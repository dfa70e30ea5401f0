import { CATEGORIES } from '../../catalogue/categories';
import { VERDICT_TONES, VERDICTS } from '../../catalogue/fit';
import { formatDay } from '../../dates';
import { html, type Content, type Html } from '../../documents/html';
import { dataTable, factTable, pill } from '../../documents/parts';
import { joinDetails } from '../../text';
import { trialStanding } from '../../trials/terms';
import type { FrozenProduct, FrozenTrial } from '../snapshot';
import { verdictMark } from './figures';

export const fitPill = ({ verdict }: FrozenProduct): Html => pill(VERDICTS[verdict], VERDICT_TONES[verdict]);

export function productBlock(product: FrozenProduct, picture: string | undefined, heading?: Html): Html {
  const { name, category, sku, size, summary, findings, specifications } = product;
  const half = Math.ceil(specifications.length / 2);
  const columns = [specifications.slice(0, half), specifications.slice(half)];
  return html`<article class="product keep">
    <div class="keep opening">
      ${heading}
      <div class="overview halves">
        ${picture && html`<img src="${picture}" alt="${name}" />`}
        <div class="fill">
          <div class="masthead">
            <h3 class="fill">${name}</h3>
            ${fitPill(product)}
          </div>
          <p class="small">${joinDetails(CATEGORIES[category], sku, size)}</p>
          <p class="about">${summary}</p>
          <ul class="findings">
            ${findings.map(({ verdict, text }) => html`<li>${verdictMark(verdict)}${text}</li>`)}
          </ul>
        </div>
      </div>
    </div>
    <div class="halves specifications">
      ${columns.map((rows) => html`<div class="fill">${factTable(rows)}</div>`)}
    </div>
  </article>`;
}

/** A funder has no use for whether a dealer has acknowledged a request, only for how the trial went. */
export const trialOutcome: typeof trialStanding = (trial) =>
  trial.outcome ? trialStanding(trial) : { label: 'Outcome awaited', tone: 'neutral' };

export function trialSection(trials: FrozenTrial[]): Content {
  const rows = trials.map((trial) => {
    const { label, tone } = trialOutcome(trial);
    return [
      html`<strong>${trial.equipment}</strong>`,
      trial.dealerName,
      trial.day ? formatDay(trial.day) : 'Not set',
      pill(label, tone),
    ];
  });
  const table = dataTable(
    [
      { title: 'Equipment', width: '38%' },
      { title: 'Dealer' },
      { title: 'Date', width: '15%' },
      { title: 'Outcome', width: '19%' },
    ],
    rows,
  );
  return rows.length > 0 && [html`<h2>Equipment trials</h2>`, table];
}
