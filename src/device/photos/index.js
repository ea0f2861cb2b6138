import { failAs } from '../failAs';
import { createIntake } from './intake';
import { newestFirst } from './newestFirst';
import { checkStoredName } from './photoRules';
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
    ...createIntake(),
    locate: async (name, size) => {
      const address = await photoStore.addressOf(checkStoredName(name), size);
      if (address || size === 'full') return address;
      return (await photoStore.has(name)) ? makeThumbnail(name) : null;
    },
    list: photoStore.list,
    readBytes: async name => photoStore.read(checkStoredName(name)),
    writeBytes: async (name, bytes) =>
      photoStore.write(checkStoredName(name), bytes).catch(failAs('device:cannotWrite')),
    scaledJpeg: async (name, longestSide, quality) => {
      if (!(await photoStore.has(checkStoredName(name)))) return null;
      return photoStore
        .scaleToBase64(name, { longestSide, quality })
        .catch(failAs('device:notAPicture'));
    },
  };
};
