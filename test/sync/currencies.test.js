import { ConflictActions, RecordActions, SettingActions, SyncActions } from '../../src/actions';
import { JEWELRY_FIELDS, showValue } from '../../src/records';
import { selectCurrency, selectShowContext } from '../../src/selectors';
import { backUp, restore } from '../support/backups';
import { aPiece } from '../support/headlessApp';
import { withSheets } from '../support/spreadsheets';
import { createMemoryCloud } from './memoryCloud';
import { startSyncedApp, syncInTurn } from './syncedApp';

const yen = amount => ({ currency: 'JPY', amount });
const dollars = amount => ({ currency: 'USD', amount });
const euros = amount => ({ currency: 'EUR', amount });
const aWish = (id, price) => ({ type: 'wishItem', id, name: id, priority: 2, price });

let inDollars;
let inYen;

const amountsOn = app => {
  const [ring, wish] = [app.find('jewelry', 'ring'), app.find('wishItem', 'tiara')];
  return {
    currency: app.select(selectCurrency),
    ring: ring?.purchasePrice ?? ring?.purchasePriceForeign,
    wish: wish?.price ?? wish?.priceForeign,
  };
};
const meet = () => syncInTurn(inDollars, inYen, inDollars, inYen);
const expectOnBoth = amounts => {
  expect([inDollars, inYen].map(amountsOn)).toEqual([amounts, amounts]);
  expect([inDollars, inYen].map(app => [app.phase(), app.conflicts()])).toEqual(
    Array(2).fill(['done', []])
  );
};

beforeEach(async () => {
  const account = new Map();
  inDollars = await startSyncedApp(createMemoryCloud(account));
  inYen = await startSyncedApp(createMemoryCloud(account), {
    locale: { ...inDollars.device.locale, currency: 'JPY' },
    time: inDollars.device.time + 1000,
  });
  const appraisals = [{ id: 'a', appraisedValue: 40000 }];
  await inDollars.put(aPiece('ring', { purchasePrice: 25000, appraisals }));
});

describe('a phone in yen that saved a wish before its first sync', () => {
  beforeEach(async () => {
    await inYen.put(aWish('tiara', 5000000));
    await meet();
  });

  test('relabels nothing and adds nothing until she answers', () => {
    expect([inDollars, inYen].map(amountsOn)).toEqual([
      { currency: 'USD', ring: 25000 },
      { currency: 'JPY', wish: 5000000 },
    ]);
    expect(inYen.report().currencyClash).toMatchObject({ here: 'JPY', there: 'USD', hereCount: 1 });
  });

  test.each(['dollar', 'yen'])(
    'keeps its yen as foreign after an answer on the %s phone',
    async on => {
      const app = on === 'yen' ? inYen : inDollars;
      await app.dispatch(SyncActions.answerCurrency({ currency: 'USD', isMislabelled: false }));
      await meet();
      expectOnBoth({ currency: 'USD', ring: 25000, wish: yen(5000000) });
    }
  );

  test('keeps the dollars as foreign, in rows and in what is entered before the answer arrives', async () => {
    await inYen.dispatch(SyncActions.answerCurrency({ currency: 'JPY', isMislabelled: false }));
    await inDollars.put(aPiece('ring', { purchasePrice: 26000 }));
    await meet();
    expectOnBoth({ currency: 'JPY', ring: dollars(26000), wish: 5000000 });
    expect(inYen.find('jewelry', 'ring').appraisals).toEqual([
      { id: 'a', appraisedValueForeign: dollars(40000) },
    ]);
  });

  test('keeps what an amount in a third currency came to, and gives it back with its currency', async () => {
    await inDollars.put(aPiece('ring', { purchasePriceForeign: euros(23000) }));
    await inYen.dispatch(SyncActions.answerCurrency({ currency: 'JPY', isMislabelled: false }));
    await meet();
    expectOnBoth({
      currency: 'JPY',
      ring: { ...euros(23000), equivalent: dollars(25000) },
      wish: 5000000,
    });
    const price = JEWELRY_FIELDS.find(({ key }) => key === 'purchasePrice');
    const shown = showValue(price, inYen.find('jewelry', 'ring'), inYen.select(selectShowContext));
    expect(shown).toMatch(/€230.*\$250/);

    await inYen.dispatch(SettingActions.setCurrency('USD'));
    await meet();
    const { purchasePrice, purchasePriceForeign } = inDollars.find('jewelry', 'ring');
    expect([purchasePrice, purchasePriceForeign]).toEqual([25000, euros(23000)]);
  });

  test('gives back dollars when an import that changed a price is undone', async () => {
    await withSheets(inDollars).importSheet('Name,Price\nring,300\n', { updatesAll: true });
    await inYen.dispatch(SyncActions.answerCurrency({ currency: 'JPY', isMislabelled: false }));
    await meet();
    expectOnBoth({ currency: 'JPY', ring: dollars(30000), wish: 5000000 });
    await inDollars.dispatch(RecordActions.undoKept());
    await meet();
    expectOnBoth({ currency: 'JPY', ring: dollars(25000), wish: 5000000 });
  });

  test('is relabelled only if she says that it was mislabelled', async () => {
    await inDollars.dispatch(SyncActions.answerCurrency({ currency: 'USD', isMislabelled: true }));
    await meet();
    expectOnBoth({ currency: 'USD', ring: 25000, wish: 5000000 });
  });

  test('asks again if the two phones were answered differently, and loses no amount', async () => {
    Object.assign(inYen.cloud, { isOnline: false });
    await inYen.dispatch(SyncActions.answerCurrency({ currency: 'JPY', isMislabelled: false }));
    await inDollars.dispatch(SyncActions.answerCurrency({ currency: 'USD', isMislabelled: false }));
    Object.assign(inYen.cloud, { isOnline: true });
    await meet();
    await inYen.dispatch(SyncActions.answerCurrency({ currency: 'USD', isMislabelled: false }));
    await meet();
    expectOnBoth({ currency: 'USD', ring: 25000, wish: yen(5000000) });
  });
});

