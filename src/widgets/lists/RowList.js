import { FlashList } from '@shopify/flash-list';
import PropTypes from 'prop-types';
import { useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { ADD_BUTTON_SIZE, ROW_HEIGHT, SPACE } from '../../globalStyles';
import { RowContainer } from './RowContainer';
import { useGradualRows } from './useGradualRows';

const idOf = item => item.id;
const kindOf = item => item.kind ?? 'row';
// With anchoring, a new first row would be inserted above the top edge, out of sight.
const NO_ANCHORING = { disabled: true };
// A browser would take our own scroll to the top for a drag, and blur the search in mid-word.
const KEYBOARD_ON_SCROLL = Platform.OS === 'web' ? 'none' : 'on-drag';
const SPARE_ROWS = 2;
const TILE_HEIGHT = 160;
// About the height that a phone has for rows.
const FIRST_DRAW_HEIGHT = 576;

/** The index to start from when the number of columns changes, which lays the list out anew. */
const usePlaceAcrossColumns = (list, columns) => {
  const [place, setPlace] = useState({ columns });
  if (place.columns !== columns) {
    setPlace({ columns, index: Math.max(list.current.getFirstVisibleIndex(), 0) || undefined });
  }
  return place.index;
};

/** A new `{ id, index, rows }` each time that `id` changes to one of the rows. */
const useRowToReveal = (rows, id) => {
  const [revealed, setRevealed] = useState({ id });
  const index = id && id !== revealed.id ? rows.findIndex(row => row.id === id) : -1;
  if (index >= 0) setRevealed({ id, index, rows });
  return revealed;
};

/** Scrolls to a row that is not well in sight. */
const reveal = (list, index) => {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  if (index === 0) list.scrollToOffset({ offset: 0, animated: false });
  else if (index <= startIndex || index >= endIndex) {
    list.scrollToIndex({ index, viewPosition: 0.5, animated: false });
  }
};

/**
 * The frame of every list page: `pinned` controls stay put, `controls` scroll away, and the rows
 * below are virtual, up to a `footer`. Rows need an `id`, and a `kind` where they differ in shape; `rowHeight` is an
 * estimate. The list returns to its top when `resetKey` changes, keeps its place when `columns`
 * does, and brings a row into sight when `revealId` does.
 */
export const RowList = ({
  ref,
  pinned,
  controls,
  rows,
  renderRow,
  empty,
  footer,
  resetKey,
  revealId,
  columns = 1,
  rowHeight = columns > 1 ? TILE_HEIGHT : ROW_HEIGHT,
}) => {
  const list = useRef();
  const revealed = useRowToReveal(rows, revealId);
  const firstIndex = usePlaceAcrossColumns(list, columns);
  const { room, ...gradualRows } = useGradualRows(rows, {
    resetKey,
    heightPerItem: rowHeight / columns,
    isWhole: revealed.rows === rows && revealed.index > 0,
  });
  const firstDraw = useMemo(
    () => ({ initialDrawBatchSize: Math.ceil(FIRST_DRAW_HEIGHT / rowHeight) }),
    [rowHeight]
  );
  useImperativeHandle(ref, () => list.current);
  useEffect(() => {
    list.current.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  useEffect(() => {
    if (revealed.rows) reveal(list.current, revealed.index);
  }, [revealed]);

  const isGrid = columns > 1;
  return (
    <>
      {!!pinned && <View style={styles.pinned}>{pinned}</View>}
      <FlashList
        key={columns}
        ref={list}
        testID="rows"
        {...gradualRows}
        ListFooterComponent={
          <>
            {room}
            {footer}
          </>
        }
        ListFooterComponentStyle={styles.footer}
        initialScrollIndex={firstIndex}
        maxItemsInRecyclePool={SPARE_ROWS * columns}
        overrideProps={firstDraw}
        numColumns={columns}
        CellRendererComponent={RowContainer}
        renderItem={renderRow}
        keyExtractor={idOf}
        getItemType={kindOf}
        maintainVisibleContentPosition={NO_ANCHORING}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={KEYBOARD_ON_SCROLL}
        ListHeaderComponent={
          <View
            style={[
              controls ? styles.controls : styles.gap,
              !!pinned && styles.belowPinned,
              isGrid && styles.aboveGrid,
            ]}
          >
            {controls}
          </View>
        }
        ListEmptyComponent={empty}
        contentContainerStyle={isGrid ? styles.grid : styles.content}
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
  footer: PropTypes.node,
  resetKey: PropTypes.any,
  revealId: PropTypes.string,
  columns: PropTypes.number,
  rowHeight: PropTypes.number,
};

const paddingBottom = ADD_BUTTON_SIZE + SPACE.large * 2;

const styles = StyleSheet.create({
  pinned: {
    gap: SPACE.medium,
    paddingHorizontal: SPACE.large,
    paddingTop: SPACE.regular,
    paddingBottom: SPACE.small,
  },
  controls: { gap: SPACE.small, paddingHorizontal: SPACE.large, paddingVertical: SPACE.small },
  belowPinned: { paddingTop: 0 },
  gap: { height: SPACE.medium },
  // A browser would keep the footer still as rows replace its room, and so scroll to the end.
  footer: { ...Platform.select({ web: { overflowAnchor: 'none' } }) },
  content: { paddingBottom },
  // Tiles have a small margin of their own.
  grid: { paddingBottom, paddingHorizontal: SPACE.large - SPACE.small },
  aboveGrid: { paddingHorizontal: SPACE.small },
});
