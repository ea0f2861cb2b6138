const appConfig = require('../../metro.config');

module.exports = {
  ...appConfig,
  transformerPath: require.resolve('./transformer'),
  transformer: {
    ...appConfig.transformer,
    babelTransformerPath: require.resolve('./babelTransformer'),
    // This spares a pass over every file, which only gives `require` another name.
    unstable_renameRequire: false,
  },
  // Each further worker would load Babel and warm it up again.
  maxWorkers: 1,
  // A clean checkout has no later run to keep a cache for.
  ...(process.env.CI && { cacheStores: [] }),
};
