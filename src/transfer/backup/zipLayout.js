// The fixed parts of the three zip structures: each one's signature, length and field offsets.
export const LOCAL_HEADER = { signature: 0x04034b50, length: 30, nameLength: 26, extraLength: 28 };

export const DIRECTORY_ROW = {
  signature: 0x02014b50,
  length: 46,
  flags: 8,
  method: 10,
  packedSize: 20,
  size: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  offset: 42,
};

export const END_RECORD = {
  signature: 0x06054b50,
  length: 22,
  entriesOnDisk: 8,
  entries: 10,
  directorySize: 12,
  directoryOffset: 16,
  commentLength: 20,
};

export const viewOf = bytes => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
