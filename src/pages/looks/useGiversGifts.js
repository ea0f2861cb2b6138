import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { giftsFromPeople, selectTable } from '../../selectors';

/** `{ name, pieces }` for each of `people` who gave her something that she still owns. */
export const useGiversGifts = people => {
  const pieceTable = useSelector(selectTable('jewelry'));
  return useMemo(() => giftsFromPeople(people ?? [], pieceTable), [people, pieceTable]);
};
