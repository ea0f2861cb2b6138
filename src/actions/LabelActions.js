import { asDeleted, LABEL_FIELDS } from '../records';
import { selectLabels, selectRecord } from '../selectors';
import { foldText } from '../utilities';
import { commitEdits, commitForm } from './commitEdits';

const findByName = (state, type, name) =>
  selectLabels(state)[type].byFoldedName.get(foldText(name));

const twinsOf = (state, type, id) =>
  (selectLabels(state)[type].byId.get(id)?.ids ?? []).map(twin => selectRecord(state, type, twin));

/** Resolves to `{ problems }`, or to the `{ id }` of the label with that name, new or not. */
const create =
  (type, text) =>
  async (dispatch, getState, { device }) => {
    const { problems } = await dispatch(
      commitForm(LABEL_FIELDS, { values: { name: text } }, (state, { name }) =>
        findByName(state, type, name) ? [] : [{ type, id: device.randomId(), name }]
      )
    );
    return problems ? { problems } : { id: findByName(getState(), type, text).id };
  };

/**
 * Labels with one name act as one, so renaming to another label's name merges the two. No piece is
 * rewritten, which leaves nothing to conflict with another device's edits.
 */
const rename = (type, id, text) =>
  commitForm(LABEL_FIELDS, { values: { name: text } }, (state, { name }) =>
    twinsOf(state, type, id).map(label => ({ ...label, name }))
  );

/** Pieces keep the id, which then names nothing, and so Undo gives them their label back. */
const remove = (type, id) => commitEdits(state => twinsOf(state, type, id).map(asDeleted));

export const LabelActions = { create, rename, remove };
