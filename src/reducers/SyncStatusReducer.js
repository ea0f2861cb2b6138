import { batchStored, cycleEnded, cycleStarted, photosArrived, stateSent } from '../actions';

const AT_LAUNCH = {
  report: {},
  isRunning: false,
  /** Cycles in a row that left something undone. */
  retries: 0,
  // Each stored change counts up, and the other two note the count when it was last tried or sent.
  changeCount: 0,
  triedCount: 0,
  sentCount: 0,
  photoArrivals: 0,
};

const isChange = ({ records, keptConflicts, droppedConflictIds }) =>
  [records, keptConflicts, droppedConflictIds].some(list => list?.length > 0);

const leftWork = report =>
  report.outcome === 'failed' ||
  report.isFileWaiting ||
  (report.photosWaiting > 0 && !report.hasMore);

export const SyncStatusReducer = (state = AT_LAUNCH, action = {}) => {
  const { payload } = action;
  switch (action.type) {
    case batchStored.type:
      if (payload.isWipe) return { ...state, report: { provider: state.report.provider } };
      return isChange(payload) ? { ...state, changeCount: state.changeCount + 1 } : state;
    case cycleStarted.type:
      return { ...state, isRunning: true, triedCount: state.changeCount };
    case stateSent.type:
      return { ...state, triedCount: payload, sentCount: payload };
    case cycleEnded.type:
      return {
        ...state,
        report: payload,
        isRunning: false,
        retries: leftWork(payload) ? state.retries + 1 : 0,
        // A cycle that found sync off or paused never started, but it was a try.
        triedCount: state.isRunning ? state.triedCount : state.changeCount,
      };
    case photosArrived.type:
      return { ...state, photoArrivals: state.photoArrivals + 1 };
    default:
      return state;
  }
};
