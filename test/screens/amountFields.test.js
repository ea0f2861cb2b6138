import { screen } from '@testing-library/react-native';

import { aPiece } from '../support/headlessApp';
import { fill, openApp, tap } from '../support/screenApp';

const euros = amount => ({ currency: 'EUR', amount });

test('retyping a foreign price, with or without its sign, keeps what it was in dollars', async () => {
  const price = { purchasePrice: 261000, purchasePriceForeign: euros(240000) };
  await openApp({ records: [aPiece('ring', { name: 'Ring', ...price })] });
  await tap(/^Ring/, 'Edit');
  for (const Price of ['', '2450']) await fill({ Price });
  expect(screen.getByLabelText('Price in USD')).toHaveDisplayValue('2610');
  for (const Price of ['', '€', '€2460', '€', '', '2450', '2450 €']) await fill({ Price });
  await tap('Save');
  await screen.findAllByText(/€2,450/);
  await screen.findAllByText(/\$2,610/);
});

test('a row does not take the currency of one that is removed above it', async () => {
  const appraisals = [
    { id: 'a', appraisedValueForeign: euros(90000), appraisalDate: '2019' },
    { id: 'b', appraisedValue: 150000, appraisalDate: '2021' },
  ];
  await openApp({ records: [aPiece('ring', { name: 'Ring', appraisals })] });
  await tap(/^Ring/, 'Edit', 'Edit Appraisal 1', 'Edit Appraisal 2', 'Remove Appraisal 1');
  await fill({ 'Appraised value': '1600' });
  await tap('Save');
  await screen.findAllByText(/\$1,600/);
  expect(screen.queryByText(/€/)).toBeNull();
});
