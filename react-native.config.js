module.exports = {
  dependencies: {
    // Only Android syncs through Google Drive.
    '@react-native-google-signin/google-signin': { platforms: { ios: null } },
  },
};
