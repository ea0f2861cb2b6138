import { failAs } from '../failAs';
import { followLink } from '../followLink.web';
import { randomId } from '../hashing';

const claimed = new Set();

const openScratch = async () =>
  (await navigator.storage.getDirectory()).getDirectoryHandle('scratch', { create: true });

const openFile = async name => {
  const id = randomId();
  claimed.add(id);
  const scratch = await openScratch();
  const folder = await scratch.getDirectoryHandle(id, { create: true });
  const handle = await folder.getFileHandle(name, { create: true });
  const writer = await handle.createWritable();
  let isHandedOver = false;

  return {
    append: bytes => writer.write(bytes).catch(failAs('device:cannotWrite')),
    share: async type => {
      await writer.close().catch(failAs('device:cannotWrite'));
      const file = await handle.getFile();
      followLink({ href: URL.createObjectURL(file.slice(0, file.size, type)), download: name });
      isHandedOver = true;
      claimed.delete(id);
      return true;
    },
    // A page is not told when a download ends, so its file stays until the next launch.
    discard: async () => {
      if (isHandedOver || !claimed.delete(id)) return;
      await writer.abort();
      await scratch.removeEntry(id, { recursive: true });
    },
  };
};

export const createTemporaryFile = name => openFile(name).catch(failAs('device:cannotWrite'));

export const clearTemporaryFiles = async () => {
  const scratch = await openScratch();
  const leftovers = (await Array.fromAsync(scratch.keys())).filter(id => !claimed.has(id));
  // A file that another tab is writing refuses to go, and is not ours to remove.
  await Promise.allSettled(leftovers.map(id => scratch.removeEntry(id, { recursive: true })));
};
