import { currentLocale } from '../localization';
import {
  asDeleted,
  isOwned,
  isPurged,
  labelKeyOf,
  NEW_APPRAISAL_FIELDS,
  PIECE_FORM_FIELDS,
  STATUS_FIELDS,
  withAppraisal,
  withStatus,
} from '../records';
import { selectRecord } from '../selectors';
import { commitEdits, commitForm } from './commitEdits';
import { DROP_DRAFT, saveForm } from './saveForm';

/** Changes each of these pieces. One that is no longer owned leaves the travel list with it. */
const changePieces = (state, ids, change) =>
  ids
    .map(id => selectRecord(state, 'jewelry', id))
    .filter(piece => piece && !isPurged(piece))
    .map(change)
    .flatMap(piece => {
      const item = !isOwned(piece) && selectRecord(state, 'travelItem', piece.id);
      return item && !item.deleted ? [piece, asDeleted(item)] : piece;
    });

/** With `wishId`, the wish that this piece fulfils goes in the same transaction. */
const save = (form, wishId) =>
  saveForm('jewelry', PIECE_FORM_FIELDS, form, (piece, state) => {
    const lengthUnit = piece.lengthValue && (piece.lengthUnit ?? currentLocale().lengthUnit);
    const wish = wishId && selectRecord(state, 'wishItem', wishId);
    return [
      { ...piece, lengthUnit, status: piece.status ?? 'owned' },
      ...(wish ? [asDeleted(wish)] : []),
    ];
  });

/**
 * Marks pieces sold, given or lost, from that status's form. Where several are marked at once,
 * those that already have the status keep their own details.
 */
const markGone = (ids, status, form) =>
  commitForm(
    STATUS_FIELDS[status],
    form,
    (state, details) =>
      changePieces(state, ids, piece =>
        ids.length > 1 && piece.status === status ? piece : withStatus(piece, status, details)
      ),
    DROP_DRAFT
  );

const markOwned = id =>
  commitEdits(state => changePieces(state, [id], piece => withStatus(piece, 'owned')));

const appraise = (pieceId, { id, values }) =>
  commitForm(
    NEW_APPRAISAL_FIELDS,
    { values },
    (state, appraisal) =>
      changePieces(state, [pieceId], piece => withAppraisal(piece, { ...appraisal, id })),
    DROP_DRAFT
  );

const setLabel = (ids, type, labelId) =>
  commitEdits(state =>
    changePieces(state, ids, piece => ({ ...piece, [labelKeyOf(type)]: labelId }))
  );

const remove = ids => commitEdits(state => changePieces(state, ids, asDeleted));

const restore = ids =>
  commitEdits(state => changePieces(state, ids, piece => ({ ...piece, deleted: false })));

export const JewelryActions = { save, markGone, markOwned, appraise, setLabel, remove, restore };
