import PropTypes from 'prop-types';
import { useEffect, useLayoutEffect, useRef } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useSelector } from 'react-redux';

import { themedStyles } from '../globalStyles';
import { LockPage, PaywallPage } from '../pages';
import {
  selectHasOpened,
  selectIsLocked,
  selectIsPaywallUp,
  selectLockRound,
  selectMayLockOnReturn,
} from '../selectors';
import { Inert } from '../widgets';

/**
 * Draws the lock or the paywall over the app, which stays mounted so that an open form is kept.
 * `onUnlock` is called when the user unlocks after returning to the app, or passes the paywall. A
 * Reset mounts the app again.
 */
export const AccessGates = ({ onUnlock, children }) => {
  const styles = useStyles();
  const isLocked = useSelector(selectIsLocked);
  const hasOpened = useSelector(selectHasOpened);
  const round = useSelector(selectLockRound);
  const mayLockOnReturn = useSelector(selectMayLockOnReturn);
  const isCovered = useSelector(selectIsPaywallUp) || isLocked;

  // A layout effect, so that it runs before the lock's own field takes the focus.
  useLayoutEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);

  const before = useRef({ isLocked, hasOpened });
  useEffect(() => {
    if (before.current.isLocked && before.current.hasOpened && !isLocked) onUnlock();
    before.current = { isLocked, hasOpened };
  }, [isLocked, hasOpened, onUnlock]);

  return (
    <View style={styles.fill}>
      <Inert isInert={isCovered} style={[styles.fill, isCovered && styles.undrawn]}>
        {hasOpened && children}
      </Inert>
      {isCovered && (
        <View style={styles.cover}>
          {isLocked ? <LockPage key={round} /> : <PaywallPage onGranted={onUnlock} />}
        </View>
      )}
      {/* The app is shown a moment before it hears of its return, and must not show a record then. */}
      {mayLockOnReturn && !isCovered && <View testID="privacyCover" style={styles.cover} />}
    </View>
  );
};

AccessGates.propTypes = {
  onUnlock: PropTypes.func.isRequired,
  children: PropTypes.node,
};

const useStyles = themedStyles(colors => ({
  fill: { flex: 1 },
  // Not `display: none`, under which a list measures its rows as 0 px and mounts them all.
  undrawn: { opacity: 0, ...Platform.select({ web: { contentVisibility: 'hidden' } }) },
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.ground },
}));
