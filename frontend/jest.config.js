const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  'react-redux',
  '@reduxjs/toolkit',
  'immer',
  '@shopify/flash-list',
];

function createNativeProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/src/**/*.test.tsx',
      '<rootDir>/src/device/native/*.test.ts',
    ],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setupNativeTests.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
  };
}

/** @type {import('jest').Config} */
module.exports = {
  // The first test of a run also transforms React Native.
  testTimeout: 180_000,
  // Each screen test file loads the whole app; a worker with a large heap is slow to collect and to exit.
  workerIdleMemoryLimit: '700MB',
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/src/**/*.test.ts'],
      testPathIgnorePatterns: ['/device/native/'],
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
