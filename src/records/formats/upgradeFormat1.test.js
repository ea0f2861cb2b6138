import { upgradeFormat1 } from './upgradeFormat1';

// These results are those of the released step. They stay as they are when a field changes.

const version = (updatedBy, content) => ({
  type: 'jewelry',
  id: 'ring',
  createdAt: 1,
  updatedAt: 5,
  updatedBy,
  seen: { [updatedBy]: 5 },
  deleted: false,
  name: 'Ring',
  status: 'owned',
  ...content,
});

const copyOf = (cell, content) => ({
  id: `jewelry/ring/5/tablet/${cell}`,
  cell,
  stamp: [5, 'tablet'],
  record: { type: 'jewelry', id: 'ring', deleted: false, ...content },
});

const LABELS = ['Safe', 'safe', 'Bank'].map((name, at) => ({
  type: 'location',
  id: `L${at}`,
  name,
}));
const [FRONT, BACK] = ['front', 'back'].map(id => ({ id, fileName: `${id}.jpg` }));
const RUBY = { type: 'Ruby', count: 1 };
const SALE = { status: 'sold', soldDate: '2020-01-02', soldAmount: 900 };

test.each([
  ['a text', { notes: 'Won' }, { notes: 'Lost' }, [copyOf('notes', { notes: 'Lost' })]],
  ['a cleared text', { notes: 'Won' }, {}, [copyOf('notes', {})]],
  ['a sale, whose fields are one cell', {}, SALE, [copyOf('status', SALE)]],
  [
    'an added row',
    { photos: [FRONT] },
    { photos: [FRONT, BACK] },
    [copyOf('photos/back', { photos: [BACK] })],
  ],
  [
    'a row without an id',
    { gemstones: [{ ...RUBY, count: 2 }] },
    { gemstones: [RUBY] },
    [copyOf('gemstones/#0', { gemstones: [RUBY] })],
  ],
  ['an order', { photos: [FRONT, BACK] }, { photos: [BACK, FRONT] }, []],
  [
    'another label',
    { locationId: 'L0' },
    { locationId: 'L2' },
    [copyOf('locationId', { locationId: 'L2' })],
  ],
  ['a label of the same name', { locationId: 'L0' }, { locationId: 'L1' }, []],
  ['a delete', { notes: 'Won' }, { deleted: true }, [copyOf('deleted', { deleted: true })]],
  ['an unknown field', { hallmark: 1 }, { hallmark: 2 }, [copyOf('hallmark', { hallmark: 2 })]],
  ['a malformed value', { notes: 'Won' }, { purchasePrice: '5' }, []],
])('a version that lost over %s gives its copies', (_, won, lost, copies) => {
  const records = [version('phone', won), ...LABELS];
  const conflicts = [version('tablet', lost)];
  expect(upgradeFormat1({ records, conflicts })).toEqual({ records, conflicts: copies });
});
