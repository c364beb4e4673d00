const PACKAGES_TO_TRANSFORM = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'immer',
  'react-redux',
];

/** @type {import('jest').Config} */
module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/build/'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  transformIgnorePatterns: [
    `node_modules/(?!(${PACKAGES_TO_TRANSFORM.join('|')})/)`,
  ],
  clearMocks: true,
  // A worker grows with each test file, and a large one misses Jest's 500 ms exit timeout.
  workerIdleMemoryLimit: '512MB',
  // With a cold cache, the first render in a file transforms React Native's lazy modules.
  testTimeout: 120_000,
};
