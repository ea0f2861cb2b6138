import { phone } from '../../test/setup/phone';
import { restore } from '../../test/support/backups';
import { startHeadlessApp } from '../../test/support/headlessApp';
import { createDevice } from '../device';
import { selectWaitingPhotos } from '../selectors';
import { BackupActions, PhotoQueueActions as Queue } from '.';

test('waiting photos are backed up prepared, and wait again unless filed or waiting', async () => {
  let app = await startHeadlessApp({ device: createDevice() });
  const waiting = () => app.select(selectWaitingPhotos);
  phone.nextPhotos([{ name: 'a.jpg' }, { name: 'b.jpg' }, { name: 'c.jpg' }]);
  await app.dispatch(Queue.add('library'));
  await app.dispatch(Queue.keepName(waiting()[2].id, 'Half a na'));
  await app.dispatch(BackupActions.backUp());
  const { bytes } = phone.saved[0];
  expect(phone.hasPosition(bytes)).toBe(false);

  phone.reset();
  app = await startHeadlessApp({ device: createDevice() });
  expect((await restore(app, bytes)).added).toMatchObject({ photos: 3, waitingPhotos: 3 });
  expect(waiting()).toMatchObject([
    { originalName: 'a.jpg', isReady: true },
    { originalName: 'b.jpg' },
    { originalName: 'c.jpg', typedName: 'Half a na' },
  ]);
  const photo = await app.device.photos.readBytes(waiting()[0].fileName);
  expect(phone.sizeOfPicture(photo)).toEqual({ width: 2048, height: 1536 });

  await app.dispatch(Queue.saveAsPiece(waiting()[0].id, 'Cameo'));
  await app.dispatch(Queue.clear());
  expect((await restore(app, bytes)).changesAnything).toBe(false);
  expect(waiting().map(({ originalName }) => originalName)).toEqual(['b.jpg', 'c.jpg']);
});
