import { useWindowDimensions } from 'react-native';

/** How many times larger than usual she has set her text. */
export const useTextScale = () => useWindowDimensions().fontScale;
