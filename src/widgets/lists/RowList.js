import { FlashList } from '@shopify/flash-list';
import PropTypes from 'prop-types';
import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ADD_BUTTON_SIZE, SPACE } from '../../globalStyles';

const idOf = item => item.id;
const kindOf = item => item.kind ?? 'row';
// A new first row must appear, not be held above the top edge.
const NO_ANCHORING = { disabled: true };
// How far beyond its window a list draws. The browser's default is twice this, the phones' own.
const DRAW_DISTANCE = 250;
const FIRST_DRAW = { initialDrawBatchSize: 8 };
const SPARE_ROWS = 2;
const FIRST_ROWS = 45;
const REST_AFTER_MS = 250;

/**
 * FlashList's `data` and `drawDistance`. It works out a place for every row and draws those near
 * its window, so a long list starts with what is in sight, and gets the rest once typing pauses.
 */
const useGradualRows = (rows, resetKey) => {
  const [settled, setSettled] = useState(null);
  const isNew = rows.length > FIRST_ROWS && (!settled || settled.resetKey !== resetKey);
  useEffect(() => {
    if (!isNew) return undefined;
    const timer = setTimeout(setSettled, REST_AFTER_MS, { resetKey });
    return () => clearTimeout(timer);
  }, [isNew, resetKey]);
  const data = useMemo(() => (isNew ? rows.slice(0, FIRST_ROWS) : rows), [isNew, rows]);
  return { data, drawDistance: isNew ? 0 : DRAW_DISTANCE };
};

/**
 * The frame of every list page: `pinned` controls stay put, `controls` scroll away, and the rows
 * below are virtual. Rows need an `id`, and a `kind` where they differ in shape. The list returns
 * to its top when `resetKey` changes.
 */
export const RowList = ({ ref, pinned, controls, rows, renderRow, empty, resetKey, columns }) => {
  const list = useRef();
  const gradualRows = useGradualRows(rows, resetKey);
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
        {...gradualRows}
        maxItemsInRecyclePool={SPARE_ROWS}
        overrideProps={FIRST_DRAW}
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
