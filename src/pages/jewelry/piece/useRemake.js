import { shallowEqual, useSelector } from 'react-redux';

import { originalsOf, remadeIntoOf } from '../../../records';
import { selectTable } from '../../../selectors';

const selectPieceTable = selectTable('jewelry');

/** The piece that this one was `remadeInto`, if any, and the `originals` that it was made from. */
export const useRemake = piece => ({
  remadeInto: useSelector(state => remadeIntoOf(piece, selectPieceTable(state))),
  originals: useSelector(state => originalsOf(piece, selectPieceTable(state)), shallowEqual),
});
