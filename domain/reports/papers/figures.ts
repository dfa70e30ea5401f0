import type { BandScaleShape } from '../../assessments/scale';
import { colors, tones } from '../../brand';
import { VERDICT_TONES, type Verdict } from '../../catalogue/fit';
import { trendShape, type Trend } from '../../charts/trend';
import { formatShortDay, type Day } from '../../dates';
import { html, type Html } from '../../documents/html';

export function scaleFigure({ segments, marker = 0 }: BandScaleShape): Html {
  const bands = segments.map(
    ({ label, caption, tone, share, current }) =>
      html`<div class="${current ? 'current' : ''}" style="width:${100 * share}%">
        <i style="background:${tones[tone].solid}"></i>
        <p>${caption}</p>
        ${/\d/.test(caption) && html`<p>${label}</p>`}
      </div>`,
  );
  return html`<div class="scale">
    <svg width="10" height="7" style="left:${100 * marker}%" aria-hidden="true">
      <path d="M0 0h10L5 7z" fill="${colors.ink}" />
    </svg>
    ${bands}
  </div>`;
}

const CHART = { width: 330, height: 138 };

export function trendFigure(trend: Trend, latest: Day): Html {
  const { plot, zones, ticks, dots, path } = trendShape(trend, CHART.width, CHART.height);
  const grounds = zones.length > 0 ? zones : [{ ...plot, tone: 'brand' as const }];
  const spoken = dots.map(({ label, day }) => `${label} on ${formatShortDay(day, latest)}`).join(', ');
  return html`<svg
    class="trend"
    viewBox="0 0 ${CHART.width} ${CHART.height}"
    role="img"
    aria-label="${spoken}"
  >
    ${grounds.map(
      ({ y, height, tone }) =>
        html`<rect
          x="${plot.x}"
          y="${y}"
          width="${plot.width}"
          height="${height}"
          fill="${tones[tone].fill}"
        />`,
    )}
    ${ticks.map(({ y, label }) => html`<text class="tick" x="${plot.x - 6}" y="${y + 3.5}">${label}</text>`)}
    <path d="${path}" />
    ${dots.map(
      ({ x, y, day, label, named }, place) =>
        html`<circle
            cx="${x}"
            cy="${y}"
            r="3.4"
            fill="${place === dots.length - 1 ? colors.teal : colors.white}"
          />
          ${
            named &&
            html`<text class="value" x="${x}" y="${y - 8}">${label}</text>
              <text x="${x}" y="${CHART.height - 9}">${formatShortDay(day, latest)}</text>`
          }`,
    )}
  </svg>`;
}

/** Points out of a few, as a row of marks. */
export const pips = (points: number, of: number): Html =>
  html`<span class="pips"
    >${Array.from({ length: of }, (_, place) => html`<i class="${place < points ? 'on' : ''}"></i>`)}</span
  >`;

const VERDICT_STROKES: Record<Verdict, string> = {
  fits: 'M4.2 7.2l2 2 3.7-4',
  unchecked: 'M4.5 7h5',
  check: 'M7 4v3.4M7 9.9v.1',
  excluded: 'M4.9 4.9l4.2 4.2M9.1 4.9L4.9 9.1',
};

export function verdictMark(verdict: Verdict): Html {
  const { text, fill } = tones[VERDICT_TONES[verdict]];
  return html`<svg width="14" height="14" aria-hidden="true">
    <circle cx="7" cy="7" r="7" fill="${fill}" />
    <path
      d="${VERDICT_STROKES[verdict]}"
      fill="none"
      stroke="${text}"
      stroke-width="1.5"
      stroke-linecap="round"
    />
  </svg>`;
}
