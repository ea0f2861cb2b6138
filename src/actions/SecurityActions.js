import { discardKeptPassword, findPasswordProblems, keepPassword } from '../authentication';
import { translate } from '../localization';
import { selectHasPassword } from '../selectors';
import { storeBatch } from '../store';
import { UserError } from '../utilities';
import { PasswordActions } from './PasswordActions';

// The thunks that take a form resolve to its problems by field, or to null when they are done.

/** Sets the first password, or changes it on proof of the `current` one. */
const savePassword =
  form =>
  async (dispatch, getState, { device }) => {
    const problems =
      findPasswordProblems(form) ??
      (selectHasPassword(getState()) ? await dispatch(PasswordActions.prove(form.current)) : null);
    if (problems) return problems;
    await keepPassword(device, form.password);
    await dispatch(storeBatch({ local: { hasPassword: true } }));
    return null;
  };

const removePassword =
  ({ current }) =>
  async (dispatch, getState, { device }) => {
    const problems = await dispatch(PasswordActions.prove(current));
    if (problems) return problems;
    await dispatch(storeBatch({ local: { hasPassword: null, usesBiometrics: null } }));
    // If this fails, the next launch removes the leftover hash.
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
    const problems = await dispatch(PasswordActions.prove(current));
    if (problems) return problems;
    if ((await device.biometrics.prompt(translate('lock:biometrics.enablePrompt'))) !== 'passed') {
      throw new UserError('lock:biometrics.notEnabled');
    }
    await dispatch(storeBatch({ local: { usesBiometrics: true } }));
    return null;
  };

const disableBiometrics = () => storeBatch({ local: { usesBiometrics: null } });

export const SecurityActions = {
  savePassword,
  removePassword,
  hasBiometrics,
  enableBiometrics,
  disableBiometrics,
};
