import { useWindowDimensions } from 'react-native';

/** How many times larger than usual the user has set the text. */
export const useTextScale = () => useWindowDimensions().fontScale;
