import { createHash } from 'node:crypto';
import fc from 'fast-check';

import { copyOfCell, isWellFormed, JEWELRY_FIELDS, STAMP_KEYS, stampRecord } from '../records';
import { readStateFile, writerOf, writeStateFile } from './stateFile';

const sha256 = text => createHash('sha256').update(text).digest('hex');
const SEEDED = { seed: 1, numRuns: 300 };

const piece = (id, fields) =>
  stampRecord({ type: 'jewelry', id, name: id, status: 'owned', ...fields }, undefined, {
    now: 7,
    deviceId: 'a',
  });

const write = content => writeStateFile('a', { records: [], ...content }, sha256);
const readBack = file => readStateFile(file.name, file.text, sha256);

test('any text comes back the same, from a file that is all ASCII', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async notes => {
      const record = piece('ring', { notes });
      const content = {
        records: [record],
        conflicts: [copyOfCell(record, 'notes')],
        settledIds: [notes],
        continues: 'the large file',
      };
      const file = await write(content);
      expect(Buffer.byteLength(file.text)).toBe(file.text.length);
      expect(writerOf(file.name)).toBe('a');
      expect(await readBack(file)).toEqual({ ...content, isPartial: false });
    }),
    SEEDED
  ));

test('a file that is cut or altered anywhere is refused', async () => {
  const file = await write({ records: [piece('ring'), piece('cuff')], settledIds: ['x'] });
  const { text } = file;
  const place = fc.nat(text.length - 1);
  const spoiled = fc
    .tuple(place, fc.nat(text.length), fc.string({ unit: 'binary', maxLength: 4 }))
    .map(([at, cut, added]) => text.slice(0, at) + added + text.slice(at + cut))
    .filter(each => each !== text);
  await fc.assert(
    fc.asyncProperty(spoiled, async each => {
      expect(await readStateFile(file.name, each, sha256)).toEqual({ problem: expect.any(String) });
    }),
    SEEDED
  );
});

test('whatever a file with a right checksum holds, only well-formed records come out', () => {
  const key = fc.constantFrom(...STAMP_KEYS, ...JEWELRY_FIELDS.map(field => field.key));
  const bent = fc.tuple(key, fc.jsonValue()).map(([at, value]) => ({ ...piece('x'), [at]: value }));
  return fc.assert(
    fc.asyncProperty(fc.array(fc.oneof(bent, fc.jsonValue())), async items => {
      const { records, isPartial } = await readBack(
        await write({ records: [piece('a'), ...items] })
      );
      expect(records[0].id).toBe('a');
      expect(records.every(isWellFormed)).toBe(true);
      expect(isPartial).toBe(records.length <= items.length);
    }),
    SEEDED
  );
});
