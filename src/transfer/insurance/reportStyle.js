const INK = '#222222';
const QUIET = '#5c5e61';
const ACCENT = '#b93f17';
const RULE = '#c9d1db';
const SERIF = "Rockwell, 'Roboto Slab', Georgia, 'Noto Serif', serif";
const SANS = "-apple-system, Roboto, 'Segoe UI', 'Noto Sans', Arial, sans-serif";

/**
 * The report has no dark theme. It uses tables and blocks, which WebKit breaks across pages
 * reliably, and lines in place of background colours, which printers leave out.
 */
export const REPORT_STYLE = `
@page {
  margin: 14mm 14mm 16mm;
  @top-center { content: ''; }
  @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt ${SANS}; color: ${QUIET}; }
}
* { box-sizing: border-box; }
html { background: white; -webkit-text-size-adjust: none; }
body { margin: 0; font: 9pt/1.4 ${SANS}; color: ${INK}; overflow-wrap: anywhere; }
@media screen { body { max-width: 200mm; margin: 0 auto; padding: 8mm; } }
h1, h2, h3, .figure, .value { font-family: ${SERIF}; font-variant-numeric: lining-nums; font-weight: 600; }
h1 { margin: 0; font-size: 26pt; line-height: 1.15; }
h2 { margin: 20pt 0 4pt; font-size: 13pt; page-break-after: avoid; }
h3 { margin: 0; font-size: 13pt; line-height: 1.3; }
p { margin: 0; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 0; text-align: left; vertical-align: top; font-weight: normal; }
tr, figure { page-break-inside: avoid; }
.quiet, th, figcaption { color: ${QUIET}; }
.amount { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }

header { padding-bottom: 10pt; border-bottom: 2pt solid ${ACCENT}; }
header p { margin-top: 4pt; font-size: 10.5pt; }
.parties { font-weight: 700; }
.figures td { padding: 12pt 12pt 12pt 0; border-bottom: 0.5pt solid ${RULE}; }
.figure { font-size: 17pt; white-space: nowrap; }
.basis { margin-top: 8pt; }
.list th, .list td { padding: 3pt 0 3pt 10pt; border-bottom: 0.5pt solid ${RULE}; }
.list th:first-child, .list td:first-child { padding-left: 0; }
.list .brief { width: 1%; white-space: nowrap; }
.list .total td { border-top: 1pt solid ${INK}; border-bottom: 0; font-weight: 700; }

.pieces { page-break-before: always; }
@media screen { .pieces { margin-top: 30pt; } }
article { padding: 8pt 0 14pt; border-top: 1pt solid ${INK}; page-break-inside: avoid; }
.number { width: 1%; padding-right: 8pt; font: 600 13pt/1.3 ${SERIF}; color: ${ACCENT}; white-space: nowrap; }
.value { width: 1%; padding-left: 12pt; font-size: 13pt; line-height: 1.3; }
.value.quiet { font: 9pt/17pt ${SANS}; }
.departure { margin-top: 2pt; color: ${ACCENT}; font-weight: 700; }
.body { margin-top: 6pt; table-layout: fixed; }
.body tr { page-break-inside: auto; }
.cover { width: 60mm; padding-right: 5mm; }
.cover img { max-width: 55mm; max-height: 55mm; }
.facts { table-layout: fixed; }
.facts th { width: 29mm; padding: 1.5pt 8pt 1.5pt 0; }
.facts td { padding: 1.5pt 0; white-space: pre-line; }
figure { margin: 0; }
img { display: block; border: 0.5pt solid ${RULE}; }
figcaption { font-size: 7.5pt; }
.paper { page-break-before: always; }
.paper h2 { margin-top: 0; }
.paper img { max-width: 100%; max-height: 210mm; }
.others figure { display: inline-block; width: 25%; padding: 6pt 6pt 0 0; vertical-align: top; }
.others img { max-width: 100%; max-height: 29mm; }
`;
