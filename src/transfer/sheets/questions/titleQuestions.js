import { translate } from '../../../localization';
import { foldText, tidyLine } from '../../../utilities';
import { LEFT_OUT } from '../columns/columns';
import { wordsOfHeading } from '../columns/headingKeys';
import { isOneOf } from '../words';
import { DEPARTURES, detailsIn, hintIn, isSafeToSuggest, MEANINGS } from './meaningsInWords';

export const AS_CATEGORY = 'category';
const AS_WISHES = 'wishes';
/** Ends what a title further up, such as "Sold", says of the rows. */
const AS_OWNED = 'owned';
const LABELS_OF_TITLES = [AS_CATEGORY, 'location'];

const [isFiller, isWishWord] = ['titleFillers', 'wishes'].map(isOneOf);
const DECORATION = /^[-=*#[\s]+|[-=*#\]:\s]+$/g;

export const isWishList = title =>
  isWishWord(
    wordsOfHeading(title)
      .filter(word => !isFiller(word))
      .join(' ')
  );

export const isCapitals = text => text === text.toUpperCase() && text !== text.toLowerCase();

/** "== RINGS ==" names the category "Rings". */
const labelNameOf = title => {
  const name = tidyLine(title.slice(0, 200)).replace(DECORATION, '');
  return isCapitals(name) ? name[0] + name.slice(1).toLowerCase() : name;
};

export const namesCategory = (title, labels) =>
  labels.category.byFoldedName.has(foldText(labelNameOf(title)));

/** What a title can say of the pieces under it. It may be in any words, so every option is there. */
export const choicesForTitle = (text, usual = LABELS_OF_TITLES) => {
  const hint = hintIn(text);
  const options = [...LABELS_OF_TITLES, ...MEANINGS, AS_OWNED, AS_WISHES, LEFT_OUT];
  const likely = hint ? [hint.proposal ?? MEANINGS].flat() : usual;
  const rareOptions = options.filter(option => option !== LEFT_OUT && !likely.includes(option));
  const proposal = hint && isSafeToSuggest(hint.proposal, text) ? hint.proposal : undefined;
  return { options, rareOptions, proposal };
};

/**
 * What a title gives the pieces under it, by the user's `answer`: a `label`, or a `topic` with its
 * `details`. Until a title such as "Sold items" is confirmed, it gives only a `note`.
 */
export const titleWith = (text, answer, context) => {
  if (answer === AS_WISHES) return { isWish: true };
  if (answer === AS_OWNED) return { topic: AS_OWNED, details: {} };
  if (LABELS_OF_TITLES.includes(answer))
    return { label: { type: answer, name: labelNameOf(text) } };
  const topic = MEANINGS.includes(answer) ? answer : undefined;
  const hint = hintIn(text);
  if (!topic && !hint) return {};
  const proposal = topic ?? hint.proposal;
  return {
    topic,
    proposal,
    isDeparture: DEPARTURES.includes(proposal),
    details: topic && detailsIn(text, topic, context),
    note: !topic && `${translate('csv:listedUnder')}: ${tidyLine(text)}`,
  };
};

/**
 * The meaning of a tab's name, or of the title over a table's headings, with `ask()` for the rows to
 * call if they do not say the same themselves. Any name is asked about if `isOneOfSeveral`.
 */
export const meaningOfTitle = (text, isOneOfSeveral, context) => {
  if (!text) return undefined;
  if (isWishList(text)) return { isWish: true };
  const hint = hintIn(text);
  const isCategory = !hint && namesCategory(text, context.labels);
  if (!hint && !isCategory && !isOneOfSeveral) return undefined;
  const id = `title/${foldText(text)}`;
  // A tab or a table of its own is where people put what has left.
  const choices = choicesForTitle(text, [...LABELS_OF_TITLES, ...(isCategory ? [] : DEPARTURES)]);
  const harmless = isCategory ? AS_CATEGORY : LEFT_OUT;
  const { answerOf, ask } = context.questions;
  return {
    ...titleWith(text, choices.options.includes(answerOf(id)) ? answerOf(id) : harmless, context),
    isAboutCategory: isCategory,
    ask: () => ask({ id, kind: 'aboutTitle', cells: [text], harmless, ...choices }),
  };
};
