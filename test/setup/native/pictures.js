const { randomUUID } = require('node:crypto');
const fs = require('node:fs');
const { join } = require('node:path');
const { fileURLToPath, pathToFileURL } = require('node:url');
const { Image, Platform } = require('react-native');

const { createPicture, hasPosition, sizeOfPicture } = require('../picture');
const { nativeError, state, stayOnScreen, takeWriteFailure } = require('../state');

const IS_IOS = Platform.OS === 'ios';
const { folders } = state;
const TEMPORARY = IS_IOS ? folders.temporary : folders.caches;
const CROPPER_FOLDER = join(TEMPORARY, 'react-native-image-crop-picker');

const fit = ({ width, height }, maxWidth, maxHeight, maxScale = 1) => {
  const scale = Math.min(
    maxScale,
    (maxWidth || Infinity) / width,
    (maxHeight || Infinity) / height
  );
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
};

const savePicture = (folder, picture, prefix = '') => {
  const path = join(folder, `${prefix}${randomUUID()}.jpg`);
  fs.mkdirSync(folder, { recursive: true });
  fs.writeFileSync(path, createPicture(picture));
  return { width: picture.width, height: picture.height, path, uri: pathToFileURL(path).href };
};

const measure = uri => {
  const size = sizeOfPicture(fs.readFileSync(fileURLToPath(uri)));
  if (!size) throw nativeError('E_GET_SIZE_FAILURE');
  return size;
};

Image.getSize = async uri => measure(uri);

const PICKER_PREFIX = 'rn_image_picker_lib_temp_';

/** Only a new encoding drops the position, and the picker makes one only to resize or compress. */
const loadAsset = (photo, { maxWidth, maxHeight, quality }) => {
  const size = fit(photo, maxWidth, maxHeight);
  const withPosition = quality === 1 && size.width === photo.width;
  const picture = { ...size, withPosition, subject: photo.subject ?? randomUUID() };
  const { uri, path } = savePicture(TEMPORARY, picture, IS_IOS ? '' : PICKER_PREFIX);
  const asset = { uri, ...size, fileName: photo.name ?? 'IMG_0001.jpg', fileSize: 17 };
  // Android copies every picture twice.
  if (!IS_IOS) savePicture(TEMPORARY, picture, PICKER_PREFIX);
  if (photo.isBroken) fs.writeFileSync(path, `Not a picture ${picture.subject}`);
  if (photo.isOffline) fs.rmSync(path);
  if (!photo.isBroken && !photo.isOffline) return asset;
  return { ...asset, width: 0, height: 0, fileSize: photo.isOffline ? undefined : 13 };
};

/** The module keeps one callback, and React Native aborts when one is called twice. */
const launch = async (options, callback) => {
  state.pickerCallback = callback;
  const photos = state.answers.photos.shift()?.slice(0, options.selectionLimit || undefined);
  const assets = photos?.map(photo => loadAsset(photo, options));
  await photos?.[0].loads;
  const answer = state.pickerCallback;
  state.pickerCallback = null;
  if (!answer) throw new Error('Callback arg cannot be called more than once');
  answer(assets ? { assets } : { didCancel: true });
};

const ImagePicker = {
  launchImageLibrary: launch,
  // iOS does not look at the permission.
  launchCamera: (options, answer) =>
    !IS_IOS && state.camera !== 'granted'
      ? answer({ errorCode: 'permission' })
      : launch({ ...options, selectionLimit: 1 }, answer),
};

/** iOS enlarges to fit the given size, by default 200 × 200; Android stretches to it. */
const sizeAfterCrop = (cropRect, { width, height }) => {
  if (IS_IOS) return fit(cropRect, width ?? 200, height ?? 200, Infinity);
  return width && height ? { width, height } : cropRect;
};

const holdsPosition = uri => hasPosition(fs.readFileSync(fileURLToPath(uri)));

const RNCImageCropPicker = {
  openCropper: async options => {
    const crop = state.answers.crops.shift();
    if (crop === 'cancel') throw nativeError('E_PICKER_CANCELLED');
    if (crop === 'open') return stayOnScreen('cropper');
    // A crop is given in the pixels of a 4032 px photo, and shrinks with a picture made smaller.
    const whole = measure(options.path);
    const scale = Math.min(1, whole.width / 4032);
    const cropRect = crop ? fit(crop, 0, 0, scale) : whole;
    const { compressImageMaxWidth: maxWidth, compressImageMaxHeight: maxHeight } = options;
    const size = fit(sizeAfterCrop(cropRect, options), maxWidth, maxHeight);
    const withPosition = !IS_IOS && holdsPosition(options.path);
    const { path, uri } = savePicture(CROPPER_FOLDER, { ...size, withPosition });
    return { ...size, path: IS_IOS ? path : uri, cropRect: { x: 0, y: 0, ...cropRect } };
  },
};

const androidEditorHas = code =>
  fs
    .readFileSync(
      require.resolve('../../../node_modules/@react-native-community/image-editor/android/src/main/java/com/reactnativecommunity/imageeditor/ImageEditorModuleImpl.kt'),
      'utf8'
    )
    .includes(code);

// Without our patch, Android's editor copies the position into every JPEG, and gives no codes.
const editorCopiesPosition = () => !IS_IOS && androidEditorHas('copyExif(reactContext');
const writeFailureCode = () => {
  if (IS_IOS) return '101';
  return androidEditorHas('E_CANNOT_WRITE') ? 'E_CANNOT_WRITE' : 'EUNSPECIFIED';
};

const RNCImageEditor = {
  cropImage: async (uri, { size, displaySize = size }) => {
    measure(uri);
    if (takeWriteFailure('picture')) throw nativeError(writeFailureCode());
    // An app that the system ends for its memory never gets an answer.
    if (fs.readFileSync(fileURLToPath(uri)).includes('ends the app')) return new Promise(() => {});
    const withPosition = holdsPosition(uri) && editorCopiesPosition();
    return savePicture(
      folders.caches,
      { ...displaySize, withPosition },
      'ReactNative_cropped_image_'
    );
  },
};

module.exports = { ImagePicker, RNCImageCropPicker, RNCImageEditor };
