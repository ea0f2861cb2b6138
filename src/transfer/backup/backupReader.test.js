import fc from 'fast-check';
import { strFromU8, strToU8, Unzip, unzipSync, zipSync } from 'fflate';

import { backUp, fileOf, fillCollection, reissued, sha256 } from '../../../test/support/backups';
import { startHeadlessApp } from '../../../test/support/headlessApp';
import { createNodeDevice } from '../../../test/support/nodeDevice';
import { i18n } from '../../localization';
import { openBackup } from './backupReader';

const PIECES = 'records/jewelry-0001.json';

let bytes;
let records;

const open = zip => openBackup(fileOf(zip), { sha256 });

const reasonFor = zip =>
  open(zip).then(
    () => 'accepted',
    error => (i18n.exists(error.key) ? error.key.replace('backup:refused.', '') : error.stack)
  );

const withManifest = changes =>
  reissued(bytes, (files, manifest) => Object.assign(manifest, changes));

const withFiles = (added, { isListed = true } = {}) =>
  reissued(bytes, (files, manifest) => {
    Object.assign(files, added);
    if (isListed) Object.assign(manifest.files, added);
  });

const withPieces = edit =>
  withFiles({
    [PIECES]: strToU8(JSON.stringify(edit(JSON.parse(strFromU8(unzipSync(bytes)[PIECES]))))),
  });

/** Overwrites fields, given by their offset, in the directory rows of `paths`. */
const withRows = (zip, paths, offset, value) => {
  const patched = Buffer.from(zip);
  paths.forEach(path => patched.writeUInt32LE(value, patched.lastIndexOf(path) - 46 + offset));
  return patched;
};
const FLAGS_AND_METHOD = 8;
const SIZE = 24;

const declaring = (size, count, pathOf) => {
  const paths = Array.from({ length: count }, (_, at) => pathOf(at));
  return withRows(
    withFiles(Object.fromEntries(paths.map(path => [path, strToU8('[]')]))),
    paths,
    SIZE,
    size
  );
};

beforeAll(async () => {
  const app = await startHeadlessApp({ device: createNodeDevice({ time: 0 }) });
  await fillCollection(app);
  bytes = await backUp(app);
  ({ records } = await open(bytes));
});

test('a reader that walks from the start, without the directory, finds every entry and its size', () => {
  const sizes = {};
  new Unzip(({ name, size }) => Object.assign(sizes, { [name]: size })).push(bytes, true);
  const expected = Object.entries(unzipSync(bytes)).map(([name, content]) => [
    name,
    content.length,
  ]);
  expect(sizes).toEqual(Object.fromEntries(expected));
});

test.each([
  ['compressed', path => path],
  ['inside a folder', path => `Sauvegarde été/${path}`],
  ['from the current folder', path => `./${path}`],
  ['with backslashes', path => `backup/${path}`.replaceAll('/', '\\')],
])('opens a backup that was zipped again: %s', async (_, rename) => {
  const files = Object.entries(unzipSync(bytes)).map(([path, content]) => [rename(path), content]);
  const litter = {
    '__MACOSX/backup/._backup.json': strToU8('x'),
    [rename('photos/.DS_Store')]: strToU8('x'),
  };
  const backup = await open(zipSync({ ...litter, ...Object.fromEntries(files.reverse()) }));
  expect(backup.records).toEqual(records);
  expect(await backup.readFile('front.jpg')).toEqual(unzipSync(bytes)['photos/front.jpg']);
});

