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
    // `changeCount` grows with each stored change. The other two are its value when a cycle last
    // started and when the state was last sent.
    changeCount: 0,
    triedCount: 0,
    sentCount: 0,
    photoArrivals: 0,
    // The app has been closed, so a cycle that is still running must end.
    isStopped: false,
  },
  reducers: {
    cycleStarted: state => ({ ...state, isRunning: true, triedCount: state.changeCount }),
    stateSent: (state, { payload }) => ({ ...state, triedCount: payload, sentCount: payload }),
    cycleEnded: (state, { payload: report }) => ({
      ...state,
      report,
      isRunning: false,
      retries: leftWork(report) ? state.retries + 1 : 0,
      // A cycle that found sync off or paused counts as tried, or it would be repeated at once.
      triedCount: state.isRunning ? state.triedCount : state.changeCount,
    }),
    // This count makes each placeholder for a missing photo look for its file again.
    photosArrived: state => ({ ...state, photoArrivals: state.photoArrivals + 1 }),
    syncStopped: state => ({ ...state, isStopped: true }),
  },
});

export const { cycleEnded, cycleStarted, photosArrived, stateSent, syncStopped } =
  syncSlice.actions;
