// The native projects are not compiled by the tests, so these hold together what must agree.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { displayName, name } from '../app.json';
import { packages } from '../package-lock.json';
import { version } from '../package.json';

const pathOf = path => join(__dirname, '..', path);
const read = path => readFileSync(pathOf(path), 'utf8');
const matches = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);

const xcodeProject = read('ios/JewelryInventory.xcodeproj/project.pbxproj');
const infoPlist = read('ios/JewelryInventory/Info.plist');
const ANDROID = 'android/app/src/main';
const KOTLIN = `${ANDROID}/java/com/example/jewelryinventory`;

test('both phones start the registered component, under the app’s name and version', () => {
  expect(read('ios/JewelryInventory/SceneDelegate.swift')).toContain(`withModuleName: "${name}"`);
  expect(read(`${KOTLIN}/MainActivity.kt`)).toContain(`"${name}"`);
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

test('Xcode builds every source file and font, and names no file that is missing', () => {
  const list = (folder, ending) => readdirSync(pathOf(folder)).filter(one => one.endsWith(ending));
  ['.swift', '.m']
    .flatMap(ending => list('ios/JewelryInventory', ending))
    .forEach(file => expect(xcodeProject).toContain(`${file} in Sources */,`));
  list('assets/fonts', '.ttf').forEach(file => {
    expect(xcodeProject).toContain(`${file} in Resources */,`);
    expect(infoPlist).toContain(`>${file}<`);
  });
  const paths = matches(xcodeProject, /path = "?((?:JewelryInventory|\.\.)\/[^";]+)/g);
  expect(paths.length).toBeGreaterThan(5);
  expect(paths.filter(path => !existsSync(pathOf(`ios/${path}`)))).toEqual([]);
});

test('Android moves the app’s own database to a new phone', () => {
  const [database] = matches(read('src/device/openDatabase.js'), /LIVE = '(.*)'/g);
  expect(read(`${ANDROID}/res/xml/data_extraction_rules.xml`)).toContain(`path="${database}"`);
});

test('both phones have the native module and the task that JavaScript asks for', () => {
  const script = ['keepRunning', 'sheets'].map(file => read(`src/device/${file}.js`)).join('');
  const calls = matches(script, /AppSupport\.(\w+)\(/g);
  const exported = matches(read('ios/JewelryInventory/AppSupport.m'), /RCT_EXPORT_METHOD\((\w+)/g);
  expect(exported.sort()).toEqual(calls.sort());

  const [task] = matches(script, /registerHeadlessTask\('(\w+)'/g);
  expect(read(`${KOTLIN}/KeepRunningService.kt`)).toContain(`HeadlessJsTaskConfig("${task}"`);
  expect(read(`${KOTLIN}/AppSupportModule.kt`)).toContain('fun beginBackgroundWork()');
  expect(read(`${KOTLIN}/MainApplication.kt`)).toMatch(/AppSupportPackage[^]*HideFromRecents/);
  expect(read(`${ANDROID}/AndroidManifest.xml`)).toMatch(/WAKE_LOCK[^]*\.KeepRunningService/);
});

test.each(readdirSync(pathOf('patches')))('%s is for the locked version, and applied', file => {
  const [, library, patchedVersion] = /^(.*)\+(.*)\.patch$/.exec(file);
  expect(packages[`node_modules/${library.replace('+', '/')}`].version).toBe(patchedVersion);

  const diffs = read(`patches/${file}`)
    .split(/^diff --git .*\n/m)
    .slice(1);
  diffs.forEach(diff => {
    const source = read(matches(diff, /^\+\+\+ b\/(.*)$/gm)[0]);
    const hunks = diff.split(/^@@.*\n/m).slice(1);
    const patched = hunks.map(hunk => matches(hunk, /^[ +](.*)$/gm).join('\n'));
    expect(patched.filter(lines => !source.includes(lines))).toEqual([]);
  });
});
