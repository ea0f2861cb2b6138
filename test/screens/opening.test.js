import { act, fireEvent, screen } from '@testing-library/react-native';

import { LockActions, SecurityActions, SettingActions, StartupActions } from '../../src/actions';
import { createDevice } from '../../src/device';
import { startHeadlessApp } from '../support/headlessApp';
import { largeCollection } from '../support/largeCollection';
import {
  closeScreens,
  control,
  fill,
  launchScreens,
  rows,
  settle,
  tap,
  text,
} from '../support/screenApp';

const fillPhone = async prepare => {
  const app = await startHeadlessApp({ device: createDevice() });
  await app.put(...largeCollection());
  await prepare(app);
  await app.dispatch(StartupActions.noteFirstPage());
  await app.close();
};

/** Launches on a disk that yields the first page, and the rest only once the result is called. */
const launchSlowly = () => {
  const device = createDevice();
  let release;
  const released = new Promise(resolve => {
    release = resolve;
  });
  const openDatabase = async () => {
    const connection = await device.openDatabase();
    const execute = async (sql, params) => {
      if (sql.endsWith('FROM records')) await released;
      return connection.execute(sql, params);
    };
    return { ...connection, execute };
  };
  launchScreens({ makeDevice: () => ({ ...device, openDatabase }) });
  return async () => {
    await act(async () => release());
    await settle(100);
  };
};

const listText = () =>
  rows()
    .getAllByText(/./)
    .map(node => node.props.children);

const byName = ({ dispatch }) =>
  dispatch(SettingActions.rememberJewelryView({ order: 'name', isGrid: false }));

test('the first page is what the whole list shows, and taps and typing wait for the rest', async () => {
  await fillPhone(byName);
  let readRest = launchSlowly();
  await screen.findByPlaceholderText('Search 70 pieces');
  const firstPage = listText();
  await tap('List actions');
  expect(screen.queryByText('Select pieces')).toBeNull();
  await readRest();
  await control(/^Insurance report For the 70 pieces shown/);
  await tap('Cancel');
  expect(firstPage.length).toBeGreaterThan(15);
  expect(listText().slice(0, firstPage.length)).toEqual(firstPage);

  await closeScreens();
  readRest = launchSlowly();
  fireEvent(await control(/^émeraude 1\b/), 'longPress');
  await tap(/^émeraude 4\b/);
  await fill({ Search: 'jade' });
  await tap('Clear search');
  await fill({ Search: 'opal' });
  await text('70 pieces');
  await readRest();
  expect(await screen.findByRole('heading', { name: 'émeraude 4' })).toBeOnTheScreen();
  await tap('Back');
  await text(/^24 pieces/);
  await control('Add jewelry');
});

test('the lock covers the first page, and damage in the rest is reported in place of a tap', async () => {
  await fillPhone(async app => {
    await byName(app);
    await app.dispatch(SecurityActions.savePassword({ password: 'opal', repeat: 'opal' }));
  });
  let readRest = launchSlowly();
  await fill({ Password: 'opal' });
  await tap('Unlock');
  expect(screen.queryByText(/émeraude|pieces/, { includeHiddenElements: true })).toBeNull();
  await readRest();
  await text('émeraude 1');
  await closeScreens();

  const app = await startHeadlessApp({ device: createDevice() });
  await app.dispatch(LockActions.unlock({ current: 'opal' }));
  await app.dispatch(SecurityActions.removePassword({ current: 'opal' }));
  await app.close();
  const connection = await createDevice().openDatabase();
  await connection.execute("UPDATE records SET record = '{' WHERE id = 'piece-69'");
  await connection.closeAsync();
  readRest = launchSlowly();
  await tap('Add jewelry');
  await readRest();
  await text('Part of your collection could not be read');
  await tap('Continue');
  await screen.findByPlaceholderText('Search 69 pieces');
});
