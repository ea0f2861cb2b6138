import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NO_OUTLINE, SPACE, VIEWER_COLORS } from '../../../globalStyles';
import { IconAction, useKeyboardFocus } from '../../../widgets';

export const ViewerAction = props => (
  <IconAction isRepeatable color={VIEWER_COLORS.text} {...props} />
);

/** A dark, full-screen page with a `header` after Close. The arrow keys call `onStep` with 1 or -1. */
export const ViewerFrame = ({ header, footer, onStep, children }) => {
  const { t } = useTranslation();
  const { goBack, isFocused } = useNavigation();
  const page = useKeyboardFocus();
  const { top, bottom } = useSafeAreaInsets();
  const keys = { Escape: goBack, ArrowLeft: () => onStep(-1), ArrowRight: () => onStep(1) };
  const onKeyDown = event => {
    if (!keys[event.key]) return;
    event.preventDefault();
    keys[event.key]();
  };

  // A browser moves the focus to its body when the focused button is disabled, as on the last page.
  const onKeyDownInBody = useEffectEvent(event => {
    if (event.target === event.currentTarget && isFocused()) onKeyDown(event);
  });
  useEffect(() => {
    const body = globalThis.document?.body;
    const listener = event => onKeyDownInBody(event);
    body?.addEventListener('keydown', listener);
    return () => body?.removeEventListener('keydown', listener);
  }, []);

  return (
    <View
      ref={page}
      tabIndex={-1}
      onKeyDown={onKeyDown}
      style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}
    >
      <StatusBar barStyle="light-content" />
      <View style={styles.bar}>
        <ViewerAction isRepeatable={false} icon="close" label={t('close')} onPress={goBack} />
        {header}
      </View>
      {children}
      {!!footer && <View style={styles.bar}>{footer}</View>}
    </View>
  );
};

ViewerFrame.propTypes = {
  header: PropTypes.node.isRequired,
  footer: PropTypes.node,
  onStep: PropTypes.func.isRequired,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  page: { ...NO_OUTLINE, flex: 1, backgroundColor: VIEWER_COLORS.ground },
  bar: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.medium,
  },
});
