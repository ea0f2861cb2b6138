import PropTypes from 'prop-types';

import { SPACE, themedStyles, TOUCH_SIZE } from '../../globalStyles';
import { coverOf, isOwned, isPlan, photographedIn } from '../../records';
import { AppText, Box, Photo, PhotoStrip, Tag, Touchable } from '../../widgets';
import { listCardStyle, pictureOf } from '../shared';
import { namesOfPieces } from './lookText';

const FEWEST_COLUMNS = 3;
const MOST_COLUMNS = 4;
const LONE_PICTURE_SIDE = 84;

/**
 * The card of a look or a plan. Its photos stand side by side above its `title` and `facts`, or
 * beside them where there is only one. Pieces that are gone or not pictured are named. A `warning`
 * follows, `action` stands at the end, and `footer` spans the card.
 */
export const CardFrame = ({ look, pieces, title, facts, warning, action, footer, onOpen }) => {
  const styles = useStyles();
  const photographed = photographedIn(look, pieces);
  const columns = Math.min(Math.max(photographed.length, FEWEST_COLUMNS), MOST_COLUMNS);
  const extra = photographed.length - columns;
  const hasStrip = photographed.length > 1;
  const named = [
    ...pieces.filter(piece => !isOwned(piece)),
    ...pieces.filter(piece => isOwned(piece) && (!hasStrip || !coverOf(piece))),
  ];
  const open = () => onOpen(look);
  const line = (text, tone = 'quiet') =>
    !!text && (
      <AppText variant="small" tone={tone} lines={2}>
        {text}
      </AppText>
    );

  return (
    <Box style={[styles.card, isPlan(look) && styles.plan]}>
      <Touchable
        aria-hidden
        tabIndex={-1}
        onPress={open}
        style={hasStrip ? styles.strip : styles.lonePicture}
      >
        {hasStrip ? (
          <PhotoStrip pictures={photographed.map(pictureOf)} columns={columns} />
        ) : (
          <Photo {...pictureOf(photographed[0] ?? pieces[0] ?? look)} side={LONE_PICTURE_SIDE} />
        )}
        {extra > 0 && (
          <Box style={styles.extra}>
            <Tag>{`+${extra}`}</Tag>
          </Box>
        )}
      </Touchable>
      <Box style={styles.body}>
        <Touchable accessibilityHint={namesOfPieces(pieces)} onPress={open} style={styles.words}>
          <AppText variant="name" lines={2}>
            {title}
          </AppText>
          {line(facts)}
          {line(namesOfPieces(named))}
          {line(warning, 'bad')}
        </Touchable>
        {action}
      </Box>
      {!!footer && <Box style={styles.footer}>{footer}</Box>}
    </Box>
  );
};

CardFrame.propTypes = {
  look: PropTypes.object.isRequired,
  pieces: PropTypes.array.isRequired,
  title: PropTypes.string.isRequired,
  facts: PropTypes.string,
  warning: PropTypes.string,
  action: PropTypes.node,
  footer: PropTypes.node,
  onOpen: PropTypes.func.isRequired,
};

const INSET = 8;

const useStyles = themedStyles(colors => ({
  card: listCardStyle(colors),
  plan: { borderStyle: 'dashed', borderColor: colors.accent },
  strip: { width: '100%', padding: INSET, paddingBottom: 0 },
  lonePicture: { padding: INSET, paddingRight: 0 },
  extra: { position: 'absolute', right: INSET + SPACE.small, bottom: SPACE.small },
  // With a narrow card or large text, the action drops below the words.
  body: {
    flexGrow: 1,
    flexBasis: '50%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
  },
  words: {
    flexGrow: 1,
    flexBasis: 140,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    padding: SPACE.medium,
  },
  footer: { width: '100%' },
}));
