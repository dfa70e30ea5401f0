import { credentials } from '../../accounts/author';
import { assessmentDay, summarise } from '../../assessments/summary';
import { MEASURES } from '../../clients/measures';
import { formatDay } from '../../dates';
import { html, type Content, type Html } from '../../documents/html';
import { markupHtml } from '../../documents/markup';
import type { Paper } from '../../documents/paper';
import { dataTable, letterhead, pill } from '../../documents/parts';
import type { ReportBody } from '../../records/report';
import { joinDetails } from '../../text';
import { printable } from '../justification';
import { reportTitle } from '../naming';
import { resultsOf, type Result } from '../rescore';
import type { FrozenProduct, Snapshot } from '../snapshot';
import { background, identityLine, identityPanel } from './client';
import { fitPill, productBlock, trialSection } from './equipment';
import { changeOf, resultBlock } from './result';
import { REPORT_STYLES } from './styles';

/** What an `img` can load, by each picture's address on the server. */
export type Pictures = Record<string, string | undefined>;

/** A picture that cannot be had is left out, and never costs the report. */
export async function gatherPictures(
  products: Pick<FrozenProduct, 'picture'>[],
  load: (address: string) => Promise<string | undefined>,
): Promise<Pictures> {
  const entries = products
    .flatMap(({ picture }) => picture ?? [])
    .map(async (address) => [address, await load(address).catch(() => undefined)]);
  return Object.fromEntries(await Promise.all(entries));
}

export function resultTable(results: Result[]): Content {
  const rows = results.map((result) => {
    const { name, score, unit, band, tone } = summarise(result.assessment);
    return [
      html`<strong>${name}</strong>`,
      formatDay(assessmentDay(result.assessment)),
      score && html`<b>${score}</b> <span class="small">${unit}</span>`,
      pill(band, tone),
      html`<span class="small">${changeOf(result)?.short ?? 'First on record'}</span>`,
    ];
  });
  return (
    rows.length > 0 &&
    dataTable(
      [
        { title: 'Assessment' },
        { title: 'Date', width: '15%' },
        { title: 'Score', width: '13%' },
        { title: 'Result', width: '26%' },
        { title: 'Change', width: '23%' },
      ],
      rows,
    )
  );
}

function summary(results: Result[], products: FrozenProduct[]): Content {
  const equipment = dataTable(
    [
      { title: 'Equipment' },
      { title: 'Fit to measurements', width: '26%' },
      { title: 'Seat size', width: '23%' },
    ],
    products.map((product) => [
      html`<strong>${product.name}</strong>`,
      fitPill(product),
      product.size ?? '–',
    ]),
  );
  return (
    results.length + products.length > 0 &&
    html`<section class="summary">
      <h2>Summary</h2>
      ${resultTable(results)} ${products.length > 0 && equipment}
    </section>`
  );
}

const measurements = ({ measures }: Snapshot): Content =>
  measures.length > 0 &&
  html`<section class="keep">
    <h2>Measurements</h2>
    <div class="measures">
      ${measures.map(
        ({ measure, value, day }) =>
          html`<div>
            <p class="small">${MEASURES[measure].label}</p>
            <p><b>${value}</b> ${MEASURES[measure].unit}</p>
            <p class="small">${formatDay(day)}</p>
          </div>`,
      )}
    </div>
  </section>`;

const declaration = ({ author }: Snapshot): Html =>
  html`<section class="declaration keep">
    <h2>Declaration</h2>
    <p class="prose">
      I prepared this report from my own assessment of the client. To the best of my knowledge it is accurate,
      and the opinions in it are my own.
    </p>
    <div class="signing">
      <div class="fill">
        <p><span class="small">Signature of</span> <strong>${author.name}</strong></p>
        <p class="small">${credentials(author)}</p>
      </div>
      <div><span class="small">Date</span></div>
    </div>
    <p class="small footnote">This report is supporting evidence. It does not replace a funder’s own form.</p>
  </section>`;

const CATALOGUE_NOTE = html`<p class="small footnote">
  These products come from one supplier’s catalogue. Fit compares its listed figures with the measurements in
  this report, and does not replace a trial.
</p>`;

/** The one template of a report, for the server, the phones and the preview. */
export function reportPaper(
  report: ReportBody & { id: string },
  snapshot: Snapshot,
  pictures: Pictures,
): Paper {
  const { author, client, day, products, wording } = snapshot;
  const isDraft = report.status === 'draft';
  const title = reportTitle(report);
  const results = resultsOf(snapshot);
  const justification = printable(report.justification);
  const opens = (place: number, heading: string): Html | undefined =>
    place === 0 ? html`<h2>${heading}</h2>` : undefined;
  const standing = isDraft
    ? [pill('Draft, not issued', 'caution'), `As at ${formatDay(day)}`]
    : [`Issued ${formatDay(day)}`, `Report ${report.id.slice(0, 8).toUpperCase()}`];
  return {
    title: `${title}: ${client.displayName}`,
    footer: joinDetails(isDraft && 'DRAFT', identityLine(client), 'Confidential'),
    css: REPORT_STYLES,
    body: html`${[
      letterhead(author, standing),
      html`<h1>${title}</h1>`,
      identityPanel(client, day),
      summary(results, products),
      background(client),
      measurements(snapshot),
      results.map((result, place) =>
        resultBlock(result, { dob: client.dob, wording }, opens(place, 'Assessments')),
      ),
      products.map((product, place) =>
        productBlock(product, pictures[product.picture ?? ''], opens(place, 'Equipment')),
      ),
      products.length > 0 && CATALOGUE_NOTE,
      trialSection(snapshot.trials),
      justification && [
        html`<h2>Clinical justification</h2>`,
        html`<div class="prose">${markupHtml(justification)}</div>`,
      ],
      declaration(snapshot),
    ]}`,
  };
}
