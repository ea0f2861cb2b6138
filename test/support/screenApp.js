import {
  act,
  configure,
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';

import { createDevice } from '../../src/device';
import { App } from '../../src/main';
import { storeBatch } from '../../src/store';
import { isWholeRun } from '../setup/isWholeRun';
import { startHeadlessApp } from './headlessApp';
import { advanceTimers } from './screenTimers';

const PRESSABLE_ROLES = /^(button|tab|radio|checkbox|switch)$/;
const DRAW_EVERY_MS = 20;

// Every `findBy` and `waitFor` gets this limit, which only a failing test reaches.
configure({ asyncUtilTimeout: isWholeRun ? 60000 : 6000 });

// Only this test's latest connection counts. An app that was left may still write to one that never
// answers.
let writes;
beforeEach(() => {
  writes = { underWay: 0 };
});

const countingWrites = device => ({
  ...device,
  openDatabase: async () => {
    const connection = await device.openDatabase();
    const own = { underWay: 0 };
    writes = own;
    const transaction = work => {
      own.underWay += 1;
      return connection.transaction(work).finally(() => {
        own.underWay -= 1;
      });
    };
    return { ...connection, transaction };
  },
});

/** Moves the app's timers forward without waiting, and lets queued writes reach the screen. */
export const settle = async (milliseconds = DRAW_EVERY_MS) => {
  for (let passed = 0; passed < milliseconds || writes.underWay > 0; passed += DRAW_EVERY_MS) {
    await act(() => advanceTimers(DRAW_EVERY_MS));
  }
};

const wordsIn = node => {
  if (typeof node === 'string') return [node];
  if (node.props['aria-hidden']) return [];
  const words = node.children.flatMap(wordsIn);
  return node.type === 'Text' ? [words.join('')] : words;
};

/** A string must be the label or one whole text; a pattern is tried on all that is read out. */
const isNamed = (node, name) => {
  const label = node.props['aria-label'] ?? node.props.accessibilityLabel;
  const words = label ? [label] : wordsIn(node);
  return typeof name === 'string' ? words.includes(name) : name.test(words.join(' '));
};

const controlsNamed = name =>
  screen.UNSAFE_root.findAll(
    node =>
      typeof node.type === 'string' &&
      PRESSABLE_ROLES.test(node.props.role ?? node.props.accessibilityRole) &&
      isNamed(node, name) &&
      !isHiddenFromAccessibility(node)
  );

/** The one control with this accessible name, once it is within reach. */
export const control = name =>
  waitFor(() => {
    const found = controlsNamed(name);
    if (found.length !== 1) throw new Error(`${found.length} controls are named ${name}`);
    return found[0];
  });

/** Whether the segment or chip with this name is the chosen one. */
export const isChosen = async name => {
  const { checked, selected } = (await control(name)).props.accessibilityState;
  return !!(checked || selected);
};

export const text = wanted => screen.findByText(wanted);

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
    const fields = await screen.findAllByLabelText(label);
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
 * A subscribed app on the test phone, showing its first tab. It holds `records` and `local` values,
 * and with `today` its clock starts at noon of that day. Resolves to a function that relaunches it.
 */
export const openApp = async ({ records = [], local, today, services } = {}) => {
  const shift = today ? new Date(`${today}T12:00`) - Date.now() : 0;
  const makeDevice = () => countingWrites({ ...createDevice(), now: () => Date.now() + shift });
  const app = await startHeadlessApp({ device: makeDevice() });
  await app.put(...records);
  if (local) await app.dispatch(storeBatch(() => ({ local })));
  await app.close();

  const open = async () => {
    launchScreens({ makeDevice, services });
    await screen.findAllByRole('heading');
    await settle();
  };
  await open();
  return async () => {
    await closeScreens();
    await open();
  };
};

/** Opens Reports > Statistics, and gives each card's figure by its label. */
export const statistics = async () => {
  await tap('Reports', 'Statistics');
  const cards = await screen.findAllByRole('group');
  return Object.fromEntries(cards.map(card => card.props['aria-label'].split(': ')));
};
