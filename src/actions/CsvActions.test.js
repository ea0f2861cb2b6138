import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import Papa from 'papaparse';

import { aPiece } from '../../test/support/headlessApp';
import { startSheetApp } from '../../test/support/spreadsheets';
import { configureEntitlement } from '../../test/support/subscribe';
import {
  APPRAISAL_FIELDS,
  currencySetting,
  foreignKeyOf,
  GEMSTONE_FIELDS,
  isWellFormed,
  JEWELRY_FIELDS,
  withStatus,
} from '../records';
import { selectCurrency, selectLabels, selectPieces } from '../selectors';
import { foldText, MAX_HUNDREDTHS, tidyLine, tidyLines, totalOf } from '../utilities';
import { CsvActions } from './CsvActions';
import { EntitlementActions } from './EntitlementActions';
import { RecordActions } from './RecordActions';

const EXAMPLE = readFileSync(join(__dirname, '../../examples/collection.csv'));
const FIRST_HEADINGS =
  'Name,Designer,Category,Location,Collection,Material,Size,Length,Length unit,Weight (g),' +
  'Serial or certificate number,Gemstones,Color,Cut,Clarity,Price,Purchase date,Store,Gift from,' +
  'Gift date,Gift occasion,Appraised value,Appraisal date,Appraiser,Details,Notes,Status,Sold date,' +
  'Buyer,Sold amount,Given to,Given date,Lost date,Report reference,Currency,ID';
const RELEASED_HEADINGS = (
  `${FIRST_HEADINGS},Gift or inherited,Other givers,Meant for,Story,Fees,Given occasion,` +
  'Given note,Price in another currency,Appraised value in another currency,' +
  'Sold amount in another currency,Fees in another currency'
).split(',');
const GERMAN = { tag: 'de-DE', currency: 'EUR', decimalMark: ',', dateOrder: 'DMY' };

const piece = (name, fields) => aPiece(randomUUID(), { name, ...fields });
const rowsOf = text => Papa.parse(text, { header: true, skipEmptyLines: true }).data;

let app;
beforeEach(async () => {
  app = await startSheetApp();
});

describe('import', () => {
  test('the example needs no correction, and survives a restart in the order of the file', async () => {
    const plan = await app.importSheet(EXAMPLE);
    expect(plan.problems).toEqual([]);
    expect(plan.columns.filter(({ target }) => target === 'toNotes')).toEqual([]);
    expect(plan.questions).toEqual([]);
    const pieces = (await app.relaunch()).select(selectPieces);
    expect(pieces.filter(isWellFormed)).toHaveLength(15);
    expect(totalOf(pieces, one => one.purchasePrice)).toEqual({ total: 560450, unknown: 7 });
    const newestFirst = [...pieces].sort((a, b) => b.createdAt - a.createdAt);
    expect(newestFirst.map(({ name }) => name)).toEqual(rowsOf(`${EXAMPLE}`).map(row => row.Item));
  });

  test('nine equal rows are nine pieces, once, and later rows can follow', async () => {
    const nine = `Name\n${'Gold ring\n'.repeat(9)}`;
    await app.importSheet(nine);
    expect(await app.importSheet(nine)).toMatchObject({ pieces: [], changes: [] });
    const longer = await app.importSheet(nine.replace('\n', '\nPin\n'));
    expect(longer.placesOf('known')).toHaveLength(9);
    expect(app.select(selectPieces)).toHaveLength(10);
  });

  test('the item numbers of two sheets do not collide', async () => {
    await app.importSheet('ID,Name\n3,Ring');
    await app.importSheet('ID,Name\n3,Pin');
    expect(app.select(selectPieces).map(({ notes }) => notes)).toEqual(['ID: 3', 'ID: 3']);
  });

  test('a row copied with its ID is a piece of its own once it differs', async () => {
    const id = randomUUID();
    const plan = await app.importSheet(`Name,ID\nRing,${id}\nRing,${id}\nPin,${id}`);
    expect(plan.placesOf('copy')).toEqual([3]);
    expect(app.select(selectPieces)).toMatchObject([{ name: 'Ring', id }, { name: 'Pin' }]);
  });

  test('labels are matched by their words, and new ones are made once', async () => {
    const { pieces, labels } = await app.importSheet(
      'Name,Type,Location\na,ring,Safe\nb,WATCH,safe \nc,Tiara,'
    );
    expect(labels.map(({ name }) => name)).toEqual(['Safe', 'Tiara']);
    const { id } = app.select(selectLabels).location.list[0];
    expect(pieces.slice(0, 2)).toMatchObject([
      { categoryId: 'built-in-rings', locationId: id },
      { categoryId: 'built-in-watches', locationId: id },
    ]);
  });

  test('Undo takes out the pieces and their labels, and the file can come in again', async () => {
    const { changes } = await app.importSheet(EXAMPLE);
    await app.dispatch(RecordActions.undo(changes));
    expect([app.select(selectPieces), app.select(selectLabels).location.list]).toEqual([[], []]);
    await app.importSheet(EXAMPLE);
    expect(app.select(selectPieces)).toHaveLength(15);
  });

  test('nothing is overwritten: not a piece edited, deleted or arrived since the preview', async () => {
    const plan = await app.preview('Name\nRing\nPin');
    const [edited, deleted] = plan.pieces;
    await app.put({ ...edited, name: 'Signet' }, { ...deleted, deleted: true });
    expect(await app.dispatch(CsvActions.importPlan(plan))).toMatchObject({ changes: [] });
    expect(app.select(selectPieces)).toMatchObject([{ name: 'Signet' }]);
  });

  test('a lapsed subscription blocks import but not export', async () => {
    await app.put(piece('Ring'));
    await configureEntitlement(app.store, { state: 'expired' });
    await app.dispatch(EntitlementActions.check());
    await expect(app.importSheet('Name\nPin')).rejects.toMatchObject({ key: 'common:readOnly' });
    expect(rowsOf(await app.exportText())).toHaveLength(1);
  });
});

