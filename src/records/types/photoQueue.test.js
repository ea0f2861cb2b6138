import { aPiece } from '../../../test/support/headlessApp';
import { createPhotoMatcher, nameFromFile } from './photoQueue';

const matchOf = createPhotoMatcher([
  aPiece('pearls', { name: 'Nana’s Pearls' }),
  aPiece('emerald', { name: 'Émeraude', serialNumber: '21-43-81' }),
  aPiece('band', { name: 'Gold ring', sheetPhotoName: 'IMG_0012.HEIC' }),
  aPiece('signet', { name: 'Gold ring', sheetPhotoName: 'C:\\Pictures\\a 1.jpg; b.png' }),
  aPiece('second', { name: 'Gold ring 2' }),
  aPiece('link', { name: 'Cuff', sheetPhotoName: 'https://example.com/x/wide%20cuff.jpg?v=3' }),
  aPiece('kanji', { name: '指輪' }),
  aPiece('sign', { name: '💍' }),
  aPiece('dots', { name: '...' }),
]);

test.each([
  ['nanas_pearls.JPG', 'pearls'],
  ['Nana’s Pearls (2).jpg', 'pearls'],
  ['nanas-pearls-back.png', 'pearls'],
  ['E\u0301meraude.jpg', 'emerald'],
  ['214381.jpg', 'emerald'],
  ['img_0012.jpeg', 'band'],
  ['IMG_0012', 'band'],
  ['a 1.jpg', 'signet'],
  ['b.jpg', 'signet'],
  ['wide cuff.jpg', 'link'],
  ['Gold ring 2.jpg', 'second'],
  ['指輪.jpg', 'kanji'],
  ['Gold ring.jpg', undefined],
  ['Gold ring 3.jpg', undefined],
  ['IMG_0013.jpg', undefined],
  ['Cuff links.jpg', undefined],
  ['', undefined],
])('the file %j stands for %s', (name, id) => {
  expect(matchOf(name)).toBe(id);
});

test.each([
  ['ruby_ring.jpg', 'Ruby ring'],
  ['IMG_4381.jpg', ''],
  ['PXL_20240101_120000.jpg', ''],
  ['image.jpg', ''],
  ['', ''],
])('the file %j suggests the name %j', (file, name) => {
  expect(nameFromFile(file)).toBe(name);
});
