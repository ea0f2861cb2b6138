import { formatDate, formatMoney, formatNumber, translate } from '../../localization';
import { costOf, isGift, latestAppraisalOf } from '../../records';

const say = (key, params) => translate(`insurance:document.${key}`, params);

const ifKnown = (value, describe) => (value === undefined ? undefined : describe(value));

const dateOf = date => ifKnown(date, formatDate);

const describeGemstone = ({ type, count, carat, color, cut, clarity }) => [
  say('gemstone', { type, number: formatNumber(count) }),
  ifKnown(carat, value => say('carat', { carat: formatNumber(value) })),
  color,
  cut,
  clarity,
];

const describeLength = ({ lengthValue, lengthUnit }) =>
  ifKnown(lengthValue, value =>
    say(`length.${lengthUnit ?? 'plain'}`, { length: formatNumber(value) })
  );

/** How the piece left the collection. Who has it now is no business of an insurer. */
export const departureOf = piece => {
  if (piece.status === 'owned') return [];
  return [
    translate(`fields:choices.status.${piece.status}`),
    dateOf(piece[`${piece.status}Date`]),
    ifKnown(piece.lostReference, reference => say('reference', { reference })),
  ].filter(Boolean);
};

/**
 * What the report says about a piece, as `{ label, lines }`, where a line is a list of parts.
 * Fields are named one by one here, so that a new field is never disclosed by accident.
 */
export const factsOf = (piece, { currency, labels, includes }) => {
  const money = amount => ifKnown(amount, value => formatMoney(value, currency));
  const labelName = type => labels[type].byId.get(piece[`${type}Id`])?.name;
  const appraisal = latestAppraisalOf(piece) ?? {};
  const giver = includes.givers ? [piece.giftFrom, piece.giftOccasion] : [];

  const facts = {
    category: [[labelName('category'), labelName('collection')]],
    designer: [[piece.designer]],
    description: [[piece.details]],
    material: [[piece.material]],
    gemstones: (piece.gemstones ?? []).map(describeGemstone),
    measures: [
      [
        ifKnown(piece.size, size => say('size', { size })),
        describeLength(piece),
        ifKnown(piece.weightGrams, grams => say('weight', { grams: formatNumber(grams) })),
      ],
    ],
    serialNumber: [[piece.serialNumber]],
    purchase: [[money(costOf(piece)), dateOf(piece.purchaseDate), piece.purchaseStore]],
    gift: isGift(piece) ? [[say('received'), dateOf(piece.giftDate), ...giver]] : [],
    appraisal: [
      [money(appraisal.appraisedValue), dateOf(appraisal.appraisalDate), appraisal.appraiser],
    ],
    location: includes.locations ? [[labelName('location')]] : [],
    notes: includes.notes ? [[piece.notes]] : [],
  };

  return Object.entries(facts)
    .map(([key, lines]) => ({
      label: say(`facts.${key}`),
      lines: lines.map(parts => parts.filter(Boolean)).filter(parts => parts.length > 0),
    }))
    .filter(({ lines }) => lines.length > 0);
};
