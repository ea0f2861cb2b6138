import { appVersion } from './appVersion';
import { biometrics } from './biometrics';
import { createCloud } from './cloud';
import { files } from './files';
import { flags } from './flags';
import { hashing, randomId } from './hashing';
import { installation } from './installation';
import { readLocale } from './locale';
import { openDatabase } from './openDatabase';
import { createPhotos } from './photos';
import { presence } from './presence';
import { printer } from './printer';
import { secrets } from './secrets';
import { sharing } from './sharing';

/** The one object through which the app reaches its host. docs/device.md describes each call. */
export const createDevice = () => ({
  now: () => Date.now(),
  randomId,
  appVersion,
  locale: readLocale(),
  openDatabase,
  installation,
  flags,
  secrets,
  hashing,
  biometrics,
  presence,
  photos: createPhotos(),
  files,
  sharing,
  cloud: createCloud(),
  printer,
});
