import { createSlice } from '@reduxjs/toolkit';

import { batchStored } from '../store';

const initialState = { chosenId: null, unsavedSteps: [] };

/** Which queued photo is on screen, and the user's steps that the database does not have yet. */
export const photoNamingSlice = createSlice({
  name: 'PhotoNaming',
  initialState,
  reducers: {
    photoChosen: (state, { payload: chosenId = null }) => ({ ...state, chosenId }),
    stepTaken: (state, { payload: { step, chosenId } }) => ({
      chosenId,
      unsavedSteps: [...state.unsavedSteps, step],
    }),
    oldestStepEnded: state => ({ ...state, unsavedSteps: state.unsavedSteps.slice(1) }),
  },
  extraReducers: builder =>
    builder.addCase(batchStored, (state, { payload }) =>
      payload.replacesEverything ? initialState : state
    ),
});
