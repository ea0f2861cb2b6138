import { foreignKeyOf, isGift, STATUSES } from '../../../records';

/* eslint-disable no-param-reassign -- A piece is filled in place: a copy for each cell is too slow. */

const isStatus = topic => STATUSES.includes(topic);

/**
 * Starts a piece from its row's explicit cells, which outrank whatever other cells imply. A status
 * that nothing states stays undefined.
 */
export const startDraft = statements => {
  const draft = { piece: { type: 'jewelry' }, ruledOut: [] };
  if (statements.length === 0) return draft;
  const says = (sought, isSo) =>
    statements.some(({ topic, answer }) => topic === sought && answer === isSo);
  const isDenied = sought =>
    statements.some(({ topic, answer, isAside }) => topic === sought && !answer && !isAside);

  const stated = STATUSES.filter(status => says(status, true));
  draft.isContradicted = stated.length > 1 || stated.some(isDenied);
  draft.hasStatedStatus = stated.length > 0 && !draft.isContradicted;
  if (draft.hasStatedStatus) [draft.piece.status] = stated;
  const giftKind = ['inherited', 'gift'].find(kind => says(kind, true));
  if (giftKind) draft.piece.giftKind = giftKind;

  const isUnclear = draft.isContradicted || says('unclear', true);
  draft.ruledOut = [...STATUSES, 'gift'].filter(topic =>
    isStatus(topic)
      ? draft.piece.status !== topic && (isUnclear || says(topic, false))
      : !giftKind && says(topic, false)
  );
  return draft;
};

/** Whether a row states its status or a sale's amount. A person or a date fits other statuses too. */
export const hasSureStatus = ({ piece, hasStatedStatus }) =>
  !!(hasStatedStatus || piece.soldAmount || piece.soldAmountForeign);

const isGoldOf = ({ material }, fineness) =>
  !material ||
  (/gold/i.test(material) && (/\d+/.exec(material)?.[0] ?? fineness) === fineness) ||
  parseInt(material, 10) === parseInt(fineness, 10);

/** Whether the row so far leaves room for this value. */
export const allows = ({ piece, ruledOut }, field, { value }) => {
  if (field.part === 'stones') return !!piece.gemstones;
  if (field.kind === 'fineness') return isGoldOf(piece, value);
  if (ruledOut.includes(field.topic) || piece[field.key] !== undefined) return false;
  return !isStatus(field.topic) || (piece.status ?? field.topic) === field.topic;
};

/** Whether the row so far speaks for this field, as a giver does for a gift's date. */
export const supports = ({ piece }, field) => {
  if (field.part === 'stones' || field.kind === 'fineness') return true;
  if (isStatus(field.topic)) return piece.status === field.topic;
  if (field.topic === 'gift') return isGift(piece);
  return (
    field.key.startsWith('purchase') &&
    !!(
      piece.purchasePrice ||
      piece.purchasePriceForeign ||
      piece.purchaseStore ||
      piece.purchaseDate
    )
  );
};

const putInStones = (piece, key, values) => {
  if (piece.gemstones?.length !== values.length) return { problem: 'noStone' };
  piece.gemstones = piece.gemstones.map((stone, at) =>
    values[at] === undefined ? stone : { ...stone, [key]: values[at] }
  );
  return undefined;
};

const putInMaterial = (piece, fineness) => {
  if (!isGoldOf(piece, fineness)) return { problem: 'notKarat' };
  const metal = piece.material ?? 'gold';
  if (!/\d/.test(metal)) piece.material = `${fineness} ${metal[0].toLowerCase()}${metal.slice(1)}`;
  return undefined;
};

const putInField = (piece, field, { value, foreign, unit }) => {
  if (field.part === 'appraisal') piece.appraisals ??= [{ id: 'appraisal-1' }];
  const holder = field.part === 'appraisal' ? piece.appraisals[0] : piece;
  const ownKey = (field.moneyField ?? field).key;
  const key = foreign ? foreignKeyOf(ownKey) : ownKey;
  if (field.takesSeveralColumns && holder[key]) {
    holder[key] += `; ${value}`;
    return undefined;
  }
  // The unit that a length was written in outranks the unit column.
  if (holder[key] !== undefined) return key === 'lengthUnit' ? undefined : { problem: 'twoValues' };
  holder[key] = foreign ?? value;
  if (unit) piece.lengthUnit = unit;
  return undefined;
};

/** Stores what a cell reader gave. Returns the problem, where it cannot. */
export const putValue = (draft, field, result) => {
  const { piece } = draft;
  const { topic } = field;
  const hasValue = result.value !== undefined || !!result.foreign;
  // A buyer, or the year of a sale, says that the piece was sold. A bare 0 does not.
  const implies = result.value || result.foreign;
  if (isStatus(topic) && implies && allows(draft, field, result)) piece.status = topic;
  if (result.problem) return result;
  if (!hasValue) return undefined;

  if (isStatus(topic) && piece.status !== topic) {
    return result.value === 0 ? undefined : { problem: 'otherStatus' };
  }
  if (topic === 'gift' && !allows(draft, field, result)) return { problem: 'notGift' };
  if (field.part === 'stones') return putInStones(piece, field.key, result.value);
  if (field.kind === 'fineness') return putInMaterial(piece, result.value);
  return putInField(piece, field, result);
};
