import { useEffect, useMemo, useState } from 'react';
import { Platform, View } from 'react-native';

// How far beyond its window a list draws. On phones FlashList itself looks ahead of a fast scroll.
const REACH_AT_REST = 250;
const REACH_IN_SCROLL = Platform.OS === 'web' ? 600 : REACH_AT_REST;
const REACH_STEP = 50;
// Whole lines, in a grid of two or three columns too.
const FIRST_ROWS = 48;
const MORE_ROWS = 300;
const REST_AFTER_MS = 600;
// More rows are added when the window comes this near to the last one.
const END_MARGIN = 3000;

const firstStage = resetKey => ({ resetKey, reach: 0, count: FIRST_ROWS });

const atRest = stage => ({
  ...stage,
  reach: Math.max(stage.reach, REACH_AT_REST),
  count: Math.max(stage.count, MORE_ROWS),
});

/**
 * Props for FlashList, which works out a place for every row that it is given and draws those near
 * its window. A list starts with its first rows, and gets more after a pause in typing and as a
 * scroll nears their end, or all at once if `isWhole`. Scrolling raises the draw distance in steps,
 * as one large step would stall a frame. `room` stands in for the other rows, so that a jump far down
 * is not cut short. It starts over when `resetKey` changes.
 */
export const useGradualRows = (rows, { resetKey, heightPerItem, isWhole }) => {
  const [lastStage, setStage] = useState(() => firstStage(resetKey));
  let stage = lastStage.resetKey === resetKey ? lastStage : firstStage(resetKey);
  if (isWhole && stage.count < Infinity) stage = { ...atRest(stage), count: Infinity };
  if (stage !== lastStage) setStage(stage);
  const { reach, count } = stage;

  const isNew = reach === 0;
  useEffect(() => {
    if (!isNew) return undefined;
    const timer = setTimeout(setStage, REST_AFTER_MS, atRest);
    return () => clearTimeout(timer);
  }, [isNew, resetKey]);

  const data = useMemo(() => (rows.length > count ? rows.slice(0, count) : rows), [count, rows]);
  const roomHeight = (rows.length - data.length) * heightPerItem;

  const onScroll = ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
    if (contentOffset.y <= 0) return;
    const heightLeft = contentSize.height - roomHeight - contentOffset.y - layoutMeasurement.height;
    const isNearEnd = roomHeight > 0 && heightLeft < END_MARGIN;
    if (!isNearEnd && reach >= REACH_IN_SCROLL) return;
    // Row heights are only estimated, so after a jump into the room no count short of all is sure.
    const more = heightLeft < 0 ? Infinity : MORE_ROWS;
    setStage(
      atRest({
        resetKey,
        reach: Math.min(reach + REACH_STEP, REACH_IN_SCROLL),
        count: isNearEnd ? count + more : count,
      })
    );
  };

  const room = roomHeight > 0 ? <View style={{ height: roomHeight }} /> : null;
  return { data, drawDistance: reach, onScroll, room };
};
