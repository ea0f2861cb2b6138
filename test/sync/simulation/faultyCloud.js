import { UserError } from '../../../src/utilities';
import { createMemoryCloud } from '../memoryCloud';

const fail = () => {
  throw new UserError('sync:problems.unreachable');
};

/**
 * A memory cloud that misbehaves while `weather.isStormy`: calls fail, uploads are dropped, cut
 * short or kept without an answer, and files are not there yet. `weather.uploads` collects every
 * state file for replays. `meanwhile()` runs in the middle of some calls, and `onUpload(name, text)`
 * before each upload of text.
 */
export const createFaultyCloud = ({ account, random, weather }, { meanwhile, onUpload }) => {
  const cloud = createMemoryCloud(account);
  const sound = { ...cloud };
  const strikes = odds => weather.isStormy && random.chance(odds);

  const read = call => async path => {
    if (strikes(0.08)) await meanwhile();
    if (strikes(0.03)) fail();
    return strikes(0.06) ? null : sound[call](path);
  };
  const write = async (call, path, content) => {
    if (strikes(0.12)) await meanwhile();
    if (strikes(0.05)) fail();
    if (strikes(0.05)) return;
    await sound[call](
      path,
      strikes(0.05) ? content.slice(0, random.below(content.length)) : content
    );
    if (strikes(0.04)) fail();
  };

  return Object.assign(cloud, {
    list: async folder => (strikes(0.03) ? fail() : sound.list(folder)),
    remove: async name => (strikes(0.15) ? fail() : sound.remove(name)),
    readText: read('readText'),
    readBytes: read('readBytes'),
    writeBytes: (path, bytes) => write('writeBytes', path, bytes),
    writeText: (name, text) => {
      onUpload(name, text);
      if (cloud.isOnline) weather.uploads.push([name, text]);
      return write('writeText', name, text);
    },
  });
};