test('a phone with no amounts that was set to another currency cannot relabel the collection', async () => {
  await inYen.dispatch(SettingActions.setCurrency('CHF'));
  await meet();
  expect([inDollars.phase(), amountsOn(inDollars).currency]).toEqual(['currencyClash', 'USD']);
});

test('a correction relabels on every device without a question, and adopts foreign amounts', async () => {
  await inDollars.put({ ...aWish('tiara'), priceForeign: { currency: 'CAD', amount: 8000 } });
  await meet();
  const { changes } = await inYen.dispatch(SettingActions.setCurrency('CAD'));
  await meet();
  expectOnBoth({ currency: 'CAD', ring: 25000, wish: 8000 });

  await inYen.dispatch(RecordActions.undo(changes));
  await meet();
  expectOnBoth({ currency: 'USD', ring: 25000, wish: { currency: 'CAD', amount: 8000 } });
});

test('a correction to the currency that an amount was typed in takes that amount', async () => {
  await inDollars.put(aPiece('ring', { purchasePriceForeign: euros(23000) }));
  await inDollars.dispatch(SettingActions.setCurrency('EUR'));
  await meet();
  expect(inYen.find('jewelry', 'ring')).toMatchObject({
    purchasePrice: 23000,
    purchasePriceForeign: dollars(25000),
  });
});

describe('a foreign amount, when the currency is corrected', () => {
  const correct = async (...codes) => {
    for (const code of codes) {
      await inDollars.dispatch(SettingActions.setCurrency(code));
      await meet();
    }
  };

  beforeEach(async () => {
    await inDollars.put({ ...aWish('tiara'), priceForeign: euros(25000) });
    await meet();
  });

  test('counts while its currency is the collection’s, and is foreign again afterwards', async () => {
    await correct('EUR');
    expectOnBoth({ currency: 'EUR', ring: 25000, wish: 25000 });
    await correct('GBP');
    expectOnBoth({ currency: 'GBP', ring: 25000, wish: euros(25000) });
    await correct('EUR', 'USD');
    expectOnBoth({ currency: 'USD', ring: 25000, wish: euros(25000) });
  });

  test('keeps its currency in a row, and with what it came to', async () => {
    const appraisals = [{ id: 'a', appraisedValue: 26100, appraisedValueForeign: euros(24000) }];
    await inDollars.put(aPiece('ring', { appraisals }));
    await correct('EUR', 'GBP', 'USD');
    expect(inYen.find('jewelry', 'ring').appraisals).toMatchObject(appraisals);
  });

  test('keeps its currency if another device entered it meanwhile, or a backup brings it', async () => {
    await inYen.put({ ...aWish('comb'), priceForeign: euros(9000) });
    const backup = await backUp(inYen);
    await inDollars.dispatch(SettingActions.setCurrency('EUR'));
    await restore(inDollars, backup);
    await correct('EUR', 'USD');
    [inDollars, inYen].forEach(app => {
      const { price, priceForeign } = app.find('wishItem', 'comb');
      expect([price, priceForeign, app.conflicts()]).toEqual([undefined, euros(9000), []]);
    });
  });

  test.each(['a correction', 'Undo'])(
    'keeps its currency in a conflict copy after %s',
    async way => {
      await inDollars.put({ type: 'wishItem', id: 'tiara', priceForeign: euros(26000) });
      await inYen.put({ type: 'wishItem', id: 'tiara', priceForeign: euros(27000) });
      await meet();
      const { changes } = await inDollars.dispatch(SettingActions.setCurrency('EUR'));
      await inDollars.dispatch(
        way === 'Undo' ? RecordActions.undo(changes) : SettingActions.setCurrency('USD')
      );
      await inDollars.dispatch(ConflictActions.restore(inDollars.conflicts()));
      await meet();
      expectOnBoth({ currency: 'USD', ring: 25000, wish: euros(26000) });
    }
  );
});

test('a foreign amount is not relabelled by a phone whose region has its currency', async () => {
  const account = new Map();
  inDollars = await startSyncedApp(createMemoryCloud(account));
  inYen = await startSyncedApp(createMemoryCloud(account), { locale: inYen.device.locale });
  await inDollars.put({ ...aWish('tiara'), priceForeign: yen(5000000) });
  await meet();
  expectOnBoth({ currency: 'USD', wish: yen(5000000) });
});
