import { asDeleted, isOwned, newTravelItem } from '../records';
import { selectRecord, selectTravelList } from '../selectors';
import { commitEdits } from '../store';

const itemOf = (state, id) => selectRecord(state, 'travelItem', id);

const add = pieceIds =>
  commitEdits((state, { now }) =>
    pieceIds
      .filter(id => isOwned(selectRecord(state, 'jewelry', id)))
      .filter(id => itemOf(state, id)?.deleted !== false)
      .map(id => newTravelItem(id, now))
  );

const remove = id => commitEdits(state => [asDeleted(itemOf(state, id))]);

const setPacked = (id, packed) => commitEdits(state => [{ ...itemOf(state, id), packed }]);

/** Unticks every item, and removes none. */
const clearPacked = () =>
  commitEdits(state =>
    selectTravelList(state).map(({ id }) => ({ ...itemOf(state, id), packed: false }))
  );

export const TravelActions = { add, remove, setPacked, clearPacked };
