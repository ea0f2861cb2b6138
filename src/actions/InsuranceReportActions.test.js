import { readFileSync } from 'node:fs';

import fc from 'fast-check';
import { strToU8, unzipSync } from 'fflate';

import { aPiece, startHeadlessApp } from '../../test/support/headlessApp';
import { createNodeDevice } from '../../test/support/nodeDevice';
import { UserError } from '../utilities';
import { InsuranceReportActions } from './InsuranceReportActions';

let app;

beforeEach(async () => {
  const printer = { outputs: ['download'] };
  app = await startHeadlessApp({
    device: createNodeDevice({ time: Date.UTC(2026, 2, 14, 12), printer }),
  });
});

const make = (request, task) =>
  app.dispatch(InsuranceReportActions.make({ ...request, output: 'download' }, task));

const htmlOf = async (request, task) => {
  await make(request, task);
  return readFileSync(app.device.shared.at(-1).path, 'utf8');
};

const textOf = async request =>
  (await htmlOf(request)).replace(/<head>.*<\/head>|<\/?bdi>/gs, '').replace(/(<[^>]+>|\s)+/g, ' ');

const appraised = (appraisedValue, appraisalDate) => ({
  id: `${appraisedValue}`,
  appraisedValue,
  appraisalDate,
});

const withPhotos = (id, count) =>
  aPiece(id, {
    photos: Array.from({ length: count }, (_, at) => ({ fileName: `${id}-${at}.jpg` })),
  });

test('without a choice it covers what is owned, by name, after a summary', async () => {
  await app.put(
    aPiece('b', {
      name: 'Ring 10',
      purchasePrice: 1699,
      appraisals: [appraised(50000, '2025'), appraised(100, '2001')],
    }),
    aPiece('a', { name: 'Ring 2', purchasePrice: 1999 }),
    aPiece('c', { name: 'Tiara', purchasePrice: 0, giftDate: '1987' }),
    aPiece('sold', { status: 'sold', purchasePrice: 5 }),
    aPiece('binned', { deleted: true, purchasePrice: 5 })
  );
  const text = await textOf();
  expect(text).toContain(
    'Prepared on Mar 14, 2026 from the owner’s records Pieces 3 Owned Total appraised $500 ' +
      'Total paid $36.98 1 piece has no price Without appraisal 2'
  );
  expect(text).toContain(
    '1 Ring 2 Owned $19.99 – 2 Ring 10 Owned $16.99 $500 3 Tiara Owned – – Total $36.98 $500'
  );
  expect(app.device.shared[0].name).toBe('insurance-report-2026-03-14.html');
});

test('a stolen piece shows its date, its reference and all that identifies it', async () => {
  await app.put(
    aPiece('kept'),
    aPiece('ring', {
      name: 'Halo ring',
      status: 'lost',
      lostDate: '2026-02-01',
      lostReference: 'PD-114',
      categoryId: 'built-in-rings',
      designer: 'Atelier Nord',
      details: 'Milgrain edge',
      material: '18k gold',
      size: '6',
      lengthValue: 2.5,
      lengthUnit: 'cm',
      weightGrams: 4.2,
      serialNumber: 'GIA 123',
      gemstones: [{ id: 'g', type: 'Diamond', count: 14, carat: 0.35, color: 'G', clarity: 'VS1' }],
      purchasePrice: 240000,
      purchaseDate: '2021-03',
      purchaseStore: 'Mall Shop',
      appraisals: [{ ...appraised(320000, '2025-05-04'), appraiser: 'City Assay' }],
    })
  );
  const text = await textOf({ pieceIds: ['ring', 'unknown'] });
  expect(text).toContain('Pieces 1 Lost or stolen Total appraised $3,200');
  expect(text).toContain(
    '1 Halo ring Lost or stolen · Feb 1, 2026 · Reference PD-114 $3,200 No photo Category Rings ' +
      'Designer Atelier Nord Description Milgrain edge Material 18k gold ' +
      'Gemstones Diamond × 14 · 0.35 ct total · G · VS1 Measurements Size 6 · 2.5 cm long · 4.2 g ' +
      'Serial number GIA 123 Purchase $2,400 · Mar 2021 · Mall Shop ' +
      'Latest appraisal $3,200 · May 4, 2025 · City Assay'
  );
  expect(text).not.toContain('kept');
});

test('mixed statuses are totalled apart, and nobody who has a piece now is named', async () => {
  await app.put(
    aPiece('a', { appraisals: [appraised(50000)] }),
    aPiece('b', { status: 'sold', soldTo: 'Priya', appraisals: [appraised(90000)] }),
    aPiece('c', { status: 'given', givenTo: 'Priya' })
  );
  const text = await textOf({ pieceIds: ['a', 'b', 'c'], includes: { givers: true } });
  expect(text).toContain('Owned 1 $500 Sold 1 $900 Given away 1 Not known');
  expect(text).not.toContain('Priya');
});

