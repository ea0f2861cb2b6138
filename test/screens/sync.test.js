/** @alsoOnAndroid */
/* eslint-disable import-x/order -- The native stand-ins must be in place before the libraries load. */
import { google, iCloud, setUpNativeClouds } from '../sync/nativeClouds';

import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { SyncActions } from '../../src/actions';
import { createCloud } from '../../src/device/cloud';
import { currencySetting } from '../../src/records';
import { commitEdits } from '../../src/store';
import { phone } from '../setup/phone';
import { aPiece } from '../support/headlessApp';
import { closeScreens, control, fill, openApp, tap, text } from '../support/screenApp';
import { testOnIosOnly } from '../support/testOnIosOnly';
import { startSyncedApp } from '../sync/syncedApp';

const IS_IOS = Platform.OS === 'ios';
const DONE = IS_IOS ? 'Handed to iCloud' : 'Synced';
const SIGNED_OUT = "Sync off — sign in to your device's cloud account";
const RING = { name: 'Ruby ring', notes: 'From Nana' };

setUpNativeClouds();

const signOut = () => {
  iCloud.isSignedIn = false;
  google.user = null;
};

/** The user's other phone, whose clock is ahead, so that its edits win. */
const syncOtherPhone = async (...records) => {
  const other = await startSyncedApp(createCloud(), { time: Date.now() + 60000 });
  await other.put(...records);
  await other.sync();
  return other;
};

const expectSynced = async () => {
  await tap('More', 'Sync');
  await text(DONE);
  await tap('Back', 'Jewelry');
};

const openWithConflict = async () => {
  const other = await syncOtherPhone(aPiece('ring', { ...RING, purchasePrice: 30000 }));
  const relaunch = await openApp({
    records: [aPiece('ring', { ...RING, purchasePrice: 25000 })],
  });
  await text(/^A change made in two places was kept/);
  await tap('Sync status: 1 conflict copy to review');
  await text(DONE);
  return { other, relaunch };
};

test('acceptance check 12, offline editing: an edit shows on this device’s return', async () => {
  const other = await syncOtherPhone(aPiece('ring', { name: 'Ruby ring' }));
  await openApp();
  await text('Ruby ring');
  await expectSynced();

  await other.put(aPiece('ring', { name: 'Garnet ring' }));
  await other.sync();
  act(phone.leave);
  act(phone.comeBack);
  expect(await text('Garnet ring')).toBeOnTheScreen();
  await expectSynced();
});

test('signed out it says so, and after signing in it shows when it last synced', async () => {
  signOut();
  await openApp();
  await tap('More', /^Sync(?! status)/);
  expect((await screen.findAllByText(SIGNED_OUT)).length).toBeGreaterThan(0);
  expect(screen.queryByText(/^Last /)).toBeNull();

  iCloud.isSignedIn = true;
  await tap(IS_IOS ? 'Sync now' : 'Connect Google Drive');
  expect(await text(/^Last (synced|handed to iCloud) .*\d{4}/)).toBeOnTheScreen();
});

testOnIosOnly(
  'a conflict copy shows just its field’s two values, and Restore brings it back on both phones',
  async () => {
    const { other } = await openWithConflict();
    ['Piece · Price', '$300', '$250'].forEach(words =>
      expect(screen.getByText(words)).toBeOnTheScreen()
    );
    expect(screen.queryByText('From Nana')).toBeNull();

    await tap('Restore');
    await text('Copy of Ruby ring restored');
    expect(screen.queryByText('1 conflict copy')).toBeNull();
    await tap('Sync now');
    await text(DONE);
    await other.sync();
    expect(other.find('jewelry', 'ring')).toMatchObject({
      purchasePrice: 25000,
      notes: 'From Nana',
    });
  }
);

testOnIosOnly(
  'a deletion that missed an edit is asked about, and imported values are settled at once',
  async () => {
    const other = await startSyncedApp(createCloud(), { time: Date.now() + 60000 });
    const sheet = [aPiece('ring', { notes: 'Resized', size: '7' }), aPiece('cuff')];
    await other.dispatch(commitEdits(() => sheet, { isImport: true }));
    await other.put(aPiece('cuff', { deleted: true }));
    await other.sync();
    await openApp({ records: [aPiece('ring', { notes: 'Tight', size: '6' }), aPiece('cuff')] });
    await tap('Sync status: 3 conflict copies to review');
    await text(/^It was deleted on one device/);
    await tap('Bring back');
    await text('cuff is back');

    expect(screen.getAllByText('In the spreadsheet')).toHaveLength(2);
    await tap("Use the spreadsheet's values");
    await text('2 values taken from the spreadsheet');
    await tap('Sync now');
    await text(DONE);
    await other.sync();
    expect([other.find('jewelry', 'ring'), other.find('jewelry', 'cuff')]).toMatchObject([
      { notes: 'Resized', size: '7' },
      { deleted: false },
    ]);
    expect(other.conflicts()).toEqual([]);
  }
);

