import PropTypes from 'prop-types';
import { View } from 'react-native';

import { ROW_HEIGHT, SPACE, themedStyles, THUMBNAIL_SIZE } from '../../globalStyles';
import { clipText, joinParts } from '../../utilities';
import { AppText } from '../AppText';
import { Box } from '../bareViews';
import { Photo } from '../photos';
import { Touchable } from '../Touchable';
import { checkboxRole, CheckMark } from './CheckMark';
import { Tag } from './Tag';

const SMALL_PICTURE_SIZE = 52;
const LONGEST_LEADING_PART = 24;

const joinKeepingLast = parts => {
  const shown = parts.filter(Boolean);
  const leading = shown.slice(0, -1).map(part => clipText(part, LONGEST_LEADING_PART));
  return joinParts(...leading, shown.at(-1));
};

/** The zebra stripe behind a row. A row that only moves can change it and keep its `RowBody`. */
export const RowStripe = ({ index = 0, isChecked, children }) => {
  const styles = useStyles();
  return (
    <Box style={[styles.row, index % 2 === 1 && styles.striped, isChecked && styles.checked]}>
      {children}
    </Box>
  );
};

RowStripe.propTypes = {
  index: PropTypes.number,
  isChecked: PropTypes.bool,
  children: PropTypes.node,
};

/**
 * What a row shows: a picture, a title over a subtitle, and a figure or a tag. `picture` is
 * `{ name, icon }`, `below` spans the row, and `accessory` is a control of its own at the end.
 * `subtitle` may be a list of parts, whose last is always shown whole. A row that `isBrief` cuts each
 * to one line.
 */
export const RowBody = ({
  picture,
  title,
  subtitle,
  figure,
  caption,
  captionTone = 'quiet',
  tag,
  isTagUrgent,
  isChecked,
  isInCard,
  isBrief,
  accessory,
  below,
  children,
  ...props
}) => {
  const styles = useStyles();
  const Main = props.onPress ? Touchable : View;
  const lines = isBrief ? 1 : 2;
  const hasParts = Array.isArray(subtitle);
  const subtitleText = hasParts ? joinKeepingLast(subtitle) : subtitle;
  return (
    <>
      <Main
        {...checkboxRole(isChecked)}
        style={[
          styles.main,
          isInCard && styles.inCard,
          accessory && styles.beforeAccessory,
          !picture && styles.low,
        ]}
        {...props}
      >
        {isChecked !== undefined && <CheckMark isChecked={isChecked} />}
        {picture && (
          <Photo
            name={picture.name}
            icon={picture.icon}
            side={isInCard || accessory ? SMALL_PICTURE_SIZE : THUMBNAIL_SIZE}
          />
        )}
        <Box style={styles.words}>
          <AppText variant="name" lines={lines} style={styles.line}>
            {title}
          </AppText>
          {!!subtitleText && (
            <AppText
              variant="small"
              tone="quiet"
              lines={hasParts ? undefined : lines}
              style={styles.line}
            >
              {subtitleText}
            </AppText>
          )}
          {children}
        </Box>
        {!!(tag || figure || caption) && (
          <Box style={styles.end}>
            {!!tag && <Tag isUrgent={isTagUrgent}>{tag}</Tag>}
            {!!figure && <AppText variant="control">{figure}</AppText>}
            {!!caption && (
              <AppText variant="small" tone={captionTone} style={styles.caption}>
                {caption}
              </AppText>
            )}
          </Box>
        )}
        {!!below && <Box style={styles.below}>{below}</Box>}
      </Main>
      {!!accessory && <Box style={styles.accessory}>{accessory}</Box>}
    </>
  );
};

RowBody.propTypes = {
  picture: PropTypes.shape({ name: PropTypes.string, icon: PropTypes.string }),
  title: PropTypes.string.isRequired,
  subtitle: PropTypes.oneOfType([PropTypes.string, PropTypes.array]),
  figure: PropTypes.string,
  caption: PropTypes.string,
  captionTone: PropTypes.string,
  tag: PropTypes.string,
  isTagUrgent: PropTypes.bool,
  isChecked: PropTypes.bool,
  isInCard: PropTypes.bool,
  isBrief: PropTypes.bool,
  accessory: PropTypes.node,
  below: PropTypes.node,
  children: PropTypes.node,
  onPress: PropTypes.func,
};

/** A zebra row. Takes the props of `RowBody`. */
export const ItemRow = ({ index, ...props }) => (
  <RowStripe index={index} isChecked={props.isChecked}>
    <RowBody {...props} />
  </RowStripe>
);

ItemRow.propTypes = { index: PropTypes.number, isChecked: PropTypes.bool };

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    backgroundColor: colors.card,
  },
  striped: { backgroundColor: colors.stripe },
  checked: { backgroundColor: colors.accentWash },
  // A wide accessory drops below the row, rather than squeeze the name.
  main: {
    flexGrow: 1,
    flexBasis: '62%',
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACE.regular,
    paddingHorizontal: SPACE.large,
    paddingVertical: (ROW_HEIGHT - THUMBNAIL_SIZE) / 2,
  },
  inCard: { minHeight: THUMBNAIL_SIZE, paddingHorizontal: SPACE.regular },
  low: { minHeight: THUMBNAIL_SIZE },
  beforeAccessory: { paddingRight: SPACE.small },
  // With large text the figure drops below the name, rather than squeeze it.
  words: { flexGrow: 1, flexBasis: '36%' },
  // A right-to-left name stays beside its picture, like the others.
  line: { textAlign: 'left' },
  end: { maxWidth: '100%', marginLeft: 'auto', alignItems: 'flex-end' },
  below: { width: '100%' },
  caption: { textAlign: 'right' },
  accessory: { flexDirection: 'row', marginLeft: 'auto', paddingRight: SPACE.medium },
}));
