import { toBase64 } from '@exodus/bytes/base64.js';

import {
  deleteBlobs,
  hasPhotoBlob,
  listPhotoBlobs,
  putPhotoBlob,
  putThumbnailBlob,
  readBlob,
} from './blobStore.web';
import { THUMBNAIL } from './photoRules';
import { scaleJpeg } from './scaleJpeg';

// An address pins its blob until it is revoked. This is many screens' worth.
const MAX_ADDRESSES = 1000;

/** Least recently used first. */
const addresses = new Map();

const keyOf = (name, size) => `${size}/${name}`;

const revoke = key => {
  URL.revokeObjectURL(addresses.get(key));
  addresses.delete(key);
};

const forget = name => ['full', 'thumbnail'].forEach(size => revoke(keyOf(name, size)));

const addressOf = async (name, size) => {
  const key = keyOf(name, size);
  const blob = addresses.has(key) ? null : await readBlob(size, name);
  const address = addresses.get(key) ?? (blob ? URL.createObjectURL(blob) : null);
  if (!address) return null;
  addresses.delete(key);
  addresses.set(key, address);
  if (addresses.size > MAX_ADDRESSES) revoke(addresses.keys().next().value);
  return address;
};

const bytesOf = async blob => new Uint8Array(await blob.arrayBuffer());

const scale = async (name, limits) => scaleJpeg(await readBlob('full', name), limits);

export const photoStore = {
  has: hasPhotoBlob,
  addressOf,
  list: listPhotoBlobs,
  read: async name => {
    const blob = await readBlob('full', name);
    return blob ? bytesOf(blob) : null;
  },
  write: async (name, bytes) => {
    await putPhotoBlob(name, new Blob([bytes], { type: 'image/jpeg' }));
    forget(name);
  },
  remove: async name => {
    await deleteBlobs(name);
    forget(name);
  },
  makeThumbnail: async name => putThumbnailBlob(name, await scale(name, THUMBNAIL)),
  scaleToBase64: async (name, limits) => toBase64(await bytesOf(await scale(name, limits))),
};
