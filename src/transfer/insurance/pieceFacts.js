import { translate } from '../../localization';
import {
  APPRAISAL_FIELDS,
  GEMSTONE_FIELDS,
  giversOf,
  isGift,
  isInherited,
  JEWELRY_FIELDS,
  joinWithAnd,
  openStayOf,
  showValue,
  STAY_FIELDS,
  stayAtDepartureOf,
} from '../../records';
import { memoizeByValue } from '../../utilities';
import { appraisalOf, purchaseOf } from './reportSummary';

const say = (key, params) => translate(`insurance:document.${key}`, params);

const FIELDS = [...JEWELRY_FIELDS, ...GEMSTONE_FIELDS, ...APPRAISAL_FIELDS, ...STAY_FIELDS];
const fieldOf = memoizeByValue(key => FIELDS.find(field => field.key === key));

/** Gives `show(key, phrase)` for a piece or one of its rows: the field's text, in `phrase` if given. */
const fieldTextsOf = (record, context) => (key, phrase) => {
  const value = showValue(fieldOf(key), record, context);
  return value && phrase ? say(phrase, { value }) : value;
};

export const showPrice = (piece, context) =>
  fieldTextsOf(purchaseOf(piece), context)('purchasePrice');

export const showAppraisedValue = (piece, context) =>
  fieldTextsOf(appraisalOf(piece), context)('appraisedValue');

/** "Lost while at repair", with who had the piece only if locations are included. */
const describeLoss = (piece, { includes }) => {
  const stay = piece.status === 'lost' && stayAtDepartureOf(piece);
  const who = includes.locations && stay?.withWhom;
  return stay && translate(`piece:stay.lost.${stay.reason}${who ? 'With' : ''}`, { who });
};

/** How the piece left the collection. The buyer or recipient is left out, for their privacy. */
export const departureOf = (piece, context) => {
  if (piece.status === 'owned') return [];
  const show = fieldTextsOf(piece, context);
  return [
    describeLoss(piece, context) || show('status'),
    show(`${piece.status}Date`),
    show('lostReference', 'reference'),
  ];
};

const describeGemstone = (gemstone, context) => {
  const show = fieldTextsOf(gemstone, context);
  return [
    say('gemstone', { type: gemstone.type, number: show('count') }),
    show('carat', 'carat'),
    ...['color', 'cut', 'clarity'].map(key => show(key)),
  ];
};

/** Who has the piece reveals where it is, so it is printed only if locations are included. */
const describeStay = (stay, context) => {
  const show = fieldTextsOf(stay, context);
  return [
    say(`out.${stay.reason}`),
    context.includes.locations && show('withWhom'),
    show('sentDate', 'out.since'),
    show('dueDate', 'out.due'),
  ];
};

/**
 * What the report says about a piece, as `{ label, lines }`, where a line is a list of parts.
 * Fields are named one by one here, so that a new field is never disclosed by accident.
 */
export const factsOf = (piece, context) => {
  const { labels, includes } = context;
  const show = fieldTextsOf(piece, context);
  const labelName = type => labels[type].byId.get(piece[`${type}Id`])?.name;
  const showAppraisal = fieldTextsOf(appraisalOf(piece), context);
  const stay = openStayOf(piece);
  const origin = [
    say(isInherited(piece) ? 'inherited' : 'received'),
    show('giftDate'),
    ...(includes.givers ? [joinWithAnd(giversOf(piece)), show('giftOccasion')] : []),
  ];

  const facts = {
    category: [[labelName('category'), labelName('collection')]],
    designer: [[show('designer')]],
    description: [[show('details')]],
    material: [[show('material')]],
    period: [[show('period')]],
    gemstones: (piece.gemstones ?? []).map(gemstone => describeGemstone(gemstone, context)),
    measures: [
      [
        show('size', 'size'),
        show('lengthValue', `length.${piece.lengthUnit ?? 'plain'}`),
        show('weightGrams', 'weight'),
      ],
    ],
    serialNumber: [[show('serialNumber')]],
    purchase: [[showPrice(piece, context), show('purchaseDate'), show('purchaseStore')]],
    origin: isGift(piece) ? [origin] : [],
    appraisal: [['appraisedValue', 'appraisalDate', 'appraiser'].map(key => showAppraisal(key))],
    papers: (piece.papers ?? []).map(paper => [paper.title]),
    out: stay ? [describeStay(stay, context)] : [],
    [stay || piece.status !== 'owned' ? 'home' : 'location']: includes.locations
      ? [[labelName('location')]]
      : [],
    notes: includes.notes ? [[show('notes')]] : [],
  };

  return Object.entries(facts)
    .map(([key, lines]) => ({ key, lines: lines.filter(parts => parts.some(Boolean)) }))
    .filter(({ lines }) => lines.length > 0)
    .map(({ key, lines }) => ({ label: say(`facts.${key}`), lines }));
};
