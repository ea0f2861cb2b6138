import PropTypes from 'prop-types';
import { createContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CORNER_RADIUS, SPACE, themedStyles, TOUCH_SIZE } from '../../globalStyles';
import { AppText } from '../AppText';
import { Glyph } from '../Glyph';
import { IconAction } from '../IconAction';
import { Touchable } from '../Touchable';
import { useAnnouncement } from '../useAnnouncement';

const Notice = ({ message: { message, isProblem, onUndo } }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(message);

  return (
    <View
      role={isProblem ? 'alert' : 'status'}
      style={[styles.notice, isProblem && styles.problem]}
    >
      {isProblem && <Glyph name="alert-circle-outline" tone="onStrong" />}
      <AppText tone="onStrong" style={styles.words}>
        {message}
      </AppText>
      {onUndo && (
        <Touchable
          style={styles.undo}
          onPress={() => {
            hideMessage();
            onUndo();
          }}
        >
          <AppText variant="heading" tone="onStrong" style={styles.undoText}>
            {t('undo')}
          </AppText>
        </Touchable>
      )}
      <IconAction icon="close" tone="onStrong" label={t('dismissNotice')} onPress={hideMessage} />
    </View>
  );
};

Notice.propTypes = {
  message: PropTypes.shape({
    message: PropTypes.string,
    isProblem: PropTypes.bool,
    onUndo: PropTypes.func,
  }).isRequired,
};

/**
 * Provides the function by which the page in front says what height at its foot must stay clear.
 */
export const NoticeClearanceContext = createContext(() => {});

/** Draws notices over its children, as low as the page in front allows. */
export const Notices = ({ children }) => {
  const [clearance, setClearance] = useState(0);
  const bottom = useSafeAreaInsets().bottom + clearance + SPACE.medium;
  return (
    <NoticeClearanceContext value={setClearance}>
      {children}
      <FlashMessage
        MessageComponent={Notice}
        position={{ bottom, left: SPACE.medium, right: SPACE.medium }}
        animated={false}
        hideOnPress={false}
      />
    </NoticeClearanceContext>
  );
};

Notices.propTypes = { children: PropTypes.node };

const useStyles = themedStyles(colors => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.small,
    paddingLeft: SPACE.medium,
    borderRadius: CORNER_RADIUS,
    backgroundColor: colors.strong,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  problem: { backgroundColor: colors.bad },
  words: { flex: 1, padding: SPACE.small },
  undo: { minHeight: TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACE.small },
  undoText: { textDecorationLine: 'underline' },
}));
