const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const escapedRoot = __dirname.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The server's virtual environment and build output hold many files that Metro need not index.
  resolver: { blockList: [new RegExp(`^${escapedRoot}[\\\\/](server|build)([\\\\/]|$)`)] },
});
