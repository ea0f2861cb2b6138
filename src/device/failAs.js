import { UserError } from '../utilities';

/** A rejection handler that gives a host's error a sentence for the owner, and keeps it as the cause. */
export const failAs = key => cause => {
  throw cause instanceof UserError ? cause : Object.assign(new UserError(key), { cause });
};
