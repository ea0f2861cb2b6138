import { rmSync } from 'node:fs';

import { DAY_MS } from '../../../src/utilities';
import { startSyncedApp } from '../syncedApp';
import { CLOCK_ERRORS, createDeviceEvents, noteSync, syncPhone } from './deviceEvents';
import { createFaultyCloud } from './faultyCloud';
import { findFaults } from './findFaults';
import { createLedger } from './ledger';
import { createMemoryParts } from './memoryPhone';
import { createOwnerEvents } from './ownerEvents';
import { createRandom } from './random';

const STEPS = 120;
const PAUSES = [0, 0, 0, 1, 60000, DAY_MS, 10 * DAY_MS];

/** The files that the owner adds. One that a reset phone had not sent `mayBeLost`. */
const createFiles = account => {
  const mayBeLost = new Set();
  const isInCloud = name =>
    [...account].some(
      ([path, bytes]) => path.includes(`/${name.split('.')[0]}.`) && bytes.length > 1
    );
  return {
    mayBeLost,
    add: (phone, name) => phone.parts.files.set(name, Uint8Array.of(1, 2)),
    noteReset: phone =>
      phone.parts.files.forEach((_, name) => isInCloud(name) || mayBeLost.add(name)),
  };
};

const startPhone = async (world, owner) => {
  const { random, ledger, now } = world;
  const parts = createMemoryParts();
  const phone = { parts, clockError: random.pick(CLOCK_ERRORS), awayUntil: 0, undos: [] };
  Object.assign(phone, { known: new Set(), shown: new Map() });
  const cloud = createFaultyCloud(world, {
    meanwhile: () => {
      noteSync(ledger, phone);
      return owner.edit(phone);
    },
    onUpload: (name, text) => {
      noteSync(ledger, phone);
      ledger.noteUpload(phone, name, text);
    },
  });
  const clock = () => now() + phone.clockError;
  phone.app = await startSyncedApp(cloud, { ...parts.overrides, now: clock, randomId: random.id });
  Object.assign(phone.app.device.photos, parts.photos);
  ledger.observe(phone);
  return phone;
};

const weighted = (owner, device) => [
  ...Object.values(owner),
  ...Object.values(device),
  ...Array(15).fill(device.sync),
  ...Array(17).fill(owner.edit),
  ...Array(3).fill(owner.editEverywhere),
  ...Array(3).fill(owner.useForm),
  ...[device.launch, owner.undo, owner.remove, owner.erase],
];

/**
 * Plays one seeded history on three whole apps. Resolves to its `faults`, how many `changes` and
 * `conflicts` it held, and the `fields` that it edited. `onStep` is for following one history.
 */
export const runHistory = async (seed, { onStep } = {}) => {
  let time = Date.UTC(2026, 0, 1);
  const account = new Map();
  const world = {
    seed,
    account,
    random: createRandom(seed),
    ledger: createLedger(),
    files: createFiles(account),
    weather: { isStormy: true, uploads: [] },
    phones: [],
    faults: [],
    copies: new Map(),
    now: () => time,
  };
  const { random, ledger, phones, copies } = world;
  const owner = createOwnerEvents(world);
  const events = weighted(owner, createDeviceEvents(world));
  const play = async (event, phone) => {
    await event(phone);
    phone.app.conflicts().forEach(copy => copies.set(copy.id, copy));
    onStep?.(event.name, phone, world);
  };
  const sync = phone => syncPhone(world, phone);
  const syncAll = async rounds => {
    for (const phone of Array(rounds).fill(phones).flat()) await play(sync, phone);
  };

  try {
    while (phones.length < 3) phones.push(await startPhone(world, owner));
    for (let step = 0; step < STEPS; step += 1) {
      time += random.pick(PAUSES);
      await play(random.pick(events), random.pick(phones));
    }

    // The weather clears, and the files of phones that were reset have their 30 days to go.
    world.weather.isStormy = false;
    phones.forEach(({ app }) => Object.assign(app.cloud, { isOnline: true }));
    await syncAll(2);
    time += 31 * DAY_MS;
    await syncAll(3);

    const edits = ledger.entries.filter(({ kind, field }) => kind === 'edit' && field);
    return {
      faults: [...new Set([...world.faults, ...findFaults(world)])],
      changes: ledger.entries.length,
      conflicts: copies.size,
      fields: edits.map(({ key, field, list }) => ({ type: key.split('/')[0], field, list })),
    };
  } finally {
    for (const { app, parts } of phones) {
      await app.close();
      parts.discard();
      rmSync(app.device.folder, { recursive: true });
    }
  }
};
