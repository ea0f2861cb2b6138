import { scryptAsync } from '@noble/hashes/scrypt.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

export const randomId = () => crypto.randomUUID();

export const hashing = {
  scrypt: async (password, salt, { N, r, p }) =>
    bytesToHex(await scryptAsync(password, salt, { N, r, p, dkLen: 32 })),
  sha256: bytesOrText =>
    bytesToHex(sha256(typeof bytesOrText === 'string' ? utf8ToBytes(bytesOrText) : bytesOrText)),
};
