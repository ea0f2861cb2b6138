import {
  asWornOn,
  conflictsOfWearings,
  dayKeyOfForm,
  isLeftOutBy,
  isOwned,
  isPlan,
  isPlanDue,
  LOOK_FIELDS,
  nameAfterMove,
  pieceIdsOf,
  piecesBroughtBack,
  problemOfLookDay,
  readLookDay,
  readyMadeName,
} from '../records';
import {
  piecesOfLook,
  piecesWithIds,
  selectLooksByDay,
  selectPlansByDay,
  selectRecord,
  selectTable,
} from '../selectors';
import { checkForm, commitEdits, saveForm, todayOn } from '../store';
import { UserError } from '../utilities';

const lookOf = (state, id) => selectRecord(state, 'look', id);
const selectPieceTable = selectTable('jewelry');

/** A piece that is already in a look of that day has been asked about, so it is not listed. */
const newWearings = (state, pieceIds, day) => {
  const wornIds = selectLooksByDay(state).get(day)?.flatMap(pieceIdsOf) ?? [];
  const ids = pieceIds.filter(id => !wornIds.includes(id));
  return piecesWithIds(ids, selectPieceTable(state)).map(piece => ({ piece, day }));
};

/**
 * Every action that says pieces were worn goes through here. `wornOf(state, today)` gives their
 * `{ pieceIds, days }`. If one was not at home on one of those days, `ask(conflicts)` must resolve
 * to an answer for `isLeftOutBy`; without one, nothing is stored and the action resolves to nothing.
 *
 * `actionFor` gets the `answer`, `kept(pieceIds, day)` for the ids that the answer keeps, and
 * `returned(state)` for the pieces to store because they came back.
 */
const afterAsking =
  (ask, wornOf, actionFor) =>
  async (dispatch, getState, { device }) => {
    const today = todayOn(device);
    const { pieceIds = [], days = [] } = wornOf(getState(), today) ?? {};
    const wearings = days.flatMap(day => newWearings(getState(), pieceIds, day));
    const conflicts = conflictsOfWearings(wearings, today);
    const answer = conflicts.length > 0 ? await ask(conflicts) : undefined;
    if (conflicts.length > 0 && !answer) return undefined;

    const leftOut = conflicts.filter(conflict => isLeftOutBy(answer, conflict));
    const kept = (ids, day) =>
      ids.filter(id => !leftOut.some(left => left.piece.id === id && left.day === day));
    const returned = state =>
      answer === 'back'
        ? piecesBroughtBack(conflicts, id => selectRecord(state, 'jewelry', id), today)
        : [];
    return dispatch(actionFor({ answer, kept, returned, today }));
  };

const withPiecesKept = (look, kept, day = look.dateWorn) =>
  look.jewelryIds ? { ...look, jewelryIds: kept(look.jewelryIds, day) } : look;

const save =
  (form, ask) =>
  async (dispatch, getState, { device }) => {
    const key = dayKeyOfForm(form);
    const problem = problemOfLookDay(key, form, todayOn(device));
    const { problems } = problem
      ? { problems: { [key]: { problem } } }
      : dispatch(checkForm(LOOK_FIELDS, form));
    if (problems) return { problems };

    const wornOf = (state, today) =>
      key === 'dateWorn'
        ? { pieceIds: form.values.jewelryIds, days: [readLookDay(form.values.dateWorn, today)] }
        : undefined;
    // The plan may have been confirmed on another device while the form was open.
    const withOneDay = look =>
      look.dateWorn && look.plannedFor
        ? { ...look, [key === 'dateWorn' ? 'plannedFor' : 'dateWorn']: undefined }
        : look;
    return dispatch(
      afterAsking(ask, wornOf, ({ kept, returned }) =>
        saveForm('look', LOOK_FIELDS, form, (look, state) => [
          withPiecesKept(withOneDay(look), kept),
          ...returned(state),
        ])
      )
    );
  };

const holdsAll = (look, pieceIds) => pieceIds.every(id => pieceIdsOf(look).includes(id));

const hasSamePieces = (look, pieceIds, state) =>
  holdsAll(look, pieceIds) &&
  piecesOfLook(look, selectPieceTable(state)).every(
    ({ id, deleted }) => deleted || pieceIds.includes(id)
  );

/**
 * What to store so that these pieces are worn on `day`, or planned for it if it is after `today`.
 * Nothing is stored if a look of that day holds them all, so a double tap logs once. That day's plan
 * of the same pieces is confirmed in place of a new look.
 */
