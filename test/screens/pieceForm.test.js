import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { phone } from '../setup/phone';
import { aPiece } from '../support/headlessApp';
import { aLabel, appraisedAt } from '../support/records';
import { control, fill, openApp, settle, statistics, tap, text } from '../support/screenApp';

const storedPhotos = () => phone.files().filter(path => path.startsWith('documents/photos/'));
const takePhoto = async () => {
  phone.nextPhoto();
  await tap('Add photo', 'Take a photo');
  await control('Photo 1');
};

test('errors stand at their fields, and a double tap on Save makes one piece', async () => {
  await openApp({ today: '2027-01-06' });
  await tap('Add jewelry', 'Purchase');
  await fill({ Price: '4,1,0', 'Purchase date': '2027-03-14' });
  await tap('Save');
  expect(screen.getByLabelText('Name')).toHaveProp('accessibilityHint', 'Enter a name');
  expect(await text('Enter an amount such as 1,250.75')).toBeOnTheScreen();
  expect(await text('This date is in the future')).toBeOnTheScreen();

  await fill({ Name: 'Ring', Price: '410' });
  await tap('Pick a date', 'Previous month', 'Thursday, December 24, 2026');
  const save = await control('Save');
  fireEvent.press(save);
  fireEvent.press(save);
  await tap(/^Ring/);
  expect(await text('Dec 24, 2026')).toBeOnTheScreen();
});

test('a German phone reads 1.234,56', async () => {
  phone.setRegion({ tag: 'de-DE', currency: 'EUR', decimalMark: ',' });
  await openApp();
  await tap('Add jewelry', 'Purchase');
  await fill({ Name: 'Ring', Price: '1.234,56' });
  await tap('Save', /^Ring/);
  expect(await text(/1\.234,56\s€/)).toBeOnTheScreen();
});

test('switching off a filled section asks, and then its price no longer counts', async () => {
  await openApp({ records: [aPiece('Ring', { purchasePrice: 500 })] });
  await tap(/^Ring/, 'Edit', 'Purchase', 'Cancel');
  expect(screen.getByDisplayValue('5')).toBeOnTheScreen();
  await tap('Purchase', 'Clear', 'Save', 'Back');
  expect(await statistics()).toMatchObject({ 'Money spent': 'Not known' });
});

test('"Save and add another" keeps the location and store, and suggests what was used', async () => {
  await openApp();
  await tap('Add jewelry', 'Purchase', 'Location: Choose');
  await fill({ 'Find or add a name': 'Bank box' });
  await tap('Add “Bank box”');
  await fill({ Name: 'Ring', Designer: 'Maison Lune', Store: 'Fair', Price: '9' });
  await tap('Save and add another');
  await text('Saved “Ring”');
  expect(await control('Location: Bank box')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Fair')).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('9')).toBeNull();

  fireEvent(screen.getByLabelText('Designer'), 'focus');
  await fill({ Name: 'Cuff', Designer: 'lun' });
  await tap('Maison Lune', 'Save');
  expect(await control(/Cuff.*Maison Lune · Bank box/)).toBeOnTheScreen();
  expect(await control(/Ring.*Maison Lune · Bank box/)).toBeOnTheScreen();
});

test('a duplicate keeps the description, but not the serial number or appraisals', async () => {
  const original = aPiece('Ring', { locationId: 'Safe', serialNumber: 'S-1', ...appraisedAt(900) });
  await openApp({ records: [aLabel('location', 'Safe'), original] });
  await tap(/^Ring/, 'More actions', 'Duplicate');
  expect(await control('Location: Safe')).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('S-1')).toBeNull();
  await fill({ Name: 'Copy' });
  await tap('Save');
  expect(await screen.findByRole('heading', { name: 'Copy' })).toBeOnTheScreen();
  await tap('Back', 'Back');
  expect(await statistics()).toMatchObject({ 'Items owned': '2', 'Appraised value': '$9' });
});

test('leaving a changed form asks first, and discarding leaves no photo behind', async () => {
  const relaunch = await openApp();
  await tap('Add jewelry');
  await takePhoto();
  await tap('Back', 'Keep editing');
  expect(storedPhotos()).toHaveLength(1);
  await tap('Back', 'Discard');
  await control('Add jewelry');
  await waitFor(() => expect(storedPhotos()).toEqual([]));
  await relaunch();
  expect(await control('Add jewelry')).toBeOnTheScreen();
});

