import { inChunks, ITEMS_PER_SLICE } from '../utilities';
import { PIECE_ORDERS, selectJewelryView } from './inventory';
import { withStatusOf } from './jewelryList';
import { selectLooks } from './looks';
import { foldedNameOf, searchTextOfLook } from './lookSearch';
import { nameKeyOf, selectEntries } from './pieceEntries';
import { indexWordsOf } from './searchEntries';

// Each warm-up yields after a short slice of work that a tap or a key would otherwise wait for. What
// it builds then follows each save, so running it again costs almost nothing.

function* forEachInSlices(items, act) {
  for (const slice of inChunks(items, ITEMS_PER_SLICE)) {
    slice.forEach(act);
    yield;
  }
}

/** Sorts the list as it is shown, so that drawing it after a large change need not. */
export const prepareJewelryList = state => {
  const { order, status } = selectJewelryView(state);
  withStatusOf(PIECE_ORDERS[order](state), status);
};

/** For the first keystroke in the jewelry list, and the first sort by name. */
export function* warmUpJewelryList(state) {
  const entries = selectEntries(state);
  const unprepared = entries.filter(entry => !entry.nameKey || !entry.indexNumber);
  for (const slice of inChunks(unprepared, ITEMS_PER_SLICE)) {
    indexWordsOf(slice, entries.length);
    slice.forEach(nameKeyOf);
    yield;
  }
  PIECE_ORDERS.name(state);
}

/** For the first keystroke in the search of Looks. */
export function* warmUpLookSearch(state) {
  yield* forEachInSlices(selectLooks(state), searchTextOfLook);
  yield* forEachInSlices(selectEntries(state), entry => foldedNameOf(entry.piece));
}
