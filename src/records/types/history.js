import { compareAscending, endOfPeriod } from '../../utilities';
import { rankedAppraisalsOf } from './appraisals';
import { isGift } from './gifts';
import { costOf, isPurchase } from './jewelry';
import { departureDateOf } from './status';
import { stayAtDepartureOf, stayPeriodsOf } from './stays';

// These sort before and after any date such as 2021-03-14.
const BEFORE_ALL = '0';
const AFTER_ALL = '9';

const arrivalsOf = piece =>
  [
    (piece.madeDate ?? piece.remadeFromIds) && { kind: 'made', date: piece.madeDate },
    isPurchase(piece) && {
      kind: 'bought',
      date: piece.purchaseDate,
      who: piece.purchaseStore,
      amountKey: costOf(piece) === piece.purchasePrice ? 'purchasePrice' : undefined,
    },
    isGift(piece) && { kind: 'received', date: piece.giftDate, note: piece.giftOccasion },
  ]
    .filter(Boolean)
    .map(event => ({ ...event, source: piece, sortKey: event.date ?? BEFORE_ALL }));

/** Keeps the order of `rankedAppraisalsOf`. An undated one goes between the arrival and the departure. */
const appraisalsOf = (piece, firstSortKey, lastDay) => {
  let sortKey = BEFORE_ALL;
  return rankedAppraisalsOf(piece).map(({ appraisal, day }) => {
    const { appraisalDate: date, appraiser: who } = appraisal;
    // The middle of the three is `day`, kept between the other two.
    const own = endOfPeriod(date ?? [firstSortKey, day, lastDay].sort()[1]);
    sortKey = own > sortKey ? own : sortKey;
    return {
      kind: 'appraised',
      date,
      who,
      source: appraisal,
      amountKey: 'appraisedValue',
      sortKey,
    };
  });
};

const staysOf = (piece, lastDay) =>
  stayPeriodsOf(piece).map(({ stay, endedBy, endDate }) => ({
    kind: stay.reason,
    date: stay.sentDate,
    who: stay.withWhom,
    note: stay.note,
    stay,
    endedBy,
    endDate,
    source: stay,
    amountKey: 'cost',
    sortKey: endOfPeriod(stay.sentDate ?? endDate ?? lastDay),
  }));

const notesOf = (piece, lastDay) =>
  (piece.datedNotes ?? []).map(source => ({
    kind: 'note',
    date: source.noteDate,
    source,
    sortKey: endOfPeriod(source.noteDate ?? lastDay),
  }));

const departuresOf = (piece, lastDay) => {
  const details = {
    sold: { who: piece.soldTo, amountKey: 'soldAmount' },
    given: { who: piece.givenTo, occasion: piece.givenOccasion, note: piece.givenNote },
    lost: { note: piece.lostReference, lostDuring: stayAtDepartureOf(piece) },
    remade: {},
  }[piece.status];
  const sortKey = endOfPeriod(lastDay);
  const date = departureDateOf(piece);
  return details ? [{ ...details, kind: piece.status, date, source: piece, sortKey }] : [];
};

/**
 * What happened to a piece, oldest first, as `{ id, kind, date, who, note }`. An event's amount is
 * the field `amountKey` of its `source`. Where dates leave the order open, the piece arrives, is
 * appraised or sent out, and then leaves. A stay also has the fields of `stayPeriodsOf`.
 */
export const historyOf = piece => {
  const arrivals = arrivalsOf(piece);
  const firstSortKey = arrivals.map(({ sortKey }) => sortKey).sort()[0] ?? BEFORE_ALL;
  const lastDay = departureDateOf(piece) ?? AFTER_ALL;
  return [
    ...arrivals,
    ...appraisalsOf(piece, firstSortKey, lastDay),
    ...staysOf(piece, lastDay),
    ...notesOf(piece, lastDay),
    ...departuresOf(piece, lastDay),
  ]
    .map((event, id) => ({ ...event, id }))
    .sort((a, b) => compareAscending(a.sortKey, b.sortKey) || a.id - b.id);
};
