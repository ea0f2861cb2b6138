/** @alsoOnAndroid */
import fs from 'node:fs';
import { join } from 'node:path';

import { screen } from '@testing-library/react-native';

import { DraftActions, SecurityActions } from '../../src/actions';
import { createDevice } from '../../src/device';
import { ROUTES } from '../../src/pages/routes';
import { phone } from '../setup/phone';
import { backUp } from '../support/backups';
import { aPiece, startHeadlessApp } from '../support/headlessApp';
import { closeScreens, control, fill, launchScreens, tap, text } from '../support/screenApp';
import { testOnIosOnly } from '../support/testOnIosOnly';

const RECORDS = [
  aPiece('ring', { name: 'Halo ring' }),
  aPiece('cuff', { name: 'Silver cuff' }),
  aPiece('pin', { name: 'Jade pin' }),
];

const runSql = async sql => {
  const connection = await createDevice().openDatabase();
  await connection.execute(sql);
  await connection.closeAsync();
};

/** Leaves the records on the test phone, and whatever `prepare(app)` adds. */
const fillPhone = async prepare => {
  const app = await startHeadlessApp({ device: createDevice() });
  await app.put(...RECORDS);
  await prepare?.(app);
  await app.close();
};

test('a newer database is left alone; one that keeps failing can be set aside for a restore', async () => {
  await runSql('PRAGMA user_version = 99');
  launchScreens();
  await text(/A newer version of the app saved this collection/);
  expect(screen.queryByText('Restore backup')).toBeNull();

  await closeScreens();
  await runSql('PRAGMA user_version = 0');
  await fillPhone();
  const device = createDevice();
  const openDatabase = async () => {
    if (await device.damagedDatabase.exists()) return device.openDatabase();
    throw new Error('Bad sector');
  };
  launchScreens({ makeDevice: () => ({ ...device, openDatabase }) });
  await text(/left exactly as it was.*Bad sector/);
  await tap('Try again', 'Restore backup');
  await text('Your collection’s file was damaged');
  await tap('Continue');
  await text('Halo ring');
});

test('damage is reported once, what can be read opens, and a backup brings back the rest', async () => {
  const elsewhere = await startHeadlessApp();
  await elsewhere.put(...RECORDS);
  await fillPhone();
  await runSql("UPDATE records SET record = json_remove(record, '$.name') WHERE id = 'pin'");
  const path = join(phone.folders.databases, 'jewelry.sqlite');
  const bytes = fs.readFileSync(path, 'latin1');
  fs.writeFileSync(path, bytes.replaceAll('"Silver cuff"', '{Silver cuff"'), 'latin1');

  launchScreens();
  await text('Part of your collection could not be read');
  await text('Pieces not read');
  await text('Not read: Name');
  await tap('Continue', /^Sort/, /^Name/);
  await text('Unnamed');

  await closeScreens();
  launchScreens();
  await text('Halo ring');
  phone.nextDocument('backup.zip', await backUp(elsewhere));
  await tap('More', 'Damage report', 'Restore backup', 'Restore');
  await tap('Erase what was kept', 'Erase', 'Jewelry');
  await text('Jade pin');
  await text('Silver cuff');
  expect(fs.readdirSync(phone.folders.databases).join()).not.toContain('damaged');
});

testOnIosOnly('a value that breaks the list is mended, and the app goes on', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await fillPhone();
  await runSql(
    "UPDATE records SET record = json_set(record, '$.appraisals', 5, '$.photos', json('[null]')) WHERE id = 'pin'"
  );
  launchScreens();
  await screen.findAllByRole('heading');
  await closeScreens();
  launchScreens();
  await text('Not read: Photos, Appraisals');
  await tap('Continue');
  expect(await text('Jade pin')).toBeOnTheScreen();
  logged.mockRestore();
});

test('a draft that crashes its page leads, past the lock, to a backup, the log and Home', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await fillPhone(async ({ dispatch }) => {
    await dispatch(SecurityActions.savePassword({ password: 'opal', repeat: 'opal' }));
    const values = { name: 'Secret locket', gemstones: 'Secret stones' };
    await dispatch(DraftActions.keep({ values, route: { name: ROUTES.pieceForm, params: {} } }));
  });
  const launchAndUnlock = async () => {
    launchScreens();
    await fill({ Password: 'opal' });
    await tap('Unlock');
  };
  await launchAndUnlock();
  await text('Something went wrong');
  await tap('Try again', 'Back up');
  await text('Backup made.');
  await tap('Attach the error log', 'E-mail developer');
  expect(phone.shared.at(-1).text).toMatch(/page\nTypeError/);
  expect(phone.shared.at(-1).text).not.toContain('Secret');

  await tap('Discard the form and go Home');
  await text('Halo ring');
  await closeScreens();
  await launchAndUnlock();
  expect(await control('Add jewelry')).toBeOnTheScreen();
  logged.mockRestore();
});
