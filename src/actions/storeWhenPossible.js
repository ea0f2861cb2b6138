import { batchStored } from './storeBatch';

/**
 * Like `storeBatch`, for what opening and unlocking the app depend on. If the disk is full the
 * store takes the batch anyway, and the database gets it with the next write that succeeds.
 * Resolves to `{ batch, isWritten }`, or to null if `build` gives nothing.
 */
export const storeWhenPossible =
  build =>
  (dispatch, getState, { database }) =>
    database.exclusively(async () => {
      const batch = await build(getState());
      if (!batch) return null;
      const isWritten = await database.commitOrDefer(batch);
      dispatch(batchStored(batch));
      return { batch, isWritten };
    });
