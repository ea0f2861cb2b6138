import PropTypes from 'prop-types';
import { View } from 'react-native';

import { CORNER_RADIUS, ROW_HEIGHT, SPACE, themedStyles } from '../../globalStyles';
import { formatDate } from '../../localization';
import { dayOfLook, isNamedLook } from '../../records';
import { joinParts } from '../../utilities';
import { AppText, Touchable } from '../../widgets';
import { LookPicture } from './LookPicture';
import { namesOfPieces } from './lookText';
import { usePiecesOf } from './usePiecesOf';

const PICTURE_SIDE = 64;

/** A look in brief, for a card or a list on another page. */
export const LookRow = ({ look, index = 0, onPress }) => {
  const styles = useStyles();
  const pieces = usePiecesOf(look);
  const isNamed = isNamedLook(look);
  const date = formatDate(dayOfLook(look));
  const facts = joinParts(isNamed && date, look.occasion);
  const Frame = onPress ? Touchable : View;
  return (
    <Frame {...(onPress && { onPress })} style={[styles.row, index % 2 === 1 && styles.striped]}>
      <View style={styles.picture}>
        <LookPicture look={look} pieces={pieces} iconSize={30} />
      </View>
      <View style={styles.words}>
        <AppText variant="name" lines={2}>
          {isNamed ? look.name : date}
        </AppText>
        {!!facts && (
          <AppText variant="small" tone="quiet">
            {facts}
          </AppText>
        )}
        {pieces.length > 0 && (
          <AppText variant="small" tone="quiet" lines={2}>
            {namesOfPieces(pieces)}
          </AppText>
        )}
      </View>
    </Frame>
  );
};

LookRow.propTypes = {
  look: PropTypes.object.isRequired,
  index: PropTypes.number,
  onPress: PropTypes.func,
};

const useStyles = themedStyles(colors => ({
  row: {
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.medium,
    paddingHorizontal: SPACE.regular,
    paddingVertical: SPACE.medium,
  },
  striped: { backgroundColor: colors.stripe },
  picture: {
    width: PICTURE_SIDE,
    height: PICTURE_SIDE,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
  words: { flex: 1 },
}));
