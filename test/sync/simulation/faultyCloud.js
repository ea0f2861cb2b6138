import { UserError } from '../../../src/utilities';
import { createMemoryCloud } from '../memoryCloud';

const fail = () => {
  throw new UserError('sync:problems.unreachable');
};

/**
 * A memory cloud that misbehaves while `weather.isStormy`: calls fail, uploads are dropped, cut
 * short or kept without an answer, and files are not there yet. `weather.uploads` collects every
 * upload for replays, and `weather.meanwhile` runs in the middle of some calls.
 */
export const createFaultyCloud = (account, random, weather) => {
  const cloud = createMemoryCloud(account);
  const sound = { ...cloud };
  const strikes = odds => weather.isStormy && random.chance(odds);

  return Object.assign(cloud, {
    list: async folder => (strikes(0.04) ? fail() : sound.list(folder)),
    remove: async name => (strikes(0.2) ? fail() : sound.remove(name)),
    readText: async name => {
      if (strikes(0.1)) await weather.meanwhile();
      if (strikes(0.04)) fail();
      return strikes(0.08) ? null : sound.readText(name);
    },
    writeText: async (name, text) => {
      if (strikes(0.15)) await weather.meanwhile();
      if (strikes(0.08)) fail();
      if (cloud.isOnline) weather.uploads.push([name, text]);
      if (strikes(0.1)) return;
      await sound.writeText(name, strikes(0.08) ? text.slice(0, random.below(text.length)) : text);
      if (strikes(0.05)) fail();
    },
  });
};