testOnIosOnly('a conflict copy still shows with sync off, and Dismiss asks first', async () => {
  const { relaunch } = await openWithConflict();
  signOut();
  await relaunch();
  await tap('Sync status: 1 conflict copy to review', 'Dismiss', 'Cancel');
  expect([await text(SIGNED_OUT), await text('$250')]).toHaveLength(2);

  await tap('Dismiss', 'Dismiss');
  await waitFor(() => expect(screen.queryByText('$250')).toBeNull());
  await tap('Back');
  await control('Sort');
  expect(screen.queryByLabelText(/^Sync status/)).toBeNull();
});

testOnIosOnly(
  'with another phone in yen, nothing is added until she has chosen a currency',
  async () => {
    await syncOtherPhone(
      currencySetting('JPY'),
      aPiece('pin', { name: 'Pearl pin', purchasePrice: 5000000 })
    );
    await openApp({ records: [aPiece('ring', { ...RING, purchasePrice: 25000 })] });
    await text(/^Your devices use different currencies/);
    expect(screen.queryByText('Pearl pin')).toBeNull();

    await tap(
      /^Sync status: Sync is waiting/,
      'Choose the currency',
      /^USD/,
      /^Yes, keep them in JPY/
    );
    await text(DONE);
    await tap('Back', /Pearl pin/);
    expect((await screen.findAllByText(/¥50,000/)).length).toBeGreaterThan(0);
  }
);

testOnIosOnly(
  'an amount in an open form stays in dollars when her other phone makes the collection yen',
  async () => {
    await openApp({ records: [aPiece('ring', { ...RING, purchasePrice: 25000 })] });
    await expectSynced();
    await tap(/Ruby ring/, 'Edit');
    await fill({ Price: '260' });
    const other = await syncOtherPhone(
      currencySetting('JPY'),
      aPiece('pin', { purchasePrice: 100 })
    );
    await other.dispatch(SyncActions.answerCurrency({ currency: 'JPY', isMislabelled: false }));
    act(phone.leave);
    act(phone.comeBack);
    await screen.findByDisplayValue('USD 260');
    await tap('Save');
    expect((await screen.findAllByText(/\$260/)).length).toBeGreaterThan(0);
  }
);

test('a changed account gets nothing until she agrees', async () => {
  await openApp({ records: [aPiece('ring')] });
  await tap('More', 'Sync');
  await text(DONE);
  const fileCount = () => (IS_IOS ? iCloud.files.size : google.drive.files.length);
  iCloud.files.clear();
  google.drive.files = [];

  await tap('Sync now', 'Use this account', 'Cancel');
  await text('Sync paused — the cloud account has changed');
  expect(fileCount()).toBe(0);

  await tap('Use this account', 'Copy and sync');
  await text(DONE);
  expect(fileCount()).toBe(2);
});

if (!IS_IOS) {
  const renameAndLeaveByBack = async () => {
    const other = await syncOtherPhone(aPiece('ring', { name: 'Ruby ring' }));
    const relaunch = await openApp();
    await expectSynced();
    await tap(/Ruby ring/, 'Edit');
    await fill({ Name: 'Garnet ring' });
    await tap('Save');
    await control('Edit');
    act(phone.leave);
    return { other, relaunch };
  };

  const expectRenamedOn = other =>
    waitFor(async () => {
      await other.sync();
      expect(other.find('jewelry', 'ring').name).toBe('Garnet ring');
    });

  test('leaving by Back, which ends the screens up to Android 11, still sends the edit', async () => {
    const { other } = await renameAndLeaveByBack();
    await closeScreens();
    await waitFor(() => expect(phone.backgroundTasks.size).toBe(0));
    phone.letOtherTimersRun();
    await expectRenamedOn(other);
  });

  test('opening the app again during that sync loses nothing', async () => {
    const { other, relaunch } = await renameAndLeaveByBack();
    await relaunch();
    act(phone.comeBack);
    await text('Garnet ring');
    await expectRenamedOn(other);
  });

  test('a full Drive is named as such', async () => {
    google.drive.refuse(/POST .upload/, 403, 'storageQuotaExceeded');
    await openApp();
    await tap('Sync status: Could not sync');
    expect(await text(/^Your Google Drive is full/)).toBeOnTheScreen();
  });
}
