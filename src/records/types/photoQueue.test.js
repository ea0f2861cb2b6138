import { nameFromFile } from './photoQueue';

test.each([
  ['ruby_ring.jpg', 'Ruby ring'],
  ['IMG_4381.jpg', ''],
  ['PXL_20240101_120000.jpg', ''],
  ['image.jpg', ''],
  ['', ''],
])('the file %j suggests the name %j', (file, name) => {
  expect(nameFromFile(file)).toBe(name);
});
