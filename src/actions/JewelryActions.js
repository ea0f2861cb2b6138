import { currentLocale } from '../localization';
import {
  asDeleted,
  isOwned,
  changeSet,
  departureDateOf,
  MOST_IN_SET,
  withEnteredDates,
  withStaysEnded,
  labelKeyOf,
  NEW_APPRAISAL_FIELDS,
  PIECE_FORM_FIELDS,
  STATUS_FIELDS,
  withAppraisal,
  withStatus,
} from '../records';
import { selectRecord, selectTable } from '../selectors';
import { UserError } from '../utilities';
import { changePieces } from './changePieces';
import { commitEdits, commitForm } from './commitEdits';
import { DROP_DRAFT, saveForm } from './saveForm';
import { withToday } from './withToday';

/** With `wishId`, the wish that this piece fulfils goes in the same transaction. */
const save = (form, wishId) =>
  withToday(today =>
    saveForm('jewelry', PIECE_FORM_FIELDS, form, (typed, state) => {
      const piece = withEnteredDates(typed, selectRecord(state, 'jewelry', typed.id), today);
      const lengthUnit = piece.lengthValue && (piece.lengthUnit ?? currentLocale().lengthUnit);
      const wish = wishId && selectRecord(state, 'wishItem', wishId);
      return [
        { ...piece, lengthUnit, status: piece.status ?? 'owned' },
        ...(wish ? [asDeleted({ ...wish, boughtAsId: piece.id })] : []),
      ];
    })
  );

/**
 * Marks pieces sold, given or lost, from that status's form, and ends their time away. Those that
 * already have the status keep their own details.
 */
const markGone = (ids, status, form) =>
  withToday(today =>
    commitForm(
      STATUS_FIELDS[status],
      form,
      (state, details) =>
        changePieces(state, ids, piece => {
          if (piece.status === status) return piece;
          const gone = withStatus(piece, status, details);
          return withStaysEnded(gone, departureDateOf(gone) ?? today);
        }),
      DROP_DRAFT
    )
  );

/** Corrects how a piece left, from that status's form. */
const correctDeparture = (status, form) =>
  saveForm('jewelry', STATUS_FIELDS[status], form, piece => [withStatus(piece, status)]);

const markOwned = id =>
  commitEdits(state => changePieces(state, [id], piece => withStatus(piece, 'owned')));

const appraise = (pieceId, { id, values }) =>
  withToday(today =>
    commitForm(
      NEW_APPRAISAL_FIELDS,
      { values },
      (state, appraisal) =>
        changePieces(state, [pieceId], piece => withAppraisal(piece, { ...appraisal, id }, today)),
      DROP_DRAFT
    )
  );

/** A piece that has left keeps the location where it was last kept. */
const setLabel = (ids, type, labelId) =>
  commitEdits(state =>
    changePieces(state, ids, piece =>
      type === 'location' && !isOwned(piece) ? piece : { ...piece, [labelKeyOf(type)]: labelId }
    )
  );

/** Adds files that are already in the photo store. */
const addPhotos = (id, fileNames) =>
  commitEdits(state =>
    changePieces(state, [id], piece => ({
      ...piece,
      photos: [...(piece.photos ?? []), ...fileNames.map(fileName => ({ id: fileName, fileName }))],
    }))
  );

/** `change` is `{ addedIds, removedIds }`: the pieces that now go with this one, and those that no longer do. */
const editSet = (id, change) =>
  commitEdits(state => {
    const pieces = changeSet(id, change, selectTable('jewelry')(state));
    if (!pieces) throw new UserError('piece:set.tooLarge', { count: MOST_IN_SET });
    return pieces;
  });

export const JewelryActions = {
  save,
  markGone,
  correctDeparture,
  markOwned,
  appraise,
  setLabel,
  addPhotos,
  editSet,
};
