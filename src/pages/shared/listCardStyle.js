import { CORNER_RADIUS, SPACE } from '../../globalStyles';

/** A card in a list, whose picture and words stand side by side where they fit. */
export const listCardStyle = colors => ({
  flexDirection: 'row',
  flexWrap: 'wrap',
  marginHorizontal: SPACE.large,
  marginBottom: SPACE.regular,
  borderWidth: 1,
  borderColor: colors.line,
  borderRadius: CORNER_RADIUS,
  backgroundColor: colors.card,
  overflow: 'hidden',
});
