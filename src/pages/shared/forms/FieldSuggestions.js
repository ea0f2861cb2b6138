import PropTypes from 'prop-types';
import { useSelector } from 'react-redux';

import { selectPool, suggestionsFor } from '../../../selectors';
import { Suggestions } from '../../../widgets';

/** The values of a `pool` that fit what is `typed`, leaving out any that `isNew` refuses. */
export const FieldSuggestions = ({ pool, typed, isNew = () => true, onPick }) => {
  const values = suggestionsFor(useSelector(selectPool(pool)), typed);
  return <Suggestions values={values.filter(isNew)} onPick={onPick} />;
};

FieldSuggestions.propTypes = {
  pool: PropTypes.string.isRequired,
  typed: PropTypes.string.isRequired,
  isNew: PropTypes.func,
  onPick: PropTypes.func.isRequired,
};
