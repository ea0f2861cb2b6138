import { baseOf, cellNameOf, isWeak, STATUS_FIELDS } from '../../../records';
import { isSameValue } from '../../../utilities';
import { FIELD_BY_KEY } from '../columns/columns';
import { FACT_FIELDS, holdsAmount, isNoteLine } from './facts';
import { hasNoteAlready, withFactOfRow } from './factUpdates';
import { memoryOf } from './sheetMemory';

const FACT_ORDER = [...FACT_FIELDS.keys()];

/** Whether the user, and not an import, last wrote this field. Clearing it counts. */
const isWrittenInApp = (piece, field, hasValue) => {
  const cell = cellNameOf(field);
  const stamps = Object.entries(piece.stamps ?? {}).filter(([name]) => name.split('/')[0] === cell);
  return stamps.some(([, stamp]) => !isWeak(stamp)) || (hasValue && !isWeak(baseOf(piece)));
};

/**
 * What a row offers to change in its piece. A cell that is as the last import read it offers nothing,
 * whatever has become of the field since. Each change has:
 * - its `fact` and `field`, and `applyTo(piece, photoNames)`;
 * - `isEmptied` if the cell is now blank, and `isEditedInApp` if the field holds the user's own work.
 *   Only a change that is neither `isTicked` unasked.
 */
export const changesFor = (stored, row, { today, currencySetAt }) => {
  const { printsOfRow, printsOfPiece, slotOf, headedFacts, numberFact, isCounter } =
    row.table.memory;
  const [read, now, remembered] = [printsOfRow(row), printsOfPiece(stored), memoryOf(stored)];
  const earlierOf = fact => remembered.get(slotOf(fact));

  const isEdited = fact => {
    if (earlierOf(fact)) return earlierOf(fact) !== now.get(fact);
    const hasValue = now.has(fact) && (fact !== 'status' || stored.status !== 'owned');
    // A new line overwrites nothing in Notes.
    if (isNoteLine(fact) && !hasValue) return false;
    // The cell was blank at the last import, so any value that the field has came from elsewhere.
    if (earlierOf('name')) return hasValue;
    return isWrittenInApp(stored, FACT_FIELDS.get(fact) ?? FACT_FIELDS.get('notes'), hasValue);
  };

  const differsOnlyByCurrency = fact =>
    holdsAmount(fact) &&
    read.has(fact) &&
    currencySetAt > baseOf(stored)[0] &&
    row.table.memory.printsBeforeCorrection(row).get(fact) === earlierOf(fact);

  const differs = fact => {
    if (read.get(fact) === earlierOf(fact) || read.get(fact) === now.get(fact)) return false;
    if ((fact === numberFact && isCounter) || differsOnlyByCurrency(fact)) return false;
    // An earlier release gave pictures other names, so they cannot be compared.
    if (fact === 'photos') return remembered.size > 0 || !stored.photos;
    const isNotes = fact === 'notes' || isNoteLine(fact);
    if (isNotes) return !!earlierOf(fact) || !hasNoteAlready(stored, fact, row);
    // The details of a sale or a loss come and go with the status.
    const topic = FIELD_BY_KEY[fact]?.topic;
    return !STATUS_FIELDS[topic] || (stored.status === topic && row.piece.status === topic);
  };

  const changeOf = fact => {
    const replacesPhotos = fact === 'photos' && earlierOf(fact) === now.get(fact);
    const applyTo = (piece, photoNames = row.photoNames) =>
      withFactOfRow(piece, fact, row, { today, replacesPhotos, photoNames });
    const after = applyTo(stored);
    const keys = Object.keys({ ...stored, ...after }).filter(
      key => !isSameValue(after[key], stored[key])
    );
    if (keys.length === 0) return [];
    const lostDetails = fact === 'status' ? STATUS_FIELDS[stored.status].map(({ key }) => key) : [];
    const isEditedInApp =
      fact !== 'photos' &&
      (isEdited(fact) || lostDetails.some(key => now.has(key) && now.get(key) !== earlierOf(key)));
    const isEmptied = !read.has(fact);
    const field = FACT_FIELDS.get(fact) ?? FACT_FIELDS.get('notes');
    const isTicked = !isEmptied && !isEditedInApp;
    return {
      id: `${row.id}/${fact}`,
      fact,
      field,
      keys,
      applyTo,
      isEmptied,
      isEditedInApp,
      isTicked,
    };
  };

  return [...new Set([...read.keys(), ...headedFacts, 'status'])]
    .filter(differs)
    .flatMap(changeOf)
    .sort((a, b) => FACT_ORDER.indexOf(a.field.key) - FACT_ORDER.indexOf(b.field.key));
};
