import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CORNER_RADIUS, SPACE, themedStyles } from '../../globalStyles';
import { formatDate } from '../../localization';
import { coverOf } from '../../records';
import { joinParts } from '../../utilities';
import { ActionButton, AppText, Photo, Touchable } from '../../widgets';
import { ROUTES } from '../routes';
import { markedNameOf, pictureOf, tagOf } from '../shared';
import { LookPicture } from './LookPicture';
import { usePiecesOf } from './usePiecesOf';
import { useWearAgain } from './useWearAgain';

const MOST_THUMBNAILS = 4;

export const LookCard = memo(({ look }) => {
  const { t } = useTranslation('looks');
  const styles = useStyles();
  const navigation = useNavigation();
  const pieces = usePiecesOf(look);
  const wearAgain = useWearAgain(look, pieces);
  const open = () => navigation.push(ROUTES.look, { id: look.id });

  // Without a photo the pieces are the picture already, so the text names them instead.
  const hasPhoto = !!coverOf(look);
  const gone = pieces.filter(tagOf);
  const named = hasPhoto ? gone : [...gone, ...pieces.filter(piece => !tagOf(piece))];
  const extra = pieces.length - MOST_THUMBNAILS;

  return (
    <View style={styles.card}>
      <Touchable aria-hidden tabIndex={-1} onPress={open} style={styles.picture}>
        <LookPicture look={look} pieces={pieces} />
      </Touchable>
      <View style={styles.side}>
        <Touchable onPress={open} style={styles.words}>
          <AppText variant="name" lines={2}>
            {look.name}
          </AppText>
          <AppText variant="small" tone="quiet">
            {joinParts(formatDate(look.dateWorn, 'dayOfMonth'), look.occasion)}
          </AppText>
          {hasPhoto && (
            <View style={styles.thumbnails}>
              {pieces.slice(0, MOST_THUMBNAILS).map(piece => (
                <Photo key={piece.id} {...pictureOf(piece)} side={32} />
              ))}
              {extra > 0 && <AppText variant="small" tone="quiet">{`+${extra}`}</AppText>}
            </View>
          )}
          {named.length > 0 && (
            <AppText variant="small" tone="quiet" lines={2}>
              {named.map(markedNameOf).join(', ')}
            </AppText>
          )}
        </Touchable>
        {wearAgain && (
          <ActionButton
            variant="plain"
            title={t('wearAgain')}
            accessibilityHint={look.name}
            onPress={wearAgain}
            style={styles.again}
          />
        )}
      </View>
    </View>
  );
});

LookCard.propTypes = { look: PropTypes.object.isRequired };

const useStyles = themedStyles(colors => ({
  card: {
    minHeight: 124,
    flexDirection: 'row',
    marginHorizontal: SPACE.large,
    marginBottom: SPACE.medium,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  picture: { width: '34%', maxHeight: 160 },
  side: { flex: 1 },
  words: { flexGrow: 1, gap: 2, padding: SPACE.medium },
  thumbnails: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 3,
    marginTop: 3,
  },
  again: { alignSelf: 'flex-start', minHeight: 44, marginTop: -SPACE.medium },
}));
