import { createHash } from 'node:crypto';
import { rmSync } from 'node:fs';

import { RecordActions, StartupActions, SyncActions } from '../../../src/actions';
import { selectPieces } from '../../../src/selectors';
import { DAY_MS } from '../../../src/utilities';
import { aPiece } from '../../support/headlessApp';
import { startSyncedApp, syncInTurn } from '../syncedApp';
import { createFaultyCloud } from './faultyCloud';
import { findFalseClaims, findFaults } from './findFaults';

const STEPS = 80;
const MOST_PIECES = 6;
const CLOCK_ERRORS = [0, 0, 0, 1, 182 * DAY_MS, -183 * DAY_MS];

const createRandom = seed => {
  let draws = 0;
  const next = () => {
    draws += 1;
    return createHash('sha256').update(`${seed}/${draws}`).digest();
  };
  const below = limit => next().readUInt32BE() % limit;
  return {
    below,
    chance: odds => below(1000) < odds * 1000,
    pick: items => (items.length > 0 ? items[below(items.length)] : undefined),
    id: () => next().toString('hex', 0, 8),
  };
};

const versionOf = record => record && `${record.id}@${record.updatedAt}/${record.updatedBy}`;

/** Plays one seeded history on three whole apps. Resolves to its `faults` and what it held. */
export const runHistory = async seed => {
  const random = createRandom(seed);
  const account = new Map();
  const weather = { isStormy: true, uploads: [] };
  const ledger = [];
  const settled = new Set();
  const phones = [];
  const faults = [];
  let time = Date.UTC(2026, 0, 1);
  let created = 0;

  const clockOf = phone => () => time + phone.clockError;
  for (let count = 0; count < 3; count += 1) {
    const phone = { clockError: random.pick(CLOCK_ERRORS), awayUntil: 0 };
    phone.app = await startSyncedApp(createFaultyCloud(account, random, weather), {
      now: clockOf(phone),
      randomId: random.id,
    });
    phones.push(phone);
  }

  const note = async (app, id, change, details) => {
    const madeOn = versionOf(app.find('jewelry', id));
    await change();
    const record = app.find('jewelry', id);
    const version = versionOf(record);
    if (version === madeOn) return;
    ledger.push({ id, version, madeOn, notes: record.notes, isDelete: record.deleted, ...details });
  };
  const write = (app, id) =>
    note(app, id, () => app.put(aPiece(id, { notes: `edit ${ledger.length}` })));

  const edit = ({ app }) => {
    const piece = random.pick(app.select(selectPieces));
    if (piece && (created >= MOST_PIECES || random.chance(0.7))) return write(app, piece.id);
    created += 1;
    return write(app, `piece${created}`);
  };
  const remove = async ({ app }) => {
    const id = random.pick(app.select(selectPieces))?.id;
    if (id) await note(app, id, () => app.dispatch(RecordActions.remove('jewelry', id)));
  };
  const settle = async ({ app }) => {
    const copy = random.pick(app.conflicts());
    if (!copy) return;
    settled.add(versionOf(copy.record));
    const action = random.pick([SyncActions.dismissConflict, SyncActions.restoreConflict]);
    await note(app, copy.record.id, () => app.dispatch(action(copy)), { isRestore: true });
  };
  const sync = async phone => {
    weather.meanwhile = () => edit(phone);
    Object.assign(phone.app.cloud, { isOnline: time >= phone.awayUntil });
    await phone.app.sync();
    faults.push(...(await findFalseClaims(phone.app, versionOf)));
  };
  const goAway = phone => Object.assign(phone, { awayUntil: time + random.below(61) * DAY_MS });
  const setClock = phone => Object.assign(phone, { clockError: random.pick(CLOCK_ERRORS) });
  const replay = () => weather.uploads.length > 0 && account.set(...random.pick(weather.uploads));
  const relaunch = async phone => {
    // A phone that was restored from its backup has lost its device id.
    if (random.chance(0.3)) await phone.app.device.installation.writeId(null);
    Object.assign(phone, { app: await phone.app.relaunch() });
  };

  const events = [
    ...Array(12).fill(sync),
    ...Array(8).fill(edit),
    ...[remove, remove, replay, replay, settle, goAway, setClock, relaunch],
  ];
  for (let step = 0; step < STEPS; step += 1) {
    time += random.pick([0, 0, 0, 1, 60000, DAY_MS, 10 * DAY_MS]);
    const phone = random.pick(phones);
    await phone.app.dispatch(StartupActions.purgeTombstones());
    await random.pick(events)(phone);
  }

  weather.isStormy = false;
  const apps = phones.map(phone => phone.app);
  apps.forEach(app => Object.assign(app.cloud, { isOnline: true }));
  await syncInTurn(...apps, ...apps);

  faults.push(...findFaults({ apps, ledger, settled, versionOf }));
  if (apps.some(app => !['done', 'waiting'].includes(app.phase()))) faults.push('sync is stuck');
  const conflicts = apps[0].conflicts().length + settled.size;
  for (const app of apps) {
    await app.close();
    rmSync(app.device.folder, { recursive: true });
  }
  return { faults, changes: ledger.length, conflicts };
};
