export * from './keepsakeCover';
export * from './keepsakeDocument';
export { COVER, coverLayoutOf, PAGE_LAYOUT } from './pageLayout';
export { KEEPSAKE_COLORS, KEEPSAKE_FONTS } from './keepsakeStyle';
