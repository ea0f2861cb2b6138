import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { SPACE } from '../../../globalStyles';
import { selectLabels } from '../../../selectors';
import { foldText, groupInto } from '../../../utilities';
import { AppText, Touchable } from '../../../widgets';
import { ROUTES } from '../../routes';

const stoneTypesOf = ({ gemstones = [] }) =>
  [...groupInto(gemstones, stone => foldText(stone.type)).values()].map(([first]) => first.type);

/** The name, over what the piece is. Each of those words lists the pieces that share it. */
export const PieceHeading = ({ piece }) => {
  const { t } = useTranslation('piece');
  const navigation = useNavigation();
  const category = useSelector(selectLabels).category.byId.get(piece.categoryId);
  const links = [
    ['category', category?.name, category?.id],
    ['designer', piece.designer],
    ['material', piece.material],
    ...stoneTypesOf(piece).map(type => ['stone', type]),
    ['period', piece.period],
  ].filter(([, name]) => name);

  return (
    <View>
      <AppText role="heading" aria-level={1} variant="title" style={styles.name}>
        {piece.name}
      </AppText>
      {links.length > 0 && (
        <View style={styles.links}>
          {links.map(([filter, name, value = name], at) => (
            <Touchable
              key={`${filter} ${name}`}
              label={t('listOthers', { name })}
              style={styles.link}
              onPress={() => navigation.push(ROUTES.pieceList, { filters: { [filter]: value } })}
            >
              <AppText tone="accent">{at < links.length - 1 ? `${name} ·` : name}</AppText>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
};

PieceHeading.propTypes = { piece: PropTypes.object.isRequired };

const styles = StyleSheet.create({
  name: { marginTop: SPACE.small },
  // The links are tall enough for a thumb, and overlap the space around them.
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.small },
  link: { maxWidth: '100%', marginVertical: -8, paddingVertical: 12 },
});
