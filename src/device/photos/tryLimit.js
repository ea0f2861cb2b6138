import { createQueue, UserError } from '../../utilities';
import { flags } from '../flags';

const MOST_TRIES = 2;

/**
 * Returns a function that runs `decode` for the picture `name`. Decoding may take more memory than
 * the system allows, which ends the app. So each try is noted first, and a picture whose tries never
 * returned is refused.
 */
export const createTryLimit = () => {
  // Second tries run one at a time, so that a picture is not blamed for the one decoded beside it.
  const inTurn = createQueue();
  return async (name, decode) => {
    const key = `unfinishedDecodings:${name}`;
    const tries = (await flags.read(key).catch(() => 0)) ?? 0;
    const tryOnce = async () => {
      try {
        if (tries >= MOST_TRIES) throw new UserError('device:pictureTooLarge');
        await flags.write(key, tries + 1).catch(() => {});
        return await decode();
      } finally {
        await flags.remove(key).catch(() => {});
      }
    };
    return tries > 0 ? inTurn(tryOnce) : tryOnce();
  };
};
