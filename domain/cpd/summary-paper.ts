import type { Author } from '../accounts/author';
import { colors } from '../brand';
import { formatDay, type Day } from '../dates';
import { html, type Content, type Html } from '../documents/html';
import type { Paper } from '../documents/paper';
import { dataTable, letterhead, typed } from '../documents/parts';
import { roundTo } from '../numbers';
import type { CpdBody } from '../records/cpd';
import { joinDetails } from '../text';
import { certificateNumber, entryTitle, entryType, hoursInWords } from './entries';
import { hasReflection, type Standing } from './standing';
import { yearDates, yearName } from './year';

const TALLEST_BAR = 46;

const CSS = `
.figures { display: flex; gap: 8pt; margin-top: 16pt }
.figures div { flex: 1; padding: 10pt 12pt; border-radius: 9pt; background: ${colors.tealMist} }
.figures strong { display: block; font-size: 19pt; line-height: 1.25; font-weight: 800; color: ${colors.tealDeep} }
.months { display: flex; align-items: flex-end; margin-top: 14pt; text-align: center }
.months div { flex: 1 }
.months i { display: block; width: 18pt; margin: 1pt auto 0; border-radius: 3pt 3pt 0 0; background: ${colors.teal} }
.months p { padding-top: 3pt; border-top: .5pt solid ${colors.edge} }
.reflection h3 { margin-bottom: 1pt }
.reflection .small { margin-bottom: 3pt; break-after: avoid }
.signing { display: flex; gap: 24pt; margin-top: 34pt }
.signing p { flex: 1; padding-top: 3pt; border-top: .5pt solid ${colors.ink} }
.signing p:first-child { flex: 2 }`;

function againstTarget(hours: number, target: number | undefined): string {
  if (target === undefined) return 'No target set';
  return hours >= target ? `Target of ${target} met` : `${roundTo(target - hours, 2)} short of ${target}`;
}

function figures({ hours, interactiveHours, threeYearHours, rules, entries }: Standing): Html {
  const figure = (label: string, value: number, note: string): Html =>
    html`<div>
      <span class="small">${label}</span> <strong>${value}</strong> <span class="small">${note}</span>
    </div>`;
  return html`<div class="figures keep">
    ${figure('Total hours', hours, againstTarget(hours, rules.targetHours))}
    ${figure('Interactive hours', interactiveHours, rules.interactiveHours ? againstTarget(interactiveHours, rules.interactiveHours) : 'Included in the total')}
    ${rules.threeYearHours && figure('Hours over three years', threeYearHours, againstTarget(threeYearHours, rules.threeYearHours))}
    ${figure('Activities', entries.length, `${entries.filter(hasReflection).length} with a reflection`)}
  </div>`;
}

function monthBars({ months }: Standing): Html {
  const most = Math.max(...months.map(({ hours }) => hours));
  const bar = (hours: number): Content =>
    hours > 0 &&
    html`<strong>${hours}</strong><i style="height:${roundTo((TALLEST_BAR * hours) / most, 1)}pt"></i>`;
  return html`<div class="months keep">
    ${months.map(
      ({ name, hours }) =>
        html`<div>
          ${bar(hours)}
          <p class="small">${name.slice(0, 3)}</p>
        </div>`,
    )}
  </div>`;
}

const activities = ({ entries, hours, interactiveHours }: Standing): Html =>
  dataTable(
    [
      { title: 'No.', width: '6%' },
      { title: 'Date', width: '15%' },
      { title: 'Activity, type and provider' },
      { title: 'Interactive', width: '13%', numeric: true },
      { title: 'Hours', width: '9%', numeric: true },
    ],
    entries.map((entry, place) => [
      place + 1,
      formatDay(entry.date),
      html`<strong>${entryTitle(entry)}</strong>
        <p class="small">${joinDetails(entryType(entry), entry.provider)}</p>`,
      entry.interactive ? entry.hours.toFixed(2) : '–',
      entry.hours.toFixed(2),
    ]),
    ['', '', 'Total', interactiveHours.toFixed(2), hours.toFixed(2)],
  );

const reflection = (entry: CpdBody, place: number): Html =>
  html`<section class="reflection">
    <h3>${place + 1}. ${entryTitle(entry)}</h3>
    <p class="small">${joinDetails(formatDay(entry.date), hoursInWords(entry.hours))}</p>
    ${entry.goal && html`<p><strong>Learning goal:</strong> ${entry.goal}</p>`}
    <p>${hasReflection(entry) ? typed(entry.reflection ?? '') : html`<em>No reflection recorded.</em>`}</p>
  </section>`;

const evidenceIndex = (entries: CpdBody[]): Html =>
  dataTable(
    [
      { title: 'No.', width: '6%' },
      { title: 'Activity' },
      { title: 'Hours recorded by', width: '18%' },
      { title: 'Evidence', width: '36%' },
    ],
    entries.map((entry, place) => [
      place + 1,
      entryTitle(entry),
      entry.source === 'manual' ? 'Practitioner' : 'Plumbline',
      entry.certificateId
        ? `Certificate ${certificateNumber(entry.certificateId)}`
        : entry.evidence || 'None noted',
    ]),
  );

const DECLARATION = html`<section class="keep">
  <h2>Declaration</h2>
  <p>This is a true record of the continuing professional development that I completed in this period.</p>
  <div class="signing small">
    <p>Signature</p>
    <p>Date</p>
  </div>
</section>`;

export function summaryPaper(author: Author, standing: Standing, today: Day): Paper {
  const { year, entries } = standing;
  const title = `CPD summary ${yearName(year)}`;
  const record = html`${monthBars(standing)}
    <h2>Activities</h2>
    ${activities(standing)}
    <h2>Goals and reflections</h2>
    ${entries.map(reflection)}
    <h2>Evidence index</h2>
    ${evidenceIndex(entries)} ${DECLARATION}`;
  return {
    title,
    footer: joinDetails(author.name, author.registrationNo, title),
    css: CSS,
    body: html`${letterhead(author, ['Continuing professional development', `Prepared ${formatDay(today)}`])}
      <h1>${title}</h1>
      <p class="lede">Registration year <strong>${yearDates(year)}</strong></p>
      ${figures(standing)}
      ${
        entries.length > 0
          ? record
          : html`<h2>Activities</h2>
              <p>None has been recorded in this year.</p>`
      }`,
  };
}
