const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const ignoredDirectories = ['server', '.cache', '.data'].map(name => path.join(__dirname, name));

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: ignoredDirectories.map(directory => new RegExp(`^${directory}/`)) },
});
