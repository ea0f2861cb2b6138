import { readFileSync } from 'node:fs';

import { aPiece, startHeadlessApp } from '../../test/support/headlessApp';
import { createNodeDevice } from '../../test/support/nodeDevice';
import { aLabel, appraisedAt } from '../../test/support/records';
import { albumAsText, splitName } from '../records';
import { selectAlbum } from '../selectors';
import { KeepsakeActions } from './KeepsakeActions';

const RECEIVED = { side: 'received', grouping: 'person' };
const MEANT = { side: 'meant', grouping: 'person' };
const NANA = { personKey: 'nana' };

let app;
beforeEach(async () => {
  const printer = { outputs: ['download'] };
  app = await startHeadlessApp({
    device: createNodeDevice({ time: Date.UTC(2026, 2, 14, 12), printer }),
  });
  app.device.photos.scaledJpeg = async name => (name === 'gone.jpg' ? null : 'AAAA');
  await app.put(
    aLabel('location', 'Attic'),
    aPiece('Brooch', {
      ...{ giftKind: 'inherited', giftFrom: 'Nana', giftDate: '1987', story: 'Sewn into a hem.' },
      ...{ locationId: 'Attic', notes: 'Code 4711', meantFor: 'Priya', ...appraisedAt(41000) },
      photos: [{ fileName: 'a.jpg', caption: 'Code 4711' }],
    }),
    aPiece('Pearls', {
      ...{ giftFrom: 'Nana', otherGivers: ['Papa'], giftDate: '2008-06-14' },
      giftOccasion: 'Wedding',
    }),
    aPiece('Locket', {
      status: 'given',
      givenTo: 'Nana',
      givenDate: '2020',
      givenNote: 'Code 4711',
    }),
    aPiece('Tiara', { meantFor: 'Nana' })
  );
});
afterEach(() => app.close());

const make = (source, words) =>
  app.dispatch(KeepsakeActions.make({ source, ...words, output: 'download' }));

const htmlOf = async (source, words) => {
  await make(source, words);
  return readFileSync(app.device.shared.at(-1).path, 'utf8');
};

const textOf = async (source, words) =>
  (await htmlOf(source, words))
    .replace(/<head>.*<\/head>|<\/?bdi>/gs, '')
    .replace(/(<[^>]+>|\s)+/g, ' ')
    .trim();

const sharedTextOf = source => albumAsText(app.select(state => selectAlbum(state, source)));

test('a person’s keepsake is a cover and a page for each piece, and holds nothing private', async () => {
  expect(await textOf(NANA, { dedication: 'For Mia' })).toBe(
    'Nana and me 3 pieces · 1987 to 2020 For Mia ' +
      'Brooch Inherited from Nana · 1987 Sewn into a hem. ' +
      'Pearls A gift from Nana and Papa · Wedding · 2008 Locket Given to Nana · 2020'
  );
  expect(app.device.shared[0].name).toBe('nana-and-me-2026-03-14.html');
  expect(await htmlOf(NANA)).not.toMatch(/Attic|4711|Priya|Tiara|410/);
});

test('a person’s shared text says From and To, and not what is meant for them', () => {
  expect(sharedTextOf(NANA)).toBe(
    'Nana and me\n\nFrom Nana\n• Brooch · Inherited · 1987\n' +
      '• Pearls · Wedding · Jun 14, 2008 · with Papa\n\nTo Nana\n• Locket · 2020'
  );
});

test('a gift from two people has one page, and a title says which filters are on', async () => {
  expect((await textOf(RECEIVED)).match(/Pearls/g)).toHaveLength(1);
  expect(sharedTextOf({ ...RECEIVED, grouping: 'year', query: ' hem ' })).toBe(
    'Jewelry I was given · Matching “hem”\n\n1987\n• Brooch · Inherited from Nana · 1987'
  );
});

test('from the Meant for side it is a list of wishes by person, and no will', async () => {
  expect(await textOf(MEANT)).toBe(
    'My wishes for my jewelry These are my wishes as of Mar 14, 2026. ' +
      'This list is not a will, and does not replace one. ' +
      'For Nana Tiara For Priya Brooch Inherited from Nana · 1987 Sewn into a hem.'
  );
  expect((await htmlOf(MEANT)).match(/<img /g)).toHaveLength(1);
});

const FAMILY = { pieceIds: ['Ring', 'Brooch', 'Pendant', 'Locket', 'erased'] };
const putFamily = () =>
  app.put(
    aPiece('Ring', {
      ...{ purchaseStore: 'Atelier Nord', purchaseDate: '1985*', purchasePrice: 47110 },
      ...{ story: 'My first pay.', locationId: 'Attic', meantFor: 'priya', notes: 'Code 4711' },
    }),
    aPiece('Studs', { status: 'remade', remadeIntoId: 'Pendant', giftFrom: 'Nana' }),
    aPiece('Pendant', { remadeFromIds: ['Studs'], madeDate: '2021' }),
    aPiece('Locket', { status: 'sold', locationId: 'Attic', meantFor: 'Priya', soldAmount: 47110 })
  );

