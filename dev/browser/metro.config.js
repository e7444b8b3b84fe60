const { resolve } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Without the repository root here, Metro ignores edits under src/.
config.watchFolders = [resolve(__dirname, '../..')];

module.exports = config;
