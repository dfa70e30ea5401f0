import { colors, MARK_PATH } from '../brand';
import { formatDay } from '../dates';
import { html } from '../documents/html';
import type { Paper } from '../documents/paper';
import { mark } from '../documents/parts';
import type { Certificate } from './certificate';
import { CERTIFICATE_NAMES, certificateNumber, hoursInWords } from './entries';

const DEEDS = { course: 'completed the online course', webinar: 'attended the live webinar' };

// A point shorter than the sheet, since rounding would otherwise start a blank second page.
const CSS = `
.sheet { display: flex; width: 842pt; height: 594pt; overflow: hidden }
.band { width: 210pt; height: 594pt }
.face { flex: 1; min-width: 0; display: flex; flex-direction: column; justify-content: space-between; padding: 50pt 60pt 40pt 56pt }
.brand { display: flex; align-items: center; gap: 9pt; font-size: 15pt; font-weight: 800 }
h1 { margin: 0 0 22pt; font-size: 20pt; color: ${colors.teal} }
.lede { margin: 0; font-size: 12.5pt }
.recipient { margin: 2pt 0 14pt; line-height: 1.15; font-weight: 800; letter-spacing: -.02em }
.subject { text-wrap: balance; margin: 3pt 0 4pt; line-height: 1.25; font-weight: 600; letter-spacing: -.01em }
.details { display: flex; justify-content: space-between; gap: 20pt; margin-bottom: 18pt; padding: 14pt 20pt; border-radius: 12pt; background: ${colors.page} }
.details strong { display: block; font-size: 13pt; font-weight: 800 }`;

/** A plumb bob hanging at the centre of its ripples, as a seal. */
const BAND = html`<svg class="band" viewBox="0 0 210 594" aria-hidden="true">
  <rect width="210" height="594" fill="${colors.tealDeep}" />
  ${[300, 232, 170, 116].map((r) => html`<circle cx="105" cy="400" r="${r}" fill="${colors.tealBright}" opacity=".12" />`)}
  <g fill="none" stroke="#f3d27a">
    <circle cx="105" cy="400" r="70" stroke-width="5" stroke-dasharray="1 3.887" />
    <circle cx="105" cy="400" r="62" stroke-width="1.5" fill="${colors.tealDeep}" />
  </g>
  <path d="M105 0v380" stroke="${colors.white}" stroke-width="1.5" />
  <svg x="33" y="368" width="144" height="74" viewBox="0 18 48 24.6">
    <path d="${MARK_PATH}" fill="${colors.white}" />
  </svg>
</svg>`;

/** In points: `largest` for text of up to `fits` characters, and smaller as it grows, so that one page holds it. */
const sizeFor = (text: string, largest: number, fits: number): number =>
  Math.round(largest * Math.min(1, Math.sqrt(fits / text.length)));

export function certificatePaper({
  id,
  source,
  title,
  hours,
  recipient,
  presenter,
  date,
}: Certificate): Paper {
  const details = [
    ['Professional development', hoursInWords(hours)],
    ['Date', formatDay(date)],
    ['Certificate number', certificateNumber(id)],
  ];
  return {
    title: `${CERTIFICATE_NAMES[source]}: ${title}`,
    landscape: true,
    css: CSS,
    body: html`<div class="sheet">
      ${BAND}
      <div class="face">
        <div class="brand">${mark(40)}Plumbline</div>
        <main>
          <h1>${CERTIFICATE_NAMES[source]}</h1>
          <p class="lede">This records that</p>
          <p class="recipient" style="font-size:${sizeFor(recipient, 44, 20)}pt">${recipient}</p>
          <p class="lede">${DEEDS[source]}</p>
          <p class="subject" style="font-size:${sizeFor(title, 24, 70)}pt">${title}</p>
          ${presenter && html`<p class="lede">presented by ${presenter}</p>`}
        </main>
        <footer>
          <div class="details">
            ${details.map(([label, value]) => html`<p><span class="small">${label}</span> <strong>${value}</strong></p>`)}
          </div>
          <p class="small">
            Keep this with your reflection as evidence of continuing professional development. It is not a
            qualification, and no registration board has endorsed it.
          </p>
        </footer>
      </div>
    </div>`,
  };
}
