import PropTypes from 'prop-types';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../../globalStyles';
import { ActionButton, AppText, Photo } from '../../../widgets';
import { pictureOf } from '../../shared';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 40;
const PHOTO_SIDE = 56;
const SMALL_PHOTO_SIDE = 44;

const SeveralPieces = memo(({ pieces }) => {
  const { t } = useTranslation('piece');
  const [shownCount, setShownCount] = useState(FIRST_SHOWN);
  return (
    <View style={styles.list}>
      {pieces.slice(0, shownCount).map(piece => (
        <View key={piece.id} style={styles.row}>
          <Photo side={SMALL_PHOTO_SIDE} {...pictureOf(piece)} />
          <AppText lines={2} style={styles.name}>
            {piece.name}
          </AppText>
        </View>
      ))}
      {pieces.length > shownCount && (
        <ActionButton
          variant="plain"
          title={t('form.showMore', { count: Math.min(pieces.length - shownCount, MORE_SHOWN) })}
          onPress={() => setShownCount(shownCount + MORE_SHOWN)}
        />
      )}
    </View>
  );
});

SeveralPieces.propTypes = { pieces: PropTypes.array.isRequired };

/** Which pieces a form is about, and what saving it does. Falsy hints are left out. */
export const FormSubject = ({ pieces, hints = [] }) => {
  const { t } = useTranslation();
  const hint = hints.filter(Boolean).join(' ');
  const isOne = pieces.length === 1;
  return (
    <>
      <View style={styles.row}>
        {isOne && <Photo side={PHOTO_SIDE} {...pictureOf(pieces[0])} />}
        <AppText variant="figure" style={styles.name}>
          {isOne ? pieces[0].name : t('pieces', { count: pieces.length })}
        </AppText>
      </View>
      {pieces.length > 1 && <SeveralPieces pieces={pieces} />}
      {!!hint && <AppText tone="quiet">{hint}</AppText>}
    </>
  );
};

FormSubject.propTypes = { pieces: PropTypes.array.isRequired, hints: PropTypes.array };

const styles = StyleSheet.create({
  list: { gap: SPACE.small },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.regular },
  name: { flex: 1 },
});
