import fc from 'fast-check';

import { backUp, restore } from '../../../../test/support/backups';
import { aPiece } from '../../../../test/support/headlessApp';
import { startSheetApp } from '../../../../test/support/spreadsheets';
import {
  CsvActions,
  JewelryActions,
  matchIdOf,
  RecordActions,
  SettingActions,
} from '../../../actions';
import { openStayOf, withStatus } from '../../../records';
import { selectKeptUndo, selectPieces } from '../../../selectors';

let app;
beforeEach(async () => {
  app = await startSheetApp();
});

const kindsOf = plan => plan.rows.map(({ kind }) => kind).join(' ');
const named = name => app.select(selectPieces).find(piece => piece.name === name);

test('a sheet that was only saved again is already here', async () => {
  await app.importSheet('Name,Price,Purchase date,Fee\nBand,95.00,2021-03-14,5.00\nBand,80.50,,');
  const plan = await app.preview('NAME;PRICE;Purchase date;FEE\nBand;80,5;;\nBand;95;3/14/2021;5');
  expect(kindsOf(plan)).toBe('known known');
});

test('a serial number that lost its leading zero is the same', async () => {
  await app.importSheet('Name,Serial,Size\nWatch,0456789,6.50');
  expect(kindsOf(await app.preview('Name,Serial,Size\nWatch,456789,6.5'))).toBe('known');
});

test('namesakes with one cell edited in each are changed, and another purchase is asked about', async () => {
  const sheet = 'Name,Price,Bought,Box\nBand,95,2020-01-02,Tin\nBand,80,2021-03-04,Tin';
  await app.importSheet(sheet);
  expect(kindsOf(await app.preview(sheet.replace(/Tin/g, 'Safe')))).toBe('changed changed');
  expect(kindsOf(await app.preview(sheet.replace('95', '96').replace('80', '81')))).toBe(
    'changed changed'
  );
  expect(kindsOf(await app.preview('Name,Price,Box\nBand,60,Tin'))).toBe('unsure');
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
  await app.importSheet('Name,Serial\nWatch,AB-12345\nCuff,PT950\nRing,700100');
  const plan = await app.preview('Name,Serial\nDress watch,ab 12345\nPin,PT950\nRing,700200');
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
  // With most of its values changed, the row could be another piece of that name.
  const asBand = () => ({ say: { 2: named('Band').id } });
  beforeEach(() =>
    app.importSheet(`${TOP}\nBand,95,Ash,300,2019,Ruby×1,Deco,Loose,\nPin,5,,,,,,,`)
  );

  test('offers each value, and ticks those that are not blanks', async () => {
    const { changes } = (await app.preview(EDITED, asBand())).rows[0];
    expect(changes.map(({ fact, isTicked }) => [fact, isTicked])).toEqual([
      ['designer', false],
      ['gemstones', true],
      ['purchasePrice', true],
      ['appraisals', true],
      ['note era', true],
      ['notes', false],
    ]);
  });

  test('updates its piece: blanks clear nothing unasked, and an appraisal is added', async () => {
    await app.put({ ...named('Band'), story: 'From the fair' });
    await app.importSheet(EDITED, asBand());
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
    await app.importSheet(EDITED, {
      answers: { [matchIdOf((await app.preview(EDITED)).rows[0])]: 'new' },
    });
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
    const plan = await app.preview(EDITED, asBand());
    await app.put({ ...named('Band'), purchasePrice: 1 });
    await app.dispatch(CsvActions.importPlan(plan));
    expect(named('Band').purchasePrice).toBe(1);
  });
});

describe('a sheet in euros', () => {
  const SHEET = 'Name,Price,Value,Sold for\nBand,€250,€400,\nPin,€40,,€55';
  const correctTo = code => app.dispatch(SettingActions.setCurrency(code));
  const changedIn = async sheet =>
    (await app.preview(sheet)).rows.flatMap(({ changes = [] }) => changes.map(({ fact }) => fact));

  test('offers only its edited cells once the currency has been corrected', async () => {
    await app.importSheet(SHEET);
    await correctTo('GBP');
    expect(kindsOf(await app.preview(SHEET))).toBe('known known');
    expect(await changedIn(SHEET.replace('250', '260'))).toEqual(['purchasePrice']);
  });

  test('leaves an edited price alone once euros are no longer foreign', async () => {
    await app.importSheet('Name,Paid\nCuff,5');
    await app.importSheet(SHEET);
    await correctTo('EUR');
    await app.put({ ...named('Band'), purchasePrice: 27000 });
    expect(kindsOf(await app.preview(SHEET))).toBe('known known');
  });

  test('offers a sign that was added to a cell', async () => {
    await app.importSheet('Name,Price\nBand,250\nPin,40');
    expect(await changedIn('Name,Price\nBand,€250\nPin,40')).toEqual(['purchasePrice']);
  });
});

