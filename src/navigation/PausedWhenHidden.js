import { useIsFocused } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useLayoutEffect, useMemo } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Provider, useStore } from 'react-redux';

import { Inert } from '../widgets';
import { useFocusReturn } from './useFocusReturn';

/** The store as one page sees it, which can be paused. It stays one object, or every row would render again. */
const createPageStore = store => {
  const listeners = new Set();
  let pausedState = null;
  return {
    ...store,
    getState: () => pausedState ?? store.getState(),
    subscribe: listener => {
      const unsubscribe = store.subscribe(() => pausedState || listener());
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        unsubscribe();
      };
    },
    setPaused: isPaused => {
      pausedState = isPaused ? store.getState() : null;
      listeners.forEach(listener => listener());
    },
  };
};

/**
 * A page out of sight is inert, and its selectors keep the state that it last
 * showed. So a save recomputes only the page in front, however many reports are open behind it.
 * The navigator's `freezeOnBlur` does not serve: a browser lacks it, and it hides a page with
 * `display: none`, under which a list measures its rows as 0 px and mounts them all.
 */
export const PausedWhenHidden = ({ children }) => {
  const store = useStore();
  const isFocused = useIsFocused();
  const pageStore = useMemo(() => createPageStore(store), [store]);
  useLayoutEffect(() => pageStore.setPaused(!isFocused), [pageStore, isFocused]);
  const onFocus = useFocusReturn(isFocused);

  return (
    <Provider store={pageStore}>
      <Inert
        isInert={!isFocused}
        onFocus={onFocus}
        style={[styles.fill, !isFocused && styles.undrawn]}
      >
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
