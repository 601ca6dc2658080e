const ES_MODULE_PACKAGES = [
  '(@|jest-|lucide-)?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@10play',
  'marked',
  'htmlparser2',
  'dom',
  'entities',
  'stemmer',
  'uuid',
];

module.exports = {
  maxWorkers: '100%',
  // With an empty cache, the first test also compiles the modules that React Native loads lazily.
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/jestSetup.tsx'],
  })),
};