test('Sold to Owned does to a piece what the app’s own action does', async () => {
  const sheetOf = cells => `Name,Status,Sold on,Sold for\nBand,${cells}\nPin,${cells}`;
  await app.importSheet(sheetOf('Sold,2024-05-20,80'));
  const stays = [{ id: 'a', reason: 'consignment' }];
  await app.put(
    ...['Band', 'Pin'].map(name => ({ ...named(name), stays, notSeenDate: '2024-01-15' }))
  );
  await app.dispatch(JewelryActions.markOwned(named('Pin').id));
  await app.importSheet(sheetOf('Owned,,'));

  const stateOf = piece => [piece.status, piece.soldAmount, piece.notSeenDate, piece.stays];
  expect(stateOf(named('Band'))).toEqual(['owned', undefined, undefined, named('Pin').stays]);
  expect(openStayOf(named('Band'))).toBeUndefined();
});

describe('the memory of an import', () => {
  const SHEET = 'Name,Price,Box,Sold?,Notes\nBand,95,Tin,No,Loose\nPin,5,Tin,No,\nCuff,7,Tin,Yes,';

  test('keeps what the user did in the app, and changes only the edited cell', async () => {
    await app.importSheet(SHEET);
    await app.put(
      { type: 'location', id: 'bank', name: 'Bank' },
      { ...named('Band'), locationId: 'bank', notes: 'Mended' },
      withStatus(named('Pin'), 'sold', { soldAmount: 900 })
    );
    expect(kindsOf(await app.importSheet(SHEET.replace('95', '96')))).toBe('changed known known');
    expect(named('Band')).toMatchObject({
      purchasePrice: 9600,
      locationId: 'bank',
      notes: 'Mended',
    });
    expect(named('Pin')).toMatchObject({ status: 'sold', soldAmount: 900 });
  });

  test('shows both values where both changed, and does not offer a declined one again', async () => {
    await app.importSheet(SHEET);
    await app.put({ ...named('Band'), purchasePrice: 100 });
    const edited = SHEET.replace('95', '96');
    const plan = await app.importSheet(edited);
    expect(plan.rows[0].changes).toMatchObject([{ isEditedInApp: true, isTicked: false }]);
    expect([named('Band').purchasePrice, plan.updatedCount]).toEqual([100, 0]);
    expect(kindsOf(await app.preview(edited))).toBe('known known known');
    await app.dispatch(RecordActions.undo(plan.changes));
    await app.importSheet(edited, { updatesAll: true });
    expect(named('Band').purchasePrice).toBe(9600);
  });

  test('a cell that was blank fills its field, also after an update of the same piece', async () => {
    const sheetOf = cells => `Name,Price,Sold?,Sold for\nBand,95,${cells}\nPin,5,No,`;
    for (const cells of ['No,', 'Yes,', 'Yes,120']) {
      await app.importSheet(sheetOf(cells));
    }
    expect(named('Band')).toMatchObject({ status: 'sold', soldAmount: 12000 });
  });

  test('Yes to No brings a piece back, and No to Yes ends a consignment', async () => {
    await app.importSheet(SHEET);
    await app.put({ ...named('Pin'), stays: [{ id: 'a', reason: 'consignment' }] });
    await app.importSheet(SHEET.replace('Yes', 'No').replace('5,Tin,No,\n', '5,Tin,Yes,\n'));
    expect([named('Cuff').status, named('Pin').status]).toEqual(['owned', 'sold']);
    expect(openStayOf(named('Pin'))).toBeUndefined();
  });

  test.each(["Grandma's brooch", 'Grandmas broach'])(
    'finds the piece now called %s',
    async name => {
      await app.importSheet('Name\nGrandmas brooch\nPin');
      expect(kindsOf(await app.importSheet(`Name\n${name}\nPin`))).toBe('changed known');
      expect(app.select(selectPieces)).toMatchObject([{ name }, { name: 'Pin' }]);
    }
  );

  test('holds the answers but none of the text, until Undo', async () => {
    const sheet = 'Objet;Date;Price\nBague;03/04/2020;10\nBroche;05/06/2021;20';
    const { changes } = await app.importSheet(sheet, { say: { name: 'objet', Date: 'DMY' } });
    const plan = await app.preview(sheet.replace('10', '11'));
    expect(plan.questions.filter(({ isSettled }) => !isSettled)).toEqual([]);
    expect(plan.rows.map(row => row.changes?.map(({ fact }) => fact))).toEqual([
      ['purchasePrice'],
      undefined,
    ]);
    const memory = [
      app.find('setting', 'importAnswers').importAnswers,
      named('Bague').sheetFingerprints,
    ];
    expect(JSON.stringify(memory)).not.toMatch(/objet|bague|2020/i);

    await app.dispatch(RecordActions.undo(changes));
    expect((await app.preview(sheet)).tables).toMatchObject([{ hasNameColumn: false }]);
  });

  test('an earlier answer is shown again for another sheet', async () => {
    await app.importSheet('Name,Sum due\nBand,95', { say: { 'Sum due': 'purchasePrice' } });
    const { questions } = await app.preview('Name,Size,Sum due\nPin,6,40');
    expect(questions).toMatchObject([{ value: 'purchasePrice', isSettled: false }]);
  });

  test.each([
    ['No.', ['1', '2', '3'], ['4', '5']],
    ['Stock no.', ['K-11', 'K-12', 'K-13'], ['K-14', 'K-15']],
  ])('a new %s makes a new piece', async (heading, first, second) => {
    const sheetOf = numbers =>
      `${heading},Name,Price\n${numbers.map(one => `${one},Stud,30`).join('\n')}`;
    await app.importSheet(sheetOf(first));
    await app.importSheet(sheetOf(second));
    expect(app.select(selectPieces)).toHaveLength(5);
  });

  test('unless the sheet was renumbered', async () => {
    await app.importSheet('No.,Name\n1,Band\n2,Pin\n3,Cuff');
    expect(kindsOf(await app.preview('No.,Name\n11,Band\n12,Pin\n13,Cuff'))).toBe(
      'known known known'
    );
  });

  test('in doubt nothing is stored until the user says which piece a row is', async () => {
    await app.importSheet('Name,Price\nBand,95\nPin,5');
    const sheet = 'Name,Price\nSignet,95\nPin,5';
    expect(await app.importSheet(sheet)).toMatchObject({
      changes: [],
      questions: [{ kind: 'match' }],
    });
    await app.importSheet(sheet, { say: { 2: named('Band').id } });
    expect(app.select(selectPieces).map(({ name }) => name)).toEqual(['Signet', 'Pin']);
  });

  test('without one, only a field that the user did not write is ticked', async () => {
    await app.importSheet('Name,Price,Size\nBand,95,6');
    await app.put({ ...named('Band'), size: '7', sheetFingerprints: undefined });
    await app.importSheet('Name,Price,Size\nBand,95,6\nPin,5,'.replace('95', '99'), {
      say: { 2: named('Band').id },
    });
    expect(named('Band')).toMatchObject({ purchasePrice: 9900, size: '7' });
  });

  test.each([
    ['sheet', 9600],
    ['backup', 9500],
  ])(
    'a row edited between two phones’ imports is one piece after a restore (%s)',
    async (newerSide, price) => {
      await app.importSheet(SHEET);
      await app.put({ ...named('Band'), story: 'From the fair' });
      const [bytes, { id }] = [await backUp(app), named('Band')];
      app = await startSheetApp();
      app.device.time += 60000;
      await app.importSheet(SHEET.replace('95', '96'));
      await restore(app, bytes, { newerSide });
      expect(app.select(selectPieces)).toHaveLength(3);
      expect(named('Band')).toMatchObject({ id, story: 'From the fair', purchasePrice: price });
    }
  );

  test('a row whose piece was deleted is offered unticked', async () => {
    await app.importSheet(SHEET);
    await app.dispatch(RecordActions.remove('jewelry', named('Pin').id));
    expect(kindsOf(await app.importSheet(SHEET))).toBe('known deleted known');
    expect(named('Pin')).toBeUndefined();
    await app.importSheet(SHEET, { ticks: { 3: true } });
    expect(kindsOf(await app.preview(SHEET))).toBe('known known known');
  });
});

