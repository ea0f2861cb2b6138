import { selectAlbum, selectLabels, selectPeople } from '../selectors';
import { todayOn } from '../store';
import { keepsakeDocument, keepsakeRefusalOf } from '../transfer';
import { UserError } from '../utilities';
import { PrintActions } from './PrintActions';

/** Why no keepsake can be made of the album that `source` names, or undefined. */
const refusalOf = source => (dispatch, getState) =>
  keepsakeRefusalOf(selectAlbum(getState(), source));

/**
 * Makes a keepsake of the album that `source` names, as `PrintActions.deliver` does. `includes`
 * switches on `locations` and `meantFor`.
 */
const make =
  ({ source, title, dedication, includes = {}, output }, task) =>
  async (dispatch, getState, { device }) => {
    const refusal = dispatch(refusalOf(source));
    if (refusal) throw new UserError(refusal.key, refusal.params);

    const state = getState();
    const document = keepsakeDocument(selectAlbum(state, source), {
      ...{ title, dedication, includes },
      labels: selectLabels(state),
      people: selectPeople(state),
      today: todayOn(device),
    });
    return dispatch(PrintActions.deliver(document, output, task));
  };

export const KeepsakeActions = { refusalOf, make };
