// The doubles decode no pixels. A picture is a JPEG header that states its size, and then
// any `subject`, which tells it from another picture of that size.

const POSITION = 'GPS 48.86N 2.33E';
const PNG = Buffer.from('89504e470d0a1a0a', 'hex');
const START_OF_FRAME = [0xc0, 0xc1, 0xc2];

const createPicture = ({ width, height, withPosition, subject = '' }) => {
  const bytes = Buffer.from('ffd8ffc0000b080000000001011100ffd9', 'hex');
  bytes.writeUInt16BE(height, 7);
  bytes.writeUInt16BE(width, 9);
  return Buffer.concat([bytes, Buffer.from(`${subject}${withPosition ? POSITION : ''}`)]);
};

const hasPosition = content => Buffer.from(content).includes(POSITION);

/** `{ width, height }` of these or of a real JPEG or PNG, or `null` for anything else. */
const sizeOfPicture = content => {
  const bytes = Buffer.from(content);
  if (bytes.length >= 24 && bytes.subarray(0, 8).equals(PNG)) {
    return { width: bytes.readUInt32BE(16), height: bytes.readUInt32BE(20) };
  }
  if (bytes[0] !== 0xff || bytes[1] !== 0xd8) return null;
  for (let at = 2; at + 9 <= bytes.length; at += 2 + bytes.readUInt16BE(at + 2)) {
    if (START_OF_FRAME.includes(bytes[at + 1])) {
      return { width: bytes.readUInt16BE(at + 7), height: bytes.readUInt16BE(at + 5) };
    }
  }
  return null;
};

module.exports = { createPicture, hasPosition, sizeOfPicture };