test.each([1, 2, 3, 4, 5, 6])(
  'random edits of a sheet and the app lose nothing and double nothing (%i)',
  async seed => {
    const COLUMNS = { Price: 'purchasePrice', Maker: 'designer', Size: 'size', Notes: 'notes' };
    const rolls = fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: 2000 });
    const roll = sides => rolls.pop() % sides;
    let counter = 10;
    const freshFor = heading => {
      counter += 1;
      return heading === 'Price' ? String(counter) : `${heading} v${counter}`;
    };
    const stored = (heading, text) => (heading === 'Price' ? text * 100 : text);
    // Each entry has a row's `cells`, and the fields that its piece should have.
    const entries = [];
    const addRow = () => {
      const cells = { Name: ['Gold ring', 'Pin', `Cuff ${counter}`][roll(3)] };
      const fields = { name: cells.Name };
      Object.entries(COLUMNS).forEach(([heading, key]) => {
        cells[heading] = heading === 'Price' || roll(3) > 0 ? freshFor(heading) : '';
        fields[key] = cells[heading] ? stored(heading, cells[heading]) : undefined;
      });
      entries.splice(roll(entries.length + 1), 0, { cells, fields, writtenInApp: new Set() });
    };
    Array.from({ length: 6 }, addRow);

    for (let round = 0; round < 8; round += 1) {
      const lines = entries.map(({ cells }, at) => [at + 1, ...Object.values(cells)]);
      const say = Object.fromEntries(entries.map(({ id }, at) => [at + 2, id ?? 'new']));
      const plan = await app.importSheet(
        [`No.,Name,${Object.keys(COLUMNS)}`, ...lines].join('\n'),
        { say }
      );
      expect(app.select(selectPieces)).toHaveLength(entries.length);
      for (const [at, entry] of entries.entries()) {
        entry.id ??= plan.rows[at].piece.id;
        const { notes = '', ...piece } = app.find('jewelry', entry.id);
        piece.notes = notes.replace(/\n?No\.: \d+/, '') || undefined;
        expect(Object.keys(entry.fields).map(key => piece[key])).toEqual(
          Object.values(entry.fields)
        );
      }

      for (const { id, cells, fields, writtenInApp } of entries) {
        const [heading, key] = Object.entries(COLUMNS)[roll(4)];
        if (roll(4) === 0) {
          fields[key] = stored(heading, freshFor(heading));
          writtenInApp.add(key);
          await app.put({ ...app.find('jewelry', id), [key]: fields[key] });
        }
        if (roll(3) === 0) {
          cells[heading] = freshFor(heading);
          if (!writtenInApp.has(key)) fields[key] = stored(heading, cells[heading]);
        }
      }
      if (roll(2) === 0) addRow();
      if (roll(3) === 0) entries.reverse();
    }
  }
);

