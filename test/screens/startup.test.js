import { createDevice } from '../../src/device';
import { control, launchScreens, tap, text } from '../support/screenApp';

const setVersion = async version => {
  const connection = await createDevice().openDatabase();
  await connection.execute(`PRAGMA user_version = ${version}`);
  await connection.closeAsync();
};

test('a database that cannot be used is explained, and can be tried again', async () => {
  await setVersion(99);
  launchScreens();
  expect(await text(/A newer version of the app saved this collection/)).toBeOnTheScreen();
  await setVersion(0);
  await tap('Try again');
  expect(await control('Start 3-day free trial')).toBeOnTheScreen();
});
