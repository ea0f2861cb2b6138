// Runs `react-native bundle` for each platform named, in one process so that Babel warms up only once.
const { join } = require('node:path');
const { loadConfigAsync } = require('@react-native-community/cli');

const bundleAll = async platforms => {
  const cli = await loadConfigAsync({});
  const command = cli.commands.find(({ name }) => name === 'bundle');
  for (const platform of platforms) {
    const folder = join(cli.root, 'build', platform);
    await command.func([], cli, {
      platform,
      dev: false,
      minify: false,
      config: join(__dirname, 'metro.config.js'),
      entryFile: 'index.js',
      bundleOutput: join(folder, 'index.js'),
      assetsDest: join(folder, 'assets'),
    });
  }
};

bundleAll(process.argv.slice(2));
