import { discardKeptPassword, findPasswordProblems, keepPassword } from '../authentication';
import { translate } from '../localization';
import { selectHasPassword } from '../selectors';
import { UserError } from '../utilities';
import { storeLocal } from './storeBatch';
import { provePassword } from './passwordProof';

// The thunks that take a form resolve to its problems by field, or to null when they are done.

/** Sets the first password, or changes it on proof of the `current` one. */
const savePassword =
  form =>
  async (dispatch, getState, { device }) => {
    const problems =
      findPasswordProblems(form) ??
      (selectHasPassword(getState()) ? await dispatch(provePassword(form.current)) : null);
    if (problems) return problems;
    await keepPassword(device, form.password);
    await dispatch(storeLocal({ hasPassword: true }));
    return null;
  };

const removePassword =
  ({ current }) =>
  async (dispatch, getState, { device }) => {
    const problems = await dispatch(provePassword(current));
    if (problems) return problems;
    await dispatch(storeLocal({ hasPassword: null, usesBiometrics: null }));
    // What a failure leaves here, the next launch clears.
    await discardKeptPassword(device).catch(() => {});
    return null;
  };

const hasBiometrics =
  () =>
  (dispatch, getState, { device }) =>
    device.biometrics.isAvailable();

/** The prompt shows that the sensor works, and on iOS asks for the Face ID permission. */
const enableBiometrics =
  ({ current }) =>
  async (dispatch, getState, { device }) => {
    if (!selectHasPassword(getState())) throw new UserError('lock:biometrics.needPassword');
    const problems = await dispatch(provePassword(current));
    if (problems) return problems;
    if ((await device.biometrics.prompt(translate('lock:biometrics.enablePrompt'))) !== 'passed') {
      throw new UserError('lock:biometrics.notEnabled');
    }
    await dispatch(storeLocal({ usesBiometrics: true }));
    return null;
  };

const disableBiometrics = () => storeLocal({ usesBiometrics: null });

export const securitySettings = {
  savePassword,
  removePassword,
  hasBiometrics,
  enableBiometrics,
  disableBiometrics,
};
