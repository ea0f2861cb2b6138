import { aPiece } from '../support/headlessApp';
import { fill, openApp, tap, text } from '../support/screenApp';

const euros = amount => ({ currency: 'EUR', amount });

test('retyping a foreign price keeps what it was in dollars', async () => {
  const price = { purchasePrice: 261000, purchasePriceForeign: euros(240000) };
  const app = await openApp({ records: [aPiece('ring', { name: 'Ring', ...price })] });
  await tap(/^Ring/, 'Edit');
  await fill({ Price: '' });
  await fill({ Price: '2450' });
  await tap('Save');
  await text(/€2,450/);
  expect(app.find('jewelry', 'ring')).toMatchObject({
    purchasePrice: 261000,
    purchasePriceForeign: euros(245000),
  });
});

test('a row does not take the currency of one that is removed above it', async () => {
  const appraisals = [
    { id: 'a', appraisedValueForeign: euros(90000), appraisalDate: '2019' },
    { id: 'b', appraisedValue: 150000, appraisalDate: '2021' },
  ];
  const app = await openApp({ records: [aPiece('ring', { name: 'Ring', appraisals })] });
  await tap(/^Ring/, 'Edit', 'Edit Appraisal 1', 'Edit Appraisal 2', 'Remove Appraisal 1');
  await fill({ 'Appraised value': '1600' });
  await tap('Save');
  await text(/\$1,600/);
  expect(app.find('jewelry', 'ring').appraisals).toEqual([
    { id: 'b', appraisedValue: 160000, appraisalDate: '2021' },
  ]);
});
