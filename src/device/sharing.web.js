import { UserError } from '../utilities';
import { failAs } from './failAs';
import { followLink } from './followLink.web';
import { mailLink } from './mailLink';
import { checkStoredName } from './photos/photoRules';
import { readBlob } from './photos/blobStore.web';
import { photoStore } from './photos/photoStore';

const shareThroughSheet = async (text, photoNames) => {
  const photos = await Promise.all(photoNames.map(name => readBlob('full', checkStoredName(name))));
  const files = photos
    .filter(Boolean)
    .map((photo, at) => new File([photo], `photo-${at + 1}.jpg`, { type: 'image/jpeg' }));
  return navigator.share(navigator.canShare({ files }) ? { text, files } : { text }).then(
    () => 'shared',
    error => (error.name === 'AbortError' ? 'cancelled' : failAs('device:cannotShare')(error))
  );
};

export const sharing = {
  text: async ({ message, photoNames = [] }) => {
    if (navigator.share) return shareThroughSheet(message, photoNames);
    await navigator.clipboard.writeText(message).catch(failAs('device:cannotShare'));
    return 'copied';
  },
  // A page is not told whether a mail app took the link.
  mail: async ({ attachment, ...letter }) => {
    // A mail link cannot carry a file, so the user attaches the download.
    if (attachment) {
      followLink({
        href: URL.createObjectURL(new Blob([attachment.text])),
        download: attachment.name,
      });
    }
    followLink({ href: mailLink(letter) });
    return true;
  },
  view: async name => {
    const address = await photoStore.addressOf(checkStoredName(name), 'full');
    if (!address) throw new UserError('device:paperMissing');
    followLink({ href: address, target: '_blank', rel: 'noopener' });
  },
  // The browser asks for no permission, and a page cannot open its settings.
  openSettings: async () => {},
};
