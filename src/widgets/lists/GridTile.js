import PropTypes from 'prop-types';
import { View } from 'react-native';

import { CORNER_RADIUS, SPACE, themedStyles } from '../../globalStyles';
import { AppText } from '../AppText';
import { Photo } from '../photos';
import { Touchable } from '../Touchable';
import { checkboxRole, CheckMark } from './CheckMark';
import { Tag } from './Tag';

export const GridTile = ({ picture, title, tag, isChecked, ...props }) => {
  const styles = useStyles();
  return (
    <Touchable {...checkboxRole(isChecked)} style={styles.tile} {...props}>
      <Photo name={picture.name} icon={picture.icon} style={styles.photo} />
      <AppText variant="control" lines={1}>
        {title}
      </AppText>
      {!!tag && (
        <View style={styles.tag}>
          <Tag lines={1}>{tag}</Tag>
        </View>
      )}
      {isChecked !== undefined && (
        <View style={styles.check}>
          <CheckMark isChecked={isChecked} />
        </View>
      )}
    </Touchable>
  );
};

GridTile.propTypes = {
  picture: PropTypes.shape({ name: PropTypes.string, icon: PropTypes.string }).isRequired,
  title: PropTypes.string.isRequired,
  tag: PropTypes.string,
  isChecked: PropTypes.bool,
};

const useStyles = themedStyles(colors => ({
  tile: { gap: 2, padding: SPACE.small },
  photo: { width: '100%', aspectRatio: 1 },
  tag: { position: 'absolute', top: SPACE.medium, left: SPACE.medium, maxWidth: '85%' },
  check: {
    position: 'absolute',
    top: SPACE.medium,
    right: SPACE.medium,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.card,
  },
}));
