import PropTypes from 'prop-types';
import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

import { keepCellOrder } from './keepCellOrder';

/**
 * FlashList's cell. A size is reported a moment after drawing, and FlashList throws "index out of
 * bounds" if the row has gone by then, so a report for a row no longer in this cell is dropped.
 */
export const ListCell = ({ ref, index, onLayout, ...props }) => {
  const cell = useRef();
  useImperativeHandle(ref, () => cell.current, []);
  const shownIndex = useRef();
  useLayoutEffect(() => {
    shownIndex.current = index;
    keepCellOrder(cell.current, index);
    return () => {
      shownIndex.current = undefined;
    };
  }, [index]);
  return (
    <View
      {...props}
      ref={cell}
      onLayout={event => shownIndex.current === index && onLayout(event)}
    />
  );
};

ListCell.propTypes = {
  ref: PropTypes.object,
  index: PropTypes.number.isRequired,
  onLayout: PropTypes.func.isRequired,
};
