const { spawnSync } = require('node:child_process');
const { join } = require('node:path');

const { expect, test } = require('./support');

const COMMAND = join(__dirname, '../bin/jewelry-inventory.js');

const runAt = PORT =>
  spawnSync(process.execPath, [COMMAND], {
    env: { ...process.env, PORT },
    encoding: 'utf8',
    timeout: 90_000,
  });

test('the command fails rather than move to another port', ({ baseURL }) => {
  const { port } = new URL(baseURL);
  const { status, stderr } = runAt(port);
  expect(stderr).toContain(`Port ${port} is in use.`);
  expect(status).toBe(1);
});

test('the command refuses a PORT that is no port', () => {
  for (const port of ['0', '70000', 'web']) {
    const { status, stderr } = runAt(port);
    expect(stderr).toContain('PORT must be a number from 1 to 65535');
    expect(status).toBe(1);
  }
});

test('the server gives the build alone, under a policy that allows no other address', async ({
  request,
}) => {
  const home = await request.get('/');
  expect(home.headers()['content-security-policy']).toContain("default-src 'self'");
  expect(await home.text()).toContain('http-equiv="Content-Security-Policy"');
  expect((await request.get('/package.json')).status()).toBe(404);
});
