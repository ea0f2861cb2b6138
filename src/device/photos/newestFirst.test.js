import { newestFirst } from './newestFirst';

test('runs a few at a time, the latest request first, each key once', async () => {
  const started = [];
  let running = 0;
  let most = 0;
  const ask = newestFirst(2, async key => {
    started.push(key);
    running += 1;
    most = Math.max(most, running);
    await null;
    running -= 1;
    return key.toUpperCase();
  });
  expect((await Promise.all([...'abcdec'].map(ask))).join('')).toBe('ABCDEC');
  expect(started.join('')).toBe('abced');
  expect(most).toBe(2);
});

test('a failure frees its place and is not remembered', async () => {
  const work = jest.fn().mockRejectedValueOnce(new Error('full')).mockResolvedValue('made');
  const ask = newestFirst(1, work);
  await expect(ask('a')).rejects.toThrow('full');
  expect(await ask('a')).toBe('made');
});
