import { changeSince, type Change } from '../../assessments/change';
import { explain, type Explanation } from '../../assessments/explain';
import { bandScale, trendOf } from '../../assessments/scale';
import { assessmentDay, summarise } from '../../assessments/summary';
import type { Wording } from '../../assessments/wording';
import { formatDay, type Day } from '../../dates';
import { html, type Html } from '../../documents/html';
import { dataTable, factTable, pill, typed, type Column } from '../../documents/parts';
import type { Result } from '../rescore';
import { pips, scaleFigure, trendFigure } from './figures';

export function changeOf({ assessment, earlier }: Result): Change | undefined {
  const previous = earlier.at(-1);
  return previous && changeSince(assessment, previous);
}

function answerTable({ lines, instrument }: Explanation, score: string | undefined): Html {
  const scored = lines.some(({ points }) => points !== null);
  // Marks suit the tools whose items all run from 1 up to a small best score.
  const marked = instrument.type === 'fim' || instrument.type === 'braden';
  const columns: Column[] = [{ title: `${instrument.name} items`, width: '38%' }, { title: 'Answer' }];
  const rows = lines.map(({ label, group, answer, points, maxPoints }, place) => [
    [group && group !== lines[place - 1]?.group && html`<p class="group">${group}</p>`, label],
    typed(answer),
    ...(scored ? [[marked && pips(points ?? 0, maxPoints), html`<strong>${points}</strong>`]] : []),
  ]);
  if (!scored) return dataTable(columns, rows);
  const points: Column = { title: 'Points', width: marked ? '20%' : '12%', numeric: true };
  return dataTable([...columns, points], rows, score ? ['Total', '', score] : undefined);
}

function overview(result: Result, { instrument }: Explanation): Html {
  const { assessment, earlier } = result;
  const { score, unit, band, tone } = summarise(assessment);
  const scale = assessment.status === 'complete' && bandScale(instrument, assessment);
  const trend = earlier.length > 0 && trendOf([...earlier, assessment]);
  const change = changeOf(result);
  return html`<div class="overview keep">
    <div class="masthead">
      <h3 class="fill">${instrument.title}</h3>
      <p class="small">${formatDay(assessmentDay(assessment))}</p>
    </div>
    <div class="halves">
      <div class="fill">
        <p class="score">${score && html`<span><b>${score}</b> ${unit}</span>`} ${pill(band, tone)}</p>
        ${scale && trend && scaleFigure(scale)}
        ${change && html`<p><strong>${change.headline}:</strong> ${change.detail}.</p>`}
        <p class="small">${instrument.reading} ${change?.note}</p>
      </div>
      ${trend ? html`<div class="fill">${trendFigure(trend, assessmentDay(assessment))}</div>` : scale && html`<div class="fill">${scaleFigure(scale)}</div>`}
    </div>
  </div>`;
}

/** One assessment in full. `heading` is that of the section which it opens, and stays on its page. */
export function resultBlock(result: Result, context: { dob: Day; wording: Wording }, heading?: Html): Html {
  const { assessment } = result;
  const explanation = explain(assessment, context);
  const { instrument, findings, lines } = explanation;
  return html`<article class="result">
    <div class="keep opening">${heading}${overview(result, explanation)}</div>
    <div class="answers">${lines.length > 0 && answerTable(explanation, summarise(assessment).score)}</div>
    ${factTable([
      ...findings.map(({ label, text }): [string, string] => [label, text]),
      ['Clinician’s notes', assessment.notes && typed(assessment.notes)],
    ])}
    <p class="small footnote">${instrument.caveat?.replace(/\.?$/, '.')} ${instrument.source}</p>
  </article>`;
}
