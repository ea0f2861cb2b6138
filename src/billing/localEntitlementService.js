import moment from 'moment';

import { formatMoney, translate } from '../localization';
import { createQueue, DAY_MS, LONGEST_TRUSTED_STEP_MS, UserError, wait } from '../utilities';

const FLAG = 'localEntitlementService';
const NEW_CUSTOMER = { state: 'none', expiresAt: null, delayMs: 0, failure: null };
const TRIAL_MS = 3 * DAY_MS;
const PLANS = [
  { id: 'monthly', period: 'month', cents: 299 },
  { id: 'yearly', period: 'year', cents: 1999 },
];

/**
 * An `EntitlementService` that charges nothing and keeps its one customer in async storage, which
 * Reset leaves alone. docs/subscription.md describes the interface.
 */
export const createLocalEntitlementService = ({ flags, now }) => {
  const inTurn = createQueue();
  const read = async () => ({ ...NEW_CUSTOMER, ...(await flags.read(FLAG)) });

  const update = changesFor =>
    inTurn(async () => {
      const customer = await read();
      const changes = changesFor(customer);
      if (changes) await flags.write(FLAG, { ...customer, ...changes });
      return { ...customer, ...changes };
    });

  const connect = async () => {
    const { delayMs, failure } = await read();
    if (delayMs > 0) await wait(delayMs);
    if (failure === 'unreachable') throw new UserError('entitlement:unreachable');
  };

  const isPast = instant => instant !== null && instant <= now();

  const answer = async changesFor => {
    await connect();
    const { state, expiresAt } = await update(changesFor);
    const hasEnded = ['trial', 'active'].includes(state) && isPast(expiresAt);
    return { state: hasEnded ? 'expired' : state, expiresAt, checkedAt: now() };
  };

  const sell = changesFor =>
    answer(customer => {
      if (customer.failure === 'refused') throw new UserError('entitlement:refused');
      return changesFor(customer);
    });

  // A trial's end is written down, so that setting the clock back does not renew it. A plan's is
  // not, nor an end that lies far back, so that one launch with a wrong clock takes nothing away.
  const getEntitlement = () =>
    answer(({ state, expiresAt }) => {
      const hasJustEnded = isPast(expiresAt) && now() - expiresAt < LONGEST_TRUSTED_STEP_MS;
      return state === 'trial' && hasJustEnded ? { state: 'expired' } : null;
    });

  return {
    chargesNothing: true,
    getEntitlement,
    restore: getEntitlement,

    getPlans: async () => {
      await connect();
      return PLANS.map(({ id, cents }) => ({
        id,
        title: translate(`entitlement:plans.${id}`),
        price: formatMoney(cents, 'USD'),
      }));
    },

    startTrial: () =>
      sell(({ state }) => {
        if (state !== 'none') throw new UserError('entitlement:trialUsed');
        return { state: 'trial', expiresAt: now() + TRIAL_MS };
      }),

    purchase: planId =>
      sell(() => {
        const plan = PLANS.find(({ id }) => id === planId);
        if (!plan) throw new UserError('entitlement:refused');
        return { state: 'active', expiresAt: moment(now()).add(1, plan.period).valueOf() };
      }),

    /** Sets any of `state`, `expiresAt`, `delayMs` and `failure` (`unreachable` or `refused`). */
    configure: settings => update(() => settings),
  };
};
