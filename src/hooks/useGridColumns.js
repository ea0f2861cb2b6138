import { useWindowDimensions } from 'react-native';

// Below this, a tile is too narrow for a word like "Grandmother’s".
const WIDTH_FOR_THREE = 350;
const LARGE_TEXT = 1.3;

/** How many tiles stand side by side, at this width and text size. */
export const useGridColumns = () => {
  const { width, fontScale } = useWindowDimensions();
  return width >= WIDTH_FOR_THREE && fontScale < LARGE_TEXT ? 3 : 2;
};
