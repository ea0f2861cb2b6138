import { localDayOf } from '../utilities';

/** Today by the device's clock. The store's `today` may lag just after midnight. */
export const todayOn = device => localDayOf(device.now());
