import { currentLocale } from '../localization';
import { copiesOfDisplaced, finderOf, isCreation, toFormValues, withFormChanges } from '../records';
import { selectLabelNamed, selectRecord, selectTables } from '../selectors';
import { commitPlan, submitForm } from './commitEdits';

export const DROP_DRAFT = { local: { draft: null } };

/** A form holds a label that is new as `{ name }`, so that discarding the form leaves none behind. */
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
 * Saves what she changed in a form `{ id, values, opened }` onto its record as that is now, and
 * drops the draft in the same transaction. A value that this replaces unseen becomes a conflict
 * copy. If the record has been erased meanwhile, the form is saved whole.
 *
 * `finish(record, state)` gives the records to store, if more is to change. `check` and `local`
 * are as for `commitForm`. Resolves to `{ problems }`, or to `{ id, isNew, changes }`.
 */
export const saveForm =
  (type, fields, { id, values, opened }, finish = record => [record], { check, local } = {}) =>
  async (dispatch, getState, { device }) => {
    const isNew = !opened || isCreation(selectRecord(getState(), type, id));
    const form = { values, opened: isNew ? undefined : opened };

    const plan = (state, read) => {
      const { labels, changes } = withLabelsMade(state, fields, read, device.randomId);
      const current = selectRecord(state, type, id);
      const record = isNew
        ? { ...current, ...changes }
        : withFormChanges(current, fields, form, changes);
      const edits = [...finish({ ...record, type, id, deleted: false }, state), ...labels];
      if (isNew) return { edits };
      const shown = { opened, shownNow: toFormValues(fields, current, currentLocale()) };
      const find = finderOf(selectTables(state), labels);
      return { edits, keptConflicts: copiesOfDisplaced(current, record, shown, find) };
    };
    const options = { local: { ...DROP_DRAFT.local, ...local } };
    const commit = read => commitPlan(state => plan(state, read), options);
    const result = await dispatch(submitForm(fields, form, commit, check));
    return result.problems ? result : { ...result, id, isNew };
  };
