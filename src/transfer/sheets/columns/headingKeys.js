import { currenciesOfMark, foldText } from '../../../utilities';
import { isUnit } from '../cells/measureCells';

const LONGEST_HEADING = 100;
// HomeBox starts each of its headings with HB.
const FILLER =
  /^(?:of|the|i|it|its|s|my|hb|html|optional|required|d{1,2}|m{1,2}|y{2}|y{4}|y|n|yes|(?:19|20)\d\d)$/;

export const wordsOfHeading = heading =>
  foldText(heading.slice(0, LONGEST_HEADING).replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/#/g, ' number ')
    .replace(/yes ?(?:\/|or) ?no/, '')
    .replace(/\b[a-z]{1,3}\$/, '')
    .replace(/\btroy (?:oz|ounces?)/, 'ozt')
    // Without its "of", this would pass for "Made" and "Made in".
    .replace('made of', 'made from')
    // Letters of any script make words, and emoji do not.
    .split(/[^a-z\d\u00c0-\u1fff\u3040-\ud7ff\uf900-\ufdff\ufe70-\uffff]+/)
    .filter(Boolean);

/** "Date of purchase", "purchase_date" and "PurchaseDate (dd/mm/yyyy)" share one key. */
export const headingKeyOf = heading => {
  const words = wordsOfHeading(heading);
  const telling = words.filter(
    word => !FILLER.test(word) && !isUnit(word) && !currenciesOfMark(word)
  );
  return (telling.length > 0 ? telling : words).sort().join(' ');
};
