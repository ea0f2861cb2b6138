import { useTranslation } from 'react-i18next';

import { useAmount } from '../../../hooks';
import { formatDate } from '../../../localization';
import { describeOrigin, foreignKeyOf, latestAppraisalOf } from '../../../records';
import { isSurelyBefore, joinParts } from '../../../utilities';
import { describePeriod, describeStay } from './stayWords';

/** Returns a function that gives an event of the piece's history as `{ title, detail, figure }`. */
export const useEventWords = (piece, { remadeInto, originals }) => {
  const { t } = useTranslation('piece');
  const amount = useAmount();

  const titleOf = ({ kind, who, source, stay, endedBy, lostDuring }) => {
    if (kind === 'received') return describeOrigin(piece);
    if (kind === 'note') return source.note;
    if (lostDuring) return describeStay(lostDuring, 'stay.lost');
    // No wording says that a repair was done, as a piece that was lost there and found is back too.
    if (stay) return describeStay(stay, endedBy === 'return' ? 'history' : 'stay.now');
    const names = { remade: remadeInto?.name, made: originals.map(({ name }) => name).join(', ') };
    const other = who ?? names[kind];
    return t(`history.${kind}${other ? 'With' : ''}`, { who: other });
  };

  // A stay that is dated after the piece left has no end that could be shown.
  const datesOf = ({ date, stay, endedBy, endDate }) =>
    stay && (!endedBy || (endDate && !isSurelyBefore(endDate, date)))
      ? describePeriod(date, endDate)
      : date && formatDate(date);

  const detailOf = event => {
    const { kind, source, amountKey, note, occasion } = event;
    const isConverted = source[amountKey] !== undefined && source[foreignKeyOf(amountKey)];
    const fees = kind === 'sold' && amount(piece, 'soldFees');
    const isTheValue = piece.appraisals?.length > 1 && source === latestAppraisalOf(piece);
    return joinParts(
      datesOf(event),
      occasion,
      kind === 'lost' && note ? t('history.reference', { note }) : note,
      isConverted && amount({ ...source, [amountKey]: undefined }, amountKey),
      fees && t('history.fees', { amount: fees }),
      isTheValue && t('appraisal.counts')
    );
  };

  // Of an amount that was converted, the figure has the user's own currency and the detail the other.
  const figureOf = ({ source, amountKey }) =>
    amountKey &&
    amount(
      source[amountKey] === undefined ? source : { [amountKey]: source[amountKey] },
      amountKey
    );

  return event => ({ title: titleOf(event), detail: detailOf(event), figure: figureOf(event) });
};
