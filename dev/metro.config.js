const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// src/ is outside this Expo root.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
