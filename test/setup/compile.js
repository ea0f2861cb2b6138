// Jest's transformer. SWC is many times faster than Babel, which only the worklets need.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { basename, extname, join, relative } = require('node:path');

const ROOT = join(__dirname, '../..');
const IS_TEST_CODE = /^test|\.test\.js$|jest/;
const HAS_WORKLETS = /'worklet'|from 'react-native-(reanimated|worklets)'/;

const hashOf = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex');

const TOOLS_HASH = hashOf(
  ...[__filename, join(ROOT, 'babel.config.js'), join(ROOT, 'package-lock.json')].map(file =>
    readFileSync(file, 'utf8')
  )
);

const parserFor = (source, path) => {
  if (extname(path).startsWith('.ts')) return { syntax: 'typescript', tsx: path.endsWith('x') };
  return /@flow|\bimport type\b/.test(source)
    ? { syntax: 'flow', jsx: true, all: true, components: true, enums: true }
    : { syntax: 'ecmascript', jsx: true };
};

const compileWithSwc = (source, path) =>
  require('@swc/core').transformSync(source, {
    filename: path,
    sourceFileName: basename(path),
    swcrc: false,
    isModule: 'unknown',
    sourceMaps: !path.startsWith('node_modules'),
    inputSourceMap: false,
    // As under Metro, a module is loaded when it is first used. Tests keep their order of imports.
    module: { type: 'commonjs', lazy: !IS_TEST_CODE.test(path) && { patterns: ['.'] } },
    jsc: {
      target: 'es2022',
      parser: parserFor(source, path),
      transform: {
        react: { runtime: 'automatic' },
        hidden: { jest: true },
        useDefineForClassFields: false,
      },
    },
  });

const compileWithBabel = (source, path) =>
  require('@babel/core').transformSync(source, { cwd: ROOT, filename: path, sourceMaps: true });

module.exports = {
  getCacheKey: (source, file, { instrument }) =>
    hashOf(TOOLS_HASH, relative(ROOT, file), source, instrument),

  process: (source, file) => {
    const path = relative(ROOT, file);
    const needsBabel = path.startsWith('src') && HAS_WORKLETS.test(source);
    const { code, map } = (needsBabel ? compileWithBabel : compileWithSwc)(source, path);
    return { code, map };
  },
};
