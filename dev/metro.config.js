// Expo's dev server calls Promise.withResolvers, which Node 20 lacks.
require('core-js/stable/promise/with-resolvers');

const {getDefaultConfig} = require('expo/metro-config');
const os = require('node:os');
const path = require('node:path');

module.exports = {
  ...getDefaultConfig(__dirname),
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: os.availableParallelism(),
  watchFolders: [path.dirname(__dirname)],
};
