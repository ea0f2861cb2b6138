import {
  COVER_LAYOUT,
  KEEPSAKE_COLORS,
  KEEPSAKE_FONTS,
  PAGE_LAYOUT,
  PIECE_LAYOUT,
} from '../../records';

const { ink: INK, quiet: QUIET, accent: ACCENT, rule: RULE } = KEEPSAKE_COLORS;
const SERIF = KEEPSAKE_FONTS.web;
const STORY_RULES = Object.entries(PIECE_LAYOUT.stories).map(
  ([length, { size, width }]) =>
    `.${length} .story { max-width: ${width}mm; font-size: ${size}pt; }`
);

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
body { margin: 0; font: ${PIECE_LAYOUT.captionSize}pt/${PAGE_LAYOUT.lineHeight} ${SERIF}; color: ${INK}; overflow-wrap: anywhere; }
@media screen {
  body { max-width: 190mm; margin: 0 auto; padding: 8mm; }
  .page { margin-top: 25mm; }
}
h1, h2, h3, p { margin: 0; font-weight: normal; }
h1, h2 { line-height: ${PAGE_LAYOUT.headingLineHeight}; }
h2 { font-size: ${PIECE_LAYOUT.nameSize}pt; }
h2.lengthy { font-size: ${PIECE_LAYOUT.longNameSize}pt; }
h3 { font-size: 15pt; line-height: 1.3; }
p { white-space: pre-line; orphans: 3; widows: 3; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 0; }
.caption { margin-top: 2.5mm; color: ${ACCENT}; }
.private { color: ${QUIET}; }
.ornament { margin: 6mm 0; text-align: center; font-size: 0; line-height: 0; page-break-after: avoid; }
.ornament i, .ornament b { display: inline-block; vertical-align: middle; }
.ornament i { width: 14mm; border-top: 0.5pt solid ${RULE}; }
.ornament b { width: 2mm; height: 2mm; margin: 0 2.5mm; border: 0.75pt solid ${ACCENT}; transform: rotate(45deg); }
.words, .story, .dedication { max-width: ${PAGE_LAYOUT.textWidth}mm; margin: 0 auto; }
.dedication { font-size: ${COVER_LAYOUT.dedicationSize}pt; font-style: italic; text-align: center; }

.cover { height: ${PAGE_LAYOUT.height}mm; border: 3pt double ${RULE}; }
.cover td { text-align: center; vertical-align: middle; }
.cover .caption { margin-top: 4mm; font-size: ${COVER_LAYOUT.captionSize}pt; }
.photos { margin: 0 auto ${PAGE_LAYOUT.spaceBelowPhotos}mm; font-size: 0; line-height: 0; }
.photos img { width: var(--side); height: var(--side); margin: ${COVER_LAYOUT.photoGap / 2}mm; padding: 1mm; border: 0.5pt solid ${RULE}; object-fit: contain; }

.page { page-break-before: always; }
.dedication.page { padding-top: 25mm; }
article { text-align: center; }
.photo { margin-bottom: ${PAGE_LAYOUT.spaceBelowPhotos}mm; }
.photo td { vertical-align: bottom; }
.brief .photo td { height: var(--height); }
.photo img { display: block; max-width: 100%; max-height: var(--height); margin: 0 auto; }
.story { text-align: start; }
${STORY_RULES.join('\n')}
.brief .story { font-style: italic; text-align: center; }

.list, .meant-for { margin-bottom: 10mm; font-size: 11pt; }
.list tr, .meant-for tr { page-break-inside: avoid; }
.list th, .meant-for th { padding-bottom: 2mm; text-align: start; border-bottom: 0.75pt solid ${ACCENT}; }
.list h2, .meant-for h2 { font-size: 17pt; }
.list td, .meant-for td { padding: 1.6mm 0; vertical-align: top; border-bottom: 0.5pt solid ${RULE}; }
.list .detail { width: 55%; padding-left: 6mm; text-align: end; color: ${QUIET}; }

header { margin-bottom: 8mm; text-align: center; }
header h1 { font-size: 28pt; }
.notice { margin: 4mm 0; color: ${QUIET}; font-size: ${COVER_LAYOUT.noticeSize}pt; }
.meant-for td { padding: 4mm 0; }
.meant-for .thumbnail { width: 46mm; padding-right: 6mm; }
.thumbnail img { display: block; max-width: 40mm; max-height: 40mm; margin: 0 auto; }
.meant-for .caption { margin: 0; }
.meant-for .story { margin: 1.5mm 0 0; }
`;
