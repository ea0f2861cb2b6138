import {
  hadLeftBy,
  isPlan,
  isPlanDue,
  isWearableOn,
  LOOK_FIELDS,
  nameAfterMove,
  pieceIdsOf,
  readLookDay,
  readyMadeName,
} from '../records';
import { piecesOfLook, selectLooksByDay, selectRecord, selectTable } from '../selectors';
import { commitEdits, saveForm, todayOn } from '../store';
import { UserError } from '../utilities';

const lookOf = (state, id) => selectRecord(state, 'look', id);
const piecesOf = (state, look) => piecesOfLook(look, selectTable('jewelry')(state));

const problemsWithDay = ({ values, opened }, today) => {
  if (values.dateWorn.trim()) return undefined;
  if (!values.plannedFor.trim()) return { dateWorn: { problem: 'noDay' } };
  const day = readLookDay(values, 'plannedFor', today);
  const isMovedToPast = day < today && day !== opened.plannedFor;
  return isMovedToPast ? { plannedFor: { problem: 'pastPlan' } } : undefined;
};

const save =
  form =>
  async (dispatch, getState, { device }) => {
    const problems = problemsWithDay(form, todayOn(device));
    if (problems) return { problems };
    const isWorn = !!form.values.dateWorn.trim();
    // The plan may have been confirmed on another device while the form was open.
    const withOneDay = look =>
      look.dateWorn && look.plannedFor
        ? [{ ...look, [isWorn ? 'plannedFor' : 'dateWorn']: undefined }]
        : [look];
    return dispatch(saveForm('look', LOOK_FIELDS, form, withOneDay));
  };

/** A new look of these pieces, unless one of that day holds them all: a double tap logs once. */
const wearing = (state, id, dateWorn, jewelryIds) => {
  const holdsAll = other => jewelryIds.every(pieceId => pieceIdsOf(other).includes(pieceId));
  if (selectLooksByDay(state).get(dateWorn)?.some(holdsAll)) return [];
  return [{ type: 'look', id, name: readyMadeName(dateWorn), dateWorn, jewelryIds }];
};

const wearToday = pieceId =>
  commitEdits((state, { today, newId }) => wearing(state, newId(), today, [pieceId]));

/**
 * Logs a look's pieces, and nothing of its event, on each of `days` or else today. Pieces that are
 * out or gone are left out.
 */
const wearAgain = (lookId, days) =>
  commitEdits((state, { today, newId }) => {
    const pieces = piecesOf(state, lookOf(state, lookId));
    return (days ?? [today]).flatMap(day => {
      if (day > today) throw new UserError('fields:problems.futureDate');
      const ids = pieces.filter(piece => isWearableOn(piece, day)).map(piece => piece.id);
      if (ids.length === 0) throw new UserError('looks:nothingOwned');
      return wearing(state, newId(), day, ids);
    });
  });

/** Takes only the difference, so that a piece which another device has added meanwhile stays. */
const addAndRemovePieces = (lookId, { added = [], removed = [] }) =>
  commitEdits(state => {
    const look = lookOf(state, lookId);
    const kept = pieceIdsOf(look).filter(id => !removed.includes(id));
    return [{ ...look, jewelryIds: [...new Set([...kept, ...added])] }];
  });

/** Makes a plan a look of its day, without any piece that had left the collection by then. */
const confirmPlan = id =>
  commitEdits((state, { today }) => {
    const plan = lookOf(state, id);
    if (!isPlan(plan)) return [];
    if (!isPlanDue(plan, today)) throw new UserError('looks:plan.notDue');
    const worn = piecesOf(state, plan).filter(piece => !hadLeftBy(piece, plan.plannedFor));
    const jewelryIds = worn.map(piece => piece.id);
    return [{ ...plan, dateWorn: plan.plannedFor, plannedFor: undefined, jewelryIds }];
  });

const movePlan = (id, day) =>
  commitEdits(state => {
    const plan = lookOf(state, id);
    if (!isPlan(plan)) return [];
    return [{ ...plan, plannedFor: day, name: nameAfterMove(plan.name, plan.plannedFor, day) }];
  });

export const LookActions = {
  save,
  wearToday,
  wearAgain,
  addAndRemovePieces,
  confirmPlan,
  movePlan,
};
