import { currentLocale } from '../localization';
import { copiesOfDisplaced, finderOf, isCreation, toFormValues, withFormChanges } from '../records';
import { selectLabelNamed, selectRecord, selectTables } from '../selectors';
import { commitForm } from './commitEdits';

export const DROP_DRAFT = { local: { draft: null } };

/**
 * Creates the labels that were typed into a form. Until the save they are only `{ name }`, so that
 * discarding the form leaves no label behind.
 */
const withLabelsMade = (state, fields, changes, newId) => {
  const labels = [];
  const ids = fields
    .filter(({ key, labelType }) => labelType && changes[key]?.name)
    .map(({ key, labelType: type }) => {
      const { name } = changes[key];
      const existing = selectLabelNamed(state, type, name);
      if (!existing) labels.push({ type, id: newId(), name });
      return [key, (existing ?? labels[labels.length - 1]).id];
    });
  return { labels, changes: { ...changes, ...Object.fromEntries(ids) } };
};

/**
 * `commitForm` for the form of one record, given as `{ id, values, opened }`. It writes only what
 * the user changed since the form opened, and drops the draft in the same transaction. If that
 * replaces a value which arrived meanwhile, the value is kept as a conflict copy. If the record has
 * been erased meanwhile, the form is saved whole.
 *
 * `finish(record, state, context)` gives the records to store, if more is to change. Resolves to
 * `{ problems }`, or to `{ id, isNew, changes }`.
 */
export const saveForm =
  (type, fields, { id, values, opened }, finish = record => [record]) =>
  async (dispatch, getState) => {
    const isNew = !opened || isCreation(selectRecord(getState(), type, id));
    const form = { values, opened: isNew ? undefined : opened };

    const build = (state, read, context) => {
      const { labels, changes } = withLabelsMade(state, fields, read, context.newId);
      const current = selectRecord(state, type, id);
      const record = isNew
        ? { ...current, ...changes }
        : withFormChanges(current, fields, form, changes);
      const edits = [...finish({ ...record, type, id, deleted: false }, state, context), ...labels];
      if (isNew) return { edits };
      const shown = { opened, shownNow: toFormValues(fields, current, currentLocale()) };
      const find = finderOf(selectTables(state), labels);
      return { edits, keptConflicts: copiesOfDisplaced(current, record, shown, find) };
    };
    const result = await dispatch(commitForm(fields, form, build, DROP_DRAFT));
    return result.problems ? result : { ...result, id, isNew };
  };