test('a deleted piece can be imported again at once, as a new one, and only once', async () => {
  const { pieces } = await app.importSheet('Name\nBand');
  await app.dispatch(RecordActions.remove('jewelry', pieces[0].id));
  await app.importSheet('Name\nBand');
  await app.importSheet('Name\nBand');
  expect(app.select(selectPieces)).toHaveLength(1);
  expect(app.find('jewelry', pieces[0].id).deleted).toBe(true);
});

test('Undo does not count a declined change as an update', async () => {
  await app.importSheet('Name,Price\nBand,95\nCuff,7');
  await app.importSheet('Name,Price\nBand,99\nCuff,8', { ticks: { 3: false } });
  expect(await app.dispatch(RecordActions.undoKept())).toMatchObject({ reverted: 1 });
});

test('the last import is undone after a restart, sparing a piece edited since', async () => {
  await app.importSheet('Name,Price\nBand,95');
  await app.importSheet('Name,Price\nBand,99\nPin,5\nCuff,7', { say: { 2: named('Band').id } });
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
    const answers = named('Band') && {
      [matchIdOf((await app.preview(sheet)).rows[0])]: named('Band').id,
    };
    await app.importSheet(sheet, { answers, updatesAll: true });
    expect([sheet, kindsOf(await app.preview(sheet))]).toEqual([sheet, 'known']);
  }
  expect(app.select(selectPieces)).toHaveLength(2);
});
