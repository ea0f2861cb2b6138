import { countCharacters } from '../utilities';

const PASSWORD_LENGTH = { min: 4, max: 10 };

const SECRET = 'password';
const COST = { N: 2 ** 15, r: 8, p: 1 };
const CONTROL_CHARACTER = /\p{Cc}/u;

// Keyboards differ in how they spell an accent. Spaces are part of the password.
const composed = password => password.normalize('NFC');

/** What is wrong with a new password, as sentence keys by field, or null. */
export const findPasswordProblems = ({ password, repeat }) => {
  const length = countCharacters(composed(password));
  if (length < PASSWORD_LENGTH.min) return { password: 'tooShort' };
  if (length > PASSWORD_LENGTH.max) return { password: 'tooLong' };
  if (CONTROL_CHARACTER.test(password)) return { password: 'unprintable' };
  return composed(password) === composed(repeat) ? null : { repeat: 'different' };
};

/** The cost is kept beside the hash, so that a later version can raise it. */
export const keepPassword = async (device, password) => {
  const salt = device.randomId();
  const hash = await device.hashing.scrypt(composed(password), salt, COST);
  await device.secrets.write(SECRET, JSON.stringify({ hash, salt, cost: COST }));
};

/** `{ hash, salt, cost }`, or null when the keychain has none. Rejects when it cannot be read. */
export const readKeptPassword = async device => JSON.parse(await device.secrets.read(SECRET));

export const isKeptPassword = async (device, { hash, salt, cost }, password) =>
  (await device.hashing.scrypt(composed(password), salt, cost)) === hash;

export const discardKeptPassword = device => device.secrets.remove(SECRET);
