import { wait } from '../../utilities';
import { failAs } from '../failAs';
import { followLink } from '../followLink.web';
import { randomId } from '../hashing';

const claimed = new Set();

const openScratch = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('scratch', { create: true });

/**
 * The browser lets go of a file a moment after its writer closes. One that stays locked is being
 * written by another tab, and is left for a later launch.
 */
const removeFolder = async (scratch, id, triesLeft = 5) => {
  try {
    await scratch.removeEntry(id, { recursive: true });
  } catch (error) {
    if (error.name !== 'NoModificationAllowedError' || triesLeft === 0) return;
    await wait(100);
    await removeFolder(scratch, id, triesLeft - 1);
  }
};

const openFile = async name => {
  const id = randomId();
  claimed.add(id);
  const scratch = await openScratch();
  const folder = await scratch.getDirectoryHandle(id, { create: true });
  const handle = await folder.getFileHandle(name, { create: true });
  const writer = await handle.createWritable();
  let isHandedOver = false;

  const download = async type => {
    await writer.close().catch(failAs('device:cannotWrite'));
    const file = await handle.getFile();
    followLink({ href: URL.createObjectURL(file.slice(0, file.size, type)), download: name });
    isHandedOver = true;
    claimed.delete(id);
    return true;
  };

  return {
    append: bytes => writer.write(bytes).catch(failAs('device:cannotWrite')),
    share: download,
    save: download,
    // A page is not told when a download ends, so its file stays until the next launch.
    discard: async () => {
      if (isHandedOver || !claimed.delete(id)) return;
      await writer.abort();
      await removeFolder(scratch, id);
    },
  };
};

export const createTemporaryFile = name => openFile(name).catch(failAs('device:cannotWrite'));

export const clearTemporaryFiles = async () => {
  const scratch = await openScratch();
  const leftovers = (await Array.fromAsync(scratch.keys())).filter(id => !claimed.has(id));
  await Promise.all(leftovers.map(id => removeFolder(scratch, id)));
};
