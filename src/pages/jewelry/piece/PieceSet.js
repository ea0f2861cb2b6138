import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { SPACE } from '../../../globalStyles';
import { useIsTextLarge } from '../../../hooks';
import { setOf } from '../../../records';
import { selectTable } from '../../../selectors';
import { ActionButton, SectionCard } from '../../../widgets';
import { ROUTES } from '../../routes';
import { PieceTile } from '../../shared';

/** The other pieces of this piece's set. One that is no longer owned is listed with a mark. */
export const PieceSet = ({ piece, onChange }) => {
  const { t } = useTranslation('piece');
  const others = useSelector(state => setOf(piece, selectTable('jewelry')(state)), shallowEqual);
  const navigation = useNavigation();
  const width = useIsTextLarge() ? '50%' : '33.33%';
  if (others.length === 0) return null;

  return (
    <SectionCard
      title={t('set.title')}
      action={
        !piece.deleted && (
          <ActionButton
            variant="plain"
            title={t('set.changeBriefly')}
            label={t('set.change')}
            onPress={onChange}
          />
        )
      }
    >
      <View style={styles.tiles}>
        {others.map(other => (
          <View key={other.id} style={{ width }}>
            <PieceTile piece={other} onPress={id => navigation.push(ROUTES.piece, { id })} />
          </View>
        ))}
      </View>
    </SectionCard>
  );
};

PieceSet.propTypes = { piece: PropTypes.object.isRequired, onChange: PropTypes.func.isRequired };

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACE.small, paddingBottom: 0 },
});
