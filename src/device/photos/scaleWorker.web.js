import { sizeWithin } from './sizeWithin';

/** Drawing keeps the pixels alone, so the position and other metadata stay behind. */
const scale = async ({ picture, limits }) => {
  const bitmap = await createImageBitmap(picture, { imageOrientation: 'from-image' });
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