test('a draft and its photo survive the app being ended behind the camera', async () => {
  const relaunch = await openApp();
  await tap('Add jewelry');
  await takePhoto();
  await fill({ Name: 'Half done' });
  await tap('Add photo', 'Take a photo');

  await relaunch();
  expect(screen.getByDisplayValue('Half done')).toBeOnTheScreen();
  await tap('Save', /^Half done/);
  expect(await control('Open photo')).toBeOnTheScreen();
  expect(storedPhotos()).toHaveLength(1);
});

test('a full disk leaves the form open and the old record whole', async () => {
  await openApp({ records: [aPiece('Ring')] });
  await tap(/^Ring/, 'Edit');
  await fill({ Name: 'Renamed' });
  await settle(); // The draft is written first.
  phone.failNextWrite('database');
  await tap('Save');
  expect(await text(/no room left/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Renamed')).toBeOnTheScreen();
  await tap('Back', 'Discard');
  expect(await screen.findByRole('heading', { name: 'Ring' })).toBeOnTheScreen();
});

test('photos take captions and a new cover, and one whose file is missing says so', async () => {
  await openApp({
    records: [aPiece('Ring', { photos: [{ fileName: 'a.jpg' }, { fileName: 'b.jpg' }] })],
  });
  await tap(/^Ring/, 'Edit', 'Photo 2', 'Edit caption');
  await fill({ Caption: 'Hallmark' });
  await tap('Save', 'Hallmark', 'Use as cover', 'Save', 'Open photo');
  expect(await text('Hallmark · 1 of 2')).toBeOnTheScreen();
  expect(await text(/This photo is not on this device/)).toBeOnTheScreen();
});

test('a denied camera is explained, with a way to Settings', async () => {
  await openApp();
  phone.denyCamera();
  await tap('Add jewelry', 'Add photo', 'Take a photo');
  expect(await text(/not allowed to use the camera/)).toBeOnTheScreen();
  await tap('Open Settings');
  expect(phone.settingsOpened).toBeTruthy();
});

test('a draft is kept while she types without a pause', async () => {
  const relaunch = await openApp();
  await tap('Add jewelry', 'More details');
  for (let length = 1; length <= 12; length += 1) {
    await fill({ Notes: 'x'.repeat(length) });
    await settle(100);
  }
  await relaunch();
  expect(screen.getByDisplayValue(/^x{4,}$/)).toBeOnTheScreen();
});

describe('"Save and add another"', () => {
  const nameField = () => screen.getByLabelText('Name');
  /** Types on at the end of the name and presses the button, with no wait for the write. */
  const addQuickly = (button, name) => {
    fireEvent.changeText(nameField(), nameField().props.value + name);
    fireEvent.press(button);
  };

  test('moves on at the press, so that quick typing makes one piece each', async () => {
    await openApp();
    await tap('Add jewelry');
    const button = await control('Save and add another');
    ['S06 band', 'S07 pin', 'S08 cuff'].forEach(name => addQuickly(button, name));
    await tap('Back');
    for (const name of [/^S06 band$/, /^S07 pin$/, /^S08 cuff$/]) {
      expect(await text(name)).toBeOnTheScreen();
    }
  });

  test('comes back to a piece whose write fails, also after the app is ended', async () => {
    const relaunch = await openApp();
    await tap('Add jewelry');
    await settle(500);
    const button = await control('Save and add another');
    phone.failNextWrite('database');
    addQuickly(button, 'First');
    await text(/no room left/);
    expect(nameField()).toHaveDisplayValue('First');

    await settle(500);
    phone.failNextWrite('database');
    addQuickly(button, '');
    fireEvent.changeText(nameField(), 'Second');
    await text('“First” is not saved');
    await settle(500);
    await relaunch();
    await tap('Save');
    expect(nameField()).toHaveDisplayValue('First');
    await tap('Save');
    expect(await statistics()).toMatchObject({ 'Items owned': '2' });
  });
});

test('a name proposes its category until one is picked', async () => {
  await openApp();
  await tap('Add jewelry');
  expect(screen.queryByLabelText('Story')).toBeNull();
  await fill({ Name: 'Tennis bracelet' });
  await tap('Category: Bracelets', 'Anklets');
  await fill({ Name: 'Tennis necklace' });
  expect(await control('Category: Anklets')).toBeOnTheScreen();
});
