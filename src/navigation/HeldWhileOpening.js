import PropTypes from 'prop-types';
import { useCallback, useEffect, useRef } from 'react';
import { useSelector, useStore } from 'react-redux';

import { ROUTES } from '../pages';
import { selectHasUnseenDamage, selectIsOpening } from '../selectors';
import { WhenReadyContext } from '../widgets';

/**
 * While the store holds only the first page, her latest press waits, so no other page or dialog
 * can open on a part of the collection. If reading the rest finds damage, its report opens instead.
 */
export const HeldWhileOpening = ({ navigation, children }) => {
  const store = useStore();
  const isOpening = useSelector(selectIsOpening);
  const held = useRef(isOpening ? {} : null);

  useEffect(() => {
    if (isOpening || !held.current) return;
    const { press } = held.current;
    held.current = null;
    if (selectHasUnseenDamage(store.getState())) navigation.navigate(ROUTES.damage);
    else press?.();
  }, [isOpening, store, navigation]);

  const whenReady = useCallback(press => {
    if (held.current) held.current = { press };
    else press();
  }, []);
  return <WhenReadyContext value={whenReady}>{children}</WhenReadyContext>;
};

HeldWhileOpening.propTypes = { navigation: PropTypes.object.isRequired, children: PropTypes.node };
