import { formatDate, formatMoney, formatNumber, i18n, translate } from '../../localization';
import { appraisedValueOf, costOf } from '../../records';
import { markup, toHtml, trusted } from './markup';
import { departureOf, factsOf } from './pieceFacts';
import { REPORT_STYLE } from './reportStyle';
import { summarizeReport } from './reportSummary';

const say = (key, params) => translate(`insurance:document.${key}`, params);

const statusName = status => translate(`fields:choices.status.${status}`);

const amountCell = (amount, currency) =>
  markup`<td class="amount">${amount === undefined ? '–' : formatMoney(amount, currency)}</td>`;

/** Each part keeps its own direction, so that an Arabic store name cannot reorder a price. */
const line = parts =>
  markup`${parts.map((part, at) => markup`${at > 0 && ' · '}<bdi>${part}</bdi>`)}`;

const figureCell = (label, figure, note) => markup`<td>
<p class="quiet">${label}</p><p class="figure">${figure}</p><p class="quiet">${note}</p></td>`;

const figures = ({ count, appraised, paid, byStatus }, currency) => markup`
<table class="figures" role="presentation"><tr>${[
  figureCell(
    say('pieces'),
    formatNumber(count),
    byStatus.length === 1 && statusName(byStatus[0].status)
  ),
  figureCell(say('totalAppraised'), formatMoney(appraised.total, currency)),
  figureCell(
    say('totalPaid'),
    formatMoney(paid.total, currency),
    paid.unknown > 0 && say('withoutPrice', { count: paid.unknown })
  ),
  figureCell(say('withoutAppraisal'), formatNumber(appraised.unknown)),
]}</tr></table>
<p class="basis quiet">${say('basis', { currency })}</p>`;

/** Without this, a report that takes in sold pieces would overstate what there is to insure. */
const statusTable = ({ byStatus }, currency) => markup`<h2>${say('byStatus')}</h2>
<table class="list"><thead><tr><th>${say('status')}</th><th class="amount">${say('pieces')}</th>
<th class="amount">${say('appraised')}</th></tr></thead>${byStatus.map(
  ({ status, count, appraised }) => markup`<tr><td>${statusName(status)}</td>
<td class="amount">${formatNumber(count)}</td>${amountCell(appraised.total, currency)}</tr>`
)}</table>`;

const schedule = (pieces, { paid, appraised }, currency) => markup`<h2>${say('schedule')}</h2>
<table class="list"><thead><tr><th class="brief">${say('number')}</th><th>${say('piece')}</th>
<th class="brief">${say('status')}</th><th class="amount">${say('paid')}</th>
<th class="amount">${say('appraised')}</th></tr></thead>${pieces.map(
  (piece, at) => markup`<tr><td class="brief quiet">${at + 1}</td><td>${line([piece.name])}</td>
<td class="brief">${statusName(piece.status)}</td>
${amountCell(costOf(piece), currency)}${amountCell(appraisedValueOf(piece), currency)}</tr>`
)}<tr class="total"><td colspan="3">${say('total')}</td>
${amountCell(paid.total, currency)}${amountCell(appraised.total, currency)}</tr></table>`;

const photoFigure = ({ jpeg, caption }) => markup`<figure>
<img alt="${caption ?? say('photo')}" src="data:image/jpeg;base64,${trusted(jpeg)}">
${caption && markup`<figcaption>${line([caption])}</figcaption>`}</figure>`;

const factRow = ({ label, lines }) =>
  markup`<tr><th>${label}</th><td>${lines.map(parts => markup`<p>${line(parts)}</p>`)}</td></tr>`;

const valueCell = (value, currency) =>
  value === undefined
    ? markup`<td class="amount value quiet">${say('notAppraised')}</td>`
    : markup`<td class="amount value">${formatMoney(value, currency)}</td>`;

const pieceEntry = (piece, number, context) => {
  const photos = context.photosByPiece.get(piece.id);
  const [cover, ...others] = photos.filter(photo => photo.jpeg);
  const missing = photos.filter(photo => !photo.jpeg).length;
  const departure = departureOf(piece);
  const noPhoto = missing > 0 ? say('missingPhotos', { count: missing }) : !cover && say('noPhoto');
  return markup`<article>
<table role="presentation"><tr><td class="number">${number}</td><td><h3>${line([piece.name])}</h3>
${departure.length > 0 && markup`<p class="departure">${line(departure)}</p>`}</td>
${valueCell(appraisedValueOf(piece), context.currency)}</tr></table>
<table class="body" role="presentation"><tr>
<td class="cover">${cover && photoFigure(cover)}<p class="quiet">${noPhoto}</p></td>
<td><table class="facts">${factsOf(piece, context).map(factRow)}</table>
<div class="others">${others.map(photoFigure)}</div></td></tr></table></article>`;
};

/**
 * The whole report as one page of HTML that runs and loads nothing. `context` is
 * `{ today, currency, labels, includes, photosByPiece }`.
 */
export const reportDocument = (pieces, context) => {
  const { today, currency } = context;
  const summary = summarizeReport(pieces);
  return toHtml(markup`<!doctype html>
<html lang="${i18n.language}"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
<title>${say('fileTitle', { date: today })}</title><style>${trusted(REPORT_STYLE)}</style></head>
<body><header><h1>${say('title')}</h1>
<p class="quiet">${say('prepared', { date: formatDate(today) })}</p></header>
<main>${figures(summary, currency)}
${summary.byStatus.length > 1 && statusTable(summary, currency)}
${schedule(pieces, summary, currency)}
<div class="pieces">${pieces.map((piece, at) => pieceEntry(piece, at + 1, context))}</div>
</main></body></html>`);
};
