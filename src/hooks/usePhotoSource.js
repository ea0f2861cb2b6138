import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { DeviceActions } from '../actions';
import { selectPhotoArrivals } from '../selectors';

/** How photo widgets find their files. It changes when files arrive, so placeholders look again. */
export const usePhotoSource = () => {
  const dispatch = useDispatch();
  const arrivals = useSelector(selectPhotoArrivals);
  return useMemo(
    () => ({ arrivals, locate: (name, size) => dispatch(DeviceActions.locatePhoto(name, size)) }),
    [dispatch, arrivals]
  );
};
