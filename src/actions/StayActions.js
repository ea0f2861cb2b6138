import { currentLocale } from '../localization';
import {
  isOwned,
  PAST_REPAIR_FIELDS,
  problemsOfStay,
  readForm,
  SENDING_FIELDS,
  STAY_FIELDS,
  STAYS_FIELD,
  toFormValues,
  withoutStay,
  withStay,
  withStaysEnded,
} from '../records';
import {
  changeByIds,
  commitEdits,
  commitForm,
  DROP_DRAFT,
  readingContext,
  saveForm,
} from '../store';

/** The form's id is the stay's, so a second save of one form adds nothing. */
const commitStay = (fields, pieceIds, { id, values }, change) =>
  commitForm(
    fields,
    { values },
    (state, stay, { today }) =>
      changeByIds(state, 'jewelry', pieceIds, piece => change(piece, { ...stay, id }, today)),
    { ...DROP_DRAFT, check: problemsOfStay }
  );

/**
 * Lends pieces, or sends them for repair or on consignment. They stay owned, in their usual
 * location.
 */
const sendOut = (pieceIds, form) =>
  commitStay(SENDING_FIELDS, pieceIds, form, (piece, stay, today) =>
    isOwned(piece) ? withStay(piece, stay, today) : piece
  );

const addPastRepair = (pieceId, form) =>
  commitStay(PAST_REPAIR_FIELDS, [pieceId], form, (piece, stay, today) =>
    withStay(piece, { ...stay, reason: 'repair' }, today)
  );

/**
 * Saves the form of a `stay` as one row of its piece's list, so that it merges as any form does.
 */
const edit =
  (pieceId, stay, { values }) =>
  (dispatch, getState, { device }) => {
    const read = readForm(STAY_FIELDS, { values }, readingContext(device, getState()));
    const problems = read.problems ?? problemsOfStay(read.changes);
    if (problems) return { problems };
    const opened = toFormValues([STAYS_FIELD], { stays: [stay] }, currentLocale());
    const form = { id: pieceId, opened, values: { stays: [{ ...opened.stays[0], ...values }] } };
    return dispatch(saveForm('jewelry', [STAYS_FIELD], form));
  };

const markReturned = pieceId =>
  commitEdits((state, { today }) =>
    changeByIds(state, 'jewelry', [pieceId], piece => withStaysEnded(piece, today))
  );

const remove = (pieceId, stayId) =>
  commitEdits(state =>
    changeByIds(state, 'jewelry', [pieceId], piece => withoutStay(piece, stayId))
  );

export const StayActions = { sendOut, addPastRepair, edit, markReturned, remove };
