import { currentLocale } from '../localization';
import {
  asDeleted,
  changeSet,
  departureDateOf,
  isOwned,
  labelKeyOf,
  MOST_IN_SET,
  NEW_APPRAISAL_FIELDS,
  PIECE_FORM_FIELDS,
  STATUS_FIELDS,
  withAppraisal,
  withEnteredDates,
  withPhotoRows,
  withStatus,
  withStaysEnded,
} from '../records';
import { selectRecord, selectTable } from '../selectors';
import { changeByIds, commitEdits, commitForm, DROP_DRAFT, saveForm } from '../store';
import { UserError } from '../utilities';

/** With `wishId`, the wish that this piece fulfils goes in the same transaction. */
const save = (form, wishId) =>
  saveForm('jewelry', PIECE_FORM_FIELDS, form, (typed, state, { today }) => {
    const piece = withEnteredDates(typed, selectRecord(state, 'jewelry', typed.id), today);
    const lengthUnit = piece.lengthValue && (piece.lengthUnit ?? currentLocale().lengthUnit);
    const wish = wishId && selectRecord(state, 'wishItem', wishId);
    return [
      { ...piece, lengthUnit, status: piece.status ?? 'owned' },
      ...(wish ? [asDeleted({ ...wish, boughtAsId: piece.id })] : []),
    ];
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
  saveForm('jewelry', STATUS_FIELDS[status], form, piece => [withStatus(piece, status)]);

/** A stay that ended with the departure gets that day as its end, or the piece would be out again. */
const markOwned = id =>
  commitEdits((state, { today }) =>
    changeByIds(state, 'jewelry', [id], piece =>
      piece.status === 'owned'
        ? piece
        : withStatus(withStaysEnded(piece, departureDateOf(piece) ?? today), 'owned')
    )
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

/** A piece that has left keeps the location where it was last kept. */
const setLabel = (ids, type, labelId) =>
  commitEdits(state =>
    changeByIds(state, 'jewelry', ids, piece =>
      type === 'location' && !isOwned(piece) ? piece : { ...piece, [labelKeyOf(type)]: labelId }
    )
  );

/** Adds files that are already in the photo store. */
const addPhotos = (id, fileNames) =>
  commitEdits(state =>
    changeByIds(state, 'jewelry', [id], piece => ({
      ...piece,
      photos: withPhotoRows(piece.photos, fileNames),
    }))
  );

/**
 * `change` is `{ addedIds, removedIds }`: the pieces that now go with this one, and those that no
 * longer do.
 */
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
