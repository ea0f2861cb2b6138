import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACE, TOUCH_SIZE } from '../../globalStyles';
import { countGifts, yearSpanOf } from '../../records';
import { hasAnniversary, selectToday } from '../../selectors';
import { joinParts } from '../../utilities';
import { AppText, Glyph, Touchable } from '../../widgets';

const LONG_HEADING = 28;
// More anniversaries than this in a month usually come from dates of which only the year was known,
// so they are not shown.
const MOST_ANNIVERSARIES = 3;

/** A person, year or occasion, over its count and years, or over this month's anniversaries. */
export const GiftSectionHeading = ({ section: { heading, gifts }, grouping, onPress }) => {
  const { t } = useTranslation('gifts');
  const today = useSelector(selectToday);
  const Frame = onPress ? Touchable : View;

  const describeTime = () => {
    const due = gifts.filter(gift => gift.side === 'received' && hasAnniversary(gift, today));
    if (due.length > 1 && due.length <= MOST_ANNIVERSARIES)
      return t('anniversaries.several', { count: due.length });
    if (due.length === 1)
      return t('anniversaries.one', { count: today.slice(0, 4) - due[0].yearKey });
    return grouping !== 'year' && gifts.length > 1 && yearSpanOf(gifts);
  };

  return (
    <Frame style={styles.heading} {...(onPress && { onPress })}>
      <View style={styles.words}>
        <AppText
          {...(!onPress && { role: 'heading', 'aria-level': 2 })}
          variant={heading.length > LONG_HEADING ? 'heading' : 'figure'}
          lines={3}
        >
          {heading}
        </AppText>
        <AppText variant="small" tone="quiet">
          {joinParts(countGifts(gifts), describeTime())}
        </AppText>
      </View>
      {onPress && <Glyph name="chevron-right" tone="accent" />}
    </Frame>
  );
};

GiftSectionHeading.propTypes = {
  section: PropTypes.object.isRequired,
  grouping: PropTypes.string.isRequired,
  onPress: PropTypes.func,
};

const styles = StyleSheet.create({
  heading: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.medium,
    paddingHorizontal: SPACE.large,
    paddingVertical: SPACE.small,
  },
  words: { flex: 1 },
});
