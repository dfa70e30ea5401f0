import { colors } from '../brand';

export const RULE = '#d9dedd';

export const FOOTER_TYPE = `font: 400 7.5pt/1.3 Jakarta, sans-serif; font-variant-ligatures: none; word-spacing: .08em; color: ${colors.quiet};`;

// Ligatures are off so that copied and searched text is exactly what was typed.
// WebKit ignores `break-after: avoid`, so a heading also carries an invisible tail that must fit on its page.
export const BASE_STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0 }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { font: 400 9.5pt/1.5 Jakarta, sans-serif; font-variant-ligatures: none; word-spacing: .08em;
  text-rendering: geometricPrecision; color: ${colors.ink}; overflow-wrap: anywhere; orphans: 3; widows: 3 }
strong, th { font-weight: 600 }
svg, img { display: block; flex: none }
h1 { margin-top: 22pt; font-size: 23pt; line-height: 1.15; font-weight: 800; letter-spacing: -.02em }
h2 { margin: 21pt 0 7pt; font-size: 13.5pt; line-height: 1.25; font-weight: 800; letter-spacing: -.01em; color: ${colors.tealDeep} }
h3 { margin: 14pt 0 4pt; font-size: 10.5pt; line-height: 1.3; font-weight: 800 }
h4 { margin: 10pt 0 3pt; font-size: 9.5pt; font-weight: 600 }
h2, h3, h4 { break-after: avoid; break-inside: avoid }
h2 + h3, h2 + * > h3:first-child { margin-top: 0 }
.ios :is(h2, h3, h4)::after { content: ''; display: block; height: 52pt; margin-bottom: -52pt }
.keep, tr, img, svg { break-inside: avoid }
.lede { margin-top: 5pt; font-size: 11.5pt; color: ${colors.quiet} }
.lede strong { color: ${colors.ink} }
.small { font-size: 8.25pt; line-height: 1.45; font-weight: 400; color: ${colors.quiet} }
.fill { flex: 1; min-width: 0 }
.end { text-align: right }
.whole { white-space: nowrap }
.pill { display: inline-block; padding: 2pt 7pt; border-radius: 8pt; font-size: 8.25pt; line-height: 1.35; font-weight: 600 }
.letterhead { display: flex; align-items: center; gap: 10pt; padding-bottom: 12pt; border-bottom: 1.5pt solid ${colors.teal} }
.letterhead .author { font-size: 12.5pt; line-height: 1.3; font-weight: 800 }
table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 9pt; line-height: 1.4 }
th, td { padding: 4.5pt 10pt 4.5pt 0; border-bottom: .5pt solid ${RULE}; text-align: left; vertical-align: baseline }
tr > :last-child { padding-right: 0 }
td.end { font-variant-numeric: tabular-nums }
thead { break-inside: avoid; break-after: avoid }
thead th { font-size: 7.75pt; color: ${colors.quiet}; border-bottom: .75pt solid ${colors.ink} }
tbody tr:first-child { break-after: avoid }
tbody tr:last-child { break-before: avoid; break-after: auto }
.total td { font-weight: 800; border-bottom: 0 }
.facts th { width: 27%; font-weight: 400; color: ${colors.quiet} }
.prose { max-width: 156mm; font-size: 10pt; line-height: 1.55 }
.prose :is(p, ul, ol) { margin-bottom: 6pt }
.prose :is(ul, ol) { padding-left: 18pt }
.prose li { margin-bottom: 2pt; padding-left: 2pt }
.prose li::marker { color: ${colors.teal}; font-weight: 600 }
@media screen {
  html { scroll-padding: 25vh 0 }
  body { padding: 40px 46px; background: ${colors.white} }
}
@media screen and (min-width: 481px) and (max-width: 700px) { body { zoom: .82; padding: 36px } }
@media screen and (max-width: 480px) {
  body { padding: 18px }
  h1 { font-size: 18pt }
  .letterhead { flex-wrap: wrap }
  .letterhead .end { display: flex; align-items: baseline; justify-content: space-between; width: 100% }
  .facts th { width: 38% }
}`;
