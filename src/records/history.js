import { compareAscending } from '../utilities';
import { isGift } from './gifts';
import { costOf } from './jewelry';

// These sort against calendar text: "2024~" comes after every day of 2024.
const BEFORE_ALL = '0';
const AFTER_ALL = '9';
const END_OF_PERIOD = '~';

const departureOf = piece =>
  ({
    sold: { kind: 'sold', date: piece.soldDate, who: piece.soldTo, amount: piece.soldAmount },
    given: { kind: 'given', date: piece.givenDate, who: piece.givenTo },
    lost: { kind: 'lost', date: piece.lostDate, note: piece.lostReference },
  })[piece.status];

/**
 * What happened to a piece, oldest first, as `{ id, kind, date, who, amount, note }`. Where dates
 * leave the order open, it arrives, is appraised and then leaves.
 */
export const historyOf = piece => {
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
  const departure = departureOf(piece);
  const placeOf = event =>
    arrivals.includes(event)
      ? (event.date ?? BEFORE_ALL)
      : (event.date ?? departure?.date ?? AFTER_ALL) + END_OF_PERIOD;

  return [...arrivals, ...appraisals, departure]
    .filter(Boolean)
    .sort((a, b) => compareAscending(placeOf(a), placeOf(b)))
    .map((event, id) => ({ ...event, id }));
};

/** The purchase or gift date that is surely later than `date`, if there is one. */
export const arrivalAfter = (piece, date) =>
  date && [piece.purchaseDate, piece.giftDate].find(arrival => arrival > date + END_OF_PERIOD);
