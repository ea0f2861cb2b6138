import { isOwned, LOOK_FIELDS, pieceIdsOf } from '../records';
import { piecesOfLook, selectLooksByDay, selectRecord, selectTable } from '../selectors';
import { localDayOf, UserError } from '../utilities';
import { commitEdits } from './commitEdits';
import { saveForm } from './saveForm';

const save = form => saveForm('look', LOOK_FIELDS, form);

/** Adds a look for today, unless one already holds all of its pieces: a double tap logs once. */
const logToday =
  fieldsOf =>
  (dispatch, getState, { device }) =>
    dispatch(
      commitEdits(state => {
        const dateWorn = localDayOf(device.now());
        const look = { ...fieldsOf(state), type: 'look', id: device.randomId(), dateWorn };
        const holdsAll = other => look.jewelryIds.every(id => pieceIdsOf(other).includes(id));
        return selectLooksByDay(state).get(dateWorn)?.some(holdsAll) ? [] : [look];
      })
    );

const wearToday = (pieceId, name) => logToday(() => ({ name, jewelryIds: [pieceId] }));

const addPiece = (lookId, pieceId) =>
  commitEdits(state => {
    const look = selectRecord(state, 'look', lookId);
    return [{ ...look, jewelryIds: [...new Set([...pieceIdsOf(look), pieceId])] }];
  });

/** A new look for today, with those of its pieces that she still owns. */
const wearAgain = (lookId, name) =>
  logToday(state => {
    const look = selectRecord(state, 'look', lookId);
    const owned = piecesOfLook(look, selectTable('jewelry')(state)).filter(isOwned);
    if (owned.length === 0) throw new UserError('looks:nothingOwned');
    return { name, occasion: look.occasion, jewelryIds: owned.map(piece => piece.id) };
  });

export const LookActions = { save, wearToday, addPiece, wearAgain };