test.each([
  ['a spreadsheet', 'foreign', () => strToU8('Name,Price\r\nRing,5\r\n')],
  ['another zip', 'foreign', () => zipSync({ 'letter.txt': strToU8('Dear') })],
  ['another app’s backup', 'foreign', () => zipSync({ 'backup.json': strToU8('{"version":9}') })],
  ['an empty file', 'cutShort', () => new Uint8Array(0)],
  ['a file without its last byte', 'cutShort', () => bytes.subarray(0, -1)],
  ['half a file', 'cutShort', () => bytes.subarray(0, bytes.length / 2)],
  ['a newer format', 'newer', () => withManifest({ version: 4, files: 'elsewhere' })],
  ['records that the manifest lost', 'damaged', () => withManifest({ files: {} })],
  ['an impossible date', 'damaged', () => withManifest({ madeAt: 9e15 })],
  [
    'a changed price',
    'damaged',
    () => strToU8(strFromU8(bytes, true).replace('240050', '940050'), true),
  ],
  [
    'a changed photo',
    'damaged',
    () => strToU8(strFromU8(bytes, true).replace('frontfront', 'frontFront'), true),
  ],
  [
    'a missing photo',
    'damaged',
    () => reissued(bytes, files => Reflect.deleteProperty(files, 'photos/front.jpg')),
  ],
  [
    'a path that climbs',
    'unsafePath',
    () => withFiles({ 'photos/../../x.jpg': strToU8('x') }, { isListed: false }),
  ],
  [
    'an absolute path',
    'unsafePath',
    () => withFiles({ '/x.jpg': strToU8('x') }, { isListed: false }),
  ],
  [
    'a listed file that is no photo',
    'unsafePath',
    () => withFiles({ 'photos/x/jewelry.db': strToU8('x') }),
  ],
  [
    'a record that names a path',
    'badRecord',
    () => withPieces(([ring]) => [{ ...ring, photos: [{ fileName: '../x.jpg' }] }]),
  ],
  ['a price as text', 'badRecord', () => withPieces(([ring]) => [{ ...ring, purchasePrice: '5' }])],
  ['the same record twice', 'badRecord', () => withPieces(([ring]) => [ring, ring])],
  ['records that are no list', 'badRecord', () => withPieces(() => null)],
  [
    'a conflict copy of nothing',
    'badRecord',
    () => withFiles({ 'conflicts/copies-0001.json': strToU8('[{"id":"x"}]') }),
  ],
  ['a password', 'repacked', () => withRows(bytes, [PIECES], FLAGS_AND_METHOD, 1)],
  [
    'an unusual compression',
    'repacked',
    () => withRows(bytes, [PIECES], FLAGS_AND_METHOD, 14 * 65536),
  ],
  ['an entry over 32 MB', 'tooLarge', () => declaring(32e6 + 1, 1, () => 'photos/big.jpg')],
  ['photos over 2,000 MB', 'tooLarge', () => declaring(32e6, 63, at => `photos/${at}.jpg`)],
  ['records over 200 MB', 'tooLarge', () => declaring(32e6, 7, at => `records/big-${at}.json`)],
  [
    'an entry larger than it says',
    'damaged',
    () =>
      withRows(withFiles({ 'photos/big.jpg': new Uint8Array(2e6) }), ['photos/big.jpg'], SIZE, 10),
  ],
])('refuses %s as %s', async (_, reason, make) => {
  expect(await reasonFor(make())).toBe(reason);
});

test('any damage is either refused with a reason or leaves the contents whole', async () => {
  const copies = [bytes, reissued(bytes, () => {})];
  // Half of the changes go to the end, where the manifest and the directory are.
  const change = fc.tuple(fc.oneof(fc.nat(bytes.length), fc.nat(1500)), fc.nat(255));
  const property = fc.asyncProperty(
    fc.nat(1),
    fc.array(change, { minLength: 1, maxLength: 3 }),
    fc.option(fc.nat(), { freq: 2 }),
    async (which, changes, cut) => {
      const zip = copies[which].slice(0, cut === null ? undefined : cut % copies[which].length);
      changes.forEach(([fromEnd, value]) => {
        zip[zip.length - 1 - (fromEnd % zip.length)] = value;
      });
      const outcome = await open(zip).then(
        backup => backup.records,
        error => error.key
      );
      expect(outcome).toEqual(
        typeof outcome === 'string' ? expect.stringMatching(/^backup:refused\./) : records
      );
    }
  );
  await fc.assert(property, { seed: 11, numRuns: 400 });
});
