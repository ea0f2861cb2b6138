import { translate } from '../../../localization';
import { shortHashOfText, STATUSES } from '../../../records';
import { memoizeByObject, memoizeByValue, tidyLine } from '../../../utilities';
import { LEFT_OUT } from '../columns/columns';
import { asReadBeforeCorrection } from './correctedCurrency';
import { createFingerprinter, factOfField, factOfNoteLine, printsBy } from './facts';

// A piece's `sheetFingerprints` lists what imports have read of it. Each entry is a slot of four
// characters, which stands for a fact under a heading, and then that fact's fingerprint.

const SLOT_LENGTH = 4;

/** A piece's remembered fingerprints by slot. */
export const memoryOf = memoizeByObject(
  ({ sheetFingerprints }) =>
    new Map(
      sheetFingerprints
        ?.split(' ')
        .map(entry => [entry.slice(0, SLOT_LENGTH), entry.slice(SLOT_LENGTH)])
    )
);

/** The facts that a column fills. A buyer, or a yes under "Sold", also gives the status. */
const factsOfColumn = ({ field, fields, readings, heading }) => [
  factOfNoteLine(tidyLine(heading)),
  ...(fields ?? readings ?? (field ? [field] : [])).flatMap(one => {
    const stated = STATUSES.includes(one.topic) ? 'status' : one.kind === 'answer' && 'giftKind';
    return [factOfField(one), !readings && stated].filter(Boolean);
  }),
];

/**
 * How a table's rows are remembered:
 * - `headingsOfNotes` start the lines that it writes in Notes;
 * - `headedFacts` are those that it has a column for, so that a blank there is an emptied cell;
 * - `numberFact` is the line of the column that numbers its rows, which `isCounter` if it is 1, 2, 3.
 */
export const createTableMemory = ({ columns, emptyColumns, headings }, labelNameOf, currency) => {
  const headingsOfNotes = [...headings.map(tidyLine), translate('csv:listedUnder')];
  const headingByFact = new Map(
    [...columns, ...emptyColumns]
      .filter(({ target }) => target !== LEFT_OUT)
      .flatMap(column => factsOfColumn(column).map(fact => [fact, column.id]))
      .reverse()
  );
  // Many columns can give the status, and its slot must not move when one of them gets its first value.
  const [ofStatus] = [...columns, ...emptyColumns]
    .filter(column => column.target !== LEFT_OUT && factsOfColumn(column).includes('status'))
    .sort((a, b) => a.index - b.index);
  if (ofStatus) headingByFact.set('status', ofStatus.id);
  const slotOf = memoizeByValue(fact =>
    shortHashOfText(`${fact}\n${headingByFact.get(fact) ?? ''}`).slice(-SLOT_LENGTH)
  );
  const forEachPrint = createFingerprinter(headingsOfNotes, labelNameOf);
  const numbering = columns.find(({ numbersRows }) => numbersRows);
  const headedFacts = [...headingByFact.keys(), 'photos'];

  const forEachPrintOfRow = ({ piece, hasStatus, photoNames }, onPrint) => {
    const photos = photoNames?.map(fileName => ({ fileName }));
    forEachPrint(photos ? { ...piece, photos } : piece, (print, fact) => {
      if (hasStatus || fact !== 'status') onPrint(print, fact);
    });
  };
  const printsOfRow = printsBy(forEachPrintOfRow);

  /** A row's fingerprints as its piece stores them. Those of other sheets' headings stay. */
  const textFor = (row, stored) => {
    const entries = [];
    forEachPrintOfRow(row, (print, fact) => entries.push(slotOf(fact) + print));
    const text = entries.sort().join(' ');
    if (!stored?.sheetFingerprints || text === stored.sheetFingerprints) return text;
    const own = new Set([...headedFacts, ...printsOfRow(row).keys(), 'status'].map(slotOf));
    memoryOf(stored).forEach((print, slot) => own.has(slot) || entries.push(slot + print));
    return entries.sort().join(' ');
  };

  return {
    ...{ headingsOfNotes, headedFacts, slotOf, printsOfRow, textFor },
    printsOfPiece: printsBy(forEachPrint),
    printsBeforeCorrection: printsBy(({ piece }, onPrint) =>
      forEachPrint(asReadBeforeCorrection(piece, currency), onPrint)
    ),
    numberFact: numbering && factOfNoteLine(tidyLine(numbering.heading)),
    isCounter: !!numbering?.samples.every(cell => /^\d+\.?$/.test(cell)),
  };
};
