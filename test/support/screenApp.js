import { act, fireEvent, render, screen, within } from '@testing-library/react-native';

import { createDevice } from '../../src/device';
import { App } from '../../src/main';
import { startHeadlessApp } from './headlessApp';

const PRESSABLE_ROLES = /^(button|tab|radio|checkbox|switch)$/;
const PATIENCE = { timeout: 10000 };

/** Lets queued work, such as a database write, finish and reach the screen. */
export const settle = (milliseconds = 20) =>
  act(
    () =>
      new Promise(resolve => {
        setTimeout(resolve, milliseconds);
      })
  );

export const control = name => screen.findByRole(PRESSABLE_ROLES, { name }, PATIENCE);
export const text = wanted => screen.findByText(wanted, {}, PATIENCE);

/** Taps each control in turn, found by its accessible name once it is within reach. */
export const tap = async (...names) => {
  for (const name of names) {
    fireEvent.press(await control(name));
    await settle();
  }
};

/** Types into fields by label. Where a label repeats, the last such field takes it. */
export const fill = async valuesByLabel => {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    const fields = await screen.findAllByLabelText(label, {}, PATIENCE);
    fireEvent.changeText(fields.filter(field => field.type === 'TextInput').at(-1), value);
  }
};

export const rows = () => within(screen.getByTestId('rows'));

/** Draws the app as a launch does. `props` go to `App`. */
export const launchScreens = props => render(<App {...props} />);

export const closeScreens = async () => {
  screen.unmount();
  await settle(50);
};

/**
 * A subscribed app on the test phone, showing its first tab. It holds `records`, and with `today`
 * its clock starts at noon of that day. Resolves to a function that relaunches it.
 */
export const openApp = async ({ records = [], today, services } = {}) => {
  const shift = today ? new Date(`${today}T12:00`) - Date.now() : 0;
  const makeDevice = () => ({ ...createDevice(), now: () => Date.now() + shift });
  const app = await startHeadlessApp({ device: makeDevice() });
  await app.put(...records);
  await app.close();

  const open = async () => {
    launchScreens({ makeDevice, services });
    await screen.findAllByRole('heading', {}, PATIENCE);
    await settle();
  };
  await open();
  return async () => {
    await closeScreens();
    await open();
  };
};
