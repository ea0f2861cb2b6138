// On the phone's own adapters and op-sqlite's own transactions, over the doubles of test/setup/.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createDevice } from '../../src/device';
import { launch } from '../../src/launch';
import { i18n } from '../../src/localization';
import { UserError } from '../../src/utilities';
import { RNFSManager } from '../setup/native/files';
import { phone } from '../setup/phone';
import { mountDisk, state } from '../setup/state';
import { startHeadlessApp } from '../support/headlessApp';
import { ALLOW_LOG, withJournalRecovery } from '../support/nodeDevice';
import { afterReopening, inDatabase, inStore } from './contents';
import { interceptCalls, SPILLING, SQLITE_WRITES } from './interceptCalls';
import { ACTIONS, LAUNCHES, phoneOf, PHONES, prepareInputs, repeatable } from './scenarios';

const PIECES = 4;
const FILE_WRITES = ['mkdir', 'writeFile', 'appendFile', 'moveFile', 'copyFile', 'unlink'];

// A disk that stays broken fails the rollback and the clearing up as well.
const FAILURES = [
  ['once', (at, failAt) => at === failAt],
  ['from there on', (at, failAt) => at >= failAt],
];

const inputs = fs.mkdtempSync(join(tmpdir(), 'jewelry-failures-'));

let waitForDiskAgain;

beforeAll(async () => {
  // Waiting for the disk guards against power loss, which no test can cause.
  waitForDiskAgain = interceptCalls([[fs, ['fsyncSync']]], () => {});
  interceptCalls([[global.__OPSQLiteProxy, ['open']]], ({ proceed }) => {
    const connection = proceed();
    [ALLOW_LOG, ...SPILLING].forEach(pragma =>
      withJournalRecovery(() => connection.executeSync(pragma))
    );
    interceptCalls([[connection, ['execute', 'executeSync']]], call =>
      withJournalRecovery(call.proceed)
    );
    return connection;
  });

  for (const [name, prepare] of Object.entries(PHONES)) {
    phone.reset();
    mountDisk();
    await prepare(createDevice(), PIECES);
    fs.cpSync(state.root, join(inputs, name), { recursive: true });
  }
  await prepareInputs(inputs, PIECES);
});

afterAll(() => {
  waitForDiskAgain();
  fs.rmSync(inputs, { recursive: true });
});

const resetPhone = scenario => {
  phone.reset();
  fs.cpSync(join(inputs, phoneOf(scenario)), state.root, { recursive: true });
  return repeatable(createDevice());
};

/** Runs `work` with the writes that `isFailing(number)` failing. Gives `{ error, writeCount }`. */
const attempt = async (work, isFailing = () => false) => {
  let writeCount = 0;
  const targets = [
    [fs, SQLITE_WRITES],
    [RNFSManager, FILE_WRITES],
  ];
  const stop = interceptCalls(targets, ({ name, proceed }) => {
    writeCount += 1;
    if (!isFailing(writeCount - 1)) return proceed();
    const error = new Error('Input/output error');
    if (FILE_WRITES.includes(name)) return Promise.reject(error);
    throw error;
  });
  const error = await work().then(
    () => undefined,
    failure => failure
  );
  stop();
  return { error, writeCount };
};

const reopen = async () => ({
  ...(await afterReopening(repeatable(createDevice()))),
  files: phone.files(),
});

describe.each(FAILURES)('with each write failing %s', (_, fails) => {
  test.each(Object.keys(ACTIONS))('%s says so, changes nothing, and then works', async scenario => {
    const start = () => startHeadlessApp({ device: resetPhone(scenario) });
    const act = app => () => {
      repeatable(app.device);
      return ACTIONS[scenario](app, inputs);
    };
    const unharmed = await start();
    const absent = inStore(unharmed.store);
    const { writeCount } = await attempt(act(unharmed));
    const stored = inStore(unharmed.store);
    const whole = await reopen();
    expect(whole.records).not.toBe(absent.records);

    let refusals = 0;
    for (let failAt = 0; failAt < writeCount; failAt += 1) {
      const app = await start();
      const { error } = await attempt(act(app), at => fails(at, failAt));
      // Emptying the log comes after the commit, so its failure is no failure of the action.
      const expected = error ? absent : stored;
      expect({
        failAt,
        isExplained: !error || (error instanceof UserError && i18n.exists(error.key)),
        store: inStore(app.store),
        database: await inDatabase(app.store),
      }).toEqual({ failAt, isExplained: true, store: expected, database: expected });

      if (error) refusals += 1;
      if (error) expect((await attempt(act(app))).error).toBeUndefined();
      expect({ failAt, ...(await reopen()) }).toEqual({ failAt, ...whole });
    }
    expect(refusals).toBeGreaterThan(writeCount / 2);
  });

  test.each(Object.keys(LAUNCHES))('%s is finished by the next launch', async scenario => {
    const start = () => {
      const device = resetPhone(scenario);
      return () => launch(device);
    };
    const { writeCount } = await attempt(start());
    const whole = await reopen();

    for (let failAt = 0; failAt < writeCount; failAt += 1) {
      await attempt(start(), at => fails(at, failAt));
      expect({ failAt, ...(await reopen()) }).toEqual({ failAt, ...whole });
    }
    expect(writeCount).toBeGreaterThan(5);
  });
});
