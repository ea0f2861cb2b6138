import PropTypes from 'prop-types';
import { createContext, use, useImperativeHandle, useLayoutEffect, useState } from 'react';

/** Holds the ref of the `ViewActionsSlot` in the header of the `ViewsPage` above. */
export const ViewActionsContext = createContext(null);

export const ViewActionsSlot = ({ ref }) => {
  const [actions, setActions] = useState(null);
  useImperativeHandle(ref, () => setActions, []);
  return actions;
};

/** Draws its children in the header of the `ViewsPage`, for as long as this view is shown. */
export const ViewActions = ({ children }) => {
  const slot = use(ViewActionsContext);
  useLayoutEffect(() => {
    const show = slot.current;
    show(children);
    return () => show(null);
  }, [slot, children]);
  return null;
};

ViewActions.propTypes = { children: PropTypes.node };
