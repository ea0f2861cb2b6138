// React Native's Babel step, without the plugin of Metro's that names each function for source maps.
// It always compiles for a release, also where Metro is told not to optimize.
const { transformer } = require('../../metro.config');

// eslint-disable-next-line import-x/no-dynamic-require -- Metro's config names the step.
const babelStep = require(transformer.babelTransformerPath);

const isNeeded = plugin => plugin.name !== 'functionMapBabelPlugin';

module.exports = {
  getCacheKey: babelStep.getCacheKey,
  transform: file =>
    babelStep.transform({
      ...file,
      options: { ...file.options, dev: false },
      plugins: file.plugins.filter(isNeeded),
    }),
};
