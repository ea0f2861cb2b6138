import { createNodeDevice } from '../test/support/nodeDevice';
import { createErrorLog } from './errorLog';
import { UserError } from './utilities';

const HERS = 'Nana’s ring\n    at Tiffany (Fifth.js:1:2)\nnana@home.example:3:4';

const thrownBy = work => {
  try {
    return work();
  } catch (error) {
    return error;
  }
};

test('an entry says what failed and where, and never holds her text', async () => {
  const log = createErrorLog(createNodeDevice({ time: 0 }));
  const errors = [
    new TypeError(`Cannot read properties of undefined (reading '${HERS}')`),
    thrownBy(() => JSON.parse(HERS)),
    Object.assign(new UserError('csv:refusals.tooLarge', { name: HERS }), {
      cause: Object.assign(new Error(`ENOSPC: ${HERS}`), { code: 'ENOSPC', name: HERS }),
    }),
    HERS,
    {
      code: HERS,
      message: HERS,
      stack: `Error: ${HERS}\n    at save (address at main.jsbundle:1:52)`,
    },
    undefined,
  ];
  for (const error of errors) await log.add('action', error);
  const text = await log.read();
  expect(text).not.toMatch(/nana|ring\b|tiffany|fifth/i);
  expect(text).toMatch(/^1970-01-01T00:00:00.000Z 1.0.0 action\nTypeError, of undefined\n/);
  expect(text).toMatch(/thrownBy errorLog.test.js:\d+:\d+/);
  expect(text).toContain('csv:refusals.tooLarge');
  expect(text).toContain('Error, ENOSPC, out of space');
  expect(text).toContain('save main.jsbundle:1:52');
});

test('it keeps the latest 40, a repeated one once, and survives a disk that refuses it', async () => {
  const device = createNodeDevice();
  const log = createErrorLog(device);
  for (let code = 1; code <= 90; code += 1) await log.add('action', { code: Math.min(code, 50) });
  device.flags.write = () => Promise.reject(new Error('ENOSPC'));
  await log.add('action', { code: 99 });
  const codes = (await createErrorLog(device).read()).match(/(?<=Error, )\d+/g).map(Number);
  expect(codes).toEqual(Array.from({ length: 40 }, (_, at) => at + 11));
});
