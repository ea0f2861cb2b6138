import { compareAscending } from '../utilities';
import { costOf, isGift } from './jewelry';

const BEFORE_ALL = '0';
const AFTER_ALL = '9';

const departureOf = piece =>
  ({
    sold: { kind: 'sold', date: piece.soldDate, who: piece.soldTo, amount: piece.soldAmount },
    given: { kind: 'given', date: piece.givenDate, who: piece.givenTo },
    lost: { kind: 'lost', date: piece.lostDate, note: piece.lostReference },
  })[piece.status];

/**
 * What happened to a piece, oldest first, as `{ id, kind, date, who, amount, note }`. An undated
 * arrival comes first, and any other undated event last.
 */
export const storyOf = piece => {
  const { purchaseDate, purchaseStore, giftDate, giftFrom, giftOccasion } = piece;
  const arrivals = [
    (purchaseDate ?? purchaseStore ?? costOf(piece)) !== undefined && {
      kind: 'bought',
      date: purchaseDate,
      who: purchaseStore,
      amount: costOf(piece),
    },
    isGift(piece) && { kind: 'received', date: giftDate, who: giftFrom, note: giftOccasion },
  ].filter(Boolean);
  const appraisals = (piece.appraisals ?? []).map(appraisal => ({
    kind: 'appraised',
    date: appraisal.appraisalDate,
    who: appraisal.appraiser,
    amount: appraisal.appraisedValue,
  }));
  const placeOf = event => event.date ?? (arrivals.includes(event) ? BEFORE_ALL : AFTER_ALL);

  return [...arrivals, ...appraisals, departureOf(piece)]
    .filter(Boolean)
    .sort((a, b) => compareAscending(placeOf(a), placeOf(b)))
    .map((event, id) => ({ ...event, id }));
};
