import { toBase64 } from '@exodus/bytes/base64.js';

import { mimeTypeOf } from '../../utilities';
import { failAs } from '../failAs';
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

const writePicture = async (name, picture, limits) => {
  const jpeg = await scaleJpeg(picture, limits).catch(failAs('device:notAPicture'));
  await putPhotoBlob(name, jpeg).catch(failAs('device:cannotWrite'));
};

/** In the browser a picture is a `Blob`. */
export const photoStore = {
  writePicture,
  writePictureBytes: (name, bytes, limits) => writePicture(name, new Blob([bytes]), limits),
  pictureOf: name => readBlob('full', name),
  has: hasPhotoBlob,
  addressOf,
  list: listPhotoBlobs,
  read: async name => {
    const blob = await readBlob('full', name);
    return blob ? bytesOf(blob) : null;
  },
  write: async (name, bytes) => {
    await putPhotoBlob(name, new Blob([bytes], { type: mimeTypeOf(name) }));
    forget(name);
  },
  remove: async name => {
    await deleteBlobs(name);
    forget(name);
  },
  makeThumbnail: async name => putThumbnailBlob(name, await scale(name, THUMBNAIL)),
  scaleToBase64: async (name, limits) => toBase64(await bytesOf(await scale(name, limits))),
};
