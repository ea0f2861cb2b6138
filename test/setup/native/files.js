const { randomUUID } = require('node:crypto');
const fs = require('node:fs');
const { basename, dirname, join } = require('node:path');
const { fileURLToPath, pathToFileURL } = require('node:url');
const { Platform } = require('react-native');

const { mountDisk, nativeError, state, takeWriteFailure } = require('../state');

const IS_IOS = Platform.OS === 'ios';
const { folders } = state;

/** Android's errors carry no useful code. */
const onDisk =
  work =>
  async (...args) => {
    mountDisk();
    try {
      return work(...args);
    } catch (error) {
      throw nativeError(IS_IOS ? error.code : 'EUNSPECIFIED', error.message);
    }
  };

/** On a full disk iOS says "ENOENT" and writes nothing, while Android leaves half a file. */
const writeWith = write =>
  onDisk((path, base64) => {
    const bytes = Buffer.from(base64, 'base64');
    if (!takeWriteFailure('file')) return write(path, bytes);
    if (!IS_IOS) write(path, bytes.subarray(0, bytes.length / 2));
    throw nativeError('ENOENT');
  });

const transferWith = transfer =>
  onDisk((from, to) => {
    if (IS_IOS && fs.existsSync(to)) throw nativeError('ENSCOCOAERRORDOMAIN516');
    if (takeWriteFailure('file')) throw nativeError('ENSCOCOAERRORDOMAIN640');
    transfer(from, to);
  });

const describeFile = path => {
  const stats = fs.statSync(path);
  const type = stats.isFile() ? 'file' : 'folder';
  return { name: basename(path), path, size: stats.size, type, mtime: stats.mtimeMs / 1000 };
};

const RNFSManager = {
  RNFSDocumentDirectoryPath: folders.documents,
  RNFSCachesDirectoryPath: folders.caches,
  RNFSTemporaryDirectoryPath: IS_IOS ? folders.temporary : folders.caches,
  RNFSExternalDirectoryPath: IS_IOS ? null : folders.external,
  RNFSFileTypeRegular: 'file',
  RNFSFileTypeDirectory: 'folder',
  addListener: () => {},
  removeListeners: () => {},
  exists: onDisk(path => fs.existsSync(path)),
  mkdir: onDisk(path => fs.mkdirSync(path, { recursive: true })),
  unlink: onDisk(path => fs.rmSync(path, { recursive: true })),
  stat: onDisk(describeFile),
  readDir: onDisk(path => fs.readdirSync(path).map(name => describeFile(join(path, name)))),
  readFile: onDisk(path => fs.readFileSync(path, 'base64')),
  read: onDisk((path, length, position) => {
    const rest = fs.readFileSync(path).subarray(position);
    if (!IS_IOS && length > 0 && rest.length === 0) throw nativeError('EUNSPECIFIED');
    return (IS_IOS && length === 0 ? rest : rest.subarray(0, length)).toString('base64');
  }),
  writeFile: writeWith(fs.writeFileSync),
  appendFile: writeWith(fs.appendFileSync),
  moveFile: transferWith(fs.renameSync),
  copyFile: transferWith(fs.copyFileSync),
};

const QuickBase64 = {
  base64ToArrayBuffer: base64 => new Uint8Array(Buffer.from(base64, 'base64')).buffer,
  base64FromArrayBuffer: buffer => Buffer.from(buffer).toString('base64'),
};

let picked;

const RNDocumentPicker = {
  pick: async () => {
    picked = state.answers.documents.shift();
    if (!picked) throw nativeError('OPERATION_CANCELED');
    const { name, bytes } = picked;
    return [{ uri: 'content://documents/1', name, size: bytes.length, nativeType: null }];
  },
  keepLocalCopy: async ({ files: [{ uri: sourceUri, fileName }] }) => {
    if (picked.cannotBeCopied) return [{ status: 'error', sourceUri, copyError: 'Offline' }];
    const path = join(folders.caches, randomUUID(), fileName);
    fs.mkdirSync(dirname(path), { recursive: true });
    fs.writeFileSync(path, picked.bytes);
    return [{ status: 'success', sourceUri, localUri: pathToFileURL(path).href }];
  },
};

const readShared = url => {
  const path = fileURLToPath(url);
  if (!IS_IOS && !path.startsWith(folders.caches)) throw nativeError('EUNSPECIFIED', 'Null URI');
  const bytes = fs.readFileSync(path);
  return { name: basename(path), bytes: new Uint8Array(bytes), text: bytes.toString() };
};

const RNShare = {
  getConstants: () => ({}),
  isBase64File: async url => url.startsWith('data:'),
  open: async ({ message, type, url, urls = url ? [url] : [] }) => {
    const outcome = state.answers.shares.shift();
    if (outcome === 'failed') throw nativeError('EUNSPECIFIED');
    if (outcome === 'cancelled') return { success: false, message: '' };
    state.shared.push({ message, type, ...(urls[0] && readShared(urls[0])) });
    return { success: true, message: '' };
  },
};

module.exports = { QuickBase64, RNDocumentPicker, RNFSManager, RNShare };
