import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { GIFT_SIDES, giftsFromPeople } from '../../../selectors';

const NO_GIFTS = [];

/** `{ name, pieces }` for each of `people` who gave the user a piece that is still owned. */
export const useGiversGifts = people => {
  const received = useSelector(state =>
    people?.length > 0 ? GIFT_SIDES.received(state) : NO_GIFTS
  );
  return useMemo(() => giftsFromPeople(people ?? [], received), [people, received]);
};
