import { compareAscending, endOfPeriod, isSurelyBefore } from '../../utilities';
import { rankedAppraisalsOf } from './appraisals';
import { isGift } from './gifts';
import { costOf, isPurchase } from './jewelry';
import { departureDateOf } from './status';

// These sort against calendar text.
const BEFORE_ALL = '0';
const AFTER_ALL = '9';

const arrivalsOf = piece =>
  [
    isPurchase(piece) && {
      kind: 'bought',
      date: piece.purchaseDate,
      who: piece.purchaseStore,
      amountKey: costOf(piece) === piece.purchasePrice ? 'purchasePrice' : undefined,
    },
    isGift(piece) && { kind: 'received', date: piece.giftDate, note: piece.giftOccasion },
  ]
    .filter(Boolean)
    .map(event => ({ ...event, source: piece, place: event.date ?? BEFORE_ALL }));

/** In the order that decides the value. An undated one falls within the time that she had the piece. */
const appraisalsOf = (piece, firstPlace, lastDay) => {
  let place = BEFORE_ALL;
  return rankedAppraisalsOf(piece).map(({ appraisal, day }) => {
    const { appraisalDate: date, appraiser: who } = appraisal;
    const own = endOfPeriod(date ?? [firstPlace, day, lastDay].sort()[1]);
    place = own > place ? own : place;
    return { kind: 'appraised', date, who, source: appraisal, amountKey: 'appraisedValue', place };
  });
};

const staysOf = (piece, lastDay) =>
  (piece.stays ?? []).map(stay => ({
    kind: stay.reason,
    date: stay.sentDate,
    who: stay.withWhom,
    note: stay.note,
    stay,
    source: stay,
    amountKey: 'cost',
    place: endOfPeriod(stay.sentDate ?? stay.backDate ?? lastDay),
  }));

const departuresOf = (piece, lastDay) => {
  const details = {
    sold: { who: piece.soldTo, amountKey: 'soldAmount' },
    given: { who: piece.givenTo, occasion: piece.givenOccasion, note: piece.givenNote },
    lost: { note: piece.lostReference },
  }[piece.status];
  const place = endOfPeriod(lastDay);
  const date = departureDateOf(piece);
  return details ? [{ ...details, kind: piece.status, date, source: piece, place }] : [];
};

/**
 * What happened to a piece, oldest first, as `{ id, kind, date, who, note }`. An event's amount is
 * the field `amountKey` of its `source`. Where dates leave the order open, the piece arrives, is
 * appraised or sent out, and then leaves.
 */
export const historyOf = piece => {
  const arrivals = arrivalsOf(piece);
  const firstPlace = arrivals.map(({ place }) => place).sort()[0] ?? BEFORE_ALL;
  const lastDay = departureDateOf(piece) ?? AFTER_ALL;
  return [
    ...arrivals,
    ...appraisalsOf(piece, firstPlace, lastDay),
    ...staysOf(piece, lastDay),
    ...departuresOf(piece, lastDay),
  ]
    .map((event, id) => ({ ...event, id }))
    .sort((a, b) => compareAscending(a.place, b.place) || a.id - b.id);
};

/** The purchase or gift date that is surely later than `date`, if there is one. */
export const arrivalAfter = (piece, date) =>
  [piece.purchaseDate, piece.giftDate].find(arrival => isSurelyBefore(date, arrival));
