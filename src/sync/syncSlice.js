import { createSlice } from '@reduxjs/toolkit';

const leftWork = report =>
  report.outcome === 'failed' ||
  report.isFileWaiting ||
  (report.photosWaiting > 0 && !report.hasMore);

export const syncSlice = createSlice({
  name: 'Sync',
  initialState: {
    report: {},
    isRunning: false,
    // Cycles in a row that left something undone.
    retries: 0,
    // Each stored change counts up, and the other two note the count when it was last tried or sent.
    changeCount: 0,
    triedCount: 0,
    sentCount: 0,
    photoArrivals: 0,
  },
  reducers: {
    cycleStarted: state => ({ ...state, isRunning: true, triedCount: state.changeCount }),
    stateSent: (state, { payload }) => ({ ...state, triedCount: payload, sentCount: payload }),
    cycleEnded: (state, { payload: report }) => ({
      ...state,
      report,
      isRunning: false,
      retries: leftWork(report) ? state.retries + 1 : 0,
      // A cycle that found sync off or paused never started, but it was a try.
      triedCount: state.isRunning ? state.triedCount : state.changeCount,
    }),
    // Placeholders then look for their files again.
    photosArrived: state => ({ ...state, photoArrivals: state.photoArrivals + 1 }),
  },
});

export const { cycleEnded, cycleStarted, photosArrived, stateSent } = syncSlice.actions;
