import PropTypes from 'prop-types';
import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

import { keepRowOrder } from './keepRowOrder';

/**
 * The view around each FlashList row. A size is reported a moment after drawing, and FlashList
 * throws "index out of bounds" if the row has gone by then. So a report for a row that this view no
 * longer shows is dropped.
 */
export const RowContainer = ({ ref, index, onLayout, ...props }) => {
  const view = useRef();
  useImperativeHandle(ref, () => view.current, []);
  const shownIndex = useRef();
  useLayoutEffect(() => {
    shownIndex.current = index;
    keepRowOrder(view.current, index);
    return () => {
      shownIndex.current = undefined;
    };
  }, [index]);
  return (
    <View
      {...props}
      ref={view}
      onLayout={event => shownIndex.current === index && onLayout(event)}
    />
  );
};

RowContainer.propTypes = {
  ref: PropTypes.object,
  index: PropTypes.number.isRequired,
  onLayout: PropTypes.func.isRequired,
};
