import { ConflictsReducer } from './ConflictsReducer';
import { EntitlementReducer } from './EntitlementReducer';
import { FirstPageReducer } from './FirstPageReducer';
import { LocalReducer } from './LocalReducer';
import { LockReducer } from './LockReducer';
import { PhotoNamingReducer } from './PhotoNamingReducer';
import { RecordsReducer } from './RecordsReducer';
import { SyncStatusReducer } from './SyncStatusReducer';
import { TodayReducer } from './TodayReducer';
import { UndoFilesReducer } from './UndoFilesReducer';

export const reducers = {
  records: RecordsReducer,
  conflicts: ConflictsReducer,
  local: LocalReducer,
  firstPage: FirstPageReducer,
  today: TodayReducer,
  entitlement: EntitlementReducer,
  lock: LockReducer,
  sync: SyncStatusReducer,
  photoNaming: PhotoNamingReducer,
  undoFiles: UndoFilesReducer,
};
