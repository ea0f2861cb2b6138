import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { SPACE, TOUCH_SIZE } from '../../globalStyles';
import { useTextScale } from '../../hooks';
import { countGifts, coverOf } from '../../records';
import { AppText, Glyph, Touchable } from '../../widgets';
import { GiftTile } from './GiftTile';

/** Small sections side by side, each a heading over all of its tiles. */
export const SharedLine = ({ placements, tileWidth, openerOf, ...tileProps }) => {
  const headingStyle = [styles.heading, { height: TOUCH_SIZE * Math.max(1, useTextScale()) }];
  const isTextOnly = !placements.some(({ section }) =>
    section.gifts.some(gift => coverOf(gift.piece))
  );

  const renderHeading = section => {
    const onPress = openerOf(section);
    const { heading, gifts } = section;
    return onPress ? (
      <Touchable label={`${heading} ${countGifts(gifts)}`} style={headingStyle} onPress={onPress}>
        <AppText variant="heading" lines={2}>
          {heading}
          <Glyph name="chevron-right" size={16} tone="quiet" />
        </AppText>
      </Touchable>
    ) : (
      <View style={headingStyle}>
        <AppText role="heading" aria-level={2} variant="heading" lines={2}>
          {heading}
        </AppText>
      </View>
    );
  };

  return (
    <View style={styles.line}>
      {placements.map(({ section, span }) => (
        <View key={section.key} style={{ width: span * (tileWidth + SPACE.medium) - SPACE.medium }}>
          {renderHeading(section)}
          <View style={styles.tiles}>
            {section.gifts.map(gift => (
              <GiftTile key={gift.id} {...{ gift, isTextOnly }} width={tileWidth} {...tileProps} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
};

SharedLine.propTypes = {
  placements: PropTypes.array.isRequired,
  tileWidth: PropTypes.number.isRequired,
  openerOf: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    gap: SPACE.medium,
    paddingHorizontal: SPACE.large,
    paddingBottom: SPACE.small,
  },
  heading: { justifyContent: 'flex-end', paddingBottom: 4 },
  tiles: { flexGrow: 1, flexDirection: 'row', gap: SPACE.medium },
});
