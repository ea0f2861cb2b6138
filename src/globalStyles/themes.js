import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, useTheme } from 'react-native-paper';

import { memoizeByObject } from '../utilities';
import { DARK_COLORS, LIGHT_COLORS } from './colors';

const buildTheme = (paper, navigation, colors) => ({
  ...paper,
  roundness: 1,
  // Each input would animate a floating label that we never show, in JavaScript in a browser.
  animation: { scale: 0 },
  // Our text styles are laid over this one, whose weight and spacing would otherwise show through.
  fonts: { ...paper.fonts, labelLarge: {} },
  colors: {
    ...paper.colors,
    ...colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    primaryContainer: colors.accentWash,
    background: colors.ground,
    surface: colors.card,
    surfaceVariant: colors.line,
    onSurface: colors.text,
    onSurfaceVariant: colors.quiet,
    error: colors.bad,
  },
  navigation: {
    ...navigation,
    colors: { ...navigation.colors, primary: colors.accent, background: colors.ground },
  },
});

/** Paper themes, each with the navigator's theme under `navigation`. */
export const LIGHT_THEME = buildTheme(MD3LightTheme, DefaultTheme, LIGHT_COLORS);
export const DARK_THEME = buildTheme(MD3DarkTheme, DarkTheme, DARK_COLORS);

export const useColors = () => useTheme().colors;

/** Turns `colors => styles` into a hook that gives one StyleSheet per theme. */
export const themedStyles = build => {
  const stylesFor = memoizeByObject(colors => StyleSheet.create(build(colors)));
  return function useStyles() {
    return stylesFor(useColors());
  };
};
