import { createAction } from '@reduxjs/toolkit';

/** Says that photo files were added, so that placeholders look again. */
export const photosArrived = createAction('Sync/photosArrived');
