import { FlashList } from '@shopify/flash-list';
import PropTypes from 'prop-types';
import { useEffect, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { ADD_BUTTON_SIZE, SPACE } from '../../globalStyles';

const idOf = item => item.id;
const kindOf = item => item.kind ?? 'row';
// A new first row must appear, not be held above the top edge.
const NO_ANCHORING = { disabled: true };

/**
 * The frame of every list page: `pinned` controls stay put, `controls` scroll away, and the rows
 * below are virtual. Rows need an `id`, and a `kind` where they differ in shape. The list returns
 * to its top when `resetKey` changes.
 */
export const RowList = ({ ref, pinned, controls, rows, renderRow, empty, resetKey, columns }) => {
  const list = useRef();
  useImperativeHandle(ref, () => list.current);
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);

  return (
    <>
      {!!pinned && <View style={styles.pinned}>{pinned}</View>}
      <FlashList
        ref={list}
        testID="rows"
        data={rows}
        numColumns={columns}
        renderItem={renderRow}
        keyExtractor={idOf}
        getItemType={kindOf}
        maintainVisibleContentPosition={NO_ANCHORING}
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={
          <View style={controls ? styles.controls : styles.gap}>{controls}</View>
        }
        ListEmptyComponent={empty}
        contentContainerStyle={styles.content}
      />
    </>
  );
};

RowList.propTypes = {
  ref: PropTypes.object,
  pinned: PropTypes.node,
  controls: PropTypes.node,
  rows: PropTypes.array.isRequired,
  renderRow: PropTypes.func.isRequired,
  empty: PropTypes.element,
  resetKey: PropTypes.any,
  columns: PropTypes.number,
};

const styles = StyleSheet.create({
  pinned: { gap: SPACE.medium, paddingHorizontal: SPACE.large, paddingTop: SPACE.medium },
  controls: { gap: SPACE.medium, paddingHorizontal: SPACE.large, paddingVertical: SPACE.medium },
  gap: { height: SPACE.medium },
  content: { paddingBottom: ADD_BUTTON_SIZE + SPACE.large * 2 },
});
