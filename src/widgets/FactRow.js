import PropTypes from 'prop-types';

import { lineAbove, SPACE, themedStyles } from '../globalStyles';
import { AppText } from './AppText';
import { Box } from './bareViews';

/** A label and its value. With `isNamed` the label is the point of the row. A long value drops to a line of its own. */
export const FactRow = ({ label, value, isNamed }) => {
  const styles = useStyles();
  return (
    <Box style={styles.row}>
      <AppText
        variant={isNamed ? 'name' : 'small'}
        tone={isNamed ? 'text' : 'quiet'}
        style={styles.text}
      >
        {label}
      </AppText>
      <AppText selectable style={styles.text}>
        {value}
      </AppText>
    </Box>
  );
};

FactRow.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.string.isRequired,
  isNamed: PropTypes.bool,
};

const useStyles = themedStyles(colors => ({
  row: {
    ...lineAbove(colors),
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.large,
    paddingHorizontal: SPACE.regular,
    paddingVertical: SPACE.medium,
  },
  text: { maxWidth: '100%' },
}));
