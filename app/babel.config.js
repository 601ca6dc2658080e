module.exports = {
  presets: ['babel-preset-expo'],
  // Paper's plugin drops its unused components from release bundles.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
