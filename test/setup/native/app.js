const { state } = require('../state');

const AppSupport = {
  dismissSheets: () => state.sheets.clear(),
  beginBackgroundWork: () => {
    state.backgroundWork = 1;
  },
  endBackgroundWork: () => {
    state.backgroundWork = 0;
  },
};

module.exports = { AppSupport };
