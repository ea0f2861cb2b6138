import { inChunks } from '../utilities';
import { GIFT_SIDES } from './gifts';
import { PIECE_ORDERS } from './inventory';
import { looksWithPiece, selectLooks } from './looks';
import { foldedNameOf, searchTextOfLook } from './lookSearch';
import { nameKeyOf, selectEntries } from './pieceEntries';
import { selectPurchases, selectSales } from './reports';
import { indexWordsOf } from './searchEntries';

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
  // A piece's page shows its looks. Once built, their index follows each save by itself.
  looksWithPiece(selectLooks(state));
  yield;
  // This order cannot follow a save, and is quick to make when it is asked for.
  const { lastWorn, ...orders } = PIECE_ORDERS;
  const lists = Object.values({ ...orders, ...GIFT_SIDES, selectPurchases, selectSales });
  for (const select of lists) {
    select(state);
    yield;
  }
}
