import { historyOf, latestOfEach } from '../../assessments/history';
import type { Assessment } from '../../assessments/record';
import { assessmentDay, summarise } from '../../assessments/summary';
import { MEASURES } from '../../clients/measures';
import { formatDay } from '../../dates';
import { html, type Content, type Html } from '../../documents/html';
import { markupHtml } from '../../documents/markup';
import type { Paper } from '../../documents/paper';
import { dataTable, letterhead, pill, typed } from '../../documents/parts';
import type { ReportBody } from '../../records/report';
import { keysOf } from '../../terms';
import { joinDetails } from '../../text';
import { dayAssessed, freezeTrials, type CaseFile } from '../freeze';
import { printable } from '../justification';
import { reportTitle } from '../naming';
import { resultsOf, type Result } from '../rescore';
import { background, identityLine, identityPanel } from './client';
import { trialSection } from './equipment';
import { resultTable } from './report';
import { resultBlock } from './result';
import { REPORT_STYLES } from './styles';

function measurementHistory({ measurements, localDay }: CaseFile): Content {
  const measures = keysOf(MEASURES);
  const rows = [...measurements]
    .sort((a, b) => Date.parse(b.takenAt) - Date.parse(a.takenAt))
    .map((taken) => [
      formatDay(localDay(taken.takenAt)),
      ...measures.map((key) => (taken[key] == null ? '–' : `${taken[key]} ${MEASURES[key].unit}`)),
      typed(taken.notes ?? ''),
    ]);
  const columns = ['Date', ...measures.map((key) => MEASURES[key].label)].map((title) => ({
    title,
    width: '14%' as const,
  }));
  return rows.length > 0 && [html`<h2>Measurements</h2>`, dataTable([...columns, { title: 'Notes' }], rows)];
}

function reportBlock(report: ReportBody, place: number): Html {
  const { snapshot } = report;
  const cited = snapshot && [
    ...resultsOf(snapshot).map(
      ({ assessment }) => `${summarise(assessment).headline} (${formatDay(assessmentDay(assessment))})`,
    ),
    ...snapshot.products.map(({ name }) => name),
  ];
  return html`<article>
    <div class="keep opening">
      ${place === 0 && html`<h2>Reports</h2>`}
      <div class="overview">
        <div class="masthead">
          <h3 class="fill">${reportTitle(report)}</h3>
          ${snapshot ? pill(`Issued ${formatDay(snapshot.day)}`, 'brand') : pill('Draft', 'neutral')}
        </div>
        <p class="small">${cited && joinDetails(...cited)}</p>
      </div>
    </div>
    <div class="prose">${markupHtml(printable(report.justification))}</div>
  </article>`;
}

/** Everything held about one client, drafts included, newest first. */
export function recordPaper(file: CaseFile, reports: (ReportBody & { updatedAt: string })[]): Paper {
  const { author, client, today, wording } = file;
  const assessments = file.assessments
    .map((one): Assessment => ({ ...one, assessedOn: dayAssessed(one, file) }))
    .sort((a, b) => assessmentDay(b).localeCompare(assessmentDay(a)));
  const latest = latestOfEach(assessments);
  // Only the newest of a series carries its chart.
  const resultOf = (assessment: Assessment): Result => ({
    assessment,
    earlier: latest.includes(assessment) ? historyOf(assessment, assessments).slice(0, -1) : [],
  });
  return {
    title: `Client record: ${client.displayName}`,
    footer: joinDetails(identityLine(client), 'Confidential'),
    css: REPORT_STYLES,
    body: html`${[
      letterhead(author, [
        `Exported ${formatDay(today)}`,
        joinDetails('Consent recorded', client.archived && 'Archived'),
      ]),
      html`<h1>Client record</h1>`,
      identityPanel(client, today),
      latest.length > 0 &&
        html`<section class="summary">
          <h2>Latest results</h2>
          ${resultTable(latest.map(resultOf))}
        </section>`,
      background(client),
      measurementHistory(file),
      assessments.map((one, place) =>
        resultBlock(
          resultOf(one),
          { dob: client.dob, wording },
          place === 0 ? html`<h2>Assessments</h2>` : undefined,
        ),
      ),
      trialSection(freezeTrials(file.trials)),
      [...reports].sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt)).map(reportBlock),
    ]}`,
  };
}
