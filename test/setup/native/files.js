const { createHash, randomUUID } = require('node:crypto');
const fs = require('node:fs');
const { basename, dirname, join } = require('node:path');
const { fileURLToPath, pathToFileURL } = require('node:url');
const { Platform } = require('react-native');

const { mountDisk, nativeError, state, stayOnScreen, takeWriteFailure } = require('../state');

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
  hash: onDisk((path, algorithm) =>
    createHash(algorithm).update(fs.readFileSync(path)).digest('hex')
  ),
  writeFile: writeWith(fs.writeFileSync),
  appendFile: writeWith(fs.appendFileSync),
  moveFile: transferWith(fs.renameSync),
  copyFile: transferWith(fs.copyFileSync),
};

const QuickBase64 = {
  base64ToArrayBuffer: base64 => new Uint8Array(Buffer.from(base64, 'base64')).buffer,
  base64FromArrayBuffer: buffer => Buffer.from(buffer).toString('base64'),
};

const describeBytes = path => {
  const bytes = fs.readFileSync(path);
  return { name: basename(path), bytes: new Uint8Array(bytes), text: bytes.toString() };
};

const pickedByUri = new Map();
let beingSaved;

const chooseWhereToSave = async options => {
  beingSaved = { ...options, outcome: state.answers.saves.shift() };
  if (beingSaved.outcome === 'cancelled') throw nativeError('OPERATION_CANCELED');
  if (!IS_IOS && !options.mimeType) throw nativeError('OTHER_PRESENTING_ERROR');
  return { uri: 'content://documents/saved' };
};

const RNDocumentPicker = {
  pick: async ({ allowMultiSelection, mode, type }) => {
    if (IS_IOS && mode === 'open') throw new Error('keepLocalCopy would move the original');
    // Android's photo picker takes over an import of pictures, and gives numbers as their names.
    const hidesNames = !IS_IOS && mode !== 'open' && type.every(one => one.startsWith('image/'));
    const files = state.answers.documents.shift();
    if (!files) throw nativeError('OPERATION_CANCELED');
    return files.slice(0, allowMultiSelection ? undefined : 1).map((file, at) => {
      const uri = `content://documents/${randomUUID()}`;
      pickedByUri.set(uri, file);
      return {
        uri,
        name: hidesNames ? `100000${at}.jpg` : file.name,
        size: file.bytes.length,
        nativeType: null,
      };
    });
  },
  keepLocalCopy: async ({ files: [{ uri: sourceUri, fileName }] }) => {
    const { bytes, cannotBeCopied } = pickedByUri.get(sourceUri);
    pickedByUri.delete(sourceUri);
    if (cannotBeCopied || (!IS_IOS && bytes.length === 0)) {
      return [{ status: 'error', sourceUri, copyError: 'No data was copied' }];
    }
    const path = join(folders.caches, randomUUID(), fileName);
    fs.mkdirSync(dirname(path), { recursive: true });
    fs.writeFileSync(path, bytes);
    return [{ status: 'success', sourceUri, localUri: pathToFileURL(path).href }];
  },
  saveDocument: chooseWhereToSave,
  // A failure comes inside a resolved answer. iOS moves the file unless it is told to copy.
  writeDocuments: async options => {
    if (IS_IOS) await chooseWhereToSave(options);
    const { sourceUris, fileName, mimeType, copy, outcome } = beingSaved;
    if (outcome === 'failed') return [{ uri: options.uri, name: null, error: 'No output stream' }];
    const path = fileURLToPath(sourceUris[0]);
    const file = { ...describeBytes(path), ...(!IS_IOS && { name: fileName }), type: mimeType };
    state.saved.push(file);
    if (IS_IOS && !copy) fs.rmSync(path);
    return [{ uri: options.uri, name: file.name, error: null }];
  },
};

const RNDocumentViewer = {
  viewDocument: async (uri, permissions, type, title) => {
    const path = fileURLToPath(uri);
    // Android finds a viewer by the type alone, and iOS looks at the file.
    if (!state.hasViewer || !(IS_IOS ? fs.existsSync(path) : type)) {
      throw nativeError('UNABLE_TO_OPEN_FILE_TYPE');
    }
    state.viewed.push({ ...describeBytes(path), type, title });
    return null;
  },
};

const readShared = url => {
  const path = fileURLToPath(url);
  if (!IS_IOS && !path.startsWith(folders.caches)) throw nativeError('EUNSPECIFIED', 'Null URI');
  return describeBytes(path);
};

const deliver = ({ message, type, email, subject, url, urls = url ? [url] : [] }) => {
  const files = urls.map(readShared);
  state.shared.push({ message, type, email, subject, ...files[0], ...(files[1] && { files }) });
  return { success: true, message: '' };
};

const RNShare = {
  getConstants: () => ({ EMAIL: 'email' }),
  isBase64File: async url => url.startsWith('data:'),
  open: async options => {
    const outcome = state.answers.shares.shift();
    if (outcome === 'failed') throw nativeError('EUNSPECIFIED');
    if (outcome === 'open') return stayOnScreen('share sheet');
    // Android reports the tap on an app's icon, whatever happens in that app.
    if (outcome) return { success: !IS_IOS && outcome === 'abandoned', message: '' };
    return deliver(options);
  },
  shareSingle: async options => {
    if (!state.hasMailApp) throw nativeError('com.rnshare');
    return deliver(options);
  },
};

module.exports = { QuickBase64, RNDocumentPicker, RNDocumentViewer, RNFSManager, RNShare };
