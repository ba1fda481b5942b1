module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  setupFiles: ['@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/src/testing/setUpUiMocks.tsx'],
  // The first test of a file also pays for transforming React Native's lazily required modules.
  testTimeout: 60_000,
  transform: { '\\.(js|mjs|ts|tsx)$': 'babel-jest' },
  // These packages publish only ES modules or Flow sources.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|@shopify/flash-list|lucide-react-native|@reduxjs/toolkit|react-redux|immer|standard-navigation|uuid)/)',
  ],
};
