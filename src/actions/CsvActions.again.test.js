import fc from 'fast-check';

import { aPiece } from '../../test/support/headlessApp';
import { startSheetApp } from '../../test/support/spreadsheets';
import { selectKeptUndo, selectPieces } from '../selectors';
import { CsvActions } from './CsvActions';
import { RecordActions } from './RecordActions';

let app;
beforeEach(async () => {
  app = await startSheetApp();
});

const kindsOf = plan => plan.rows.map(({ kind }) => kind).join(' ');
const named = name => app.select(selectPieces).find(piece => piece.name === name);

test('a sheet that was only saved again is already here', async () => {
  await app.importSheet('Name,Price,Purchase date,Fee\nBand,95.00,2021-03-14,5.00\nBand,80.50,,');
  const plan = await app.preview('Name;Price;Purchase date;Fee\nBand;80,5;;\nBand;95;3/14/2021;5');
  expect(kindsOf(plan)).toBe('known known');
});

test('a serial number that lost its leading zero is the same', async () => {
  await app.importSheet('Name,Serial,Size\nWatch,0456789,6.50');
  expect(kindsOf(await app.preview('Name,Serial,Size\nWatch,456789,6.5'))).toBe('known');
});

test('namesakes with one cell edited in each are changed, but another purchase is new', async () => {
  const sheet = 'Name,Price,Bought,Box\nBand,95,2020-01-02,Tin\nBand,80,2021-03-04,Tin';
  await app.importSheet(sheet);
  expect(kindsOf(await app.preview(sheet.replace(/Tin/g, 'Safe')))).toBe('changed changed');
  expect(kindsOf(await app.preview(sheet.replace('95', '96').replace('80', '81')))).toBe(
    'changed changed'
  );
  expect(kindsOf(await app.preview('Name,Price,Box\nBand,60,Tin'))).toBe('new');
});

test('a row inserted in a numbered sheet is the only new one', async () => {
  await app.importSheet('No.,Name,Price\n1,Band,95\n2,Band,80\n3,Pin,5');
  const plan = await app.preview('No.,Name,Price\n1,Band,95\n2,Band,60\n3,Band,80\n4,Pin,5');
  expect(kindsOf(plan)).toBe('known new known known');
});

test('a row is known by the id that the first release gave it, whatever its piece is called now', async () => {
  await app.put(
    aPiece('bf807bdb-4302-81e1-8750-d1cc6f13a9b7', { name: 'Signet', purchasePrice: 9500 })
  );
  const plan = await app.preview('Name,Price\nBand,95');
  expect([kindsOf(plan), plan.pieces]).toEqual(['changed', []]);
});

test('a serial number finds a renamed piece, and tells namesakes apart; a hallmark does neither', async () => {
  await app.importSheet('Name,Serial\nWatch,AB-12345\nCuff,925\nRing,700100');
  const plan = await app.preview('Name,Serial\nDress watch,ab 12345\nPin,925\nRing,700200');
  expect(kindsOf(plan)).toBe('changed new new');
});

test('a piece renamed in its sheet is changed, but one bought with it in another sheet is new', async () => {
  const sheet = 'Name,Price,Bought\nBand,95,2020-01-02\nPin,5,\nCuff,7,';
  await app.importSheet(sheet);
  expect(kindsOf(await app.preview(sheet.replace('Band', 'Signet')))).toBe('changed known known');
  expect(kindsOf(await app.preview('Name,Price,Bought\nSignet,95,2020-01-02'))).toBe('new');
});

test('a column added to the sheet duplicates no namesakes', async () => {
  await app.importSheet('Name,Price\nBand,95\nBand,80');
  await app.importSheet('Name,Price,Size\nBand,80,7\nBand,95,6', { updatesAll: true });
  expect(app.select(selectPieces)).toMatchObject([
    { purchasePrice: 9500, size: '6' },
    { purchasePrice: 8000, size: '7' },
  ]);
});