test('a book of any pieces keeps their order, and says where each came from', async () => {
  await putFamily();
  expect(await textOf(FAMILY)).toMatch(
    new RegExp(
      '^My jewelry and its stories 4 pieces · 1985 to 2021 ' +
        'Ring Bought at Atelier Nord · [Aa]bout 1985 My first pay. ' +
        'Brooch Inherited from Nana · 1987 Sewn into a hem. Pendant Made from Studs · 2021 Locket$'
    )
  );
});

test('each switch adds its own detail to owned pieces, and only the second says it is no will', async () => {
  await putFamily();
  const kept = await textOf(FAMILY, { includes: { locations: true } });
  expect(kept.match(/Kept in Attic/g)).toHaveLength(2);
  expect(kept).not.toMatch(/Priya|will|471|410/i);
  const meant = await textOf(FAMILY, { includes: { meantFor: true } });
  expect(meant.match(/Meant for Priya/g)).toHaveLength(2);
  expect(meant).toContain('This book is not a will');
  expect(meant).not.toMatch(/Attic|471|410/);
});

test('a giver has one spelling, and is named once on a gift', async () => {
  await app.put(
    aPiece('A', { giftFrom: 'MOM' }),
    aPiece('B', { giftFrom: 'mom', otherGivers: ['Lee, Jr.'] }),
    aPiece('C', { giftFrom: 'Mom', giftKind: 'inherited' })
  );
  for (const source of [{ personKey: 'mom' }, RECEIVED, { pieceIds: ['A', 'B', 'C'] }]) {
    const text = await textOf(source);
    expect([...new Set(text.match(/mom/gi))]).toEqual(['Mom']);
    expect(text).toMatch(/(Mom and|with) Lee, Jr\./);
  }
  expect(splitName('Lee, Jr., Ann, and Ivan & Sr. Mary')).toEqual([
    'Lee, Jr.',
    'Ann',
    'Ivan',
    'Sr. Mary',
  ]);
});

test('a gift that went back to its giver counts once, and so does one that was remade', async () => {
  await app.put(
    aPiece('Pin', {
      giftFrom: 'Bo',
      giftDate: '2001',
      status: 'given',
      givenTo: 'bo',
      givenDate: '2009-05',
    }),
    aPiece('Studs', { giftFrom: 'Bo', status: 'remade', remadeIntoId: 'Pendant' }),
    aPiece('Pendant', { remadeFromIds: ['Studs'] })
  );
  expect(await textOf({ personKey: 'bo' })).toBe(
    'From Bo 2 pieces · 2001 Pin A gift from Bo · 2001 · Given back in 2009 Studs A gift from Bo'
  );
});

test('a dedication keeps its blank lines, and gets its own page if the cover cannot hold it', async () => {
  const short = await htmlOf(NANA, { dedication: 'For Mia\n\n\nLove' });
  expect(short).toMatch(/For Mia<\/p><br><br><p dir="auto">Love.*<\/table>\s*<article/s);
  const long = await htmlOf(NANA, { dedication: 'Mia\n'.repeat(30) });
  expect(long).toMatch(/<\/table>\s*<div class="dedication page">/);
});

test('many pieces with neither photo nor story end the book as a list', async () => {
  await app.put(
    ...['A', 'B', 'C'].map(id => aPiece(id, { giftFrom: 'Nana' })),
    aPiece('D', { giftFrom: 'Nana', photos: [{ fileName: 'gone.jpg' }] })
  );
  expect(await make(NANA)).toEqual({ isDelivered: true, missingPhotos: 1 });
  const html = await htmlOf(NANA);
  expect([html.match(/<article/g).length, html.match(/class="detail"/g).length]).toEqual([1, 6]);
});

test.each([RECEIVED, MEANT])('whatever is typed stays text on the $side side', async source => {
  const typed = '"><script>&{{name}}';
  const fields = { name: typed, giftFrom: typed, giftOccasion: typed, meantFor: typed };
  await app.put(aPiece('x', { ...fields, story: typed, photos: [{ fileName: 'a.jpg' }] }));
  const html = await htmlOf(source, { title: typed, dedication: typed });
  expect(html).not.toContain('<script');
  expect(html).toContain('&quot;&gt;&lt;script&gt;&amp;{{name}}');
});

test('long stories leave less room for photos, and too much is refused', async () => {
  const withStories = (count, story) =>
    Array.from({ length: count }, (_, at) =>
      aPiece(`p${at}`, { giftFrom: 'Nana', story, photos: [{ fileName: 'a.jpg' }] })
    );
  app.device.photos.scaledJpeg = async (name, side) => 'A'.repeat(side * side * 0.3);
  await app.put(...withStories(60, '翠'.repeat(40000)));
  expect(Buffer.byteLength(await htmlOf(NANA))).toBeLessThan(15e6);

  await app.put(...withStories(130, '翠'.repeat(40000)));
  await expect(make(NANA)).rejects.toMatchObject({ key: 'keepsake:refused.tooLong' });
  await app.put(...withStories(1000));
  await expect(make(NANA)).rejects.toMatchObject({ key: 'keepsake:refused.pieces' });
  await expect(make({ personKey: 'priya' })).rejects.toMatchObject({ key: 'keepsake:nothing' });
});
