import { formatDate, formatMoney, formatNumber, translate } from '../../localization';
import { htmlPage, isolatedParts, jpegImage, markup, plainFileNameOf } from '../printing';
import { departureOf, factsOf, showAppraisedValue, showPrice } from './pieceFacts';
import { papersOf } from './reportPieces';
import { REPORT_STYLE } from './reportStyle';
import { summarizeReport } from './reportSummary';

// A cover is printed larger than the other photos, so it gets a larger share of the page's bytes.
const COVER = { shares: 3, largestSide: 1000 };
const OTHER = { shares: 1, largestSide: 800 };
// A paper must be legible.
const PAPER = { shares: 9, largestSide: 2000 };

const say = (key, params) => translate(`insurance:document.${key}`, params);

const statusName = status => translate(`fields:choices.status.${status}`);

const amountColumn = text => markup`<td class="amount">${text || '–'}</td>`;

/** A total of no amounts is not known, which is not 0. */
const showTotal = ({ total, known }, currency) =>
  known > 0 ? formatMoney(total, currency) : translate('reports:unknownTotal');

const totalColumn = (sum, currency) => amountColumn(showTotal(sum, currency));

const leftOutNote = ({ foreign }) => foreign > 0 && say('leavesOutForeign', { count: foreign });

const figureTile = (label, figure, ...notes) => markup`<td>
<p class="quiet">${label}</p><p class="figure">${figure}</p>
${notes.map(note => markup`<p class="quiet">${note}</p>`)}</td>`;

const figures = ({ count, appraised, paid, byStatus }, currency) => markup`
<table class="figures" role="presentation"><tr>${[
  figureTile(
    say('pieces'),
    formatNumber(count),
    byStatus.length === 1 && statusName(byStatus[0].status)
  ),
  figureTile(say('totalAppraised'), showTotal(appraised, currency), leftOutNote(appraised)),
  figureTile(
    say('totalPaid'),
    showTotal(paid, currency),
    paid.unknown > 0 && say('withoutPrice', { count: paid.unknown }),
    leftOutNote(paid)
  ),
  figureTile(say('withoutAppraisal'), formatNumber(appraised.unknown)),
]}</tr></table>
<p class="basis quiet">${say('basis', { currency })}</p>`;

/** Without this, a report that takes in sold pieces would overstate what there is to insure. */
const statusTable = ({ byStatus }, currency) => markup`<h2>${say('byStatus')}</h2>
<table class="list"><thead><tr><th>${say('status')}</th><th class="amount">${say('pieces')}</th>
<th class="amount">${say('appraised')}</th></tr></thead>${byStatus.map(
  ({ status, count, appraised }) => markup`<tr><td>${statusName(status)}</td>
<td class="amount">${formatNumber(count)}</td>${totalColumn(appraised, currency)}</tr>`
)}</table>`;

const schedule = (pieces, { paid, appraised }, context) => markup`<h2>${say('schedule')}</h2>
<table class="list"><thead><tr><th class="brief">${say('number')}</th><th>${say('piece')}</th>
<th class="brief">${say('status')}</th><th class="amount">${say('paid')}</th>
<th class="amount">${say('appraised')}</th></tr></thead>${pieces.map(
  (
    piece,
    at
  ) => markup`<tr><td class="brief quiet">${at + 1}</td><td>${isolatedParts([piece.name])}</td>
<td class="brief">${statusName(piece.status)}</td>
${amountColumn(showPrice(piece, context))}
${amountColumn(showAppraisedValue(piece, context))}</tr>`
)}<tr class="total"><td colspan="3">${say('total')}</td>
${totalColumn(paid, context.currency)}${totalColumn(appraised, context.currency)}</tr></table>`;

const photoFigure = ({ jpeg, caption }) => markup`<figure>
${jpegImage(jpeg, caption ?? say('photo'))}
${caption && markup`<figcaption>${isolatedParts([caption])}</figcaption>`}</figure>`;

const factRow = ({ label, lines }) =>
  markup`<tr><th>${label}</th><td>${lines.map(parts => markup`<p>${isolatedParts(parts)}</p>`)}</td></tr>`;

const valueColumn = text =>
  markup`<td class="amount value ${!text && 'quiet'}">${text || say('notAppraised')}</td>`;

