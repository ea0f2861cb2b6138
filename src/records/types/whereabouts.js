import { isSurelyBefore } from '../../utilities';
import { departureDateOf, withStatus } from './status';
import { openStayOf, stayPeriodsOf, withStaysEnded } from './stays';

const AT_HOME = { state: 'atHome' };

/** The date of the piece's purchase, gift or making that is surely later than `date`, if any. */
export const arrivalAfter = (piece, date) =>
  [piece.purchaseDate, piece.giftDate, piece.madeDate].find(arrival =>
    isSurelyBefore(date, arrival)
  );

const gone = piece => ({ state: 'gone', status: piece.status, date: departureDateOf(piece) });

const out = stay => ({ state: 'out', stay, date: stay.sentDate });

/** A piece that did not come back from a stay was not at home even on that stay's last day. */
const covers = ({ stay, endedBy, endDate }, day) =>
  isSurelyBefore(stay.sentDate, day) &&
  (endedBy === 'return' ? isSurelyBefore(day, endDate) : !isSurelyBefore(endDate, day));

/** Where the piece's dates alone put it on a day, which is at home unless they rule that out. */
export const whereaboutsByDatesOn = (piece, day) => {
  if (isSurelyBefore(departureDateOf(piece), day)) return gone(piece);
  const arrival = arrivalAfter(piece, day);
  if (arrival) return { state: 'notYetOwned', date: arrival };
  const period = piece.stays && stayPeriodsOf(piece).findLast(other => covers(other, day));
  return period ? out(period.stay) : AT_HOME;
};

/**
 * Where a piece was on a day, which may be a rough date. The result's `state` is one of:
 * - `notYetOwned`, with the `date` on which it came;
 * - `atHome`;
 * - `out`, with the `stay` and the `date` on which it was sent;
 * - `gone`, with the `status` and the `date` on which it left.
 *
 * From today on, the piece is where it is now. On an earlier day it was at home unless its dates
 * rule that out, so it could be worn on the day that it was sent or came back. Of facts that cannot both
 * hold, its departure counts first, then its arrival, then a stay. Deletion is not considered.
 */
export const whereaboutsOn = (piece, day, today) => {
  if (day < today) return whereaboutsByDatesOn(piece, day);
  if (piece.status !== 'owned') return gone(piece);
  const stay = openStayOf(piece);
  return stay ? out(stay) : AT_HOME;
};

export const isAtHomeOn = (piece, day, today) => whereaboutsOn(piece, day, today) === AT_HOME;

/**
 * The piece once the user has it again. A stay that ended with its departure gets that day as its
 * end, or the piece would be out again.
 */
export const asOwnedAgain = (piece, today) =>
  piece.status === 'owned'
    ? piece
    : {
        ...withStatus(withStaysEnded(piece, departureDateOf(piece) ?? today), 'owned'),
        notSeenDate: undefined,
      };
