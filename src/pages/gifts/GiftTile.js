import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { View } from 'react-native';

import { CORNER_RADIUS, scalable, SPACE, themedStyles } from '../../globalStyles';
import { useAmount } from '../../hooks';
import { formatDate } from '../../localization';
import { describePeople, latestAppraisalOf } from '../../records';
import { AppText, Photo, Tag, Touchable } from '../../widgets';
import { ROUTES } from '../routes';
import { pictureOf, usePieceTag } from '../shared';

// Below this, a word such as "Grandmother’s" would break in two.
const NARROW_TILE = 105;

/** A piece in a strip. Where the whole strip has no photo, it `isTextOnly`. */
export const GiftTile = memo(({ gift, width, isTextOnly, grouping, showsAmount }) => {
  const navigation = useNavigation();
  const styles = useStyles();
  const amount = useAmount();
  const { piece, date } = gift;
  const { tag, isTagUrgent } = usePieceTag(piece);
  const value =
    showsAmount && gift.isOwned && amount(latestAppraisalOf(piece) ?? {}, 'appraisedValue');
  const showsDate = date && !(grouping === 'year' && date === gift.yearKey);
  const details = [
    grouping !== 'person' && describePeople(gift),
    showsDate && formatDate(date),
    value,
  ];

  return (
    <Touchable
      style={[{ width }, isTextOnly && styles.label]}
      onPress={() => navigation.navigate(ROUTES.piece, { id: piece.id })}
    >
      {!isTextOnly && <Photo {...pictureOf(piece)} style={styles.photo} />}
      <AppText
        variant="control"
        lines={isTextOnly ? 4 : 2}
        style={[isTextOnly && styles.labelName, width < NARROW_TILE && styles.narrowName]}
      >
        {piece.name}
      </AppText>
      {details.filter(Boolean).map(detail => (
        <AppText key={detail} variant="small" tone="quiet" lines={3}>
          {detail}
        </AppText>
      ))}
      {!!tag && gift.side !== 'given' && (
        <View style={isTextOnly ? styles.tagBelow : styles.tagOnPhoto}>
          <Tag lines={2} isUrgent={isTagUrgent}>
            {tag}
          </Tag>
        </View>
      )}
    </Touchable>
  );
});

GiftTile.propTypes = {
  gift: PropTypes.object.isRequired,
  width: PropTypes.number.isRequired,
  isTextOnly: PropTypes.bool,
  grouping: PropTypes.string.isRequired,
  showsAmount: PropTypes.bool,
};

const useStyles = themedStyles(colors => ({
  photo: { width: '100%', aspectRatio: 1, marginBottom: SPACE.small },
  label: {
    minHeight: 76,
    padding: SPACE.medium - 2,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.panel,
  },
  labelName: { flexGrow: 1, marginBottom: SPACE.small },
  narrowName: { fontSize: scalable(12), lineHeight: scalable(16) },
  tagOnPhoto: {
    position: 'absolute',
    justifyContent: 'flex-end',
    width: '100%',
    aspectRatio: 1,
    alignItems: 'flex-start',
    padding: 3,
  },
  tagBelow: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: SPACE.small },
}));
