import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import { UserError } from '../../utilities';
import { listFolder, pathOfUri, removeIfPresent } from '../disk';
import { chooseDocuments, copyDocument } from '../files/chooseDocuments';
import { removeLeftovers } from '../scratch';
import { originals } from './originals';

/** Only 'files' keeps the names of files on Android, whose photo picker also stops at 100. */
export const PHOTO_SOURCES = ['camera', 'library', 'files'];

const IS_IOS = Platform.OS === 'ios';

// With no size or quality, the picker copies each file and decodes none, however many there are.
const OPTIONS = { mediaType: 'photo', quality: 1, assetRepresentationMode: 'current' };

// Android's camera writes here, and its picker leaves a spare copy of every picture.
const PICKER_FILES = { folder: RNFS.CachesDirectoryPath, prefix: 'rn_image_picker_lib_temp_' };

// The library keeps one callback. A second launch before it has answered aborts the app on iOS.
let isPickerOpen = false;

/** Without permission the iOS picker opens a black camera. Android's camera app needs none. */
const askForCamera = async () => {
  if (!IS_IOS) return;
  const answer = await request(PERMISSIONS.IOS.CAMERA);
  if (answer === RESULTS.UNAVAILABLE) throw new UserError('device:noCamera');
  if (answer !== RESULTS.GRANTED) throw new UserError('device:cameraDenied');
};

const launch = async (source, isMultiple) => {
  const isCamera = source === 'camera';
  if (isCamera) await askForCamera();
  const { didCancel, errorCode, assets } = await (isCamera
    ? launchCamera(OPTIONS)
    : launchImageLibrary({ ...OPTIONS, selectionLimit: isMultiple ? 0 : 1 }));
  if (didCancel) return [];
  if (errorCode === 'permission') {
    throw new UserError(isCamera ? 'device:cameraDenied' : 'device:libraryDenied');
  }
  if (!assets?.[0]?.uri) throw new UserError(isCamera ? 'device:noCamera' : 'device:notAPicture');
  return assets;
};

const keepPicture = ({ originalName, fill, problem }, options) =>
  originals.keep(fill, options).then(
    kept => ({ ...kept, originalName }),
    () => ({ originalName, problem })
  );

const pickWithPicker = async (source, options) => {
  if (isPickerOpen) throw new UserError('device:pickerBusy');
  isPickerOpen = true;
  try {
    const pictures = [];
    for (const { uri, fileName, fileSize } of await launch(source, options.isMultiple)) {
      // iOS answers for a photo that it could not fetch from iCloud, and writes no file.
      const problem = fileSize ? 'device:cannotWrite' : 'device:photoNotDownloaded';
      const from = pathOfUri(uri);
      const fill = path => RNFS.moveFile(from, path).finally(() => removeIfPresent(from));
      const originalName = source === 'camera' ? '' : fileName;
      pictures.push(await keepPicture({ originalName, fill, problem }, options));
    }
    if (!IS_IOS) await removeLeftovers(PICKER_FILES);
    return pictures;
  } finally {
    isPickerOpen = false;
  }
};

const pickFiles = async options => {
  const pictures = [];
  for (const file of await chooseDocuments('picture', options)) {
    const fill = path => copyDocument(file, path);
    pictures.push(
      await keepPicture(
        { originalName: file.name ?? '', fill, problem: 'device:cannotRead' },
        options
      )
    );
  }
  return pictures;
};

/** Keeps each picture as an original. Gives its `originalName`, and its `fileName` or a `problem`. */
export const pickPictures = (source, options) =>
  source === 'files' ? pickFiles(options) : pickWithPicker(source, options);

export const clearPickerFiles = async () => {
  if (!isPickerOpen) await removeLeftovers(PICKER_FILES);
};

/** Makes an original of what Android's camera wrote after the app was ended, and gives its name. */
export const recoverPicture = async () => {
  if (isPickerOpen) return null;
  const [newest] = (await listFolder(PICKER_FILES.folder))
    .filter(({ name, size }) => name.startsWith(PICKER_FILES.prefix) && size > 0)
    .sort((a, b) => b.mtime - a.mtime);
  const picture = newest && (await keepPicture({ fill: path => RNFS.moveFile(newest.path, path) }));
  await clearPickerFiles();
  return picture?.fileName ?? null;
};
