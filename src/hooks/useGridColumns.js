import { useWindowDimensions } from 'react-native';

import { useTextScale } from './textScale';

// Below this, a tile is too narrow for a word like "Grandmother’s".
const WIDTH_FOR_THREE = 350;
const LARGE_TEXT = 1.3;

export const useIsTextLarge = () => useTextScale() >= LARGE_TEXT;

/** How many tiles stand side by side, at this width and text size. */
export const useGridColumns = () => {
  const { width } = useWindowDimensions();
  return useIsTextLarge() || width < WIDTH_FOR_THREE ? 2 : 3;
};
