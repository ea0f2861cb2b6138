import { strFromU8, unzipSync, zipSync } from 'fflate';

import { UserError } from '../../../../utilities';
import { findAll, parseXml } from './xml';

const MAX_UNPACKED_MEGABYTES = 50;
const MAX_UNPACKED_BYTES = MAX_UNPACKED_MEGABYTES * 1024 * 1024;
const PICTURE_PATH = /^(?:xl\/media|Pictures|Thumbnails|Data)\/|(?:^|\/)preview[^/]*\.jpg$/i;

/** The entries as `{ name, size, originalSize }`, with none of them unpacked. */
const entriesOf = bytes => {
  const entries = [];
  unzipSync(bytes, { filter: entry => !entries.push(entry) });
  return entries;
};

/** No entry is unpacked past the size that it declares, so those sizes bound the memory. */
const checkUnpackedSize = entries => {
  const sizeOf = ({ size, originalSize }) => Math.max(size, originalSize);
  const ofCells = entries
    .filter(({ name }) => !PICTURE_PATH.test(name))
    .reduce((sum, entry) => sum + sizeOf(entry), 0);
  if (ofCells > MAX_UNPACKED_BYTES || entries.some(entry => sizeOf(entry) > MAX_UNPACKED_BYTES)) {
    throw new UserError('csv:refusals.unpacksTooLarge', { megabytes: MAX_UNPACKED_MEGABYTES });
  }
};

const resolvePath = (from, target) =>
  (target.startsWith('/') ? [] : from.split('/').slice(0, -1))
    .concat(target.split('/'))
    .reduce((path, step) => {
      if (step === '..') return path.slice(0, -1);
      return step && step !== '.' ? [...path, step] : path;
    }, [])
    .join('/');

/**
 * Opens a zipped workbook. Its pictures stay packed until each is read, and a part's name matches in
 * any letter case.
 */
export const openZipParts = bytes => {
  const entries = entriesOf(bytes);
  checkUnpackedSize(entries);
  const parts = unzipSync(bytes, { filter: ({ name }) => !PICTURE_PATH.test(name) });
  const names = new Map(entries.map(({ name }) => [name.toLowerCase(), name]));
  const textOf = path => {
    const part = parts[names.get(path.toLowerCase())];
    return part && strFromU8(part);
  };

  return {
    has: path => names.has(path.toLowerCase()),
    picturePaths: [...names.values()].filter(
      name => PICTURE_PATH.test(name) && !name.endsWith('/')
    ),
    textOf,
    xmlOf: path => parseXml(textOf(path)),

    /** The paths of the parts that a part refers to, by the id of each reference. */
    targetsOf: path => {
      const references = findAll(
        parseXml(textOf(path.replace(/[^/]+$/, '_rels/$&.rels'))),
        'Relationship'
      );
      return new Map(
        references.map(({ attributes: { Id, Target = '' } }) => [Id, resolvePath(path, Target)])
      );
    },

    /** A function that resolves to a picture's bytes, or undefined if the file does not hold it. */
    pictureReaderOf: (path = '') => {
      const wanted = names.get(path.toLowerCase());
      return (
        wanted && (async () => unzipSync(bytes, { filter: ({ name }) => name === wanted })[wanted])
      );
    },

    /** For the library that reads cells, which would unpack every picture, and without a limit. */
    zipWithoutPictures: () => zipSync(parts, { level: 0 }),
  };
};
