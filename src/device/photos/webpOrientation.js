export const WEBP_HEAD_BYTES = 12;

const ORIENTATION_TAG = 0x0112;
const FLAGS_AT = 20;
const HAS_EXIF = 0x08;

const wordAt = (bytes, at) => String.fromCharCode(...bytes.subarray(at, at + 4));

export const isWebp = bytes => wordAt(bytes, 0) === 'RIFF' && wordAt(bytes, 8) === 'WEBP';

export const isSideways = orientation => orientation >= 5 && orientation <= 8;

const orientationIn = exif => {
  // Some writers keep JPEG's "Exif" prefix.
  const start = wordAt(exif, 0) === 'Exif' ? 6 : 0;
  const view = new DataView(exif.buffer, exif.byteOffset + start, exif.length - start);
  const isLittleEndian = view.getUint8(0) === 0x49;
  const short = at => view.getUint16(at, isLittleEndian);
  const directory = view.getUint32(4, isLittleEndian);
  const entries = Array.from({ length: short(directory) }, (_, at) => directory + 2 + at * 12);
  const entry = entries.find(at => short(at) === ORIENTATION_TAG);
  return entry ? short(entry + 8) : 1;
};

/** A WebP's Exif orientation, 1 to 8. Hides the Exif in `bytes`, so that no decoder applies it too. */
export const takeWebpOrientation = bytes => {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  for (let at = WEBP_HEAD_BYTES; at + 8 <= bytes.length;) {
    const size = view.getUint32(at + 4, true);
    if (wordAt(bytes, at) === 'EXIF') {
      view.setUint32(at, 0x4a554e4b); // "JUNK"
      // eslint-disable-next-line no-bitwise -- The header's flags are bits.
      view.setUint8(FLAGS_AT, view.getUint8(FLAGS_AT) & ~HAS_EXIF);
      try {
        return orientationIn(bytes.subarray(at + 8, at + 8 + size));
      } catch {
        // Broken Exif does not spoil the picture.
        return 1;
      }
    }
    at += 8 + size + (size % 2);
  }
  return 1;
};
