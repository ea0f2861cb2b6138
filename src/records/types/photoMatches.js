import { compareAscending, foldText, groupInto, memoizeByValue, sortKeyOf } from '../../utilities';

const PICTURE_EXTENSION = /\.(jpe?g|png|hei[cf]|webp|gif|bmp|tiff?|avif)$/i;
const PUNCTUATION = /[^a-z0-9\u0080-\uffff]+/g;
const DOT_NOT_BETWEEN_DIGITS = /(^|\D)\.|\.(?!\d)/g;

// What file managers add to a copy's name: "(1)", "copy", "copy 2", "- Copy (2)" and "Copy of".
const COPY_MARKS = /^copy of |(\s*\(\d{1,2}\)|[\s_-]+copy([\s_-]*\d{1,2})?)+$/g;
// An edit or another view: "-edited", "~2", "_back" and "back 2".
const VIEW_MARK =
  /(~\d{1,2}|[\s_-]+(edit(ed)?|crop(ped)?|front|back|side|top|detail|hallmark)([\s_-]*\d{1,2})?)$/;
const IPHONE_EDIT = /^img_e(?=\d{4})/;
const LAST_NUMBER = /[\s_-]+\d{1,2}$/;

/** A text that more rows than this have in their Photo cell, such as "yes", is no file's name. */
const MOST_PIECES_FOR_ONE_FILE = 12;

const stemOf = fileName => foldText(fileName).replace(PICTURE_EXTENSION, '');

/** A file's folded name, without its extension and the marks of a copy. */
export const copiedNameOf = fileName => stemOf(fileName).replace(COPY_MARKS, '');

/**
 * Spacing and punctuation do not count, except that two numbers stay apart and a number in brackets
 * stays one. So "Ring 1-1" is not "Ring 11", and "Charm (2)" is not "Charm 2".
 */
const keyOf = text =>
  foldText(text)
    .replace(/\((\d+)\)/g, '§$1')
    .replace(PUNCTUATION, '.')
    .replace(DOT_NOT_BETWEEN_DIGITS, '$1');

/** People write a serial number with or without its dashes. */
const serialKeyOf = text => keyOf(text).replace(/\./g, '');

/** A sheet's Photo cell may hold paths or links, and several of them. */
const sheetEntriesOf = ({ id, sheetPhotoName: cell }) =>
  [cell, ...cell.split(/[,;|\n]/)].map((entry, position) => {
    const path = stemOf(entry.trim().split('?')[0].replace(/%20/g, ' '));
    return { id, position, path, key: keyOf(path.split(/[/\\]/).pop()) };
  });

const onlyOne = entries => (entries.length === 1 ? entries : []);

/** One file may serve several rows. If they name it in different folders, it serves only some. */
const rowsSharingFile = entries => {
  const pieces = [...groupInto(entries, ({ id }) => id).values()].map(own => own[own.length - 1]);
  const isDoubtful = new Set(pieces.map(({ path }) => path)).size > 1;
  return pieces.length > MOST_PIECES_FOR_ONE_FILE
    ? []
    : pieces.map(entry => ({ ...entry, isDoubtful }));
};

/** `choose` picks among the entries that have the key of a file's name. */
const createIndex = (entries, choose) => {
  const byKey = groupInto(
    entries.filter(({ key }) => key),
    ({ key }) => key
  );
  const numbered = memoizeByValue(
    () =>
      new Set(
        [...byKey.keys()].flatMap(key => /^(.*\D)\d{1,2}$/.exec(key)?.[1].replace(/\.$/, '') ?? [])
      )
  );
  return {
    find: key => byKey.has(key) && choose(byKey.get(key)),
    hasNumbered: key => numbered().has(key),
  };
};

const entriesBy = (pieces, field, keyOfText) =>
  pieces.flatMap(({ id, [field]: text }) => (text ? { id, key: keyOfText(text) } : []));

/**
 * The names that a file may have been derived from, the closest first. Each says how it could be
 * mistaken for another piece, given an index.
 */
const readingsOf = originalName => {
  const stem = stemOf(originalName);
  const copied = copiedNameOf(originalName);
  const viewed = copied.replace(VIEW_MARK, '').replace(COPY_MARKS, '').replace(IPHONE_EDIT, 'img_');
  const unnumbered = viewed.replace(LAST_NUMBER, '');
  // "Charm (2)" may be a copy of "Charm", or mean a piece that is called "Charm 2".
  const isNamesake = index => !!index.find(keyOf(stem.replace(/[()]/g, ' ')));
  return [
    { text: stem, isDoubtfulIn: () => false },
    { text: copied, isDoubtfulIn: isNamesake },
    { text: viewed, isDoubtfulIn: isNamesake },
    // "Ring 3" is no further view of "Ring" if there is also a "Ring 2".
    { text: unnumbered, isDoubtfulIn: index => index.hasNumbered(keyOf(unnumbered)) },
  ];
};

/**
 * Returns a function that gives the pieces that a file's name stands for: by the sheet's Photo
 * column, the serial number or the name. A serial number or name that several pieces share stands
 * for none. Each match is `{ pieceId, isDoubtful, position, distance }`, where `position` is the
 * file's place in the Photo cell, and `distance` is 0 for the very name and grows for a copy or edit.
 */
export const createPhotoMatcher = pieces => {
  const indexes = [
    createIndex(
      pieces.filter(piece => piece.sheetPhotoName).flatMap(sheetEntriesOf),
      rowsSharingFile
    ),
    createIndex(entriesBy(pieces, 'serialNumber', keyOf), onlyOne),
    createIndex(entriesBy(pieces, 'name', keyOf), onlyOne),
  ];
  const looseSerials = createIndex(entriesBy(pieces, 'serialNumber', serialKeyOf), onlyOne);

  const entriesFor = ({ text, isDoubtfulIn }) => {
    const index = indexes.find(one => one.find(keyOf(text)));
    if (index) return { entries: index.find(keyOf(text)), isDoubtful: isDoubtfulIn(index) };
    const entries = looseSerials.find(serialKeyOf(text));
    // "AB-123-4" may be the serial number AB-1234, or the fourth view of another.
    return entries && { entries, isDoubtful: /\d[\s_-]+\d$/.test(text) };
  };

  return originalName => {
    const results = readingsOf(originalName).map(entriesFor);
    const distance = results.findIndex(Boolean);
    const { entries = [], isDoubtful } = results[distance] ?? {};
    return entries.map(entry => ({
      pieceId: entry.id,
      isDoubtful: isDoubtful || !!entry.isDoubtful,
      position: entry.position ?? Number.MAX_SAFE_INTEGER,
      distance,
    }));
  };
};

/** Orders the `{ photo, match }` of one piece: as in its Photo cell, and "Ring" before "Ring back". */
export const compareMatches = (a, b) =>
  a.match.position - b.match.position ||
  a.match.distance - b.match.distance ||
  compareAscending(sortKeyOf(a.photo.originalName), sortKeyOf(b.photo.originalName));
