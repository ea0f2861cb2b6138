// Metro compiles every file anew for each platform, though only `Platform` makes the results differ.
// This wraps its transformer, so that the native check compiles all other files once.
const { createHash } = require('node:crypto');
const { existsSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const { transformerPath } = require('../../metro.config');

// eslint-disable-next-line import-x/no-dynamic-require -- Metro's config names its own transformer.
const metro = require(transformerPath);

const SHARED_FOLDER = join(__dirname, '../../build/compiled');

// Metro puts in the platform for these two properties and for nothing else.
const ASKS_FOR_PLATFORM = /\bPlatform\b[^]*\.\s*(OS|select)\b/;

const withoutSourceMap = result => ({
  ...result,
  output: result.output.map(part => ({ ...part, data: { ...part.data, map: [] } })),
});

const transform = async (config, root, path, source, options) => {
  const compile = async () =>
    withoutSourceMap(await metro.transform(config, root, path, source, options));
  if (options.type === 'asset' || ASKS_FOR_PLATFORM.test(source)) return compile();

  const file = join(SHARED_FOLDER, createHash('sha1').update(path).digest('hex'));
  if (existsSync(file)) return JSON.parse(readFileSync(file, 'utf8'));
  const result = await compile();
  writeFileSync(file, JSON.stringify(result));
  return result;
};

module.exports = { getCacheKey: metro.getCacheKey, SHARED_FOLDER, transform };
