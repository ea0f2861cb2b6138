export const SPACE = { small: 5, medium: 10, regular: 14, large: 20 };
export const CORNER_RADIUS = 4;
export const TOUCH_SIZE = 48;
export const SMALL_TOUCH_SIZE = 44;
export const THUMBNAIL_SIZE = 68;
export const ROW_HEIGHT = 84;
export const TAB_BAR_HEIGHT = 56;
export const ADD_BUTTON_SIZE = 56;

/** On a wide window or a tablet, the app stays a column this wide. */
export const COLUMN_WIDTH = 480;

/** For what shows its focus in its own way, such as an input inside a frame. */
export const NO_OUTLINE = { outlineStyle: 'solid', outlineWidth: 0 };

/** The line above a row of a card. The first row's line falls outside the card, which clips it. */
export const lineAbove = colors => ({ marginTop: -1, borderTopWidth: 1, borderColor: colors.line });
