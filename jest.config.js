module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  setupFiles: ['@shopify/flash-list/jestSetup'],
  transform: { '\\.(js|mjs|ts|tsx)$': 'babel-jest' },
  // These packages publish only ES modules or Flow sources.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native[^/]*|@react-navigation|@shopify/flash-list|lucide-react-native|@reduxjs/toolkit|react-redux|immer|standard-navigation)/)',
  ],
};
