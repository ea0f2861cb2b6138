import crypto from 'react-native-quick-crypto';

export const randomId = () => crypto.randomUUID();

export const hashing = {
  scrypt: (password, salt, { N, r, p }) =>
    new Promise((resolve, reject) => {
      // The default cap of 32 MiB would refuse N = 32768.
      const maxmem = 256 * (N + p) * r;
      crypto.scrypt(password, salt, 32, { N, r, p, maxmem }, (error, key) =>
        error ? reject(error) : resolve(key.toString('hex'))
      );
    }),
  sha256: bytesOrText => crypto.createHash('sha256').update(bytesOrText).digest('hex'),
};