describe('currency', () => {
  const IN_EUROS = ['Name,Price,Currency\nA,5,eur', 'Name,Price\nA,5 €', 'Name,Price (€)\nA,5'];

  test.each(IN_EUROS)('an empty app takes that of %j, until Undo', async content => {
    const { pieces, changes } = await app.importSheet(content);
    expect([app.select(selectCurrency), pieces[0].purchasePrice]).toEqual(['EUR', 500]);
    await app.dispatch(RecordActions.undo(changes));
    expect(app.select(selectCurrency)).toBe('USD');
    expect((await app.preview(content)).currency).toBe('EUR');
  });

  test.each([...IN_EUROS, 'Name,Price,Currency\nA,$5,CAD'])(
    'an app with dollars in it keeps the amount of %j as a foreign one',
    async content => {
      await app.put(piece('Ring', { purchasePrice: 100 }));
      const { pieces, problems } = await app.importSheet(content);
      expect([app.select(selectCurrency), pieces[0].purchasePrice]).toEqual(['USD', undefined]);
      const currency = content.includes('CAD') ? 'CAD' : 'EUR';
      expect([pieces[0].purchasePriceForeign, problems]).toEqual([{ currency, amount: 500 }, []]);
    }
  );

  test('one holiday purchase does not set the currency', async () => {
    const plan = await app.preview('Name,Price\nA,€5\nB,6\nC,$7');
    expect(plan.pieces.map(one => one.purchasePrice)).toEqual([undefined, 600, 700]);
  });

  test('a currency that the owner chose stays', async () => {
    await app.put(currencySetting('GBP'));
    expect((await app.preview(IN_EUROS[0])).currency).toBe('GBP');
  });
});

describe('export', () => {
  test('three pieces give a header and three rows in the share sheet', async () => {
    const gemstones = [
      { type: 'Diamond', count: 2, carat: 0.5 },
      { type: 'Ruby', count: 1 },
    ];
    await app.put(
      piece('Ring, "halo"', { categoryId: 'built-in-rings', purchasePrice: 123450, gemstones }),
      piece('Cuff', { status: 'sold', soldDate: '2025-02-15', soldAmount: 0 }),
      piece('Pin', { status: 'lost', lostReference: 'AB-1', serialNumber: 'X9', weightGrams: 3.2 }),
      piece('Deleted', { deleted: true })
    );
    const text = await app.exportText();
    expect(app.device.shared).toMatchObject([
      { name: 'jewelry-2026-06-15.csv', mimeType: 'text/csv' },
    ]);
    expect(text).toMatch(/^\ufeffName,([^\n]+\r\n){4}$/);
    expect(rowsOf(text)).toMatchObject([
      {
        Name: 'Ring, "halo"',
        Category: 'Rings',
        Price: '1234.50',
        Gemstones: 'Diamond×2 0.5; Ruby×1',
      },
      {
        Status: 'Sold',
        'Sold date': '2025-02-15',
        'Sold amount': '0.00',
        Price: '',
        Currency: 'USD',
      },
      { 'Report reference': 'AB-1', 'Serial or certificate number': 'X9', 'Weight (g)': '3.2' },
    ]);
  });

  test('the released columns come first, and keep their names and order', async () => {
    await app.put(piece('Ring'));
    const [headings] = Papa.parse(await app.exportText()).data;
    expect(headings.slice(0, RELEASED_HEADINGS.length)).toEqual(RELEASED_HEADINGS);
    expect(new Set(headings).size).toBe(headings.length);
  });

  test('no pieces give no file', async () => {
    expect(await app.dispatch(CsvActions.exportPieces())).toBe(0);
    expect(app.device.shared).toEqual([]);
  });

  test('text that a spreadsheet would run stays text', async () => {
    const names = ['=1+1', '+1', '-1', '@SUM(A1)', '\t=1'];
    await app.put(...names.map(name => piece(name)));
    expect(rowsOf(await app.exportText()).map(row => row.Name)).toEqual(
      names.map(name => `'${name}`)
    );
  });
});

