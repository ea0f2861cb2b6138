import { isOutOfSpace, UserError } from '../utilities';

const DAMAGED = /malformed|not a database|corrupt|no such (table|column)|unsupported file format/i;
// A browser over its quota, and a phone that cannot grow SQLite's side files, say only this.
const DISK_REFUSED = /disk I\/O error|unable to open database file/i;

/** Whether the file's content is at fault, so that trying again cannot help. */
export const isDamage = error => error instanceof SyntaxError || DAMAGED.test(error.message);

export const isDiskRefusal = error => isOutOfSpace(error) || DISK_REFUSED.test(error.message);

export const explainWriteFailure = cause => {
  let key = 'common:database.writeFailed';
  if (isDiskRefusal(cause)) key = isOutOfSpace(cause) ? 'common:database.full' : 'problems:disk';
  throw Object.assign(new UserError(key), { cause });
};