const looksForDay = (state, pieceIds, day, kept, { today, newId }) => {
  const jewelryIds = kept(pieceIds, day);
  const plans = selectPlansByDay(state).get(day) ?? [];
  const existing = day > today ? plans : (selectLooksByDay(state).get(day) ?? []);
  if (jewelryIds.length === 0 || existing.some(look => holdsAll(look, jewelryIds))) return [];

  const look = { type: 'look', id: newId(), name: readyMadeName(day), jewelryIds };
  if (day > today) return [{ ...look, plannedFor: day }];
  const plan = plans.find(other =>
    [pieceIds, jewelryIds].some(ids => hasSamePieces(other, ids, state))
  );
  return [plan ? withPiecesKept(asWornOn(plan, day), kept) : { ...look, dateWorn: day }];
};

/** Logs the pieces that `piecesOf(state)` gives on each of `days`, or else today. */
const wear = (piecesOf, days, ask) => {
  const idsOf = pieces => pieces.filter(piece => !piece.deleted).map(({ id }) => id);
  const wornOf = (state, today) => ({
    pieceIds: idsOf(piecesOf(state)),
    days: (days ?? [today]).filter(day => day <= today),
  });
  return afterAsking(ask, wornOf, ({ kept, returned, today }) =>
    commitEdits((state, { newId }) => {
      const pieces = piecesOf(state);
      const looks = (days ?? [today]).flatMap(day => {
        // As in the picker, only an owned piece can be planned.
        const ids = idsOf(day > today ? pieces.filter(isOwned) : pieces);
        return looksForDay(state, ids, day, kept, { today, newId });
      });
      return [...looks, ...returned(state)];
    })
  );
};

const wearToday = (pieceId, ask) =>
  wear(state => piecesWithIds([pieceId], selectPieceTable(state)), undefined, ask);

/** Repeats a look's pieces, and nothing of its event. Days after today get a plan. */
const wearAgain = (lookId, days, ask) =>
  wear(state => piecesOfLook(lookOf(state, lookId), selectPieceTable(state)), days, ask);

/** Takes only the difference, so that a piece which another device has added meanwhile stays. */
const addAndRemovePieces = (lookId, { added = [], removed = [] }, ask) => {
  const wornOf = state => {
    const { dateWorn } = lookOf(state, lookId);
    return dateWorn && { pieceIds: added, days: [dateWorn] };
  };
  return afterAsking(ask, wornOf, ({ kept, returned }) =>
    commitEdits(state => {
      const look = lookOf(state, lookId);
      const staying = pieceIdsOf(look).filter(id => !removed.includes(id));
      const jewelryIds = [...new Set([...staying, ...kept(added, look.dateWorn)])];
      return [{ ...look, jewelryIds }, ...returned(state)];
    })
  );
};

/** Makes a plan a look of its day. */
const confirmPlan = (id, ask) => {
  const wornOf = (state, today) => {
    const plan = lookOf(state, id);
    if (!isPlan(plan)) return undefined;
    if (!isPlanDue(plan, today)) throw new UserError('looks:plan.notDue');
    return { pieceIds: pieceIdsOf(plan), days: [plan.plannedFor] };
  };
  return afterAsking(ask, wornOf, ({ kept, returned, today }) =>
    commitEdits(state => {
      const plan = lookOf(state, id);
      if (!isPlanDue(plan, today)) return [];
      return [withPiecesKept(asWornOn(plan, plan.plannedFor), kept), ...returned(state)];
    })
  );
};

/** A plan stays a plan, unless its new day has passed and the user says that it was worn anyway. */
const movePlan = (id, day, ask) => {
  const wornOf = (state, today) =>
    day < today ? { pieceIds: pieceIdsOf(lookOf(state, id)), days: [day] } : undefined;
  return afterAsking(ask, wornOf, ({ answer, kept, returned }) =>
    commitEdits(state => {
      const plan = lookOf(state, id);
      if (!isPlan(plan)) return [];
      if (answer === 'anyway') return [asWornOn(plan, day)];
      const name = nameAfterMove(plan.name, plan.plannedFor, day);
      return [withPiecesKept({ ...plan, plannedFor: day, name }, kept, day), ...returned(state)];
    })
  );
};

/** The last argument of each is the `ask` of `afterAsking`. */
export const LookActions = {
  save,
  wearToday,
  wearAgain,
  addAndRemovePieces,
  confirmPlan,
  movePlan,
};
