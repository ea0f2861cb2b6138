/**
 * Every value that belongs to this device alone, by its key in the database's `local` table.
 * The keys are stored, so renaming one takes a migration.
 *
 * A value with `canNameFiles` may hold rows with a `fileName`. A write that drops such a row
 * releases its file.
 */
const LOCAL_VALUES = {
  deviceId: { meaning: 'The id in the stamps of this device and in the names of its cloud files' },
  firstPage: { meaning: 'The totals and record keys that let a launch draw the list early' },
  damage: { meaning: 'The report on the last damage that was found in the database' },
  releasedFiles: { meaning: 'The files that a write stopped naming, which may now be unused' },
  purgeClock: { meaning: 'How long each deleted record has waited to be erased' },
  lastBackupAt: { meaning: 'When this device last made a backup' },

  draft: { meaning: 'The input of the form that is open', canNameFiles: true },
  keptUndo: { meaning: 'The Undo of the last import', canNameFiles: true },
  photoQueue: { meaning: 'The photos that wait to become pieces', canNameFiles: true },
  locationCheck: { meaning: 'The ticks of an unfinished check, with one key for each location' },
  jewelryView: { meaning: 'How the user last left the jewelry list' },
  policyHolder: { meaning: 'The name and policy number that head the insurance report' },
  areAmountsHidden: { meaning: 'Whether "Hide amounts" is on' },

  hasPassword: { meaning: 'Whether the app locks; the keychain has the hash of the password' },
  usesBiometrics: { meaning: 'Whether a face or a finger may unlock the app' },
  passwordTries: { meaning: 'The count of wrong passwords, and what is left of the wait' },

  isSyncPaused: { meaning: 'Whether sync waits to be resumed, as it does after a Reset' },
  lastSyncedAt: { meaning: 'When a sync cycle last succeeded' },
  settledIds: {
    meaning: 'The conflict copies that were restored or dismissed; sync sends these ids',
  },
  syncMarker: { meaning: 'The name of the file that identifies the cloud account' },
  syncCursor: { meaning: 'The names of the cloud files that are already merged' },
  syncLargeFile: { meaning: 'The large cloud file of this device, and when to write it anew' },
  syncChanges: { meaning: 'What has changed since the large cloud file was written' },
  syncCurrentFiles: { meaning: 'The old files of other devices that hold nothing erased' },
  syncUnchangedSince: { meaning: 'When each cloud file of another device was first seen' },
  syncUnfinishedPhotos: { meaning: 'The uploads that began and may have left an empty file' },
  syncUncheckedFiles: { meaning: 'The photos and papers that may be missing here or in the cloud' },
  syncFilesCheckedAt: { meaning: 'When all photos and papers were last looked for on both sides' },
  syncDamagedPhotos: { meaning: 'Since when each cloud photo has not matched its checksum' },
  syncSweep: {
    meaning: 'When the cloud was last searched for unused photos, and which were found',
  },
};

export const LOCAL_KEYS = Object.fromEntries(Object.keys(LOCAL_VALUES).map(key => [key, key]));

export const locationCheckKeyOf = locationId => `${LOCAL_KEYS.locationCheck}:${locationId}`;

const declarationOf = key => LOCAL_VALUES[key.split(':')[0]];

export const isLocalKey = key => !!declarationOf(key);

export const canNameFiles = key => !!declarationOf(key).canNameFiles;
