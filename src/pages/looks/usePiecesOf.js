import { shallowEqual, useSelector } from 'react-redux';

import { piecesOfLook, selectTable } from '../../selectors';

export const usePiecesOf = look =>
  useSelector(state => piecesOfLook(look, selectTable('jewelry')(state)), shallowEqual);
