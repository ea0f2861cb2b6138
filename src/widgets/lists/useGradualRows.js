import { useEffect, useMemo, useState } from 'react';
import { Platform, View } from 'react-native';

// How far beyond its window a list draws. On phones FlashList itself looks ahead of a fast scroll.
const REACH_AT_REST = 250;
const REACH_IN_SCROLL = Platform.OS === 'web' ? 600 : REACH_AT_REST;
const REACH_STEP = 50;
const FIRST_ROWS = 45;
const REST_AFTER_MS = 600;

/**
 * Props for FlashList, which works out a place for every row and draws those near its window. A
 * list starts with its first rows, and gets the rest on a scroll or a pause in typing, or at once
 * if `isWhole`. Scrolling raises the draw distance in steps, as one large step would stall a frame.
 * `room` goes below the rows. It starts over when `resetKey` changes.
 */
export const useGradualRows = (rows, { resetKey, heightPerItem, isWhole }) => {
  const [stage, setStage] = useState({ resetKey, reach: 0 });
  const isReset = stage.resetKey !== resetKey;
  const reach = Math.max(isReset ? 0 : stage.reach, isWhole ? REACH_AT_REST : 0);
  if (isReset || reach !== stage.reach) setStage({ resetKey, reach });
  const isNew = reach === 0;
  useEffect(() => {
    if (!isNew) return undefined;
    const timer = setTimeout(setStage, REST_AFTER_MS, { resetKey, reach: REACH_AT_REST });
    return () => clearTimeout(timer);
  }, [isNew, resetKey]);

  const deferredCount = isNew ? Math.max(rows.length - FIRST_ROWS, 0) : 0;
  const data = useMemo(
    () => (deferredCount ? rows.slice(0, FIRST_ROWS) : rows),
    [deferredCount, rows]
  );
  const onScroll = event => {
    if (event.nativeEvent.contentOffset.y <= 0 || reach >= REACH_IN_SCROLL) return;
    setStage({ resetKey, reach: Math.max(reach + REACH_STEP, REACH_AT_REST) });
  };
  // Room for the rest, so that a jump far down is not cut short.
  const room =
    deferredCount > 0 ? <View style={{ height: deferredCount * heightPerItem }} /> : null;
  return { data, drawDistance: reach, onScroll, room };
};
