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

/** `whereaboutsOf` in a line, with what stands in the way first. */
export const describeWhereabouts = ({ places = [], out = [], gone = [] }) =>
  joinParts(
    gone.length > 0 && translate('looks:plan.gone', { count: gone.length }),
    out.length > 0 && translate('looks:plan.out', { count: out.length }),
    ...places.map(
      ({ location, pieces }) =>
        location &&
        translate('looks:plan.located', { count: pieces.length, location: location.name })
    )
  );
