import { isStoredFileName, UserError } from '../../utilities';

export const FORMAT_NAME = 'jewelry-inventory-backup';
export const MANIFEST_PATH = 'backup.json';

export const MEGABYTE = 1e6;

export const BACKUP_LIMITS = {
  // A phone reads positions in a file as 32-bit integers, and a plain zip counts entries in 16 bits.
  fileBytes: 2000 * MEGABYTE,
  entries: 60000,
  // Each entry is held in memory whole, and all records are held together.
  entryBytes: 32 * MEGABYTE,
  recordBytes: 200 * MEGABYTE,
};

/** The folders whose entries are the device's stored files, each under its own name. */
export const FILE_FOLDERS = ['photos', 'papers'];

/** `records`, `conflicts`, `queue`, `photos` or `papers`; undefined for a path that no backup holds. */
export const folderOf = path => {
  const folder = FILE_FOLDERS.find(name => path.startsWith(`${name}/`));
  if (folder) return isStoredFileName(path.slice(folder.length + 1)) ? folder : undefined;
  return /^(records|conflicts|queue)\/\w{1,40}-\d{1,6}\.json$/.exec(path)?.[1];
};

export const refusal = (reason, params) => new UserError(`backup:refused.${reason}`, params);
