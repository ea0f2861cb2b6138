import { LOCAL_KEYS } from '../store/localKeys';
import { selectLocal } from './records';

/** The report on the last damage that a launch found, until the user erases what was kept of it. */
export const selectDamage = state => selectLocal(state, LOCAL_KEYS.damage);

export const selectHasUnseenDamage = state => !!selectDamage(state) && !selectDamage(state).isSeen;
