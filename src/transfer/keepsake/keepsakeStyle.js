const INK = '#2b2724';
const QUIET = '#635d58';
const ACCENT = '#a8441f';
const RULE = '#cdb9a6';
const SERIF = "'Iowan Old Style', Palatino, Georgia, 'Noto Serif', serif";

/**
 * Heights are fixed, to fit both US Letter and A4: iOS prints without a page-sized viewport. Lines
 * are used in place of background colours, which printers leave out.
 */
export const KEEPSAKE_STYLE = `
@page {
  margin: 18mm;
  @top-center { content: ''; }
  @bottom-center { content: counter(page); font: 9pt ${SERIF}; color: ${QUIET}; }
}
@page :first { @bottom-center { content: ''; } }
* { box-sizing: border-box; }
html { background: white; -webkit-text-size-adjust: none; }
body { margin: 0; font: 12pt/1.55 ${SERIF}; color: ${INK}; overflow-wrap: anywhere; }
@media screen {
  body { max-width: 190mm; margin: 0 auto; padding: 8mm; }
  .page { margin-top: 25mm; }
}
h1, h2, h3, p { margin: 0; font-weight: normal; }
h1 { font-size: 34pt; line-height: 1.15; }
h1.lengthy { font-size: 20pt; line-height: 1.3; }
h2 { font-size: 24pt; line-height: 1.2; }
h3 { font-size: 15pt; line-height: 1.3; }
p { white-space: pre-line; orphans: 3; widows: 3; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 0; }
.caption { margin-top: 2.5mm; color: ${ACCENT}; }
.ornament { margin: 6mm 0; text-align: center; font-size: 0; line-height: 0; page-break-after: avoid; }
.ornament i, .ornament b { display: inline-block; vertical-align: middle; }
.ornament i { width: 14mm; border-top: 0.5pt solid ${RULE}; }
.ornament b { width: 2mm; height: 2mm; margin: 0 2.5mm; border: 0.75pt solid ${ACCENT}; transform: rotate(45deg); }
.dedication { max-width: 120mm; margin: 0 auto; font-size: 13pt; font-style: italic; }

.cover { height: 232mm; border: 3pt double ${RULE}; }
.cover td { padding: 10mm 14mm; text-align: center; vertical-align: middle; }
.cover .caption { margin-top: 4mm; font-size: 13pt; }
.photos { margin: 0 auto 12mm; font-size: 0; line-height: 0; }
.photos img { width: 46mm; height: 46mm; margin: 1mm; object-fit: cover; }
.photos.of-1 img { width: auto; height: auto; max-width: 120mm; max-height: 96mm; }
.photos.of-2 img { width: 62mm; height: 62mm; }
.photos.of-3 img { width: 43mm; height: 56mm; }
.photos.of-4 { width: 98mm; }

.page { page-break-before: always; }
article { text-align: center; }
.photo { margin-bottom: 9mm; }
.photo td { vertical-align: bottom; }
.photo img { display: block; max-width: 100%; margin: 0 auto; }
.brief .photo td { height: 152mm; }
.brief .photo img { max-height: 152mm; }
.medium .photo img { max-height: 105mm; }
.long .photo img { max-height: 72mm; }
.plain.brief { padding-top: 75mm; }
.plain.medium { padding-top: 50mm; }
.story { max-width: 140mm; margin: 0 auto; text-align: start; }
.story p + p { margin-top: 3mm; }
.brief .story { font-size: 13.5pt; font-style: italic; text-align: center; }

.list, .wishes { margin-bottom: 10mm; font-size: 11pt; }
.list tr, .wishes tr { page-break-inside: avoid; }
.list th, .wishes th { padding-bottom: 2mm; text-align: start; border-bottom: 0.75pt solid ${ACCENT}; }
.list h2, .wishes h2 { font-size: 17pt; }
.list td, .wishes td { padding: 1.6mm 0; vertical-align: top; border-bottom: 0.5pt solid ${RULE}; }
.list .detail { width: 42%; padding-left: 6mm; text-align: end; color: ${QUIET}; }

header { margin-bottom: 8mm; text-align: center; }
header h1 { font-size: 28pt; }
.notice { margin: 4mm 0; color: ${QUIET}; font-size: 11pt; }
.wishes td { padding: 4mm 0; }
.wishes .thumbnail { width: 46mm; padding-right: 6mm; }
.thumbnail img { display: block; max-width: 40mm; max-height: 40mm; margin: 0 auto; }
.wishes .caption { margin: 0; }
.wishes .caption ~ p { margin-top: 1.5mm; }
`;
