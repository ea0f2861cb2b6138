import PropTypes from 'prop-types';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../../localization';
import { coverOf, isOwned } from '../../../records';
import { joinParts } from '../../../utilities';
import { AppText, Photo } from '../../../widgets';
import { pictureOf } from '../../shared';
import { CardFrame } from '../CardFrame';
import { describeCompany, namesOfPieces } from '../lookText';
import { usePiecesOf } from '../usePiecesOf';
import { WearAgainLinks } from '../wear/WearAgainLinks';

const MOST_THUMBNAILS = 4;

export const LookCard = memo(({ look }) => {
  const pieces = usePiecesOf(look);

  // A look without a photo already shows its pieces as its picture, so the text names them.
  const hasPhoto = !!coverOf(look);
  const owned = pieces.filter(isOwned);
  const gone = pieces.filter(piece => !isOwned(piece));
  const named = hasPhoto ? gone : [...gone, ...owned];
  const extra = pieces.length - MOST_THUMBNAILS;

  return (
    <CardFrame
      look={look}
      pieces={pieces}
      buttons={owned.length > 0 && <WearAgainLinks look={look} />}
    >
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
});
