import fc from 'fast-check';

import { createPhotoMatcher } from './photoMatches';

const matcherFor = pieces =>
  createPhotoMatcher(Object.entries(pieces).map(([id, piece]) => ({ id, ...piece })));

const matchesOf = matcherFor({
  pearls: { name: 'Nana’s Pearls' },
  emerald: { name: 'Émeraude', serialNumber: '21-43-81' },
  band: { name: 'Gold ring', sheetPhotoName: 'IMG_0012.HEIC' },
  signet: { name: 'Gold ring', sheetPhotoName: 'C:\\Pictures\\a 1.jpg; b.png' },
  second: { name: 'Gold ring 2' },
  link: { name: 'Cuff', sheetPhotoName: 'https://example.com/x/wide%20cuff.jpg?v=3' },
  kanji: { name: '指輪' },
  sign: { name: '💍' },
  dots: { name: '...' },
  bead1: { name: 'Bead 1' },
  bead11: { name: 'Bead 11' },
  locket: { name: 'Locket' },
  locket2: { name: 'Locket 2' },
  watch: { name: 'Watch', serialNumber: 'XK-5678' },
  left: { name: 'Left clip', sheetPhotoName: 'pair.jpg; 2019/cover.jpg' },
  right: { name: 'Right clip', sheetPhotoName: 'pair.jpg; 2020/cover.jpg' },
});

// A question mark follows a doubtful match.
test.each([
  ['nanas_pearls.JPG', 'pearls'],
  ['Nana’s Pearls (2).jpg', 'pearls'],
  ['Nana’s Pearls 2.jpg', 'pearls'],
  ['nanas-pearls-back.png', 'pearls'],
  ['Nana’s Pearls copy 2.png', 'pearls'],
  ['Nana’s Pearls - Copy (2).png', 'pearls'],
  ['Copy of Nana’s Pearls.png', 'pearls'],
  ['E\u0301meraude.jpg', 'emerald'],
  ['214381.jpg', 'emerald'],
  ['img_0012.jpeg', 'band'],
  ['IMG_0012', 'band'],
  ['IMG_0012 (1).PNG', 'band'],
  ['IMG_E0012.HEIC', 'band'],
  ['IMG_0012~2.jpg', 'band'],
  ['a 1.jpg', 'signet'],
  ['b.jpg', 'signet'],
  ['wide cuff.jpg', 'link'],
  ['Gold ring 2.jpg', 'second'],
  ['指輪.jpg', 'kanji'],
  ['XK-5678 (1).jpg', 'watch'],
  ['xk5678_back.jpg', 'watch'],
  ['XK-567-8.jpg', 'watch?'],
  ['Bead 1 (1).jpg', 'bead1'],
  ['Bead 1-1.jpg', 'bead1'],
  ['bead11.jpg', 'bead11'],
  ['Locket (2).jpg', 'locket?'],
  ['Locket (3).jpg', 'locket'],
  ['Locket 3.jpg', 'locket?'],
  ['pair.jpg', 'left right'],
  ['cover.jpg', 'left? right?'],
  ['XK-567 (8).jpg', ''],
  ['Bead (1).jpg', ''],
  ['Bead 2.jpg', ''],
  ['Gold ring.jpg', ''],
  ['Gold ring 3.jpg', ''],
  ['IMG_0013.jpg', ''],
  ['Cuff links.jpg', ''],
  ['', ''],
])('the file %j stands for %j', (name, ids) => {
  const found = matchesOf(name).map(match => `${match.pieceId}${match.isDoubtful ? '?' : ''}`);
  expect(found.join(' ')).toBe(ids);
});

test('a copy or an edit matches its own piece, and never a numbered neighbour', () => {
  const numbered = Object.fromEntries(
    Array.from({ length: 120 }, (_, number) => [number, { name: `Ring ${number}` }])
  );
  const matchesOfRing = matcherFor(numbered);
  const marks = [' (#)', '(#)', ' copy #', '-#', '_#', '_back', ' back #', '~#', ' - Copy (#)'];
  fc.assert(
    fc.property(fc.nat(119), fc.constantFrom(...marks), fc.nat(12), (number, mark, count) => {
      const found = matchesOfRing(`Ring ${number}${mark.replace('#', count)}.jpg`);
      expect(found).toMatchObject([{ pieceId: String(number), isDoubtful: false }]);
    }),
    { seed: 27 }
  );
});
