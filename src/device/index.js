import { appVersion } from './appVersion';
import { biometrics } from './biometrics';
import { createCloud } from './cloud';
import { files } from './files';
import { flags } from './flags';
import { hashing, randomId } from './hashing';
import { installation } from './installation';
import { readLocale } from './locale';
import { damagedDatabase, openDatabase } from './openDatabase';
import { openWebLink } from './openWebLink';
import { watchUncaughtErrors } from './uncaughtErrors';
import { createPhotos } from './photos';
import { presence } from './presence';
import { printer } from './printer';
import { secrets } from './secrets';
import { sharing } from './sharing';

/** The one object through which the app reaches its host. See docs/device.md. */
export const createDevice = () => ({
  now: () => Date.now(),
  randomId,
  appVersion,
  locale: readLocale(),
  openDatabase,
  damagedDatabase,
  watchUncaughtErrors,
  installation,
  flags,
  secrets,
  hashing,
  biometrics,
  presence,
  photos: createPhotos(),
  files,
  sharing,
  openWebLink,
  cloud: createCloud(),
  printer,
});
