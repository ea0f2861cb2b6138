import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { GIFT_SIDES, giftsFromPeople } from '../../../selectors';

/** `{ name, pieces }` for each of `people` who gave the user a piece that is still owned. */
export const useGiversGifts = people => {
  const received = useSelector(GIFT_SIDES.received);
  return useMemo(() => giftsFromPeople(people ?? [], received), [people, received]);
};
