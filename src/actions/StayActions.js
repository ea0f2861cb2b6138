import {
  problemsOfStay,
  STAY_FIELDS,
  STAYS_FIELD,
  withOneStayOpen,
  withRow,
  withStaysEnded,
} from '../records';
import { changeByIds, commitEdits, commitForm, DROP_DRAFT } from '../store';
import { removeRow, saveRow } from './saveRow';

/**
 * Records a loan, repair or consignment, which is over if it has a day back. The pieces keep their
 * status and their usual location. The form's id is the stay's, so a second save adds nothing.
 */
const sendOut = (pieceIds, { id, values }) =>
  commitForm(
    STAY_FIELDS,
    { values },
    (state, stay) =>
      changeByIds(state, 'jewelry', pieceIds, piece =>
        withOneStayOpen(withRow(piece, STAYS_FIELD, { ...stay, id }))
      ),
    { ...DROP_DRAFT, check: problemsOfStay }
  );

const edit = (pieceId, stay, { values }) =>
  saveRow(pieceId, STAYS_FIELD, stay, values, { check: problemsOfStay, finish: withOneStayOpen });

const markReturned = pieceId =>
  commitEdits((state, { today }) =>
    changeByIds(state, 'jewelry', [pieceId], piece => withStaysEnded(piece, today))
  );

const remove = (pieceId, stayId) => removeRow(pieceId, STAYS_FIELD, stayId);

export const StayActions = { sendOut, edit, markReturned, remove };
