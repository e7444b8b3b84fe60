const { resolve } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

/** Without the repository root in `watchFolders`, Metro ignores edits under src/. */
module.exports = (projectRoot) => ({
  ...getDefaultConfig(projectRoot),
  watchFolders: [resolve(__dirname, '..')],
});
