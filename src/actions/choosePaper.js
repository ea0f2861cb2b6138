import { translate } from '../localization';
import { PAPER_TITLE_FIELD } from '../records';
import { MAX_PAPER_BYTES, UserError, withoutExtension } from '../utilities';

// Readers allow a PDF's mark anywhere in its first kilobyte.
const isPdf = bytes => String.fromCharCode(...bytes.subarray(0, 1024)).includes('%PDF-');

const titleOf = name =>
  Array.from(withoutExtension(name).trim()).slice(0, PAPER_TITLE_FIELD.maxLength).join('') ||
  translate('device:untitledPaper');

const storeFile = async (device, file) => {
  if (file.size > MAX_PAPER_BYTES) throw new UserError('device:paperTooLarge');
  const bytes = await file.read(0, file.size);
  if (isPdf(bytes)) {
    const fileName = `${device.randomId()}.pdf`;
    await device.photos.writeBytes(fileName, bytes);
    return fileName;
  }
  return device.photos.addPicture(bytes, { isPaper: true }).catch(error => {
    throw error.key === 'device:notAPicture' ? new UserError('device:notAPaper') : error;
  });
};

/** Stores a PDF as it is, or a picture without its position. Gives `{ fileName, title }` or `null`. */
export const choosePaper = async (device, source = 'files') => {
  if (source !== 'files') {
    const [fileName] = (await device.photos.capture(source, { isPaper: true })).fileNames;
    if (!fileName) return null;
    await device.photos.releaseOriginal(fileName);
    return { fileName, title: titleOf('') };
  }
  const file = await device.files.pick('paper');
  if (!file) return null;
  const fileName = await storeFile(device, file).finally(file.close);
  return { fileName, title: titleOf(file.name) };
};
