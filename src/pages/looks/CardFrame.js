import PropTypes from 'prop-types';
import { View } from 'react-native';

import { SPACE, themedStyles } from '../../globalStyles';
import { isPlan } from '../../records';
import { AppText, Touchable } from '../../widgets';
import { listCardStyle } from '../shared';
import { LookPicture } from './LookPicture';
import { useOpenLook } from './useOpenLook';

/**
 * The card of a look or a plan: its picture beside its name and `children`, which open it.
 * `buttons` go under those, and `footer` spans the card.
 */
export const CardFrame = ({ look, pieces, buttons, footer, children }) => {
  const styles = useStyles();
  const openLook = useOpenLook();
  const open = () => openLook(look);
  return (
    <View style={[styles.card, isPlan(look) && styles.plan]}>
      <Touchable aria-hidden tabIndex={-1} onPress={open} style={styles.picture}>
        <LookPicture look={look} pieces={pieces} />
      </Touchable>
      <View style={styles.side}>
        <Touchable onPress={open} style={styles.words}>
          <AppText variant="name" lines={2}>
            {look.name}
          </AppText>
          {children}
        </Touchable>
        {buttons}
      </View>
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
};

CardFrame.propTypes = {
  look: PropTypes.object.isRequired,
  pieces: PropTypes.array.isRequired,
  buttons: PropTypes.node,
  footer: PropTypes.node,
  children: PropTypes.node,
};

const useStyles = themedStyles(colors => ({
  card: listCardStyle(colors),
  plan: { borderStyle: 'dashed', borderColor: colors.accent },
  picture: { width: '34%', minHeight: 122, maxHeight: 180 },
  side: { width: '66%' },
  words: { flexGrow: 1, gap: 2, padding: SPACE.medium },
  footer: { width: '100%' },
}));
