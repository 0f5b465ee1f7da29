module.exports = {
  dependencies: {
    // On Android this library needs a Google key and contacts Google. TileMap draws the map there.
    'react-native-maps': { platforms: { android: null } },
  },
};
