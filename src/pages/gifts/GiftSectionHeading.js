import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { countGifts, yearSpanOf } from '../../records';
import { hasAnniversary, selectToday } from '../../selectors';
import { joinParts, yearOf } from '../../utilities';
import { GroupHeading } from '../../widgets';

// More anniversaries than this in a month usually come from dates of which only the year was known,
// so they are not shown.
const MOST_ANNIVERSARIES = 3;

/** A person, year or occasion, over its count and years, or over this month's anniversaries. */
export const GiftSectionHeading = ({ section: { heading, gifts }, grouping, onPress }) => {
  const { t } = useTranslation('gifts');
  const today = useSelector(selectToday);

  const describeTime = () => {
    const due = gifts.filter(gift => gift.side === 'received' && hasAnniversary(gift, today));
    if (due.length > 1 && due.length <= MOST_ANNIVERSARIES)
      return t('anniversaries.several', { count: due.length });
    if (due.length === 1) return t('anniversaries.one', { count: yearOf(today) - due[0].yearKey });
    return grouping !== 'year' && gifts.length > 1 && yearSpanOf(gifts);
  };

  const subtitle = joinParts(countGifts(gifts), describeTime());
  return <GroupHeading title={heading} {...{ subtitle, onPress }} />;
};

GiftSectionHeading.propTypes = {
  section: PropTypes.object.isRequired,
  grouping: PropTypes.string.isRequired,
  onPress: PropTypes.func,
};
