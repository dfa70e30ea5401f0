import { colors } from '../../brand';
import { RULE } from '../../documents/styles';

export const REPORT_STYLES = `
.identity { display: flex; gap: 8pt 20pt; margin-top: 16pt; padding: 11pt 14pt 12pt; border-radius: 7pt; background: ${colors.tealMist} }
.identity > div { flex: 1 1 auto; min-width: 85pt }
.identity .value { font-size: 11pt; line-height: 1.35; font-weight: 800 }
.facts th { width: 38% }
h2 + .facts th { width: 24% }
.summary table + table { margin-top: 12pt }
.summary b { font-size: 10.5pt; font-weight: 800 }
.summary td { padding-top: 3.5pt; padding-bottom: 3.5pt }
.measures { display: flex; flex-wrap: wrap; gap: 8pt 0 }
.measures > div { width: 25%; padding-left: 9pt; border-left: 1.5pt solid ${colors.tealBright} }
.measures b { font-size: 15pt; line-height: 1.2; font-weight: 800 }

article + article { margin-top: 20pt }
.opening { break-after: avoid }
.overview { margin-bottom: 5pt; padding: 11pt 14pt 12pt; border: .75pt solid ${RULE}; border-radius: 7pt }
.masthead { display: flex; align-items: baseline; gap: 12pt }
.masthead h3 { margin: 0; font-size: 11.5pt }
.ios .opening :is(h2, h3)::after { display: none }
.halves { display: flex; align-items: center; gap: 8pt 16pt; font-size: 9pt }
.score { display: flex; flex-wrap: wrap; align-items: center; gap: 2pt 10pt; margin: 2pt 0 4pt; color: ${colors.quiet} }
.score b { font-size: 25pt; line-height: 1.1; font-weight: 800; letter-spacing: -.02em; color: ${colors.ink} }
.score .pill { margin-top: 5pt; font-size: 9pt }
.scale { position: relative; display: flex; margin-bottom: 7pt; padding-top: 7pt; font-size: 7pt; line-height: 1.3; text-align: center; color: ${colors.quiet} }
.scale svg { position: absolute; top: 0; margin-left: -5px }
.scale i { display: block; height: 5pt; margin: 0 .75pt 3pt; border-radius: 3pt }
.scale p { overflow-wrap: normal }
.scale .current { font-weight: 600; color: ${colors.ink} }
.trend { width: 100%; margin: 5pt 0 -6pt; font-size: 10.5px; text-anchor: middle; fill: ${colors.quiet} }
.trend :is(path, circle) { stroke: ${colors.teal}; stroke-width: 1.6 }
.trend path { fill: none }
.trend .tick { text-anchor: end }
.trend .value { font-weight: 600; fill: ${colors.ink} }
.answers td, .product :is(th, td) { padding-top: 3pt; padding-bottom: 3.5pt }
.answers tr:has(.group) td { vertical-align: bottom }
.group { margin: 4pt 0 2pt; font-size: 7.75pt; font-weight: 600; color: ${colors.teal} }
.pips { margin-right: 8pt; white-space: nowrap }
.pips i { display: inline-block; width: 8pt; height: 4pt; margin: 0 0 1pt 1.5pt; border-radius: 2pt; background: ${RULE} }
.pips .on { background: ${colors.teal} }
.footnote { margin-top: 6pt; font-size: 7.5pt; break-before: avoid }

.product img { width: 140pt; height: 112pt; object-fit: contain; border-radius: 5pt; background: ${colors.tealMist} }
.specifications { align-items: flex-start; gap: 0 22pt }
.specifications table { font-size: 8.5pt }
.specifications .facts th { width: 46% }
.about { margin: 5pt 0 6pt }
.findings li { display: flex; gap: 6pt; margin-top: 2.5pt }
.findings svg { margin-top: 2pt }

.declaration .prose { font-size: 9pt; max-width: none }
.signing { display: flex; gap: 28pt; margin-top: 38pt }
.signing > div { width: 28%; padding-top: 4pt; border-top: .75pt solid ${colors.ink} }
.signing + .footnote { margin-top: 8pt }

@media screen and (max-width: 480px) {
  .identity, .halves { flex-direction: column; align-items: stretch }
  .measures > div { width: 50% }
  .pips { display: none }
  .product img { width: 100% }
  table { table-layout: auto; font-size: 8.25pt; overflow-wrap: break-word }
  th, td { padding-right: 5pt }
  .summary thead { display: none }
  .summary tr { display: flex; flex-wrap: wrap; align-items: baseline; gap: 1pt 9pt; padding: 6pt 0; border-bottom: .5pt solid ${RULE} }
  .summary td { padding: 0; border: 0 }
  .summary td:first-child { width: 100%; font-size: 10pt }
}`;
