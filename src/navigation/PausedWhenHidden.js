import { useIsFocused } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useLayoutEffect, useMemo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Provider, useStore } from 'react-redux';

import { Inert } from '../widgets';

/** A view of the store that can be held still. It stays one object, or every row would render again. */
const createPageStore = store => {
  const listeners = new Set();
  let heldState = null;
  return {
    ...store,
    getState: () => heldState ?? store.getState(),
    subscribe: listener => {
      const unsubscribe = store.subscribe(() => heldState || listener());
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    setHeld: isHeld => {
      heldState = isHeld ? store.getState() : null;
      listeners.forEach(listener => listener());
    },
  };
};

/**
 * While a page is out of sight it is out of reach, and its selectors keep the state that it last
 * showed. So a save recomputes only the page in front, however many reports are open behind it.
 */
export const PausedWhenHidden = ({ children }) => {
  const store = useStore();
  const isFocused = useIsFocused();
  const pageStore = useMemo(() => createPageStore(store), [store]);
  useLayoutEffect(() => pageStore.setHeld(!isFocused), [pageStore, isFocused]);

  return (
    <Provider store={pageStore}>
      <Inert isInert={!isFocused} style={[styles.fill, !isFocused && styles.undrawn]}>
        {children}
      </Inert>
    </Provider>
  );
};

PausedWhenHidden.propTypes = { children: PropTypes.node };

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // A browser would otherwise style and paint every page behind the one in front.
  undrawn: { ...Platform.select({ web: { contentVisibility: 'hidden' } }) },
});
