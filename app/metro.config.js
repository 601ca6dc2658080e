const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// React Native's own defaults. A module is evaluated on first use instead of at launch, and Babel's
// CommonJS output compiles to less bytecode than Expo's import transform.
config.transformer.getTransformOptions = async () => ({
  transform: { inlineRequires: true, experimentalImportSupport: false },
});

module.exports = config;
