import { currentLocale } from '../localization';
import { toFormValues } from '../records';
import { changeByIds, checkForm, commitEdits, saveForm } from '../store';

/**
 * Saves a form's `values` as one `row` of a piece's list, so that it merges as any form does.
 * `check(row)` may give problems, and `finish(piece)` may change more of the piece.
 */
export const saveRow =
  (pieceId, listField, row, values, { check, finish = piece => piece } = {}) =>
  dispatch => {
    const { key, fields } = listField;
    const { problems } = dispatch(checkForm(fields, { values }, check));
    if (problems) return { problems };
    const opened = toFormValues([listField], { [key]: [row] }, currentLocale());
    const form = { id: pieceId, opened, values: { [key]: [{ ...opened[key][0], ...values }] } };
    return dispatch(saveForm('jewelry', [listField], form, piece => [finish(piece)]));
  };

export const removeRow = (pieceId, { key }, rowId) =>
  commitEdits(state =>
    changeByIds(state, 'jewelry', [pieceId], piece => {
      const rows = piece[key]?.filter(({ id }) => id !== rowId);
      return { ...piece, [key]: rows?.length > 0 ? rows : undefined };
    })
  );
