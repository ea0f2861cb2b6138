import { failAs } from '../failAs';
import { randomId } from '../hashing';
import { capturePhoto, PHOTO_SOURCES } from './capturePhoto';
import { newestFirst } from './newestFirst';
import { checkPhotoName } from './photoRules';
import { photoStore } from './photoStore';

const THUMBNAILS_AT_ONCE = 3;

export const createPhotos = () => {
  const makeThumbnail = newestFirst(THUMBNAILS_AT_ONCE, async name => {
    // With no room for a thumbnail, the photo itself still shows.
    const size = await photoStore.makeThumbnail(name).then(
      () => 'thumbnail',
      () => 'full'
    );
    return photoStore.addressOf(name, size);
  });

  return {
    sources: PHOTO_SOURCES,
    capture: async source => {
      const name = `${randomId()}.jpg`;
      return (await capturePhoto(source, name)) ? name : null;
    },
    locate: async (name, size) => {
      const address = await photoStore.addressOf(checkPhotoName(name), size);
      if (address || size === 'full') return address;
      return (await photoStore.has(name)) ? makeThumbnail(name) : null;
    },
    list: photoStore.list,
    readBytes: async name => photoStore.read(checkPhotoName(name)),
    writeBytes: async (name, bytes) =>
      photoStore.write(checkPhotoName(name), bytes).catch(failAs('device:cannotWrite')),
    scaledJpeg: async (name, longestSide, quality) => {
      if (!(await photoStore.has(checkPhotoName(name)))) return null;
      return photoStore
        .scaleToBase64(name, { longestSide, quality })
        .catch(failAs('device:notAPicture'));
    },
    remove: async name => photoStore.remove(checkPhotoName(name)),
  };
};
