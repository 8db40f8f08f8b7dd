const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Android turns image assets into drawables without a file path, which map tiles need.
config.resolver.assetExts.push('tile');
config.resolver.blockList.push(/[\\/]\.venv[\\/]/);

module.exports = config;
