const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Paper optionally requires this 1.3 MB icon font. The app draws only Ionicons.
config.resolver.blockList = [config.resolver.blockList, /vector-icons[\\/]MaterialCommunityIcons\.js$/].flat();

module.exports = config;
