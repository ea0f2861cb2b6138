// In a whole run, the screen tests go through this one file. Each would otherwise spend seconds
// loading the app and warming it up again.
const { Platform } = require('react-native');

const { testFiles } = require('../setup/testFiles');

// First, so that its hooks hold for every file.
require('../support/screenApp');

testFiles
  .filter(({ canShareApp, runsIn }) => canShareApp && runsIn[Platform.OS])
  .forEach(({ path }) =>
    describe(path, () => {
      // eslint-disable-next-line import-x/no-dynamic-require -- The files are found on disk.
      require(`../../${path}`);
    })
  );
