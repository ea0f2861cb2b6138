const OUT_OF_SPACE =
  /disk is full|SQLITE_FULL|ENOSPC|no space|n.t enough space|QuotaExceeded|storage quota/i;

/** Whether SQLite, a phone's file system or a browser's storage failed for want of room. */
export const isOutOfSpace = error => OUT_OF_SPACE.test(`${error?.name} ${error?.message}`);