const pieceEntry = (piece, number, photos, context) => {
  const [cover, ...others] = photos.filter(photo => photo.jpeg);
  const missing = photos.filter(photo => !photo.jpeg).length;
  const departure = departureOf(piece, context);
  const noPhoto = missing > 0 ? say('missingPhotos', { count: missing }) : !cover && say('noPhoto');
  return markup`<article>
<table role="presentation"><tr><td class="number">${number}</td><td><h3>${isolatedParts([piece.name])}</h3>
${departure.length > 0 && markup`<p class="departure">${isolatedParts(departure)}</p>`}</td>
${valueColumn(showAppraisedValue(piece, context))}</tr></table>
<table class="body" role="presentation"><tr>
<td class="cover">${cover && photoFigure(cover)}<p class="quiet">${noPhoto}</p></td>
<td><table class="facts">${factsOf(piece, context).map(factRow)}</table>
<div class="others">${others.map(photoFigure)}</div></td></tr></table></article>`;
};

const paperPage = ({ number, piece, title }, jpeg) => markup`<section class="paper">
<h2>${isolatedParts([say('paperOf', { number }), piece.name, title])}</h2>
${jpeg ? jpegImage(jpeg, title) : markup`<p class="quiet">${say('missingPaper')}</p>`}</section>`;

const heading = (kind, [{ lostReference }], { ownerName, policyNumber, today }) => {
  const parties = [
    ownerName,
    policyNumber && say('policy', { value: policyNumber }),
    kind === 'claim' && lostReference && say('reference', { value: lostReference }),
  ];
  return markup`<header><h1>${say(`title.${kind}`)}</h1>
${parties.some(Boolean) && markup`<p class="parties">${isolatedParts(parties)}</p>`}
<p class="quiet">${say('prepared', { date: formatDate(today) })}</p></header>`;
};

const minimumNote = ({ minimum, belowMinimum: count, currency }) =>
  count > 0 &&
  markup`<p class="basis quiet">${say('belowMinimum', { count, amount: formatMoney(minimum, currency) })}</p>`;

/** A PDF is named after its piece's number in the report, and then numbered itself. */
const attachmentOf = ({ fileName, title, number }, at) => ({
  fileName,
  name: `piece-${number}-${plainFileNameOf(title, 'paper')}-${at + 1}.pdf`,
});

/**
 * The report as a document for `PrintActions.deliver`. `context` is `{ today, currency, labels,
 * includes, isClaim, ownerName, policyNumber, minimum, belowMinimum }`.
 */
export const reportDocument = (pieces, context) => {
  const { today, currency, includes } = context;
  const kind = context.isClaim ? 'claim' : 'insurance';
  const pictures = includes.pictures ? papersOf(pieces, { arePdfs: false }) : [];
  const papers = pictures.map(paper => ({ ...paper, ...PAPER }));
  const summary = summarizeReport(pieces);
  const photosByPiece = pieces.map(({ photos = [] }) =>
    photos.map((photo, at) => ({ ...photo, ...(at === 0 ? COVER : OTHER) }))
  );

  const toHtml = jpegOf => {
    const entries = pieces.map((piece, at) => {
      const photos = photosByPiece[at].map(photo => ({ ...photo, jpeg: jpegOf(photo) }));
      return pieceEntry(piece, at + 1, photos, context);
    });
    const body = markup`${heading(kind, pieces, context)}
<main>${figures(summary, currency)}${minimumNote(context)}
${summary.byStatus.length > 1 && statusTable(summary, currency)}
${schedule(pieces, summary, context)}
<div class="pieces">${entries}</div>
${papers.map(paper => paperPage(paper, jpegOf(paper)))}</main>`;
    return htmlPage({ title: `${say(`title.${kind}`)} ${today}`, style: REPORT_STYLE, body });
  };
  return {
    fileName: `${kind}-report-${today}`,
    pieceCount: pieces.length,
    photos: [...photosByPiece.flat(), ...papers],
    attachments: includes.pdfs ? papersOf(pieces, { arePdfs: true }).map(attachmentOf) : [],
    tooLongKey: 'insurance:refused.tooLong',
    toHtml,
  };
};
