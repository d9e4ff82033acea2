const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
// The browser preview serves its QR decoder as an asset.
config.resolver.assetExts.push('wasm');

module.exports = config;
