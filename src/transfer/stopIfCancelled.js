import { UserError } from '../utilities';

/** Ends long work between two steps, once the user has cancelled it. */
export const stopIfCancelled = signal => {
  if (signal?.aborted) throw new UserError('backup:cancelled');
};
