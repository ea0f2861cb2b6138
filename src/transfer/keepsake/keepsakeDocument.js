import { formatDate, translate } from '../../localization';
import { albumPageOf, coverOf, describeGift, yearSpanOf } from '../../records';
import { foldText } from '../../utilities';
import { htmlPage, isolatedParts, jpegImage, markup, MOST_PRINTED_PIECES } from '../printing';
import { KEEPSAKE_STYLE } from './keepsakeStyle';

const say = (key, params) => translate(`keepsake:${key}`, params);

const PAGE_PHOTO = { shares: 6, largestSide: 1600 };
const SMALL_PHOTO = { shares: 1, largestSide: 600 };
const MOST_ON_COVER = 4;
const CHARACTERS_PER_LINE = 68;
const LONG_TITLE = 60;
const MOST_PAGES_WITHOUT_PHOTO_OR_STORY = 3;

const ORNAMENT = markup`<div class="ornament" role="presentation"><i></i><b></b><i></i></div>`;

/** A longer story takes room from the photo, so that the two share a page. */
const lengthClassOf = (story = '') => {
  const lines = story
    .split('\n')
    .reduce((sum, line) => sum + Math.max(1, Math.ceil(line.length / CHARACTERS_PER_LINE)), 0);
  if (lines <= 4) return 'brief';
  return lines <= 12 ? 'medium' : 'long';
};

const paragraphs = text => text.split(/\n\s*\n/).map(part => markup`<p dir="auto">${part}</p>`);

const piecePage = (gift, jpeg) => {
  const { name, captionParts, story } = albumPageOf(gift);
  return markup`<article class="page ${lengthClassOf(story)} ${jpeg ? 'pictured' : 'plain'}">
${jpeg && markup`<table class="photo" role="presentation"><tr><td>${jpegImage(jpeg, name)}</td></tr></table>`}
<h2 dir="auto">${name}</h2><p class="caption">${isolatedParts(captionParts)}</p>
${story && markup`${ORNAMENT}<div class="story">${paragraphs(story)}</div>`}</article>`;
};

const listedPieces = ({ heading, personKey }, gifts, grouping) =>
  markup`<table class="list"><thead><tr><th colspan="2"><h2 dir="auto">${heading}</h2></th></tr></thead>
${gifts.map(
  gift => markup`<tr><td>${isolatedParts([gift.piece.name])}</td>
<td class="detail">${isolatedParts([describeGift(gift, { grouping, personKey })])}</td></tr>`
)}</table>`;

const cover = ({ gifts }, { title, dedication }, jpegs) => {
  const count = translate('common:pieces', { count: gifts.length });
  return markup`<table class="cover" role="presentation"><tr><td>
${jpegs.length > 0 && markup`<div class="photos of-${jpegs.length}">${jpegs.map(jpeg => jpegImage(jpeg, ''))}</div>`}
<h1 dir="auto" class="${title.length > LONG_TITLE && 'lengthy'}">${title}</h1>
<p class="caption">${isolatedParts([count, yearSpanOf(gifts)])}</p>${ORNAMENT}
${dedication && markup`<div class="dedication">${paragraphs(dedication)}</div>`}</td></tr></table>`;
};

/** Many pieces with neither photo nor story would make empty pages, so they end the book as a list. */
const albumBody = (album, words, { photoOf, coverJpegs }) => {
  const hasNoPhotoOrStory = gift => !photoOf(gift) && !gift.piece.story;
  const endsWithList =
    album.gifts.filter(hasNoPhotoOrStory).length > MOST_PAGES_WITHOUT_PHOTO_OR_STORY;
  const hasPage = gift => !(endsWithList && hasNoPhotoOrStory(gift));
  const lists = album.sections
    .map(section => [section, section.gifts.filter(gift => !hasPage(gift))])
    .filter(([, gifts]) => gifts.length > 0)
    .map(([section, gifts]) => listedPieces(section, gifts, album.grouping));
  return markup`${cover(album, words, coverJpegs)}
${album.gifts.filter(hasPage).map(gift => piecePage(gift, photoOf(gift)))}
${lists.length > 0 && markup`<section class="page">${lists}</section>`}`;
};

const meantForRow = (gift, jpeg) => {
  const { name, captionParts, story } = albumPageOf(gift);
  return markup`<tr><td class="thumbnail">${jpeg && jpegImage(jpeg, name)}</td>
<td><h3 dir="auto">${name}</h3><p class="caption">${isolatedParts(captionParts)}</p>
${story && paragraphs(story)}</td></tr>`;
};

const meantForBody = ({ sections }, { title, dedication, today }, { photoOf }) =>
  markup`<header><h1 dir="auto">${title}</h1>
<p class="notice">${say('notAWill', { date: formatDate(today) })}</p>
${dedication && markup`<div class="dedication">${paragraphs(dedication)}</div>`}${ORNAMENT}</header>
${sections.map(
  ({ heading, gifts }) => markup`<table class="wishes"><thead><tr><th colspan="2">
<h2 dir="auto">${say('forPerson', { name: heading })}</h2></th></tr></thead>
${gifts.map(gift => meantForRow(gift, photoOf(gift)))}</table>`
)}`;

/** Why no keepsake can be made of an album, as `{ key, params }`, or undefined. */
export const keepsakeRefusalOf = ({ gifts: { length: found } }) => {
  if (found === 0) return { key: 'keepsake:nothing' };
  if (found <= MOST_PRINTED_PIECES) return undefined;
  return { key: 'keepsake:refused.pieces', params: { found, limit: MOST_PRINTED_PIECES } };
};

const fileNameOf = ({ title, today }) =>
  [...(foldText(title).match(/[a-z0-9]+/g) ?? ['keepsake']).slice(0, 6), today]
    .map(word => word.slice(0, 20))
    .join('-');

/** An album as a document for `finishPage`. `words` are `{ title, dedication, today }`. */
export const keepsakeDocument = (album, words) => {
  const { isWishList, gifts } = album;
  const pictured = gifts.filter(gift => coverOf(gift.piece));
  const photoFor = size => gift => ({ ...size, fileName: coverOf(gift.piece) });
  const photoByGift = new Map(
    pictured.map(gift => [gift, photoFor(isWishList ? SMALL_PHOTO : PAGE_PHOTO)(gift)])
  );
  const onCover = isWishList ? [] : pictured.slice(0, MOST_ON_COVER).map(photoFor(PAGE_PHOTO));

  const toHtml = jpegOf => {
    const pictures = {
      photoOf: gift => (photoByGift.has(gift) ? jpegOf(photoByGift.get(gift)) : undefined),
      coverJpegs: onCover.map(jpegOf).filter(Boolean),
    };
    const body = (isWishList ? meantForBody : albumBody)(album, words, pictures);
    return htmlPage({ title: words.title, style: KEEPSAKE_STYLE, body });
  };
  return {
    fileName: fileNameOf(words),
    pieceCount: gifts.length,
    photos: [...onCover, ...photoByGift.values()],
    tooLongKey: 'keepsake:refused.tooLong',
    toHtml,
  };
};
