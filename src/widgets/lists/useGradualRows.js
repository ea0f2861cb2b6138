import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

// How far beyond its window a list draws: FlashList's default on phones, and half that in a browser.
const DRAW_DISTANCE = 250;
const FIRST_ROWS = 45;
const REST_AFTER_MS = 600;

/**
 * Props for FlashList, which works out a place for every row and draws those near its window. A
 * list starts with what is in sight, and gets the rest on a scroll or a pause in typing, or at
 * once where `isWhole`. It starts over when `resetKey` changes.
 */
export const useGradualRows = (rows, { resetKey, heightPerItem, isWhole }) => {
  const [stage, setStage] = useState({ resetKey, isNew: true });
  const isReset = stage.resetKey !== resetKey;
  const isNew = (isReset || stage.isNew) && !isWhole;
  if (isReset || isNew !== stage.isNew) setStage({ resetKey, isNew });
  useEffect(() => {
    if (!isNew) return undefined;
    const timer = setTimeout(setStage, REST_AFTER_MS, { resetKey, isNew: false });
    return () => clearTimeout(timer);
  }, [isNew, resetKey]);
  const heldBack = isNew ? Math.max(rows.length - FIRST_ROWS, 0) : 0;
  const data = useMemo(() => (heldBack ? rows.slice(0, FIRST_ROWS) : rows), [heldBack, rows]);
  if (!isNew) return { data, drawDistance: DRAW_DISTANCE };
  const onScroll = event =>
    event.nativeEvent.contentOffset.y > 0 && setStage({ resetKey, isNew: false });
  // Room for the rest, so that a jump far down is not cut short.
  const room = <View style={{ height: heldBack * heightPerItem }} />;
  return { data, drawDistance: 0, onScroll, ListFooterComponent: room };
};
