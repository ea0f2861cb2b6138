import { appLeft, appReturned, lockMoved, resetBegan } from '../actions';

const INITIAL = { stage: 'password', round: 0, hasOpened: false, leftAt: null };

const STAGE_AFTER_ABSENCE = { open: 'password', newPassword: 'owner' };

export const LockReducer = (state = INITIAL, { type, payload } = {}) => {
  switch (type) {
    case lockMoved.type:
      return { ...state, stage: payload, hasOpened: state.hasOpened || payload === 'open' };
    case appLeft.type:
      return { ...state, leftAt: payload };
    case appReturned.type:
      if (!payload.mustLock) return { ...state, leftAt: null };
      return {
        ...state,
        stage: STAGE_AFTER_ABSENCE[state.stage] ?? state.stage,
        round: state.round + 1,
        leftAt: null,
      };
    case resetBegan.type:
      return { ...state, hasOpened: false };
    default:
      return state;
  }
};
