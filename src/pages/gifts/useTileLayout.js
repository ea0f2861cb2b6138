import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { COLUMN_WIDTH, SPACE } from '../../globalStyles';
import { useIsTextLarge, useTextScale } from '../../hooks';

const HEADING_LETTER_WIDTH = 9;

/** How many tiles fit across the report, the width of one, and how many letters fit above one. */
export const useTileLayout = () => {
  const { width } = useWindowDimensions();
  const textScale = useTextScale();
  const columns = useIsTextLarge() ? 2 : 3;
  return useMemo(() => {
    const room = Math.min(width, COLUMN_WIDTH) - 2 * SPACE.large - (columns - 1) * SPACE.medium;
    const tileWidth = Math.floor(room / columns);
    return { columns, tileWidth, lettersPerTile: tileWidth / (HEADING_LETTER_WIDTH * textScale) };
  }, [width, columns, textScale]);
};