describe('export, then import into an empty app', () => {
  const unit = fc.constantFrom(
    ...'a É 💍 , ; " \' = - @ \\ × 2 .5 0 / E No &amp; #REF! \n n/a Total <b> </b> ct \ufffd'.split(
      ' '
    ),
    ' '
  );
  const textBy = tidy => fc.string({ unit, minLength: 1, maxLength: 5 }).map(tidy).filter(Boolean);
  const days = fc.constantFrom('1927-11-14', '2024-02-29');
  const BY_KIND = {
    text: () => textBy(tidyLine),
    longText: () => textBy(tidyLines),
    textList: () =>
      fc.uniqueArray(textBy(tidyLine), { minLength: 1, maxLength: 3, selector: foldText }),
    money: () => fc.integer({ min: 0, max: MAX_HUNDREDTHS }),
    measure: () => fc.integer({ min: 1, max: 999999 }).map(thousandths => thousandths / 1000),
    count: () => fc.integer({ min: 1, max: 999 }),
    date: () => days,
    anyDate: () => fc.oneof(days, fc.constant('2031-12-24')),
    roughDate: () => fc.oneof(days, fc.constantFrom('1987', '1985*', '1999-03')),
    choice: ({ choices }) => fc.constantFrom(...choices),
    flag: () => fc.boolean(),
    currency: () => fc.constantFrom('EUR', 'CAD'),
  };
  // Stones and appraisals are added below. A label comes back by name, and has a test of its own.
  const KINDS_WITHOUT_COLUMN = ['rows', 'references', 'photoName', 'fileName', 'instant'];
  const isGenerated = ({ kind, isBookkeeping, isLink, labelType }) =>
    !isBookkeeping && !isLink && !labelType && !KINDS_WITHOUT_COLUMN.includes(kind);
  const valuesOf = field => {
    if (!BY_KIND[field.kind]) throw new Error(`The round trip has no "${field.kind}" values.`);
    return BY_KIND[field.kind](field);
  };
  const recordsOf = fields => {
    const simple = fields.filter(isGenerated);
    const foreign = fc.record({ currency: BY_KIND.currency(), amount: BY_KIND.money() });
    const values = simple.flatMap(field => [
      [field.key, valuesOf(field)],
      ...(field.kind === 'money' ? [[foreignKeyOf(field.key), foreign]] : []),
    ]);
    return fc.record(Object.fromEntries(values), {
      requiredKeys: simple.filter(({ isRequired }) => isRequired).map(({ key }) => key),
    });
  };
  const pieces = fc
    .tuple(
      recordsOf(JEWELRY_FIELDS),
      fc.constantFrom('cm', 'in'),
      fc.array(recordsOf(GEMSTONE_FIELDS), { maxLength: 3 }),
      recordsOf(APPRAISAL_FIELDS).filter(appraisal => Object.keys(appraisal).length > 0)
    )
    .map(([fields, lengthUnit, stones, appraisal]) => ({
      ...withStatus(piece('', fields), fields.status),
      lengthUnit,
      gemstones: stones[0] && stones.map((stone, at) => ({ ...stone, id: `stone-${at + 1}` })),
      appraisals: [{ ...appraisal, id: 'appraisal-1' }],
    }));

  test.each([1, 2, 3, 400])('gives the same %i pieces, once, in another locale', async count => {
    const originals = fc.sample(pieces, { seed: count, numRuns: count });
    await app.put(...originals);
    const text = await app.exportText();

    const other = await startSheetApp(GERMAN);
    const plan = await other.importSheet(text);
    expect(plan.problems).toEqual([]);
    expect(plan.pieces.map(one => ({ ...one, createdAt: undefined }))).toEqual(originals);
    expect((await other.importSheet(text)).placesOf('known')).toHaveLength(count);
    expect(await other.exportText()).toBe(text);
  });

  test('an export with only the first columns is taken at its word too', async () => {
    const row = {
      Name: 'Total',
      Size: "'98",
      'Serial or certificate number': '1.23457E+11',
      'Gift from': 'No',
      Status: 'Sold',
      Buyer: "'=x",
      Currency: 'USD',
      ID: randomUUID(),
    };
    const { pieces: read } = await app.preview(
      Papa.unparse([row], { columns: FIRST_HEADINGS.split(',') })
    );
    expect(read).toMatchObject([
      {
        id: row.ID,
        name: 'Total',
        size: "'98",
        serialNumber: '1.23457E+11',
        giftFrom: 'No',
        soldTo: '=x',
      },
    ]);
  });

  test('keeps labels as they were named', async () => {
    await app.put({ type: 'category', id: 'own', name: 'Ring' }, piece('A', { categoryId: 'own' }));
    const other = await startSheetApp();
    await other.importSheet(await app.exportText());
    expect(rowsOf(await other.exportText())).toMatchObject([{ Category: 'Ring' }]);
  });
});
