const { randomUUID } = require('node:crypto');
const fs = require('node:fs');
const { join } = require('node:path');
const { fileURLToPath, pathToFileURL } = require('node:url');
const { Image, Platform } = require('react-native');

const { createPicture, sizeOfPicture } = require('../picture');
const { nativeError, state } = require('../state');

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

const savePicture = (folder, size, prefix = '') => {
  const path = join(folder, `${prefix}${randomUUID()}.jpg`);
  fs.mkdirSync(folder, { recursive: true });
  fs.writeFileSync(path, createPicture(size));
  return { ...size, path, uri: pathToFileURL(path).href };
};

const measure = uri => {
  const size = sizeOfPicture(fs.readFileSync(fileURLToPath(uri)));
  if (!size) throw nativeError('E_GET_SIZE_FAILURE');
  return size;
};

Image.getSize = async uri => measure(uri);

let photo;

const launch = ({ maxWidth, maxHeight }, answer) => {
  photo = state.answers.photos.shift();
  if (!photo) return answer({ didCancel: true });
  const size = photo.isBroken ? { width: 0, height: 0 } : fit(photo, maxWidth, maxHeight);
  const { uri } = savePicture(TEMPORARY, size, 'rn_image_picker_lib_temp_');
  return answer({ assets: [{ uri, ...size }] });
};

const ImagePicker = {
  launchImageLibrary: launch,
  // iOS does not look at the permission.
  launchCamera: (options, answer) =>
    !IS_IOS && state.camera !== 'granted'
      ? answer({ errorCode: 'permission' })
      : launch(options, answer),
};

/** iOS enlarges to fit the given size, by default 200 × 200; Android stretches to it. */
const sizeAfterCrop = (cropRect, { width, height }) => {
  if (IS_IOS) return fit(cropRect, width ?? 200, height ?? 200, Infinity);
  return width && height ? { width, height } : cropRect;
};

const RNCImageCropPicker = {
  openCropper: async options => {
    if (photo.crop === 'cancel') throw nativeError('E_PICKER_CANCELLED');
    const cropRect = photo.crop ?? measure(options.path);
    const { compressImageMaxWidth: maxWidth, compressImageMaxHeight: maxHeight } = options;
    const size = fit(sizeAfterCrop(cropRect, options), maxWidth, maxHeight);
    const first = savePicture(CROPPER_FOLDER, size);
    const path = IS_IOS ? first.path : savePicture(join(folders.external, 'Pictures'), size).uri;
    return { ...size, path, mime: 'image/jpeg', cropRect: { x: 0, y: 0, ...cropRect } };
  },
};

const RNCImageEditor = {
  cropImage: async (uri, { size, displaySize = size }) => {
    measure(uri);
    return savePicture(folders.caches, displaySize, 'ReactNative_cropped_image_');
  },
};

module.exports = { ImagePicker, RNCImageCropPicker, RNCImageEditor };
