import { sizeWithin } from './sizeWithin';
import { isSideways, isWebp, takeWebpOrientation, WEBP_HEAD_BYTES } from './webpOrientation';

// For each Exif orientation from 2 to 8, the canvas transform that turns the picture upright.
const turnsFor = (width, height) => ({
  2: [-1, 0, 0, 1, width, 0],
  3: [-1, 0, 0, -1, width, height],
  4: [1, 0, 0, -1, 0, height],
  5: [0, 1, 1, 0, 0, 0],
  6: [0, 1, -1, 0, height, 0],
  7: [0, -1, -1, 0, height, width],
  8: [0, -1, 1, 0, 0, width],
});

/** Browsers disagree on a WebP's orientation, so it is taken out of the file and applied here. */
const decodeUpright = async picture => {
  const head = new Uint8Array(await picture.slice(0, WEBP_HEAD_BYTES).arrayBuffer());
  const bytes = isWebp(head) && new Uint8Array(await picture.arrayBuffer());
  const orientation = bytes && takeWebpOrientation(bytes);
  const bitmap = await createImageBitmap(bytes ? new Blob([bytes]) : picture);
  const { width, height } = bitmap;
  const turn = turnsFor(width, height)[orientation];
  if (!turn) return bitmap;
  const canvas = new OffscreenCanvas(
    ...(isSideways(orientation) ? [height, width] : [width, height])
  );
  const context = canvas.getContext('2d');
  context.transform(...turn);
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  return canvas.transferToImageBitmap();
};

/** `part` holds the four edges, as fractions of the picture's sides. */
const cutOut = async (bitmap, part) => {
  if (!part) return bitmap;
  const { width, height } = bitmap;
  const { left, top, right, bottom } = part;
  const box = [left * width, top * height, (right - left) * width, (bottom - top) * height];
  return createImageBitmap(bitmap, ...box.map(Math.round)).finally(() => bitmap.close());
};

/** Drawing keeps the pixels alone, so the position and other metadata stay behind. */
const scale = async ({ picture, limits }) => {
  const bitmap = await cutOut(await decodeUpright(picture), limits.part);
  const { width, height } = sizeWithin(bitmap, limits);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: limits.quality });
};

globalThis.onmessage = ({ data, ports: [port] }) =>
  scale(data).then(
    jpeg => port.postMessage({ jpeg }),
    error => port.postMessage({ error: error.message })
  );
