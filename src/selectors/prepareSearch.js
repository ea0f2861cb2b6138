import { inChunks } from '../utilities';
import { GIFT_SIDES } from './gifts';
import { PIECE_ORDERS } from './inventory';
import { foldedNameOf, searchTextOfLook, selectLooks } from './looks';
import { nameKeyOf, selectEntries } from './pieceEntries';
import { LOOK_PREPARATIONS } from './prepareLooks';
import { selectPurchases, selectSales } from './reports';
import { indexWordsOf } from './searchEntries';
import { selectWear } from './wear';

const RECORDS_PER_SLICE = 250;

/** Fills the caches behind search, sorting and reports, yielding after each short slice. */
export function* prepareSearch(state) {
  while (!indexWordsOf(selectEntries(state), RECORDS_PER_SLICE)) yield;
  const unprepared = selectEntries(state).filter(entry => !entry.nameKey);
  for (const entries of inChunks(unprepared, RECORDS_PER_SLICE)) {
    entries.forEach(entry => {
      nameKeyOf(entry);
      foldedNameOf(entry.piece);
    });
    yield;
  }
  for (const looks of inChunks(selectLooks(state), RECORDS_PER_SLICE)) {
    looks.forEach(searchTextOfLook);
    yield;
  }
  const lists = Object.values({ ...PIECE_ORDERS, ...GIFT_SIDES, selectPurchases, selectSales });
  for (const select of [selectWear, ...lists, ...LOOK_PREPARATIONS]) {
    select(state);
    yield;
  }
}
