const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The map's tiles ship as one binary asset.
config.resolver.assetExts.push('pack');
config.resolver.blockList.push(/[\\/]\.venv[\\/]/);

module.exports = config;
