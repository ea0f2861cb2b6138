import { formatDate, translate } from '../../localization';
import { joinParts } from '../../utilities';
import { markedNameOf } from '../shared';

export const namesOfPieces = pieces => pieces.map(markedNameOf).join(', ');

export const describeCompany = ({ people }) =>
  people?.length > 0 ? translate('looks:with', { people: people.join(', ') }) : undefined;

export const describePlannedDay = (day, today, style = 'dayOfMonth') => {
  if (day === today) return translate('looks:plan.forToday');
  const isOtherYear = style === 'dayOfMonth' && day.slice(0, 4) !== today.slice(0, 4);
  return translate('looks:plan.for', { date: formatDate(day, isOtherYear ? 'day' : style) });
};

/**
 * The result of `whereaboutsOf` as one line, unavailable pieces first. Several facts are shortened.
 */
export const describeWhereabouts = ({ places = [], out = [], gone = [] }) => {
  const facts = [
    { key: 'gone', pieces: gone },
    { key: 'out', pieces: out },
    ...places.filter(place => place.location).map(place => ({ key: 'located', ...place })),
  ].filter(({ pieces }) => pieces.length > 0);
  const group = facts.length > 1 ? 'plan.brief' : 'plan';
  return joinParts(
    ...facts.map(({ key, pieces, location }) =>
      translate(`looks:${group}.${key}`, { count: pieces.length, location: location?.name })
    )
  );
};
