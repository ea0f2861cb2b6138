import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { SPACE } from '../../globalStyles';
import { AppText } from '../AppText';
import { Box } from '../bareViews';
import { Photo } from '../photos';
import { Touchable } from '../Touchable';
import { CheckBadge, checkboxRole } from './CheckMark';
import { Tag } from './Tag';

export const GridTile = ({ picture, title, caption, tag, isTagUrgent, isChecked, ...props }) => (
  <Touchable {...checkboxRole(isChecked)} style={styles.tile} {...props}>
    <Photo name={picture.name} icon={picture.icon} isSquare />
    <AppText variant="control" lines={2}>
      {title}
    </AppText>
    {!!caption && (
      <AppText variant="small" tone="quiet" lines={2}>
        {caption}
      </AppText>
    )}
    {!!tag && (
      <Box style={styles.overPhoto}>
        <Tag lines={1} isUrgent={isTagUrgent}>
          {tag}
        </Tag>
      </Box>
    )}
    {isChecked && <CheckBadge style={styles.check} />}
  </Touchable>
);

GridTile.propTypes = {
  picture: PropTypes.shape({ name: PropTypes.string, icon: PropTypes.string }).isRequired,
  title: PropTypes.string.isRequired,
  caption: PropTypes.string,
  tag: PropTypes.string,
  isTagUrgent: PropTypes.bool,
  isChecked: PropTypes.bool,
};

const styles = StyleSheet.create({
  tile: { gap: 2, padding: SPACE.small },
  overPhoto: {
    position: 'absolute',
    top: SPACE.medium,
    left: SPACE.medium,
    right: SPACE.medium,
    aspectRatio: 1,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
  },
  check: { top: SPACE.medium, right: SPACE.medium },
});
