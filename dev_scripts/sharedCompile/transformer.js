// Metro compiles every file anew for each platform, though only `Platform` makes the results differ.
// This wraps its transformer, so that the native check compiles all other files once.
const { transformerPath } = require('../../metro.config');

// eslint-disable-next-line import-x/no-dynamic-require -- Metro's config names its own transformer.
const metro = require(transformerPath);

const resultsByPath = new Map();

// Metro puts in the platform for these two properties and for nothing else.
const ASKS_FOR_PLATFORM = /\bPlatform\b[^]*\.\s*(OS|select)\b/;

// Metro's optimizing changes what a file imports only where the file asks for one of these.
const ASKS_FOR_BUILD = /__DEV__|NODE_ENV|\bPlatform\b/;
const UNOPTIMIZED = { dev: true, inlineRequires: false };

const withoutSourceMap = result => ({
  ...result,
  output: result.output.map(part => ({ ...part, data: { ...part.data, map: [] } })),
});

const transform = async (config, root, path, source, options) => {
  const used = ASKS_FOR_BUILD.test(source) ? options : { ...options, ...UNOPTIMIZED };
  const compile = async () =>
    withoutSourceMap(await metro.transform(config, root, path, source, used));
  if (options.type === 'asset' || ASKS_FOR_PLATFORM.test(source)) return compile();

  if (!resultsByPath.has(path)) resultsByPath.set(path, compile());
  return resultsByPath.get(path);
};

module.exports = { getCacheKey: metro.getCacheKey, transform };