test.each([
  [undefined, []],
  ['locations', ['Attic']],
  ['notes', ['Code 4711']],
  ['givers', ['Nana', 'Engagement']],
])('with %s switched on, the private words are %j', async (key, expected) => {
  await app.put(
    { type: 'location', id: 'attic', name: 'Attic' },
    aPiece('a', {
      locationId: 'attic',
      notes: 'Code 4711',
      giftFrom: 'Nana',
      giftOccasion: 'Engagement',
    })
  );
  const html = await htmlOf({ includes: key && { [key]: true } });
  expect(['Attic', 'Code 4711', 'Nana', 'Engagement'].filter(word => html.includes(word))).toEqual(
    expected
  );
});

test('whatever is typed stays text', async () => {
  await app.device.photos.writeBytes('a.jpg', Buffer.from('jpeg'));
  const htmlWith = async text => {
    const piece = {
      name: text,
      details: text,
      size: text,
      notes: text,
      status: 'lost',
      lostReference: text,
    };
    await app.put(
      aPiece('a', {
        ...piece,
        gemstones: [{ type: text, count: 1 }],
        photos: [{ fileName: 'a.jpg', caption: text }],
      })
    );
    return htmlOf({ pieceIds: ['a'], includes: { notes: true } });
  };
  const decoded = html =>
    html.replace(
      /&(lt|gt|quot|#39|amp);/g,
      (_, name) => ({ lt: '<', gt: '>', quot: '"', '#39': "'", amp: '&' })[name]
    );
  const plain = await htmlWith('TYPED');
  const fragment = fc.constantFrom(
    '<b>',
    '</h3>',
    '"',
    "'",
    '&amp;',
    '$&',
    '{{size}}',
    '$t(title)',
    'خاتم',
    '💍'
  );
  const property = fc.asyncProperty(fc.string({ unit: fragment, minLength: 1 }), async text => {
    const html = await htmlWith(text);
    expect(html.replace(/[^<>"]/g, '')).toBe(plain.replace(/[^<>"]/g, ''));
    expect(decoded(html)).toBe(plain.split('TYPED').join(text));
  });
  await fc.assert(property, { seed: 3, numRuns: 40 });
});

test('300 pieces with photos that compress badly stay under 15 MB, and every photo is there', async () => {
  await app.put(...Array.from({ length: 300 }, (_, at) => withPhotos(`p${at}`, 3)));
  app.device.photos.scaledJpeg = async (name, side) => 'A'.repeat(900 + side * side * 0.8);
  const html = await htmlOf();
  expect(Buffer.byteLength(html)).toBeLessThanOrEqual(15e6);
  expect(html.length).toBeGreaterThan(12e6);
  expect(html.match(/<img /g)).toHaveLength(900);
});

test('long notes take their room from the photos, and too many are refused before any photo is read', async () => {
  const withNotes = count =>
    Array.from({ length: count }, (_, at) => ({
      ...withPhotos(`p${at}`, 1),
      notes: 'é"'.repeat(12000),
    }));
  const scaledJpeg = jest.fn(async (name, side) => 'A'.repeat(side * side * 0.2));
  app.device.photos.scaledJpeg = scaledJpeg;
  await app.put(...withNotes(100));
  const html = await htmlOf({ includes: { notes: true } });
  expect(Buffer.byteLength(html)).toBeLessThanOrEqual(15e6);
  expect(html.match(/<img /g)).toHaveLength(100);

  await app.put(...withNotes(160));
  scaledJpeg.mockClear();
  await expect(make({ includes: { notes: true } })).rejects.toMatchObject({
    key: 'insurance:refused.tooLong',
  });
  expect(scaledJpeg).not.toHaveBeenCalled();
});

test('foreign amounts show with their piece, and the totals say how many they leave out', async () => {
  const euros = amount => ({ currency: 'EUR', amount });
  await app.put(
    aPiece('a', { purchasePrice: 26000, purchasePriceForeign: euros(24000) }),
    aPiece('b', {
      purchasePriceForeign: euros(5000),
      appraisals: [{ id: 'x', appraisedValueForeign: euros(9000) }],
    })
  );
  const text = await textOf();
  expect(text).toContain(
    'Total appraised Not known Leaves out 1 amount in another currency ' +
      'Total paid $260 Leaves out 1 amount in another currency Without appraisal 1'
  );
  expect(text).toContain('1 a Owned €240 ($260) – 2 b Owned €50 €90');
});

test('an heirloom that is out lists its papers, and who has it only with the locations', async () => {
  await app.put(
    { type: 'location', id: 'attic', name: 'Attic' },
    aPiece('a', {
      ...{ giftKind: 'inherited', giftFrom: 'Nana', otherGivers: ['Papa'], giftDate: '1987' },
      ...{ locationId: 'attic', story: 'Secret', meantFor: 'Secret' },
      papers: [{ id: 'p', fileName: 'a.pdf', title: 'GIA certificate' }],
      stays: [{ id: 's', reason: 'lent', withWhom: 'Priya', dueDate: '2026-04-01' }],
    })
  );
  expect(await textOf()).toContain(
    'Origin Inherited · 1987 Papers on file GIA certificate Where it is now On loan · due back Apr 1, 2026'
  );
  const text = await textOf({ includes: { locations: true, givers: true, notes: true } });
  expect(text).toContain('1987 · Nana and Papa');
  expect(text).toContain('On loan · Priya · due back Apr 1, 2026 Usually kept in Attic');
  expect(text).not.toMatch(/gift|Secret/i);
});

test('a missing or unreadable photo is told, and the rest are shown', async () => {
  await app.put(withPhotos('a', 3));
  app.device.photos.scaledJpeg = async name => {
    if (name === 'a-0.jpg') throw new UserError('device:notAPicture');
    return name === 'a-1.jpg' ? null : 'AAAA';
  };
  expect(await make()).toEqual({ isDelivered: true, missingPhotos: 2 });
  expect(await htmlOf()).toMatch(/base64,AAAA.*2 photos were not available/s);
});

test('cancelling stops at the next photo, and hands over nothing', async () => {
  await app.put(withPhotos('a', 5));
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  await expect(make({}, { signal: controller.signal, onProgress })).rejects.toMatchObject({
    key: 'backup:cancelled',
  });
  expect(onProgress).toHaveBeenCalledTimes(1);
  expect(app.device.shared).toEqual([]);
});

test.each([
  ['empty', []],
  ['pieces', Array.from({ length: 1001 }, (_, at) => aPiece(`p${at}`))],
  ['photos', [withPhotos('a', 4001)]],
])('refuses before starting: %s', async (reason, pieces) => {
  await app.put(...pieces);
  const key = `insurance:refused.${reason}`;
  expect(app.dispatch(InsuranceReportActions.preview()).refusal.key).toBe(key);
  await expect(make()).rejects.toMatchObject({ key });
});

test('a minimum goes by the appraisal, then the price, and keeps what is valued abroad', async () => {
  const euros = { currency: 'EUR', amount: 1 };
  await app.put(
    aPiece('Appraised', { purchasePrice: 1, appraisals: [appraised(100000)] }),
    aPiece('Bought', { purchasePrice: 100000 }),
    aPiece('Abroad', { purchasePriceForeign: euros }),
    aPiece('Fallen', { purchasePrice: 500000, appraisals: [appraised(99999)] }),
    aPiece('Unknown')
  );
  const text = await textOf({ minimum: 100000 });
  expect(text).toMatch(
    /worth \$1,000 or more. It leaves out 2 .* 1 Abroad .* 2 Appraised .* 3 Bought/
  );
  expect(text).not.toMatch(/Fallen|Unknown/);
});

test('a claim without a number is for one piece, and says that it was lost at repair', async () => {
  const stays = [{ id: 's', reason: 'repair', withWhom: 'Goldsmith', sentDate: '2026-01-02' }];
  await app.put(
    aPiece('Ring', { status: 'lost', lostDate: '2026-02-01', period: 'Victorian', stays }),
    aPiece('Cuff', { status: 'lost' })
  );
  const text = await textOf({ claimPieceId: 'Ring' });
  expect(text).toMatch(
    /Total appraised Not known .* Lost while at repair · Feb 1, 2026 .*Period Victorian/
  );
  expect(text).not.toMatch(/Cuff|Goldsmith/);
});

test('papers that are pictures are printed within the size limit, and PDFs go in a zip', async () => {
  const paper = fileName => ({ id: fileName, fileName, title: 'Receipt' });
  const scans = Array.from({ length: 60 }, (_, at) => paper(`scan-${at}.jpg`));
  await app.put(aPiece('Ring', { papers: [...scans, paper('a.pdf'), paper('gone.pdf')] }));
  await app.device.photos.writeBytes('a.pdf', strToU8('%PDF-a'));
  app.device.photos.scaledJpeg = async (name, side) => 'A'.repeat(side * side * 0.3);

  const html = await htmlOf({ includes: { pictures: true } });
  expect(html.match(/<section class="paper">/g)).toHaveLength(60);
  expect(Buffer.byteLength(html)).toBeLessThan(15e6);
  expect(await make({ includes: { pdfs: true } })).toEqual({ isDelivered: true, missingPhotos: 1 });
  expect(unzipSync(readFileSync(app.device.shared.at(-1).path))).toEqual({
    'piece-1-receipt-1.pdf': strToU8('%PDF-a'),
  });
});
