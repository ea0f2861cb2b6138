import { formatDate, translate } from '../../localization';
import { dayOfLook, isNamedLook } from '../../records';
import { isWholeDate, joinParts, yearOf } from '../../utilities';
import { markedNameOf } from '../shared';

export const namesOfPieces = pieces => pieces.map(markedNameOf).join(', ');

export const describeCompany = ({ people }) =>
  people?.length > 0 ? translate('looks:with', { people: people.join(', ') }) : undefined;

/** A day with its year, unless that is the year of `nearDay`. */
export const describeDay = (day, nearDay) =>
  formatDate(day, yearOf(day) === yearOf(nearDay) ? 'dayOfMonth' : 'day');

export const describePlannedDay = (day, today) =>
  day === today
    ? translate('looks:plan.forToday')
    : translate('looks:plan.for', { date: describeDay(day, today) });

/**
 * A card's `title`, and the `date` that goes under it. A look that the user did not name is headed by
 * its day. The year is left out where it is that of `nearDay`.
 */
export const headingOfLook = (look, nearDay) => {
  const day = dayOfLook(look);
  if (isNamedLook(look)) return { title: look.name, date: describeDay(day, nearDay) };
  if (!isWholeDate(day)) return { title: formatDate(day, 'longMonth') };
  const weekday = formatDate(day, 'longWeekday');
  return { title: translate('looks:weekdayAndDate', { weekday, date: describeDay(day, nearDay) }) };
};

/** What Share says of a look. It has no word of its pieces, so no location or amount can leave. */
export const sharedTextOf = look =>
  [isNamedLook(look) && look.name, formatDate(dayOfLook(look), 'longDay')]
    .filter(Boolean)
    .join('\n');

/** The result of `whereaboutsOf` as one line, unavailable pieces first. */
export const describeWhereabouts = ({ places = [], out = [], gone = [] }) => {
  const fetched = places
    .filter(place => place.location)
    .map(({ location, pieces }) =>
      translate('looks:plan.located', { count: pieces.length, location: location.name })
    );
  return joinParts(
    gone.length > 0 && translate('looks:plan.gone', { count: gone.length }),
    out.length > 0 && translate('looks:plan.out', { count: out.length }),
    fetched.length > 0 && translate('looks:plan.fetch', { places: fetched.join(', ') })
  );
};
