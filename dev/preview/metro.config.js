const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

config.watchFolders = ['dev', 'mobile', 'node_modules'].map((directory) =>
  path.resolve(__dirname, '../..', directory),
);
config.resolver.assetExts.push('wasm');

module.exports = config;
