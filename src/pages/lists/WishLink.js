import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';

import { DeviceActions } from '../../actions';
import { SMALL_TOUCH_SIZE, SPACE, lineAbove, themedStyles } from '../../globalStyles';
import { useTask } from '../../hooks';
import { AppText, Glyph, Touchable } from '../../widgets';

/** The row of a card that opens a web `address` in the browser. */
export const WishLink = ({ address }) => {
  const { t } = useTranslation('lists');
  const styles = useStyles();
  const { run } = useTask();
  const shown = address.replace(/^https?:\/\/(www\.)?/, '');
  return (
    <Touchable
      label={t('wish.openLink', { site: shown.split(/[/?#]/)[0] })}
      onPress={() => run(DeviceActions.openWebLink(address))}
      style={styles.row}
    >
      <AppText tone="accent" lines={1} style={styles.address}>
        {shown}
      </AppText>
      <Glyph name="open-in-new" size={18} tone="accent" />
    </Touchable>
  );
};

WishLink.propTypes = { address: PropTypes.string.isRequired };

const useStyles = themedStyles(colors => ({
  row: {
    ...lineAbove(colors),
    minHeight: SMALL_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.medium,
    paddingHorizontal: SPACE.regular,
  },
  address: { flex: 1 },
}));
