import PropTypes from 'prop-types';
import { useCallback, useEffect, useRef } from 'react';
import { useSelector, useStore } from 'react-redux';

import { ROUTES } from '../pages';
import { selectHasUnseenDamage, selectIsOpening } from '../selectors';
import { WhenReadyContext } from '../widgets';

/**
 * While the store has only the first page of records, the user's latest press is delayed, so that
 * no other page or dialog opens on a partial collection. If reading the rest finds damage, the
 * damage report opens instead.
 */
export const DelayPressesWhileOpening = ({ navigation, children }) => {
  const store = useStore();
  const isOpening = useSelector(selectIsOpening);
  const delayed = useRef(isOpening ? {} : null);

  useEffect(() => {
    if (isOpening || !delayed.current) return;
    const { press } = delayed.current;
    delayed.current = null;
    if (selectHasUnseenDamage(store.getState())) navigation.navigate(ROUTES.damage);
    else press?.();
  }, [isOpening, store, navigation]);

  const whenReady = useCallback(press => {
    if (delayed.current) delayed.current = { press };
    else press();
  }, []);
  return <WhenReadyContext value={whenReady}>{children}</WhenReadyContext>;
};

DelayPressesWhileOpening.propTypes = {
  navigation: PropTypes.object.isRequired,
  children: PropTypes.node,
};
