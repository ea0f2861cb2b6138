const appConfig = require('../../metro.config');

module.exports = {
  ...appConfig,
  transformerPath: require.resolve('./transformer'),
  // Each further worker would load Babel and warm it up again.
  maxWorkers: 1,
};
