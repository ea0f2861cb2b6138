import { useTranslation } from 'react-i18next';

import { findGifts, UNDATED_GIFTS, yearFilterName, yearsOfGifts } from '../../selectors';
import { useFilter } from '../shared';

/** The report's year filter, for `FilterChip`, and a sentence on what it `leavesOut`. */
export const useGiftYearFilter = ({ all, view: { year, query }, change }) => {
  const { t } = useTranslation('gifts');
  const countIn = value => findGifts(all, { year: value, query }).length;
  const filter = useFilter({
    title: t(year ? 'common:year' : 'common:allYears'),
    anyLabel: t('common:allYears'),
    value: year,
    chosenLabel: yearFilterName(year),
    optionsOf: () =>
      [UNDATED_GIFTS, ...yearsOfGifts(all)]
        .map(value => ({ value, label: yearFilterName(value), count: countIn(value) }))
        .filter(({ count }) => count > 0),
    onChange: next => change({ year: next }),
  });
  if (!year) return filter;

  const undated = countIn(UNDATED_GIFTS);
  const [kind, count] =
    year === UNDATED_GIFTS ? ['dated', countIn(undefined) - undated] : ['undated', undated];
  return { ...filter, leavesOut: count > 0 ? t(`leavesOut.${kind}`, { count }) : undefined };
};
