import { asDeleted, isOwned, newTravelItem } from '../records';
import { selectRecord, selectTravelList } from '../selectors';
import { commitEdits } from '../store';

const itemOf = (state, id) => selectRecord(state, 'travelItem', id);

const untickedItems = state =>
  selectTravelList(state).map(({ id }) => ({ ...itemOf(state, id), packed: false }));

/** With `isNewTrip`, the ticks of the last trip are cleared as well. */
const add = (pieceIds, { isNewTrip } = {}) =>
  commitEdits((state, { now }) =>
    pieceIds
      .filter(id => isOwned(selectRecord(state, 'jewelry', id)))
      .filter(id => itemOf(state, id)?.deleted !== false)
      .map(id => newTravelItem(id, now))
      .concat(isNewTrip ? untickedItems(state) : [])
  );

const remove = id => commitEdits(state => [asDeleted(itemOf(state, id))]);

const setPacked = (id, packed) => commitEdits(state => [{ ...itemOf(state, id), packed }]);

/** Unticks every item, and removes none. */
const clearPacked = () => commitEdits(untickedItems);

export const TravelActions = { add, remove, setPacked, clearPacked };
