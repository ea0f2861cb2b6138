import PropTypes from 'prop-types';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * FlashList's cell. A size is reported a moment after drawing, and FlashList throws "index out of
 * bounds" if the row has gone by then, so a report for a row no longer in this cell is dropped.
 */
export const ListCell = ({ index, onLayout, ...props }) => {
  const shownIndex = useRef();
  useLayoutEffect(() => {
    shownIndex.current = index;
    return () => {
      shownIndex.current = undefined;
    };
  }, [index]);
  return <View {...props} onLayout={event => shownIndex.current === index && onLayout(event)} />;
};

ListCell.propTypes = { index: PropTypes.number.isRequired, onLayout: PropTypes.func.isRequired };
