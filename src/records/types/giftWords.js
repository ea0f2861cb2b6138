import { translate } from '../../localization';
import { giversOf, isGift, isInherited } from './gifts';

/** "Aunt, Uncle and Niece". Hermes has no Intl.ListFormat. */
export const joinWithAnd = items =>
  items.length < 2
    ? (items[0] ?? '')
    : translate('gifts:list', { first: items.slice(0, -1).join(', '), last: items.at(-1) });

const LEADING_WORDS = /^((a )?(gift|present|bequest) (of|from)|from) /i;

/** A name without the "Gift of" or "From" that spreadsheets often put before it. */
export const bareNameOf = name =>
  name.replace(LEADING_WORDS, '').replace(/^(anonymous) gift$/i, '$1');

/** "Inherited from Grandmother" or "A gift from Aunt and Uncle"; undefined for any other piece. */
export const describeOrigin = (piece, givers = giversOf(piece)) => {
  if (!isGift(piece)) return undefined;
  const names = joinWithAnd(givers.map(bareNameOf));
  const kind = isInherited(piece) ? 'inherited' : 'gift';
  return translate(`gifts:origin.${kind}.${names ? 'from' : 'alone'}`, { names });
};
