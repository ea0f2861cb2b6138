/** @alsoOnAndroid */
import { fireEvent, screen, within } from '@testing-library/react-native';

import { phone } from '../setup/phone';
import { aPiece } from '../support/headlessApp';
import { control, isChosen, openApp, rows, settle, tap, text } from '../support/screenApp';
import { testOnIosOnly } from '../support/testOnIosOnly';

const openMore = async () => {
  await tap('More');
  await settle(50);
};

const importFile = async content => {
  phone.nextDocument('jewelry.csv', content);
  await openMore();
  await tap('Import CSV or Excel');
};

describe('import', () => {
  test('fills the empty list, once for a double tap, and Undo empties it again', async () => {
    await openApp();
    phone.nextDocument('box.csv', 'Item,Maker,Cost\nGold ring,Ash,16.99\nPin,,19.99\n,,5');
    await tap('Import CSV or Excel');
    await text('$36.98');
    await text('1 row has no name and is left out (row 4).');

    const confirm = await control('Import 2 pieces');
    fireEvent.press(confirm);
    fireEvent.press(confirm);
    await text('Imported 2 pieces');
    expect(rows().getAllByText('Gold ring')).toHaveLength(1);

    await tap('Undo');
    expect(await text(/No jewelry yet/)).toBeOnTheScreen();
  });

  testOnIosOnly(
    'tells known rows from changed, updates and leaves out as asked, and undoes it later',
    async () => {
      await openApp();
      await importFile('Name,Price,Stones\nRing,5,Garnet\nCuff,7,');
      await tap('Import 2 pieces');
      await text('Imported 2 pieces');
      await importFile('Name,Price\nRing,5.00\nCuff,7');
      await text(/This file is already in/);
      expect(await control('Nothing to import')).toBeDisabled();
      await tap('Back');

      await importFile(
        'Name,Price,Recipient,Stones\nRing,5,,9 Garnet\nCuff,7,,\nPin,8,Niece,\nSold items,,,\nClip,9,,'
      );
      await text('Gemstones: Garnet × 1 → Garnet × 9');
      await tap('Given to', 'They are sold · suggested', 'Back', 'Keep editing');
      await tap('Rows', 'Import row 6, Clip');
      await text('Row 6 · Left out');
      await text('Given away');
      await tap('Import 1 and update 1');
      await text('Imported 1 piece · Updated 1 piece');

      await openMore();
      await tap('Undo last import', 'Undo import');
      await text('Removed 1 piece · Took back 1 update');
      expect(screen.queryByText('Undo last import')).toBeNull();
    }
  );

  testOnIosOnly(
    'takes a guessed price, and a different answer for each row that shares a value',
    async () => {
      await openApp();
      await importFile('Item,Still have,Price\nBand,No,about $45\nAnklet,No,20\nCuff,Yes,5');
      await tap('$45 · suggested');
      await text('$70');
      await tap('One by one');
      fireEvent.press(within(screen.getByLabelText('Anklet')).getByLabelText('Lost'));
      await settle(50);
      await tap('Import 3 pieces');
      await text('Imported 3 pieces');
      expect([rows().queryByText('Anklet'), !!rows().queryByText('Band')]).toEqual([null, true]);
    }
  );

  testOnIosOnly(
    'is refused with the fix, then corrected, and outlasts a failed write',
    async () => {
      await openApp();
      await importFile(Buffer.from('504b030414000600e9ff', 'hex'));
      await text(/save it as .xlsx or “CSV UTF-8”/);
      phone.nextDocument('saved.csv', 'cut,Bought on,Price,Era\nIdeal,03/04/2020,lots,Deco');
      await tap('Choose another file');
      await text(/Every piece needs a name/);
      await tap('cut (“Ideal”) · suggested');
      await text('Row 2, Price: “lots”');
      expect(await isChosen('Mar 4, 2020')).toBe(true);

      await tap('Apr 3, 2020', 'Era: Add to Notes', 'Leave out');
      fireEvent.press(await screen.findByRole('button', { expanded: false }));
      await text('Price: lots');
      expect(screen.getAllByText('Apr 3, 2020')).toHaveLength(2);

      phone.failNextWrite('database');
      await tap('Import 1 piece');
      await text(/no room left/);
      await tap('Import 1 piece');
      await text('Imported 1 piece');
      expect(rows().getByText('Ideal')).toBeOnTheScreen();
    }
  );
});

describe('export', () => {
  test('offers a header and three rows in the share sheet', async () => {
    await openApp({ today: '2026-06-15', records: ['A', 'B', 'C'].map(id => aPiece(id)) });
    await openMore();
    await tap('Export CSV');
    await text('Exported 3 pieces');
    expect(phone.shared).toHaveLength(1);
    const [{ name, text: content }] = phone.shared;
    expect(name).toBe('jewelry-2026-06-15.csv');
    const lines = content.trim().split('\r\n');
    expect(lines.map(line => line.split(',')[0])).toEqual(['Name', 'A', 'B', 'C']);
  });

  testOnIosOnly('says when there is nothing to export', async () => {
    await openApp();
    await openMore();
    await tap('Export CSV');
    await text('Nothing to export.');
    expect(phone.shared).toEqual([]);
  });
});
