import { useState } from 'react';

const USUAL_FONT_SIZE = 16;

/** react-native-web's `fontScale` is always 1: a browser's text size is its root font size. */
export const useTextScale = () =>
  useState(
    () => parseFloat(window.getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE
  )[0];
