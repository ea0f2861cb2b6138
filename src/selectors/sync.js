/** A count that grows whenever photo files arrive from the cloud or a backup. */
export const selectPhotoArrivals = state => state.sync.photoArrivals;
