import { fireEvent, screen } from '@testing-library/react-native';

import { aPiece } from '../support/headlessApp';
import { control, fill, openApp, settle, tap, text } from '../support/screenApp';

const SAFE = { type: 'location', id: 'bedroom', name: 'Bedroom safe' };
const FIND = 'Find or add a name';

const input = label => screen.getAllByLabelText(label).findLast(node => node.type === 'TextInput');
const typeAndReturn = async (label, words) => {
  await fill({ [label]: words });
  fireEvent(input(label), 'submitEditing');
  await settle();
};

test('Return takes a label as typed, and one made in a discarded form does not stay', async () => {
  await openApp({ records: [SAFE, aPiece('ring', { name: 'Ring' })] });
  await tap('Add jewelry', /^Location:/);
  await typeAndReturn(FIND, 'x'.repeat(200));
  expect(screen.getByRole('alert')).toHaveTextContent(/characters/);
  await fill({ [FIND]: 'Attic' });
  expect(screen.queryByRole('alert')).toBeNull();
  await typeAndReturn(FIND, 'bedroom  SAFE');
  await tap('Location: Bedroom safe');
  await typeAndReturn(FIND, 'Attic');
  await control('Location: Attic');
  await tap('Back', 'Discard');

  await tap('List actions', 'Select pieces', /^Ring/, 'Move');
  await text('Bedroom safe');
  expect(screen.queryByText('Attic')).toBeNull();
  await typeAndReturn(FIND, 'Safe');
  await text(/^Moved .* to “?Safe/);
});

test('dates are picked by year and shown in the region’s form, and an edit can be undone', async () => {
  const photos = [{ id: 'photo', fileName: 'ring.jpg' }];
  await openApp({
    today: '2026-06-15',
    records: [aPiece('ring', { name: 'Ring', purchaseDate: '2021-03-04', photos })],
  });
  await tap(/^Ring/, 'Edit');
  const field = () => screen.getByDisplayValue(/1987|2021/);
  expect(field()).toHaveDisplayValue('03/04/2021');
  await tap('Pick a date', /Choose a year/, '1987', 'Sometime in 1987');
  expect(field()).toHaveDisplayValue('1987');
  fireEvent.changeText(field(), '1987-5-6');
  expect(field()).toHaveDisplayValue('1987-5-6');
  fireEvent(field(), 'blur');
  expect(field()).toHaveDisplayValue('05/06/1987');

  await tap('Photo 1', 'Remove photo', 'Save');
  await text(/May 6, 1987/);
  expect(screen.queryByLabelText('Open photo')).toBeNull();
  await tap('Undo');
  await text(/Mar 4, 2021/);
  await control('Open photo');

  await tap('Edit', 'Add gemstone');
  await fill({ Count: 'many' });
  await tap('Add gemstone');
  await fill({ Count: 'few' });
  await tap('Save');
  const errors = screen.getAllByRole('alert').length;
  await fill({ Count: '2' });
  expect(screen.getAllByRole('alert')).toHaveLength(errors - 1);
});

test('people are listed by commas, and the last needs no Return; a currency is picked', async () => {
  await openApp();
  await tap('Looks', 'Add look');
  await fill({ Name: 'Gala', 'Who were you with?': 'Ann, Bo, ann, Cy' });
  await tap('Remove Bo', 'Save');
  await tap(/^Gala/, 'Edit');
  await control('Remove Ann');
  await control('Remove Cy');
  expect(screen.queryByText('Bo')).toBeNull();

  await tap('Back', 'Back', 'More', /^Currency/);
  await typeAndReturn('Search', 'EUO');
  await text('Nothing matches');
  await typeAndReturn('Search', 'euro');
  await control(/^Currency.*EUR/);
});
