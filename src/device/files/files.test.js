import { randomBytes } from 'node:crypto';
import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

import { phone } from '../../../test/setup/phone';
import { files } from '.';

const bytesOf = text => new Uint8Array(Buffer.from(text));

describe('pick', () => {
  test('reads any range, also at and past the end, and cleans up', async () => {
    phone.nextDocument('100% gold #1.csv', 'abcdef');
    const file = await files.pick('sheet');
    expect(file).toMatchObject({ name: '100% gold #1.csv', size: 6 });
    await files.clearTemporary();
    expect(await file.read(1, 2)).toEqual(bytesOf('bc'));
    expect(await file.read(4, 100)).toEqual(bytesOf('ef'));
    expect(await file.read(2, 0)).toHaveLength(0);
    expect(await file.read(6, 10)).toHaveLength(0);
    await file.close();
    expect(phone.files()).toEqual([]);
  });

  test('an empty file is empty, not unreadable', async () => {
    phone.nextDocument('empty.csv', '');
    expect(await files.pick('sheet')).toMatchObject({ size: 0 });
  });

  test('gives null on cancel, and explains a file that cannot be fetched', async () => {
    expect(await files.pick('zip')).toBeNull();
    phone.nextDocument('backup.zip', 'PK', { cannotBeCopied: true });
    await expect(files.pick('zip')).rejects.toMatchObject({ key: 'device:cannotRead' });
    expect(phone.files()).toEqual([]);
  });
});

describe('create', () => {
  test('a file that the system cleared while it was written is not handed over', async () => {
    const file = await files.create('backup.zip');
    await file.append(bytesOf('first'));
    const [folder] = await RNFS.readDir(`${RNFS.CachesDirectoryPath}/scratch`);
    await RNFS.unlink(`${folder.path}/backup.zip`);
    await file.append(bytesOf('second'));
    await expect(file.save('application/zip')).rejects.toMatchObject({ key: 'device:cannotWrite' });
    await expect(file.share('application/zip')).rejects.toMatchObject({
      key: 'device:cannotWrite',
    });
  });

  test('shares what was appended, and keeps it for the receiver until the next launch', async () => {
    const bytes = randomBytes(2_500_000);
    const file = await files.create('my backup.zip');
    await file.append(bytes.subarray(0, 7));
    await files.clearTemporary();
    await file.append(bytes.subarray(7));
    expect(await file.share('application/zip')).toBe(true);
    expect(phone.shared[0].name).toBe('my backup.zip');
    expect(phone.shared[0].type).toBe('application/zip');
    expect(bytes.equals(phone.shared[0].bytes)).toBe(true);

    await file.discard();
    expect(phone.files()).toHaveLength(1);
    await files.clearTemporary();
    expect(phone.files()).toEqual([]);
  });

  test('a save counts only once it is written, which a share cannot promise', async () => {
    const file = await files.create('backup.zip');
    await file.append(bytesOf('PK'));
    phone.nextShare('abandoned');
    expect(await file.share('application/zip')).toBe(Platform.OS === 'android');
    expect(phone.shared).toEqual([]);

    phone.nextSave('cancelled');
    expect(await file.save('application/zip')).toBe(false);
    phone.nextSave('failed');
    await expect(file.save('application/zip')).rejects.toThrow('cannotSave');
    expect(phone.saved).toEqual([]);

    expect(await file.save('application/zip')).toBe(true);
    expect(phone.saved).toMatchObject([{ name: 'backup.zip', text: 'PK' }]);
    await file.discard();
    await files.clearTemporary();
    expect(phone.files()).toEqual([]);
  });

  test('a cancelled or failed file can be discarded', async () => {
    const file = await files.create('a.csv');
    phone.nextShare('cancelled');
    expect(await file.share('text/csv')).toBe(false);
    phone.nextShare('failed');
    await expect(file.share('text/csv')).rejects.toMatchObject({ key: 'device:cannotShare' });
    phone.failNextWrite();
    await expect(file.append(bytesOf('ab'))).rejects.toMatchObject({ key: 'device:cannotWrite' });
    await file.discard();
    expect(phone.files()).toEqual([]);
  });

  test('a full disk or a name with a path leaves nothing', async () => {
    await expect(files.create('../a.csv')).rejects.toMatchObject({ key: 'device:badFileName' });
    phone.failNextWrite();
    await expect(files.create('a.csv')).rejects.toMatchObject({ key: 'device:cannotWrite' });
    expect(phone.files()).toEqual([]);
  });
});