describe('a changed row', () => {
  const TOP = 'Name,Price,Maker,Value,Appraised on,Stones,Era,Notes,Sold for';
  const EDITED = `${TOP}\nBand,99,,400,2025,Ruby×2,Edwardian,,\nPin,5,,,,,,,`;
  beforeEach(() =>
    app.importSheet(`${TOP}\nBand,95,Ash,300,2019,Ruby×1,Deco,Loose,\nPin,5,,,,,,,`)
  );

  test('is left by default, and says what differs', async () => {
    const plan = await app.importSheet(EDITED);
    expect([kindsOf(plan), plan.changes]).toEqual(['changed known', []]);
    expect(plan.rows[0].changedFields.map(({ key }) => key).join()).toBe(
      'gemstones,purchasePrice,appraisals,notes'
    );
  });

  test('updates its piece when she asks: blanks clear nothing, and an appraisal is added', async () => {
    await app.put({ ...named('Band'), story: 'From the fair' });
    await app.importSheet(EDITED, { updatesAll: true });
    expect(named('Band')).toMatchObject({
      purchasePrice: 9900,
      designer: 'Ash',
      story: 'From the fair',
      notes: 'Loose\nEra: Edwardian',
      gemstones: [{ type: 'Ruby', count: 2 }],
      appraisals: [{ appraisedValue: 30000 }, { appraisedValue: 40000, appraisalDate: '2025' }],
    });
    expect(kindsOf(await app.preview(EDITED))).toBe('known known');
  });

  test('can be another piece instead', async () => {
    await app.importSheet(EDITED, { fates: { 2: 'add' } });
    expect(app.select(selectPieces).map(piece => piece.purchasePrice)).toEqual([9500, 500, 9900]);
  });

  test('can sell its piece, but a row without a status does not bring one back', async () => {
    await app.importSheet(`${TOP}\nPin,5,,,,,,,8`, { updatesAll: true });
    expect(named('Pin')).toMatchObject({ status: 'sold', soldAmount: 800 });
    expect(kindsOf(await app.preview('Name,Price\nPin,5'))).toBe('known');
    await app.importSheet('Name,Status\nPin,Owned', { updatesAll: true });
    expect([named('Pin').status, named('Pin').soldAmount]).toEqual(['owned', undefined]);
  });

  test('does not overwrite a value that arrived after the preview', async () => {
    const plan = await app.preview(EDITED, { updatesAll: true });
    await app.put({ ...named('Band'), purchasePrice: 1 });
    await app.dispatch(CsvActions.importPlan(plan));
    expect(named('Band').purchasePrice).toBe(1);
  });
});

test('a deleted piece can be imported again at once, as a new one, and only once', async () => {
  const { pieces } = await app.importSheet('Name\nBand');
  await app.dispatch(RecordActions.remove('jewelry', pieces[0].id));
  await app.importSheet('Name\nBand');
  await app.importSheet('Name\nBand');
  expect(app.select(selectPieces)).toHaveLength(1);
  expect(app.find('jewelry', pieces[0].id).deleted).toBe(true);
});

test('the last import is undone after a restart, sparing a piece edited since', async () => {
  await app.importSheet('Name,Price\nBand,95');
  await app.importSheet('Name,Price\nBand,99\nPin,5\nCuff,7', { updatesAll: true });
  await app.put({ ...named('Pin'), size: 'S' });
  app = await app.relaunch();
  expect(app.select(selectKeptUndo)).toMatchObject({ fileName: 'sheet.csv' });
  expect(await app.dispatch(RecordActions.undoKept())).toEqual({
    removed: 1,
    spared: 1,
    reverted: 1,
  });
  expect(app.select(selectPieces)).toMatchObject([{ purchasePrice: 9500 }, { name: 'Pin' }]);
});

test('an import that was undone at once is no longer offered for undoing', async () => {
  const { changes } = await app.importSheet('Name\nBand');
  await app.dispatch(RecordActions.undo(changes));
  expect(app.select(selectKeptUndo)).toBeUndefined();
});

test('whatever two sheets say, updating stores sound pieces that then agree with the second', async () => {
  const cells = {
    Price: ['5', '€5', '7'],
    Stones: ['Ruby', 'Opal; Ruby×2', 'Ruby 0.5ct'],
    Value: ['10', '20', '£20'],
    'Appraised on': ['2019', '2024'],
    Status: ['Owned', 'Sold', 'Gift'],
    'Given to': ['Ann'],
    Era: ['Deco', 'Retro'],
    Notes: ['Loose', 'Tight'],
  };
  const row = fc.tuple(...Object.values(cells).map(values => fc.constantFrom('', ...values)));
  await app.put(aPiece('first', { purchasePrice: 1 }));
  for (const values of fc.sample(row, { seed: 3, numRuns: 60 })) {
    const sheet = `Name,${Object.keys(cells)}\nBand,${values}`;
    await app.importSheet(sheet, { updatesAll: true });
    expect([sheet, kindsOf(await app.preview(sheet))]).toEqual([sheet, 'known']);
  }
  expect(app.select(selectPieces)).toHaveLength(2);
});
