import { translate } from '../../localization';
import {
  albumPageOf,
  COVER_LAYOUT,
  coverLayoutOf,
  coverOf,
  describeGift,
  keepsakeCoverOf,
  pieceLayoutOf,
  privatePartsOf,
} from '../../records';
import {
  htmlPage,
  isolatedParts,
  jpegImage,
  markup,
  MOST_PRINTED_PIECES,
  plainFileNameOf,
} from '../printing';
import { KEEPSAKE_STYLE } from './keepsakeStyle';

const say = (key, params) => translate(`keepsake:${key}`, params);

const PAGE_PHOTO = { shares: 6, largestSide: 1600 };
const SMALL_PHOTO = { shares: 1, largestSide: 600 };
const MOST_PAGES_WITHOUT_PHOTO_OR_STORY = 3;

const ORNAMENT = markup`<div class="ornament" role="presentation"><i></i><b></b><i></i></div>`;

/** Each paragraph has its own direction, and the blank lines between paragraphs are kept. */
const paragraphs = text =>
  text.split('\n').map(line => (line.trim() ? markup`<p dir="auto">${line}</p>` : markup`<br>`));

const partsLine = (className, parts) =>
  parts.some(Boolean) && markup`<p class="${className}">${isolatedParts(parts)}</p>`;

const piecePage = page => {
  const { name, captionParts, privateParts, story, jpeg } = page;
  const { storyLength, isNameLong, photoHeight, top } = pieceLayoutOf(page);
  return markup`<article class="page ${storyLength}" style="${jpeg ? `--height: ${photoHeight}mm` : `padding-top: ${top}mm`}">
${jpeg && markup`<table class="photo" role="presentation"><tr><td>${jpegImage(jpeg, name)}</td></tr></table>`}
<div class="words"><h2 dir="auto" class="${isNameLong && 'lengthy'}">${name}</h2>
${partsLine('caption', captionParts)}${partsLine('private', privateParts)}</div>
${story && markup`${ORNAMENT}<div class="story">${paragraphs(story)}</div>`}</article>`;
};

/** A section without a heading is the whole of a book that was made from the jewelry list. */
const listedPieces = ({ heading, personKey }, gifts, grouping, pageOf) => {
  const row = gift => {
    const { name, captionParts, privateParts } = pageOf(gift);
    const parts = heading ? [describeGift(gift, { grouping, personKey })] : captionParts;
    return markup`<tr><td>${isolatedParts([name])}</td>
<td class="detail">${partsLine('origin', parts)}${partsLine('private', privateParts)}</td></tr>`;
  };
  return markup`<table class="list"><thead><tr><th colspan="2"><h2 dir="auto">${heading ?? say('otherPieces')}</h2></th></tr></thead>
${gifts.map(row)}</table>`;
};

const coverPages = (cover, jpegs) => {
  const { title, captionParts, dedication, notice } = cover;
  const { titleSize, hasDedication, photoColumns, photoSide } = coverLayoutOf(cover, jpegs.length);
  const photosStyle = `--side: ${photoSide}mm; width: ${photoColumns * (photoSide + COVER_LAYOUT.photoGap) + 1}mm`;
  return markup`<table class="cover" role="presentation"><tr><td>
${jpegs.length > 0 && markup`<div class="photos" style="${photosStyle}">${jpegs.map(jpeg => jpegImage(jpeg, ''))}</div>`}
<div class="words"><h1 dir="auto" style="font-size: ${titleSize}pt">${title}</h1>
${partsLine('caption', captionParts)}${ORNAMENT}
${hasDedication && markup`<div class="dedication">${paragraphs(dedication)}</div>`}
${notice && markup`<p class="notice">${notice}</p>`}</div></td></tr></table>
${dedication && !hasDedication && markup`<div class="dedication page">${paragraphs(dedication)}</div>`}`;
};

/** Many pieces with neither photo nor story would make empty pages, so they end the book as a list. */
const albumBody = (album, cover, { pageOf, coverJpegs }) => {
  const bare = new Set(
    album.gifts.filter(gift => !pageOf(gift).jpeg && !gift.piece.story).map(gift => gift.piece)
  );
  const hasPage = gift => bare.size <= MOST_PAGES_WITHOUT_PHOTO_OR_STORY || !bare.has(gift.piece);
  const lists = album.sections
    .map(section => [section, section.gifts.filter(gift => !hasPage(gift))])
    .filter(([, gifts]) => gifts.length > 0)
    .map(([section, gifts]) => listedPieces(section, gifts, album.grouping, pageOf));
  return markup`${coverPages(cover, coverJpegs)}
${album.gifts.filter(hasPage).map(pageOf).map(piecePage)}
${lists.length > 0 && markup`<section class="page">${lists}</section>`}`;
};

const meantForRow = ({ name, captionParts, privateParts, story, jpeg }) =>
  markup`<tr><td class="thumbnail">${jpeg && jpegImage(jpeg, name)}</td>
<td><h3 dir="auto">${name}</h3>${partsLine('caption', captionParts)}${partsLine('private', privateParts)}
${story && markup`<div class="story">${paragraphs(story)}</div>`}</td></tr>`;

const meantForBody = ({ sections }, { title, dedication, notice }, { pageOf }) =>
  markup`<header><h1 dir="auto">${title}</h1><p class="notice">${notice}</p>
${dedication && markup`<div class="dedication">${paragraphs(dedication)}</div>`}${ORNAMENT}</header>
${sections.map(
  ({ heading, gifts }) => markup`<table class="meant-for"><thead><tr><th colspan="2">
<h2 dir="auto">${say('forPerson', { name: heading })}</h2></th></tr></thead>
${gifts.map(pageOf).map(meantForRow)}</table>`
)}`;

/** Why no keepsake can be made of an album, as `{ key, params }`, or undefined. */
export const keepsakeRefusalOf = ({ gifts: { length: found } }) => {
  if (found === 0) return { key: 'keepsake:nothing' };
  if (found <= MOST_PRINTED_PIECES) return undefined;
  return { key: 'keepsake:refused.pieces', params: { found, limit: MOST_PRINTED_PIECES } };
};

/**
 * An album as a document for `finishPage`. `options` are `{ title, dedication, today }`, and
 * `{ includes, labels, people }` as `privatePartsOf` takes them.
 */
export const keepsakeDocument = (album, options) => {
  const { isMeantForList, gifts } = album;
  const cover = keepsakeCoverOf(album, options);
  const size = isMeantForList ? SMALL_PHOTO : PAGE_PHOTO;
  const photoByPiece = new Map(
    gifts
      .filter(gift => coverOf(gift.piece))
      .map(gift => [gift.piece, { ...size, fileName: coverOf(gift.piece) }])
  );
  const onCover = isMeantForList ? [] : cover.photoNames.map(fileName => ({ ...size, fileName }));

  const toHtml = jpegOf => {
    const contents = {
      pageOf: gift => ({
        ...albumPageOf(gift),
        privateParts: privatePartsOf(gift.piece, options),
        jpeg: photoByPiece.has(gift.piece) && jpegOf(photoByPiece.get(gift.piece)),
      }),
      coverJpegs: onCover.map(jpegOf).filter(Boolean),
    };
    const body = (isMeantForList ? meantForBody : albumBody)(album, cover, contents);
    return htmlPage({ title: cover.title, style: KEEPSAKE_STYLE, body });
  };
  return {
    fileName: `${plainFileNameOf(cover.title, 'keepsake')}-${options.today}`,
    pieceCount: gifts.length,
    photos: [...onCover, ...photoByPiece.values()],
    tooLongKey: 'keepsake:refused.tooLong',
    toHtml,
  };
};
