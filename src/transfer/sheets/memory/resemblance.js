import { foldText, memoizeByObject } from '../../../utilities';
import { FACT_FIELDS, holdsAmount } from './facts';
import { memoryOf } from './sheetMemory';

// How much a fact that is the same, or differs, says about two things being one piece.
const WEIGHTS = { serial: 6, otherName: 4, name: 3, telling: 2, similarName: 2, common: 0.5 };
const TELLING_KINDS = ['money', 'roughDate', 'longText'];
const TELLING_KEYS = ['photos', 'appraisals', 'sheetPhotoName', 'weightGrams'];

/** A name without its case, accents, spaces and punctuation. */
export const comparableNameOf = memoizeByObject(({ name }) =>
  foldText(name).replace(/[ -/:-@[-`{-~]/g, '')
);

/** A serial number that tells pieces apart. A hallmark such as 925, PT950 or 18K 750 does not. */
export const serialOf = memoizeByObject(({ serialNumber = '' }) => {
  const serial = foldText(serialNumber).replace(/^0+|[\s.-]/g, '');
  return serial.length >= 5 && /\d{4}/.test(serial.replace('1000', '')) ? serial : '';
});

export const isTelling = fact =>
  TELLING_KEYS.includes(fact) || TELLING_KINDS.includes(FACT_FIELDS.get(fact)?.kind);

/** One name is the other with a letter or two changed, or with words put in. Their numbers agree. */
const areSimilar = (a, b) => {
  const shortest = Math.min(a.length, b.length);
  let [start, end] = [0, 0];
  while (start < shortest && a[start] === b[start]) start += 1;
  while (start + end < shortest && a.at(-1 - end) === b.at(-1 - end)) end += 1;
  const isClose = start + end >= Math.min(shortest, Math.max(a.length, b.length) - 2);
  return shortest >= 5 && isClose && a.replace(/\D/g, '') === b.replace(/\D/g, '');
};

/**
 * Weighs what a row has in common with a piece, as the piece is now or as an import last read it.
 * Gives the weights that are `shared` and `differing`, and whether the two share a name or a serial.
 */
export const resemblanceOf = (row, piece) => {
  const { printsOfRow, printsOfPiece, printsBeforeCorrection, slotOf, numberFact } =
    row.table.memory;
  const [now, remembered] = [printsOfPiece(piece), memoryOf(piece)];
  const result = { shared: 0, differing: 0, hasName: false, hasSerial: false };

  printsOfRow(row).forEach((print, fact) => {
    const [own, earlier] = [now.get(fact), remembered.get(slotOf(fact))];
    let isSame = print === own || print === earlier;
    let weight = isTelling(fact) ? WEIGHTS.telling : WEIGHTS.common;
    if (fact === 'name') {
      const names = [row.piece, piece].map(comparableNameOf);
      isSame ||= !!names[0] && names[0] === names[1];
      weight = isSame ? WEIGHTS.name : WEIGHTS.otherName;
      result.hasName = isSame;
      if (!isSame && areSimilar(...names)) {
        result.shared += WEIGHTS.similarName;
        weight = WEIGHTS.name - WEIGHTS.similarName;
      }
    } else if (fact === 'serialNumber' && serialOf(row.piece)) {
      isSame ||= serialOf(row.piece) === serialOf(piece);
      weight = WEIGHTS.serial;
      result.hasSerial = isSame;
    } else if (earlier && holdsAmount(fact)) {
      isSame ||= printsBeforeCorrection?.(row).get(fact) === earlier;
    }
    if (isSame) result.shared += weight;
    else if ((own ?? earlier) && fact !== numberFact) result.differing += weight;
  });
  return result;
};
