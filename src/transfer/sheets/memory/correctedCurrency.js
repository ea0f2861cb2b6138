import { foreignKeyOf } from '../../../records';
import { SHEET_FIELDS } from '../columns/columns';

const MONEY_KEYS = SHEET_FIELDS.filter(({ kind }) => kind === 'money').map(({ key }) => key);

/**
 * A row's piece as it may have been read before the collection's currency was corrected to `currency`.
 * €250 is a plain amount in a collection of euros, and a foreign one in any other.
 */
export const asReadBeforeCorrection = (record, currency) => ({
  ...record,
  ...Object.fromEntries(
    MONEY_KEYS.flatMap(key => [
      [key, record[foreignKeyOf(key)]?.amount],
      [
        foreignKeyOf(key),
        record[key] === undefined ? undefined : { currency, amount: record[key] },
      ],
    ])
  ),
  appraisals: record.appraisals?.map(appraisal => asReadBeforeCorrection(appraisal, currency)),
});
