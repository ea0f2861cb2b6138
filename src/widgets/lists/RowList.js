import { FlashList } from '@shopify/flash-list';
import PropTypes from 'prop-types';
import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { ADD_BUTTON_SIZE, ROW_HEIGHT, SPACE } from '../../globalStyles';
import { ListCell } from './ListCell';

const idOf = item => item.id;
const kindOf = item => item.kind ?? 'row';
// A new first row must appear, not be held above the top edge.
const NO_ANCHORING = { disabled: true };
// How far beyond its window a list draws: FlashList's default on phones, and half that in a browser.
const DRAW_DISTANCE = 250;
// A browser would take our own scroll to the top for a drag, and blur the search in mid-word.
const KEYBOARD_ON_SCROLL = Platform.OS === 'web' ? 'none' : 'on-drag';
const FIRST_DRAW = { initialDrawBatchSize: 8 };
const SPARE_ROWS = 2;
const FIRST_ROWS = 45;
const REST_AFTER_MS = 600;

/**
 * Props for FlashList, which works out a place for every row and draws those near its window. A
 * long list starts with what is in sight, and gets the rest on a scroll or a pause in typing.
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
  if (!isNew) return { data, drawDistance: DRAW_DISTANCE };
  const onScroll = event => event.nativeEvent.contentOffset.y > 0 && setSettled({ resetKey });
  // Room for the rest, so that a jump far down is not cut short.
  const room = <View style={{ height: (rows.length - FIRST_ROWS) * ROW_HEIGHT }} />;
  return { data, drawDistance: 0, onScroll, ListFooterComponent: room };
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
        CellRendererComponent={ListCell}
        renderItem={renderRow}
        keyExtractor={idOf}
        getItemType={kindOf}
        maintainVisibleContentPosition={NO_ANCHORING}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={KEYBOARD_ON_SCROLL}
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
