import { Text, View } from 'react-native';

/** A view that only lays out and paints. It takes `style`, `aria-hidden` and children, and no ref. */
export const Box = View;

export const drawText = props => <Text {...props} />;
