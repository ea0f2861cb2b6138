import { useSelector } from 'react-redux';

import { selectLabels, whereaboutsOf } from '../../../selectors';

export const useWhereabouts = pieces => whereaboutsOf(pieces, useSelector(selectLabels));
