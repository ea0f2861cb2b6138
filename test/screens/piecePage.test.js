import { fireEvent, screen } from '@testing-library/react-native';

import { phone } from '../setup/phone';
import { aPiece } from '../support/headlessApp';
import { aLabel } from '../support/records';
import { control, fill, openApp, settle, statistics, tap, text } from '../support/screenApp';

const TODAY = '2027-01-06';

test('a piece goes out, comes back with a cost, is consigned, and is sold less its fees', async () => {
  const overdue = { id: 'a', reason: 'lent', withWhom: 'Sister', dueDate: '2027-01-05' };
  const bought = { locationId: 'Safe', purchasePrice: 65000, purchaseDate: '2020' };
  const relaunch = await openApp({
    today: TODAY,
    records: [aLabel('location', 'Safe'), aPiece('Ring', { ...bought, stays: [overdue] })],
  });
  await tap(/^Ring.*Overdue · Lent/);
  expect(await control(/Overdue since Jan 5, 2027 Usually kept in Safe/)).toBeOnTheScreen();
  await tap('It’s back');
  expect(await text('“Ring” is back in Safe')).toBeOnTheScreen();

  await tap('Add to history', 'Loan, repair or consignment', 'Repair');
  await fill({ 'With whom': 'Mall Shop', 'Due back': '2026-12-31' });
  await tap('Save');
  expect(await text('This is before it was sent')).toBeOnTheScreen();
  await fill({ 'Due back': '2027-02-01' });
  await tap('Save', /^At repair with Mall Shop Due/, 'It’s back, with a cost or note');
  await fill({ Cost: '45', Note: 'New clasp' });
  await tap('Save');
  expect(
    await control(/^Sent to Mall Shop for repair Jan 6, 2027 · New clasp \$45/)
  ).toBeOnTheScreen();

  await tap('Add to history', 'Loan, repair or consignment', 'Consignment');
  await fill({ 'With whom': 'Dealer' });
  await tap('Save', 'Mark sold');
  expect(screen.getByLabelText('Buyer')).toHaveDisplayValue('Dealer');
  await fill({ 'Sale price, before fees': '900', 'Commission and fees': '135' });
  await tap('Save');
  expect(await text('$115')).toBeOnTheScreen();

  await tap('Edit');
  await fill({ 'Purchase date': '2019' });
  await tap('Save', 'Edit sale');
  await fill({ 'Sold date': '2021-03-01' });
  await tap('Save');
  expect(await text('Out after it left you?')).toBeOnTheScreen();
  await tap('Save anyway', 'Edit');
  await fill({ 'Purchase date': '2022' });
  await tap('Save');
  expect(await text('Sold before you had it?')).toBeOnTheScreen();
  await tap('Save anyway');

  await relaunch();
  expect(await statistics()).toMatchObject({
    'Money spent': '$650',
    'Money received': '$900',
  });
});

test('a foreign price asks for its equivalent, and "Hide amounts" masks both', async () => {
  await openApp({ today: TODAY });
  await tap('Add jewelry', 'Purchase');
  await fill({ Name: 'Cuff', Price: '€2,400' });
  expect(await control('Currency of Price: EUR')).toBeOnTheScreen();
  await tap('Save', /^Cuff/);
  expect(await screen.findAllByText('€2,400')).not.toHaveLength(0);

  await tap('Edit', 'Currency of Price: EUR', /^GBP/);
  await fill({ 'Price in USD': '3,000' });
  await tap('Save');
  expect(await text('£2,400')).toBeOnTheScreen();
  await tap('Back');
  expect(await statistics()).toMatchObject({ 'Money spent': '$3,000' });

  await tap('More', 'Hide amounts', 'Jewelry', /^Cuff/);
  expect(screen.queryByText(/\d,\d{3}/)).toBeNull();
  await tap('Edit');
  expect(screen.getAllByDisplayValue('•••')).toHaveLength(2);
  fireEvent(screen.getByLabelText('Price'), 'focus');
  expect(screen.getByDisplayValue('2400')).toBeOnTheScreen();
});

