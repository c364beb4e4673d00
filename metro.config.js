const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The server's virtual environment and uploads would add thousands of watched files.
  resolver: { blockList: [/[/\\]server[/\\]\.(venv|media)[/\\]/] },
});
