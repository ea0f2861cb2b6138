// Checks the phone side as far as is possible without Xcode or the Android SDK.
const assert = require('node:assert/strict');
const { execFile } = require('node:child_process');
const { readFileSync, statSync } = require('node:fs');
const { join } = require('node:path');
const { promisify } = require('node:util');

const ROOT = join(__dirname, '..');
const PLATFORMS = ['ios', 'android'];
const GOOGLE_SIGN_IN = '@react-native-google-signin/google-signin';

const HERMESC = join(
  ROOT,
  'node_modules/hermes-compiler/hermesc',
  { darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe' }[process.platform] ??
    'linux64-bin/hermesc'
);

const run = async (command, args) =>
  (await promisify(execFile)(command, args, { cwd: ROOT, maxBuffer: 2 ** 26 })).stdout;

const reactNative = (command, options = {}) =>
  run(process.execPath, [
    join(ROOT, 'node_modules/react-native/cli.js'),
    command,
    ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, String(value)]),
  ]);

const checkAutolinking = async () => {
  const { dependencies, project } = JSON.parse(await reactNative('config'));
  for (const platform of PLATFORMS) {
    assert(project[platform], `The ${platform} project was not found.`);
    const unlinked = Object.keys(dependencies).filter(
      name => !dependencies[name].platforms[platform]
    );
    assert.deepEqual(unlinked, platform === 'ios' ? [GOOGLE_SIGN_IN] : []);
  }
  console.log(`${Object.keys(dependencies).length} native libraries are autolinked.`);
};

const bundleBoth = () =>
  run(process.execPath, [
    // Babel makes much short-lived garbage, which a larger young generation collects less often.
    '--max-semi-space-size=256',
    '--single-threaded-gc',
    '--no-flush-bytecode',
    join(__dirname, 'sharedCompile/bundle.js'),
    ...PLATFORMS,
  ]);

const compile = async platform => {
  const folder = join(ROOT, 'build', platform);
  const [bundle, bytecode] = ['index.js', 'index.hbc'].map(name => join(folder, name));
  await reactNative('codegen', { platform, outputPath: join(folder, 'codegen') });
  assert(
    platform !== 'ios' || !readFileSync(bundle, 'utf8').includes('RNGoogleSignin'),
    'The iOS bundle holds Google sign-in, which is not linked there and throws on import.'
  );
  await run(HERMESC, ['-w', '-O0', '-emit-binary', '-out', bytecode, bundle]);
  console.log(`${platform}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB of Hermes bytecode.`);
};

const check = async () => {
  await checkAutolinking();
  await bundleBoth();
  for (const platform of PLATFORMS) await compile(platform);
};

check().catch(error => {
  console.error(error.stdout ?? '', error.message);
  process.exitCode = 1;
});
