import { rmSync } from 'node:fs';

import { DeletedActions, ResetActions, SyncActions } from '../../../src/actions';
import { canBringBack, isPurged, RECORD_TYPES } from '../../../src/records';
import { selectDeviceId, selectTable } from '../../../src/selectors';
import { DAY_MS } from '../../../src/utilities';
import { backUp, restore } from '../../support/backups';
import { aPiece } from '../../support/headlessApp';
import { createFormat1Device } from '../format1Device';
import { startSyncedApp, syncInTurn } from '../syncedApp';
import { createFaultyCloud } from './faultyCloud';
import { findFalseClaims, findFaults } from './findFaults';
import { createLedger } from './ledger';
import { createOwnerEvents } from './ownerEvents';
import { createRandom } from './random';

const STEPS = 110;
const CLOCK_ERRORS = [0, 0, 0, 1, 182 * DAY_MS, -183 * DAY_MS];

const piecesOn = phone => phone.app.select(selectTable('jewelry')).rows;

/** What a phone that still writes format 1 does: it edits, deletes and purges two pieces. */
const createFormat1Event = ({ random, ledger, newWord }, device) => {
  const phone = { unsent: [] };
  return () => {
    const id = random.pick(['old1', 'old2']);
    const before = device.records.get(id);
    if (before?.deleted) {
      ledger.noteErased(id, before.seen);
      device.purge(id);
    } else {
      const [key, value] =
        before && random.chance(0.15)
          ? ['deleted', true]
          : [random.pick(['notes', 'size']), newWord()];
      ledger.rewrittenIds.add(id);
      ledger.noteWrite(phone, before, device.put(aPiece(id, { [key]: value })), key);
    }
    device.sync();
  };
};

/** What happens to a phone, its clock and its cloud. */
const createDeviceEvents = ({ random, ledger, account, weather, faults, now }, owner) => {
  const backups = [];
  return {
    sync: async phone => {
      Object.assign(weather, { meanwhile: () => owner.edit(phone) });
      Object.assign(phone.app.cloud, { isOnline: now() >= phone.awayUntil });
      await phone.app.sync();
      if (phone.app.phase() === 'done') phone.unsent.splice(0);
      faults.push(...(await findFalseClaims(phone.app)));
    },
    goAway: phone => Object.assign(phone, { awayUntil: now() + random.below(61) * DAY_MS }),
    setClock: phone => Object.assign(phone, { clockError: random.pick(CLOCK_ERRORS) }),
    replay: () => weather.uploads.length > 0 && account.set(...random.pick(weather.uploads)),
    relaunch: async phone => {
      // A phone that was restored from its backup has lost its device id.
      if (random.chance(0.3)) await phone.app.device.installation.writeId(null);
      Object.assign(phone, { app: await phone.app.relaunch(), undos: [] });
    },
    reset: async phone => {
      ledger.noteReset(phone);
      Object.assign(phone, { form: undefined, undos: [] });
      Object.assign(weather, { meanwhile: () => {} });
      await phone.app.dispatch(ResetActions.wipe({ isSyncPaused: true }));
      await phone.app.dispatch(SyncActions.resume());
    },
    backUp: async phone => backups.push(await backUp(phone.app)),
    restore: async phone => {
      if (backups.length === 0) return;
      const befores = piecesOn(phone);
      const bringBack = random.chance(0.5) ? RECORD_TYPES.filter(canBringBack) : [];
      await restore(phone.app, random.pick(backups), { bringBack });
      befores.forEach(before => {
        const after = phone.app.find('jewelry', before.id);
        if (after.deleted && !before.deleted) faults.push(`a restore deleted ${before.id}`);
        if (before.deleted && !after.deleted) ledger.noteWrite(phone, before, after, 'deleted');
        // A location that she brings back takes its pieces again.
        const mayBeRefiled = bringBack.length > 0 && !before.locationId && after.locationId;
        if (mayBeRefiled && after.stamps?.locationId?.[1] === phone.app.select(selectDeviceId)) {
          ledger.noteWrite(phone, before, after, 'locationId');
        }
      });
    },
  };
};

const purge = async (phone, ledger) => {
  const befores = piecesOn(phone).filter(piece => !isPurged(piece));
  await phone.app.dispatch(DeletedActions.purgeExpired());
  befores
    .filter(({ id }) => isPurged(phone.app.find('jewelry', id)))
    .forEach(({ id, seen }) => ledger.noteErased(id, seen));
};

/** Plays one seeded history on three whole apps. Resolves to its `faults` and what it held. */
export const runHistory = async seed => {
  let time = Date.UTC(2026, 0, 1);
  let words = 0;
  const world = {
    random: createRandom(seed),
    ledger: createLedger(),
    account: new Map(),
    weather: { isStormy: true, uploads: [] },
    phones: [],
    faults: [],
    now: () => time,
    newWord: () => {
      words += 1;
      return `word${words}`;
    },
  };
  const { random, ledger, account, weather, phones, faults } = world;

  const clockOf = phone => () => time + phone.clockError;
  for (let count = 0; count < 3; count += 1) {
    const phone = { clockError: random.pick(CLOCK_ERRORS), awayUntil: 0, unsent: [], undos: [] };
    phone.app = await startSyncedApp(createFaultyCloud(account, random, weather), {
      now: clockOf(phone),
      randomId: random.id,
    });
    phones.push(phone);
  }

  const owner = createOwnerEvents(world);
  const device = createDeviceEvents(world, owner);
  const format1Event = createFormat1Event(world, createFormat1Device(account, world.now));
  const events = [
    ...Object.values(owner),
    ...Object.values(device),
    ...Array(14).fill(device.sync),
    ...Array(12).fill(owner.edit),
    ...Array(3).fill(owner.useForm),
    owner.undo,
    ...Array(seed % 3 === 0 ? 4 : 0).fill(format1Event),
  ];
  for (let step = 0; step < STEPS; step += 1) {
    time += random.pick([0, 0, 0, 1, 60000, DAY_MS, 10 * DAY_MS]);
    const phone = random.pick(phones);
    await purge(phone, ledger);
    await random.pick(events)(phone);
  }

  weather.isStormy = false;
  const apps = phones.map(phone => phone.app);
  apps.forEach(app => Object.assign(app.cloud, { isOnline: true }));
  await syncInTurn(...apps, ...apps, ...apps);

  faults.push(...(await findFaults(apps, ledger)));
  if (apps.some(app => !['done', 'waiting'].includes(app.phase()))) faults.push('sync is stuck');
  const conflicts = apps[0].conflicts().length + ledger.settled.length;
  for (const app of apps) {
    await app.close();
    rmSync(app.device.folder, { recursive: true });
  }
  return { faults, changes: ledger.writes.length, conflicts };
};
