// The native projects are not compiled by the tests, so these hold together what must agree.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { displayName, name } from '../app.json';
import { version } from '../package.json';

const pathOf = path => join(__dirname, '..', path);
const read = path => readFileSync(pathOf(path), 'utf8');
const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);

const xcodeProject = read('ios/JewelryInventory.xcodeproj/project.pbxproj');
const infoPlist = read('ios/JewelryInventory/Info.plist');
const ANDROID = 'android/app/src/main';

test('both phones start the registered component, under the app’s name and version', () => {
  expect(read('ios/JewelryInventory/SceneDelegate.swift')).toContain(`withModuleName: "${name}"`);
  expect(read(`${ANDROID}/java/com/example/jewelryinventory/MainActivity.kt`)).toContain(
    `"${name}"`
  );
  expect(infoPlist).toContain(`>${displayName}<`);
  expect(read(`${ANDROID}/res/values/strings.xml`)).toContain(`>${displayName}<`);
  expect(matches(xcodeProject, /MARKETING_VERSION = (.*);/g)).toEqual([version, version]);
});

test('the iPhone app names a scene delegate that it has, as iOS 27 demands', () => {
  const [delegate] = matches(infoPlist, /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g);
  expect(read(`ios/JewelryInventory/${delegate}.swift`)).toContain(
    `class ${delegate}: UIResponder, UIWindowSceneDelegate`
  );
});

test('Xcode builds every Swift file and font, and names no file that is missing', () => {
  const list = (folder, ending) => readdirSync(pathOf(folder)).filter(one => one.endsWith(ending));
  list('ios/JewelryInventory', '.swift').forEach(file =>
    expect(xcodeProject).toContain(`${file} in Sources */,`)
  );
  list('assets/fonts', '.ttf').forEach(file => {
    expect(xcodeProject).toContain(`${file} in Resources */,`);
    expect(infoPlist).toContain(`>${file}<`);
  });
  const paths = matches(xcodeProject, /path = "?((?:JewelryInventory|\.\.)\/[^";]+)/g);
  expect(paths.length).toBeGreaterThan(5);
  expect(paths.filter(path => !existsSync(pathOf(`ios/${path}`)))).toEqual([]);
});

test('Android moves the app’s own database to a new phone', () => {
  const [database] = matches(read('src/device/openDatabase.js'), /name: '(.*)'/g);
  expect(read(`${ANDROID}/res/xml/data_extraction_rules.xml`)).toContain(`path="${database}"`);
});

test('the Podfile’s mend to react-native-fs touches the arguments of `read` alone', () => {
  const source = read('node_modules/react-native-fs/RNFSManager.m');
  // A checkout where `pod install` has run is mended already.
  const pointers = matches(source, /\(NSInteger \*\)(\w+)/g);
  expect([['length', 'position'], []]).toContainEqual(pointers);
});

test('Gradle’s mend to react-native-share leaves a broadcast that its receiver can get', () => {
  const gradle = read('android/build.gradle');
  const [path] = matches(gradle, /shareReceiver = file\("(.*)"\)/g);
  const [removed] = matches(gradle, /shareSource\.replace\("(.*)", ""\)/g);
  const mended = read(`android/${path}`).replace(removed, '');
  expect(mended).not.toMatch(/setClass|setComponent/);
  expect(mended).toContain('intent.setPackage(');
});
