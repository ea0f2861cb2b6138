import PropTypes from 'prop-types';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACE } from '../../globalStyles';
import { coverOf } from '../../records';
import { ActionButton } from '../../widgets';
import { GiftTile } from './GiftTile';

const MOST_IN_STRIP = 8;

/** A line of pieces to swipe along. A long one ends in a button that leads to them all. */
export const GiftStrip = ({ gifts, heading, columns, tileWidth, onShowAll, ...tileProps }) => {
  const { t } = useTranslation('gifts');
  // The tiles that are out of sight wait until the page has been drawn.
  const drawn = useDeferredValue(MOST_IN_STRIP, columns);
  const shown = gifts.slice(0, MOST_IN_STRIP);
  const isTextOnly = !shown.some(gift => coverOf(gift.piece));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.strip}
    >
      {shown.slice(0, drawn).map(gift => (
        <GiftTile key={gift.id} {...{ gift, isTextOnly }} width={tileWidth} {...tileProps} />
      ))}
      {gifts.length > MOST_IN_STRIP && drawn === MOST_IN_STRIP && (
        <ActionButton
          title={t('showAll', { count: gifts.length })}
          accessibilityHint={heading}
          style={{ width: tileWidth, height: isTextOnly ? undefined : tileWidth }}
          onPress={onShowAll}
        />
      )}
    </ScrollView>
  );
};

GiftStrip.propTypes = {
  gifts: PropTypes.array.isRequired,
  heading: PropTypes.string.isRequired,
  columns: PropTypes.number.isRequired,
  tileWidth: PropTypes.number.isRequired,
  onShowAll: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  strip: { gap: SPACE.medium, paddingHorizontal: SPACE.large, paddingBottom: SPACE.medium },
});
