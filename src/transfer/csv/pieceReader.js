import { NAME_FIELD } from '../../records';
import { clipText, memoizeByValue, tidyLine, tidyLines } from '../../utilities';
import { meansNothing } from './cellReaders';
import { LEFT_OUT } from './columns';
import { createFieldFiller, statusNeededBy } from './fieldFillers';
import { unguardText } from './textGuard';
import { isArrivalHeading } from './headings';

const joinLines = (first, second) => (first && second ? `${first}\n${second}` : first || second);

/** Some columns depend on the row's stones or status, and a sale for 0 on everything else. */
const turnOf = ({ field }) => {
  if (field && statusNeededBy(field)) return field.kind === 'money' ? 2 : 1;
  return field?.part === 'stones' ? 1 : 0;
};

const isOnlyAGift = piece =>
  piece.giftFrom && !piece.giftDate && !piece.purchasePrice && !piece.purchaseStore;

const withDateAsGiftDate = ({ purchaseDate, ...piece }) => ({ ...piece, giftDate: purchaseDate });

const noteWriterOf = ({ heading, field }) => {
  const label = tidyLine(heading);
  return memoizeByValue(cell =>
    !field && meansNothing(cell) ? '' : `${label}: ${tidyLines(unguardText(cell))}`
  );
};

/**
 * Returns a function that makes a piece of one row's cells. A cell that cannot be stored in its
 * field goes to the Notes, and to `report(columnIndex, cell, { problem, params })`.
 */
export const createPieceReader = (columns, context, report) => {
  const indexOf = key => columns.find(({ target }) => target === key)?.index;
  const steps = columns
    .filter(({ target }) => target !== LEFT_OUT)
    .sort((a, b) => turnOf(a) - turnOf(b) || a.index - b.index)
    .map(column => ({
      ...column,
      fill: column.field && createFieldFiller(column, indexOf, context),
      noteOf: noteWriterOf(column),
    }));
  const hasArrivalDate = columns.some(
    ({ target, heading }) => target === 'purchaseDate' && isArrivalHeading(heading)
  );

  return (cells, id, createdAt) => {
    const piece = { type: 'jewelry', id, createdAt };
    let notes;
    let longName;
    for (let at = 0; at < steps.length; at += 1) {
      const step = steps[at];
      const cell = cells[step.index];
      const failure = cell && step.fill?.(cell, cells, piece);
      if (failure && step.target === NAME_FIELD.key) {
        longName = tidyLine(unguardText(cell));
        piece.name = clipText(longName, NAME_FIELD.maxLength);
        report(step.index, cell, { ...failure, problem: 'longName' });
      } else if (failure || (cell && !step.fill)) {
        notes = joinLines(notes, step.noteOf(failure?.noted ?? cell));
        if (failure) report(step.index, cell, failure);
      }
    }
    piece.status ??= 'owned';
    if (longName) piece.details = joinLines(longName, piece.details);
    if (notes) piece.notes = joinLines(piece.notes, notes);
    return hasArrivalDate && isOnlyAGift(piece) ? withDateAsGiftDate(piece) : piece;
  };
};
