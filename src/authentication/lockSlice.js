import { createSlice } from '@reduxjs/toolkit';

const STAGE_AFTER_ABSENCE = { open: 'password', newPassword: 'owner' };

/** selectors/lock.js says what each value means. */
export const lockSlice = createSlice({
  name: 'Lock',
  initialState: { stage: 'password', round: 0, hasOpened: false, leftAt: null },
  reducers: {
    lockMoved: (state, { payload: stage }) => ({
      ...state,
      stage,
      hasOpened: state.hasOpened || stage === 'open',
    }),
    appLeft: (state, { payload: leftAt }) => ({ ...state, leftAt }),
    appReturned: (state, { payload: { mustLock } }) => ({
      ...state,
      ...(mustLock && {
        stage: STAGE_AFTER_ABSENCE[state.stage] ?? state.stage,
        round: state.round + 1,
      }),
      leftAt: null,
    }),
    resetBegan: state => ({ ...state, hasOpened: false }),
  },
});

export const { appLeft, appReturned, lockMoved, resetBegan } = lockSlice.actions;
