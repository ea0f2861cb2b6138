const appConfig = require('../../metro.config');

module.exports = {
  ...appConfig,
  transformerPath: require.resolve('./transformer'),
  transformer: {
    ...appConfig.transformer,
    babelTransformerPath: require.resolve('./babelTransformer'),
  },
  // Each further worker would load Babel and warm it up again.
  maxWorkers: 1,
};
