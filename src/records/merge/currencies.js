import { isSameValue } from '../../utilities';
import { recordOfCell, valueOfCell } from './cells';
import { stampOfCell } from './cellStamps';
import { stampRecord } from './edits';
import { mergeByCell } from './merge';
import { foreignKeyOf, typedCurrencyKeyOf } from '../fields/money';
import { FIELDS_BY_TYPE, hasAmount } from '../types/recordTypes';
import { CURRENCY_SETTING_ID, currencyChangeFrom } from '../types/setting';
import { coversStamp } from './stamps';

const NOTHING = { records: [], keptConflicts: [] };

const settingIn = ({ records }) =>
  records.find(({ type, id }) => type === 'setting' && id === CURRENCY_SETTING_ID);

const countAmounts = ({ records }) => records.filter(hasAmount).length;

/**
 * Rearranges one money field for a collection whose currency is now `to`. An amount in `to` becomes
 * the field's value. An amount in another currency becomes the foreign amount, and a second such
 * amount becomes its `equivalent`. A foreign amount that becomes the field's value remembers its
 * currency, so that no later correction relabels it.
 */
const convertAmount = (record, key, { from, to, isMislabelled }) => {
  const [foreignKey, typedKey] = [foreignKeyOf(key), typedCurrencyKeyOf(key)];
  const [own, foreign] = [record[key], record[foreignKey]];
  // Beside an amount typed in `to`, the user's equivalent was really in `from`, so it is not relabelled.
  const isRelabelled = isMislabelled && foreign?.currency !== to;
  const ownAmount = { currency: record[typedKey] ?? (isRelabelled ? to : from), amount: own };
  const amounts = [foreign, foreign?.equivalent, ownAmount].filter(
    each => each?.amount !== undefined
  );
  const newOwn = amounts.find(({ currency }) => currency === to);
  const [other, equivalent] = amounts
    .filter(({ currency }) => currency !== to)
    .map(({ currency, amount }) => ({ currency, amount }));
  const converted = {
    [key]: newOwn?.amount,
    [foreignKey]: equivalent ? { ...other, equivalent } : other,
    [typedKey]: newOwn && (newOwn !== ownAmount || record[typedKey]) ? to : undefined,
  };
  const isSame = Object.keys(converted).every(each => isSameValue(converted[each], record[each]));
  return isSame ? record : { ...record, ...converted };
};

const convertAmounts = (fields, original, currencies) =>
  fields.reduce((record, { key, kind, fields: rowFields }) => {
    if (kind === 'money') return convertAmount(record, key, currencies);
    if (!rowFields || !record[key]) return record;
    const rows = record[key].map(row => convertAmounts(rowFields, row, currencies));
    return rows.some((row, at) => row !== record[key][at]) ? { ...record, [key]: rows } : record;
  }, original);

/** The record once the collection's currency has changed as `{ from, to, isMislabelled }` says. */
export const inNewCurrency = (record, change) =>
  convertAmounts(FIELDS_BY_TYPE[record.type], record, change);

const copyInNewCurrency = (copy, change) => {
  const record = inNewCurrency(copy.record, change);
  return record === copy.record ? copy : { ...copy, record };
};

/** Those conflict copies whose amounts change with the collection's currency, as they become. */
export const copiesInNewCurrency = (copies, change) =>
  copies.map(copy => copyInNewCurrency(copy, change)).filter((copy, at) => copy !== copies[at]);

/** Brings the amounts that a stored Undo would write back into the collection's present currency. */
export const undoInCurrencyOf = (setting, undo) => {
  const change = currencyChangeFrom(undo.currency ?? setting.currency, setting);
  if (change.from === change.to) return undo;
  const convert = type => cell => {
    const record = recordOfCell({ type }, cell.name, cell.value);
    const converted = inNewCurrency(record, change);
    return converted === record ? cell : { ...cell, value: valueOfCell(converted, cell.name) };
  };
  const steps = undo.steps.map(step => ({ ...step, cells: step.cells?.map(convert(step.type)) }));
  return { ...undo, steps };
};

/**
 * Brings one side's records and copies into the setting's currency. Nothing is stamped, because every
 * device makes the same change, and it must not outrank a real edit.
 */
const inCurrencyOf = (setting, side) => {
  const change = currencyChangeFrom(settingIn(side).currency, setting);
  if (change.from === change.to) return side;
  return {
    ...side,
    records: side.records.map(record => inNewCurrency(record, change)),
    conflicts: side.conflicts.map(copy => copyInNewCurrency(copy, change)),
  };
};

const withAnswer = (setting, sides, { currency, isMislabelled }) => {
  const earlier = (setting.foreignCurrencies ?? []).filter(code => !sides.includes(code));
  const other = isMislabelled ? [] : sides.filter(code => code !== currency);
  const codes = [...earlier, ...other];
  return { ...setting, currency, foreignCurrencies: codes.length > 0 ? codes : undefined };
};

/**
 * Brings two collections, each `{ records, conflicts }`, into one currency before they merge, so
 * that no amount is relabelled. The setting remembers the answer for every device and later file.
 *
 * Gives `{ clash }` if the user must be asked, to be called again with the `answer`,
 * `{ currency, isMislabelled }`. Otherwise gives `incoming` as it is to be merged, and the `batch`
 * to store first.
 */
export const alignCurrencies = (here, incoming, { stamp, answer }) => {
  const [mine, theirs] = [settingIn(here), settingIn(incoming)];
  if (!theirs?.currency || mine.currency === theirs.currency) return { incoming, batch: NOTHING };

  let setting = mergeByCell(mine, theirs).record;
  const [winner, loser] = setting.currency === mine.currency ? [here, incoming] : [incoming, here];
  const lostStamp = stampOfCell(settingIn(loser), 'currency');
  if (!coversStamp(settingIn(winner).seen, lostStamp)) {
    if (!answer && countAmounts(loser) > 0) {
      const counts = { hereCount: countAmounts(here), thereCount: countAmounts(incoming) };
      return { clash: { here: mine.currency, there: theirs.currency, ...counts, setting: theirs } };
    }
    const sides = [mine.currency, theirs.currency];
    const decided = withAnswer(setting, sides, answer ?? { currency: setting.currency });
    setting = stampRecord(decided, setting, stamp);
  }

  const converted = inCurrencyOf(setting, here);
  const changedIn = key => converted[key].filter((item, at) => item !== here[key][at]);
  return {
    incoming: inCurrencyOf(setting, incoming),
    batch: {
      records: [...(setting === mine ? [] : [setting]), ...changedIn('records')],
      keptConflicts: changedIn('conflicts'),
    },
  };
};
