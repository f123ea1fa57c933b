module.exports = {
  dependencies: {
    // The library wraps Apple's WatchConnectivity and has no working Android module.
    'react-native-watch-connectivity': {platforms: {android: null}},
  },
};
