import { useIsFocused } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { Provider, useStore } from 'react-redux';

import { Shield } from '../widgets';

const never = () => () => {};

/**
 * While a page is out of sight it is out of reach, and its selectors keep the state that it last
 * showed. So a save recomputes only the page in front, however many reports are open behind it.
 */
export const Backstage = ({ children }) => {
  const store = useStore();
  const isFocused = useIsFocused();
  const pageStore = useMemo(() => {
    if (isFocused) return store;
    const lastShown = store.getState();
    return { ...store, getState: () => lastShown, subscribe: never };
  }, [store, isFocused]);

  return (
    <Provider store={pageStore}>
      <Shield isUp={!isFocused}>{children}</Shield>
    </Provider>
  );
};

Backstage.propTypes = { children: PropTypes.node };
