import { failAs } from './failAs';
import { followLink } from './followLink.web';
import { mailLink } from './mailLink';
import { checkPhotoName } from './photos/photoRules';
import { readBlob } from './photos/blobStore.web';

const shareThroughSheet = async (text, photoName) => {
  const photo = photoName && (await readBlob('full', checkPhotoName(photoName)));
  const files = photo ? [new File([photo], 'photo.jpg', { type: 'image/jpeg' })] : [];
  return navigator.share(navigator.canShare({ files }) ? { text, files } : { text }).then(
    () => 'shared',
    error => (error.name === 'AbortError' ? 'cancelled' : failAs('device:cannotShare')(error))
  );
};

export const sharing = {
  text: async ({ message, photoName }) => {
    if (navigator.share) return shareThroughSheet(message, photoName);
    await navigator.clipboard.writeText(message).catch(failAs('device:cannotShare'));
    return 'copied';
  },
  // A page is not told whether a mail app took the link.
  mail: async letter => {
    followLink({ href: mailLink(letter) });
    return true;
  },
  // The browser asks for no permission, and a page cannot open its settings.
  openSettings: async () => {},
};
