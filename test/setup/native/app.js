const { Platform } = require('react-native');

const { state } = require('../state');
const { thawTimers } = require('../timers');

let lastTaskId = 0;

const beginTask = id => {
  state.backgroundTasks.add(id);
  thawTimers();
};

const AppSupport = Platform.select({
  ios: {
    dismissSheets: () => state.sheets.clear(),
    beginBackgroundWork: () => beginTask('ios'),
    endBackgroundWork: () => state.backgroundTasks.delete('ios'),
  },
  android: {
    // The service starts a moment later, and runs the task that JavaScript has registered.
    beginBackgroundWork: async () => {
      await null;
      lastTaskId += 1;
      beginTask(lastTaskId);
      const { startHeadlessTask } = require('react-native/Libraries/ReactNative/AppRegistryImpl');
      startHeadlessTask(lastTaskId, 'KeepRunning', {});
    },
  },
});

const HeadlessJsTaskSupport = { notifyTaskFinished: id => state.backgroundTasks.delete(id) };

module.exports = { AppSupport, HeadlessJsTaskSupport };
