import PropTypes from 'prop-types';
import { Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CORNER_RADIUS, NO_OUTLINE, SPACE, themedStyles } from '../../globalStyles';
import { AppText } from '../AppText';
import { Box } from '../bareViews';
import { useBackButton } from '../back';
import { ButtonRow } from '../EqualColumns';
import { useKeyboardFocus } from '../useKeyboardFocus';

/** A sheet at the foot of the screen. The scrim, Escape and the back button dismiss it. */
export const DialogFrame = ({ title, message, pinned, buttons, onDismiss, children }) => {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useKeyboardFocus();
  useBackButton(onDismiss);

  return (
    <Box style={[styles.overlay, { paddingTop: insets.top + SPACE.large }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={styles.scrim} />
      <View
        ref={sheet}
        role="dialog"
        aria-modal
        aria-label={title}
        tabIndex={-1}
        onAccessibilityEscape={onDismiss}
        onKeyDownCapture={event => event.key === 'Escape' && onDismiss()}
        style={[styles.sheet, { paddingBottom: insets.bottom }]}
      >
        <Box style={styles.title}>
          <AppText role="heading" aria-level={2} variant="figure" lines={3}>
            {title}
          </AppText>
        </Box>
        {!!pinned && <Box style={styles.pinned}>{pinned}</Box>}
        <ScrollView
          tabIndex={children ? undefined : 0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {!!message && <AppText style={styles.message}>{message}</AppText>}
          {children}
        </ScrollView>
        <Box style={styles.buttons}>
          <ButtonRow>{buttons}</ButtonRow>
        </Box>
      </View>
    </Box>
  );
};

DialogFrame.propTypes = {
  title: PropTypes.string.isRequired,
  message: PropTypes.string,
  pinned: PropTypes.node,
  buttons: PropTypes.node,
  onDismiss: PropTypes.func.isRequired,
  children: PropTypes.node,
};

const useStyles = themedStyles(colors => ({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: CORNER_RADIUS,
    borderTopRightRadius: CORNER_RADIUS,
    backgroundColor: colors.card,
    ...NO_OUTLINE,
    overflow: 'hidden',
  },
  title: {
    paddingHorizontal: SPACE.large,
    paddingVertical: SPACE.medium + SPACE.small,
    backgroundColor: colors.panel,
  },
  pinned: { paddingHorizontal: SPACE.large, paddingTop: SPACE.medium },
  content: { paddingHorizontal: SPACE.large - SPACE.regular, paddingTop: SPACE.small },
  message: { paddingHorizontal: SPACE.regular, paddingVertical: SPACE.medium },
  buttons: { paddingHorizontal: SPACE.large, paddingVertical: SPACE.medium },
}));
