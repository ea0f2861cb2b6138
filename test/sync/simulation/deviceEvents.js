import { BackupActions, ResetActions, StartupActions, SyncActions } from '../../../src/actions';
import { selectAllRecords } from '../../../src/selectors';
import { DAY_MS } from '../../../src/utilities';
import { backUp, fileOf } from '../../support/backups';
import { findFalseClaims } from './findFaults';

export const CLOCK_ERRORS = [0, 0, 0, 1, 182 * DAY_MS, -183 * DAY_MS];

/** Brings the ledger up to date with what sync has done on this phone. */
export const noteSync = (ledger, phone) => {
  ledger.noteMergedFiles(phone);
  ledger.observe(phone, { isMerging: true });
};

/** Runs a cycle. Asked about two currencies, the owner says that both mean the same one. */
export const syncPhone = async (world, phone) => {
  const { ledger, faults } = world;
  const stopWatching = ledger.watchCycle(phone);
  await phone.app.sync().finally(stopWatching);
  noteSync(ledger, phone);
  faults.push(...findFalseClaims(phone, world));
  const clash = phone.app.report().currencyClash;
  if (!clash) return;
  await phone.app.dispatch(
    SyncActions.answerCurrency({ currency: clash.here, isMislabelled: true })
  );
  noteSync(ledger, phone);
};

/** What happens to a phone, its clock and its cloud. */
export const createDeviceEvents = world => {
  const { random, ledger, account, weather, faults, files, now } = world;
  const backups = [];
  return {
    sync: async phone => {
      Object.assign(phone.app.cloud, { isOnline: now() >= phone.awayUntil });
      await syncPhone(world, phone);
    },

    goAway: phone => Object.assign(phone, { awayUntil: now() + random.below(61) * DAY_MS }),

    setClock: phone => Object.assign(phone, { clockError: random.pick(CLOCK_ERRORS) }),

    replay: () => weather.uploads.length > 0 && account.set(...random.pick(weather.uploads)),

    /** A launch tidies up, which includes the purge. */
    launch: async phone => {
      // A phone that was restored from its own backup has lost its device id.
      if (random.chance(0.1)) await phone.app.device.installation.writeId(null);
      Object.assign(phone, { app: await phone.app.relaunch(), undos: [], form: undefined });
      await phone.app.dispatch(StartupActions.tidyUp());
      ledger.observe(phone);
    },

    reset: async phone => {
      if (random.chance(0.5)) return;
      files.noteReset(phone);
      await phone.app.dispatch(ResetActions.wipe({ isSyncPaused: true }));
      Object.assign(phone, { form: undefined, undos: [], known: new Set(), shown: new Map() });
      await phone.app.dispatch(SyncActions.resume());
      noteSync(ledger, phone);
    },

    backUp: async phone => backups.push({ bytes: await backUp(phone.app), known: phone.known }),

    restore: async phone => {
      const { bytes, known } = random.pick(backups) ?? {};
      if (!bytes) return;
      const { dispatch, select, find } = phone.app;
      // An app without pieces takes the backup's built-in categories in place of its untouched ones.
      const isEmpty = !select(selectAllRecords).some(({ type }) => type === 'jewelry');
      const live = select(selectAllRecords).filter(
        ({ deleted, updatedAt }) => !deleted && !(isEmpty && updatedAt === 0)
      );
      const { backup, preview } = await dispatch(BackupActions.inspect(fileOf(bytes)));
      if (preview.currencyClash) return;
      const bringBack = preview.offers.filter(() => random.chance(0.4)).map(({ key }) => key);
      await dispatch(BackupActions.restore(backup, { bringBack }));
      ledger.noteRestored(phone, known);
      ledger.observe(phone, { isMerging: true });
      live
        .filter(({ type, id }) => find(type, id).deleted)
        .forEach(({ type, id }) => faults.push(`a restore deleted ${type}/${id}`));
    },
  };
};
