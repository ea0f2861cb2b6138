import { NAME_FIELD } from '../../records';
import { clipText, oncePerValue, tidyLine, tidyLines } from '../../utilities';
import { meansNothing } from './cellReaders';
import { LEFT_OUT } from './columns';
import { createFieldFiller, statusNeededBy } from './fieldFillers';
import { unguardText } from './formulaGuard';

const joinLines = (first, second) => (first && second ? `${first}\n${second}` : first || second);

/** These columns depend on the row's stones or status, so they are read last. */
const isReadLast = ({ field }) => !!field && (field.part === 'stones' || !!statusNeededBy(field));

const noteWriterOf = ({ heading, field }) => {
  const label = tidyLine(heading);
  return oncePerValue(cell =>
    !field && meansNothing(cell) ? '' : `${label}: ${tidyLines(unguardText(cell))}`
  );
};

/**
 * Returns a function that makes a piece of one row's cells. A cell that cannot be stored in its
 * field goes to the Notes, and to `report(heading, cell, { problem, params })`.
 */
export const createPieceReader = (columns, context, report) => {
  const indexOf = key => columns.find(({ target }) => target === key)?.index;
  const steps = columns
    .filter(({ target }) => target !== LEFT_OUT)
    .sort((a, b) => isReadLast(a) - isReadLast(b) || a.index - b.index)
    .map(column => ({
      ...column,
      fill: column.field && createFieldFiller(column, indexOf, context),
      noteOf: noteWriterOf(column),
    }));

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
        report(step.heading, cell, { ...failure, problem: 'longName' });
      } else if (failure || (cell && !step.fill)) {
        notes = joinLines(notes, step.noteOf(failure?.noted ?? cell));
        if (failure) report(step.heading, cell, failure);
      }
    }
    piece.status ??= 'owned';
    if (longName) piece.details = joinLines(longName, piece.details);
    if (notes) piece.notes = joinLines(piece.notes, notes);
    return piece;
  };
};
