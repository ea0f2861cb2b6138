// Lets a Node script require src/, compiled by the same Babel preset as on the phone.
const { resolve } = require('node:path');

require('@babel/register')({
  cwd: resolve(__dirname, '..'),
  configFile: false,
  presets: [['module:@react-native/babel-preset', { unstable_transformProfile: 'hermes-stable' }]],
  // Node would load the file of an `import()` itself, uncompiled.
  plugins: ['@babel/plugin-transform-dynamic-import'],
});
