// Expo's dev server calls Promise.withResolvers, which Node 20 lacks.
require('core-js/stable/promise/with-resolvers');

const {getDefaultConfig} = require('expo/metro-config');
const path = require('node:path');

module.exports = {
  ...getDefaultConfig(__dirname),
  watchFolders: [path.dirname(__dirname)],
};
