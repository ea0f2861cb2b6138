// Sorts the test files by what they need.
const { readdirSync, readFileSync } = require('node:fs');
const { join, sep } = require('node:path');

const ROOT = join(__dirname, '../..');
const IMPORTS_THE_PHONE = /from '[^']*(react-native[^']*|setup\/phone|\/screenApp)'/;
const ASKS_FOR_ANDROID = '@alsoOnAndroid';

exports.testFiles = ['src', 'test']
  .flatMap(root => readdirSync(join(ROOT, root), { recursive: true }).map(path => join(root, path)))
  .filter(path => path.endsWith('.test.js'))
  .map(path => path.replaceAll(sep, '/'))
  .sort()
  .map(path => {
    const source = readFileSync(join(ROOT, path), 'utf8');
    const ios = IMPORTS_THE_PHONE.test(source);
    const android = ios && (path.startsWith('src/device/') || source.includes(ASKS_FOR_ANDROID));
    return {
      path,
      runsIn: { node: !ios, ios, android },
      // A mock would stay in place for the files that follow.
      canShareApp: source.includes("/screenApp'") && !source.includes('jest.mock('),
    };
  });
