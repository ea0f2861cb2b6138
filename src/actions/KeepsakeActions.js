import { selectAlbum } from '../selectors';
import { todayOn } from '../store';
import { keepsakeDocument, keepsakeRefusalOf } from '../transfer';
import { tidyLine, tidyLines, UserError } from '../utilities';
import { PrintActions } from './PrintActions';

/** Why no keepsake can be made of the album that `source` names, or undefined. */
const refusalOf = source => (dispatch, getState) =>
  keepsakeRefusalOf(selectAlbum(getState(), source));

/** Makes a keepsake of the album that `source` names, as `PrintActions.deliver` does. */
const make =
  ({ source, title = '', dedication = '', output }, task) =>
  async (dispatch, getState, { device }) => {
    const refusal = dispatch(refusalOf(source));
    if (refusal) throw new UserError(refusal.key, refusal.params);

    const album = selectAlbum(getState(), source);
    const document = keepsakeDocument(album, {
      title: tidyLine(title) || album.title,
      dedication: tidyLines(dedication),
      today: todayOn(device),
    });
    return dispatch(PrintActions.deliver(document, output, task));
  };

export const KeepsakeActions = { refusalOf, make };
