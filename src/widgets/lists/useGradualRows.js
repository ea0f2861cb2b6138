import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

// How far beyond its window a list draws: FlashList's default on phones, and half that in a browser.
const DRAW_DISTANCE = 250;
const FIRST_ROWS = 45;
const REST_AFTER_MS = 600;

/**
 * Props for FlashList, which works out a place for every row and draws those near its window. A
 * long list starts with what is in sight, and gets the rest on a scroll or a pause in typing, or at
 * once where `isWhole`.
 */
export const useGradualRows = (rows, { resetKey, heightPerItem, isWhole }) => {
  const [settled, setSettled] = useState(null);
  const isNew = rows.length > FIRST_ROWS && (!settled || settled.resetKey !== resetKey);
  if (isNew && isWhole) setSettled({ resetKey });
  useEffect(() => {
    if (!isNew) return undefined;
    const timer = setTimeout(setSettled, REST_AFTER_MS, { resetKey });
    return () => clearTimeout(timer);
  }, [isNew, resetKey]);
  const data = useMemo(() => (isNew ? rows.slice(0, FIRST_ROWS) : rows), [isNew, rows]);
  if (!isNew) return { data, drawDistance: DRAW_DISTANCE };
  const onScroll = event => event.nativeEvent.contentOffset.y > 0 && setSettled({ resetKey });
  // Room for the rest, so that a jump far down is not cut short.
  const room = <View style={{ height: (rows.length - FIRST_ROWS) * heightPerItem }} />;
  return { data, drawDistance: 0, onScroll, ListFooterComponent: room };
};
