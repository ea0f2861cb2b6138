import { UserError } from '../../src/utilities';

/**
 * One device's view of a cloud account that lives in memory: `account` maps paths to contents.
 * Tests set `isOnline`, `isOn` and `account`, read `calls` and `bytes`, and can wrap any call.
 */
export const createMemoryCloud = (account = new Map()) => {
  const cloud = { provider: 'memory', account, isOn: true, isOnline: true, calls: [] };
  cloud.bytes = { up: 0, down: 0 };
  const read = path => {
    cloud.bytes.down += cloud.account.get(path)?.length ?? 0;
    return cloud.account.get(path) ?? null;
  };
  const write = (path, content) => {
    cloud.bytes.up += content.length;
    cloud.account.set(path, content);
  };
  const calls = {
    list: folder => {
      const prefix = folder ? `${folder}/` : '';
      const inside = [...cloud.account.keys()].filter(path => path.startsWith(prefix));
      return [...new Set(inside.map(path => path.slice(prefix.length).split('/')[0]))];
    },
    makeFolder: () => {},
    readText: read,
    readBytes: read,
    writeText: write,
    writeBytes: write,
    remove: path => cloud.account.delete(path),
  };

  cloud.isSignedIn = async () => cloud.isOn;
  Object.entries(calls).forEach(([name, call]) => {
    cloud[name] = async (path, content) => {
      if (!cloud.isOnline) throw new UserError('sync:problems.unreachable');
      cloud.calls.push(`${name} ${path ?? ''}`.trim());
      return call(path, content);
    };
  });
  return cloud;
};