test('a piece takes a photo, a paper and a set from its page, and goes to its heir', async () => {
  await openApp({ records: [aPiece('Ring', { meantFor: 'Niece' }), aPiece('Cuff')] });
  await tap(/^Ring/);
  phone.nextPhoto();
  await tap('Add photo', 'Take a photo');
  expect(await control('Open photo')).toBeOnTheScreen();

  phone.nextDocument('Receipt.pdf', Buffer.from('%PDF-1.4\n%%EOF'));
  await tap('Add to history', 'Receipt or certificate', 'Choose from files', 'Receipt');
  expect(phone.viewed).toHaveLength(1);

  await tap('More actions', 'Goes with…', /^Cuff/, 'Save', 'Give it now');
  expect(screen.getByDisplayValue('Niece')).toBeOnTheScreen();
  await tap('Save', /^Cuff/);
  expect(await control(/^Ring Given away/)).toBeOnTheScreen();
});

test('a draft that holds a typed appraisal date opens after the app is ended', async () => {
  const appraisals = [{ id: 'a', appraisedValue: 900, appraisalDate: '2020' }];
  const relaunch = await openApp({ records: [aPiece('Ring', { appraisals })] });
  await tap(/^Ring/, 'Edit', 'Edit Appraisal 1');
  await fill({ 'Appraisal date': '3/4/2021' });
  await settle(600); // A draft is kept a moment after she types.
  await relaunch();
  expect(await text('$9 · Mar 4, 2021')).toBeOnTheScreen();
});

test('a piece that is lost at repair says so, and a loan over another is questioned', async () => {
  const stays = [{ id: 'a', reason: 'lent', withWhom: 'Sister', sentDate: '2026-12-01' }];
  await openApp({
    today: TODAY,
    records: [aLabel('location', 'Safe'), aPiece('Ring', { locationId: 'Safe', stays })],
  });
  await tap(/^Ring/, 'Add to history', 'Loan, repair or consignment', 'Repair');
  await fill({ 'With whom': 'Mall Shop' });
  await tap('Save');
  expect(
    await text(/“Ring” is not back yet.*\sLent to Sister · Since Dec 1, 2026/)
  ).toBeOnTheScreen();
  await tap('Save anyway', 'More actions', 'Mark lost or stolen', 'Save');
  expect(await text('Lost while at repair with Mall Shop')).toBeOnTheScreen();
  expect(await control('Make a claim report')).toBeOnTheScreen();
  expect(screen.queryByText(/Last kept/)).toBeNull();
  await tap('I have it again', 'I have it again');
  expect(await control(/^Sent to Mall Shop for repair/)).toBeOnTheScreen();
});

test('History marks the appraisal that counts, and offers to date an undated one', async () => {
  const appraisals = [{ id: 'a', appraisedValue: 500000, enteredDate: TODAY }];
  await openApp({ today: TODAY, records: [aPiece('Ring', { appraisals })] });
  await tap(/^Ring/, 'Add to history', 'Appraisal');
  await fill({ 'Appraised value': '6000', 'Appraisal date': '2026-12-05' });
  await tap('Save');
  expect(await control(/Counts as its value \$5,000/)).toBeOnTheScreen();
  await tap('Date this appraisal');
  await fill({ 'Appraisal date': 'about 2010' });
  await tap('Save');
  expect(await control(/Counts as its value \$6,000/)).toBeOnTheScreen();
  expect(screen.queryByText('Date this appraisal')).toBeNull();
});

test('a piece takes a dated note and is remade, and each piece leads to the other', async () => {
  await openApp({ today: TODAY, records: [aPiece('Brooch', { story: 'From Vienna.' })] });
  await tap(/^Brooch/, 'Add to history', 'Dated note');
  await fill({ Note: 'Pin broke', Date: '2025' });
  await tap('Save');
  expect(await control(/^Pin broke 2025/)).toBeOnTheScreen();

  await tap('More actions', 'Remade into…');
  await fill({ Name: 'Garnet ring' });
  await tap('Save');
  expect(await control('Undo')).toBeOnTheScreen();
  await tap(/^Remade into Garnet ring Jan 6/);
  expect(await control('Rings: list all')).toBeOnTheScreen();
  await tap(/^Made from Brooch/, 'I have it again', 'I have it again', 'Back');
  expect(screen.queryByText('Made from Brooch')).toBeNull();
});

test('the form that gives several pieces away shows them', async () => {
  await openApp({ records: [aPiece('Ring'), aPiece('Cuff')] });
  await tap('List actions', 'Select pieces', 'Select all', 'More actions', 'Mark given away');
  await screen.findByLabelText('Given to');
  ['Ring', 'Cuff'].forEach(name => expect(screen.getByText(name)).toBeOnTheScreen());
});
