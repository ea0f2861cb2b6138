import { currentLocale } from '../localization';
import {
  APPRAISALS_FIELD,
  asDeleted,
  asOwnedAgain,
  changeSet,
  isOwned,
  labelKeyOf,
  linkRemake,
  NEW_APPRAISAL_FIELDS,
  PIECE_FORM_FIELDS,
  remadeIntoOf,
  STATUS_FIELDS,
  withAppraisal,
  withEnteredDates,
  withLocation,
  withPhotos,
  withRemakeDate,
  withStatus,
} from '../records';
import { selectRecord, selectTable } from '../selectors';
import { changeByIds, commitEdits, commitForm, DROP_DRAFT, saveForm } from '../store';
import { saveRow } from './saveRow';

const selectPieceTable = selectTable('jewelry');

/** The piece to store for its form's input, over the `stored` one if there is one. */
const completePiece = (typed, stored, today) => ({
  ...withEnteredDates(typed, stored, today),
  lengthUnit: typed.lengthValue && (typed.lengthUnit ?? currentLocale().lengthUnit),
  status: typed.status ?? 'owned',
  notSeenDate: stored && withLocation(stored, typed.locationId).notSeenDate,
});

/** With `wishId`, the wish that this piece fulfils goes in the same transaction. */
const save = (form, wishId) =>
  saveForm('jewelry', PIECE_FORM_FIELDS, form, (typed, state, { today }) => {
    const stored = selectRecord(state, 'jewelry', typed.id);
    const piece = completePiece(typed, stored, today);
    const wish = wishId && selectRecord(state, 'wishItem', wishId);
    return [
      ...(piece.madeDate === stored?.madeDate
        ? [piece]
        : withRemakeDate(piece, piece.madeDate, selectPieceTable(state))),
      ...(wish ? [asDeleted({ ...wish, boughtAsId: piece.id })] : []),
    ];
  });

/** Saves a new piece that is made from these, and marks those that are still owned as remade. */
const remake = (originalIds, form) =>
  saveForm('jewelry', PIECE_FORM_FIELDS, form, (typed, state, { today }) => {
    const originals = changeByIds(state, 'jewelry', originalIds, piece => piece).filter(
      piece => isOwned(piece) || piece.remadeIntoId === typed.id
    );
    const stored = selectRecord(state, 'jewelry', typed.id);
    return linkRemake(completePiece(typed, stored, today), originals);
  });

/**
 * Marks pieces sold, given or lost, from that status's form. Those that already have the status
 * keep their own details.
 */
const markGone = (ids, status, form) =>
  commitForm(
    STATUS_FIELDS[status],
    form,
    (state, details) =>
      changeByIds(state, 'jewelry', ids, piece =>
        piece.status === status ? piece : withStatus(piece, status, details)
      ),
    DROP_DRAFT
  );

/** Corrects how a piece left, from that status's form. */
const correctDeparture = (status, form) =>
  saveForm('jewelry', STATUS_FIELDS[status], form, (typed, state) => {
    const piece = withStatus(typed, status);
    const table = selectPieceTable(state);
    const made = remadeIntoOf(piece, table);
    const others = made ? withRemakeDate(made, piece.remadeDate, table) : [];
    return [piece, ...others.filter(({ id }) => id !== piece.id)];
  });

const markOwned = id =>
  commitEdits((state, { today }) =>
    changeByIds(state, 'jewelry', [id], piece => asOwnedAgain(piece, today))
  );

const appraise = (pieceId, { id, values }) =>
  commitForm(
    NEW_APPRAISAL_FIELDS,
    { values },
    (state, appraisal, { today }) =>
      changeByIds(state, 'jewelry', [pieceId], piece =>
        withAppraisal(piece, { ...appraisal, id }, today)
      ),
    DROP_DRAFT
  );

const editAppraisal = (pieceId, appraisal, { values }) =>
  saveRow(pieceId, APPRAISALS_FIELD, appraisal, values);

/** A piece that has left keeps the location where it was last kept. */
const setLabel = (ids, type, labelId) =>
  commitEdits(state =>
    changeByIds(state, 'jewelry', ids, piece => {
      if (type !== 'location') return { ...piece, [labelKeyOf(type)]: labelId };
      return isOwned(piece) ? withLocation(piece, labelId) : piece;
    })
  );

/** Adds files that are already in the photo store. */
const addPhotos = (id, fileNames) =>
  commitEdits(state => changeByIds(state, 'jewelry', [id], piece => withPhotos(piece, fileNames)));

/**
 * `change` is `{ addedIds, removedIds }`: the pieces that now go with this one, and those that no
 * longer do.
 */
const editSet = (id, change) =>
  commitEdits((state, { newId }) => changeSet(id, change, selectPieceTable(state), newId));

export const JewelryActions = {
  save,
  remake,
  markGone,
  correctDeparture,
  markOwned,
  appraise,
  editAppraisal,
  setLabel,
  addPhotos,
  editSet,
};
