import PropTypes from 'prop-types';
import { KeyboardAvoidingView, StatusBar, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ThemeProvider } from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

import { COLUMN_WIDTH, DARK_THEME, LIGHT_THEME, themedStyles } from '../globalStyles';

const Column = ({ children }) => {
  const styles = useStyles();
  // Pages pad for the home bar themselves, and the keyboard covers that padding.
  const offset = -useSafeAreaInsets().bottom;
  return (
    // Android no longer shrinks an edge-to-edge window for the keyboard, so both phones pad.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={offset} style={styles.window}>
      <View role="main" style={styles.column}>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
};

Column.propTypes = { children: PropTypes.node };

/** The system's theme, and a phone-wide column that stays above the keyboard. */
export const AppFrame = ({ children }) => {
  const isDark = useColorScheme() === 'dark';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
          <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
          <Column>{children}</Column>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

AppFrame.propTypes = { children: PropTypes.node };

const useStyles = themedStyles(colors => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.panel },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    backgroundColor: colors.ground,
    boxShadow: `0 0 12px ${colors.shadow}`,
    overflow: 'hidden',
  },
}));
