import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { SMALL_TOUCH_SIZE, SPACE } from '../../globalStyles';
import { AppText, Touchable } from '../../widgets';
import { ROUTES } from '../routes';
import { describeGaps } from '../shared';

/** For each kind of missing figure, the filters that list the pieces which lack it. */
const FILTERS_BY_GAP = {
  noPrice: { traits: ['noPrice'] },
  noAppraisal: { traits: ['noAppraisal'], status: 'owned' },
};

/** What a total leaves out, from counts by reason. It leads to the pieces that lack a figure. */
export const GapsLine = ({ gaps }) => {
  const navigation = useNavigation();
  const text = describeGaps(gaps);
  if (!text) return null;
  const filters = FILTERS_BY_GAP[Object.keys(FILTERS_BY_GAP).find(gap => gaps[gap] > 0)];
  const words = (
    <AppText variant="small" tone={filters ? 'accent' : 'quiet'}>
      {text}
    </AppText>
  );
  return filters ? (
    <Touchable
      style={styles.link}
      onPress={() => navigation.navigate(ROUTES.pieceList, { filters })}
    >
      {words}
    </Touchable>
  ) : (
    words
  );
};

GapsLine.propTypes = { gaps: PropTypes.objectOf(PropTypes.number).isRequired };

const styles = StyleSheet.create({
  link: {
    minHeight: SMALL_TOUCH_SIZE,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginVertical: -SPACE.regular + 1,
    paddingVertical: SPACE.regular - 1,
  },
});
