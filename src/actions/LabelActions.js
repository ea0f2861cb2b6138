import { asDeleted, LABEL_FIELDS, readForm } from '../records';
import { selectLabelNamed, selectLabels, selectRecord } from '../selectors';
import { commitEdits, commitForm } from '../store';

const twinsOf = (state, type, id) =>
  (selectLabels(state)[type].byId.get(id)?.ids ?? []).map(twin => selectRecord(state, type, twin));

/**
 * Stores nothing. Gives `{ problems }`, or the `{ value }` for a form's field: the id of the label
 * with that name, or `{ name }` for one that saving the form will create.
 */
const propose = (type, text) => (dispatch, getState) => {
  const { changes, problems } = readForm(LABEL_FIELDS, { values: { name: text } });
  if (problems) return { problems };
  return { value: selectLabelNamed(getState(), type, changes.name)?.id ?? changes };
};

/** Resolves to `{ problems }`, or to the `{ id }` of the label with that name, new or not. */
const create =
  (type, text) =>
  async (dispatch, getState, { device }) => {
    const { problems } = await dispatch(
      commitForm(LABEL_FIELDS, { values: { name: text } }, (state, { name }) =>
        selectLabelNamed(state, type, name) ? [] : [{ type, id: device.randomId(), name }]
      )
    );
    return problems ? { problems } : { id: selectLabelNamed(getState(), type, text).id };
  };

/**
 * Labels with one name act as one, so renaming to another label's name merges the two. No piece is
 * rewritten, which leaves nothing to conflict with another device's edits.
 */
const rename = (type, id, text) =>
  commitForm(LABEL_FIELDS, { values: { name: text } }, (state, { name }) =>
    twinsOf(state, type, id).map(label => ({ ...label, name }))
  );

const remove = (type, id) => commitEdits(state => twinsOf(state, type, id).map(asDeleted));

export const LabelActions = { propose, create, rename, remove };
