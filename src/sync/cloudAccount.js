import { UserError } from '../utilities';

export const ACCOUNT_CHANGED = 'sync:problems.accountChanged';

const isMarker = name => /^account_[\w-]+\.txt$/.test(name);

/** A file counts as sent only once it reads back the same. */
export const writeAndCheck = async (cloud, name, text) => {
  await cloud.writeText(name, text);
  if ((await cloud.readText(name)) !== text) throw new UserError('sync:problems.notKept');
};

/**
 * The clouds do not say whose account this is, so a marker file with a random name identifies it.
 * Two devices that start together may each write one, and each then looks for its own.
 */
export const findOrWriteMarker = async (cloud, randomId) => {
  const found = (await cloud.list()).find(isMarker);
  if (found) return found;
  const marker = `account_${randomId()}.txt`;
  await writeAndCheck(cloud, marker, marker);
  return marker;
};

/** Lists the cloud's top folder. Rejects if `marker` is not in it, as the account has changed. */
export const listAccount = async (cloud, marker) => {
  const names = await cloud.list();
  if (!names.includes(marker)) throw new UserError(ACCOUNT_CHANGED);
  return names;
};
