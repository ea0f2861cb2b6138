import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACE } from '../../globalStyles';
import { useEditGuard } from '../../hooks';
import { formatDate } from '../../localization';
import { coverOf, isOwned } from '../../records';
import { selectToday } from '../../selectors';
import { joinParts } from '../../utilities';
import { ActionButton, AppText, IconAction, Photo } from '../../widgets';
import { ROUTES } from '../routes';
import { pictureOf } from '../shared';
import { CardFrame } from './CardFrame';
import { describeCompany, namesOfPieces } from './lookText';
import { usePiecesOf } from './usePiecesOf';
import { useWearAgain } from './useWearAgain';

const MOST_THUMBNAILS = 4;

export const LookCard = memo(({ look }) => {
  const { t } = useTranslation('looks');
  const navigation = useNavigation();
  const guard = useEditGuard();
  const today = useSelector(selectToday);
  const pieces = usePiecesOf(look);
  const wearAgain = useWearAgain();

  // Without a photo the pieces are the picture already, so the text names them instead.
  const hasPhoto = !!coverOf(look);
  const owned = pieces.filter(isOwned);
  const gone = pieces.filter(piece => !isOwned(piece));
  const named = hasPhoto ? gone : [...gone, ...owned];
  const extra = pieces.length - MOST_THUMBNAILS;

  const onOtherDays = {
    accessibilityHint: look.name,
    onPress: guard(() => navigation.push(ROUTES.wearAgain, { id: look.id })),
  };
  const buttons = owned.length > 0 && (
    <View style={styles.buttons}>
      {look.dateWorn === today ? (
        <ActionButton variant="plain" title={t('wearAgainOn')} {...onOtherDays} />
      ) : (
        <>
          <ActionButton
            variant="plain"
            title={t('wearAgain')}
            accessibilityHint={look.name}
            onPress={() => wearAgain(look)}
          />
          <IconAction
            icon="calendar-multiple-check"
            tone="accent"
            label={t('wearAgainOn')}
            {...onOtherDays}
          />
        </>
      )}
    </View>
  );

  return (
    <CardFrame look={look} pieces={pieces} buttons={buttons}>
      <AppText variant="small" tone="quiet" lines={2}>
        {joinParts(formatDate(look.dateWorn, 'dayOfMonth'), look.occasion, describeCompany(look))}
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
          {namesOfPieces(named)}
        </AppText>
      )}
    </CardFrame>
  );
});

LookCard.propTypes = { look: PropTypes.object.isRequired };

const styles = StyleSheet.create({
  thumbnails: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 3,
    marginTop: 3,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', marginTop: -SPACE.medium },
});
