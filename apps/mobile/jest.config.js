const { availableParallelism } = require('node:os');

const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
];

function onPlatform(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/test/environment.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    // Metro reads this from its source, where Babel can find the worklets. Jest has to be told.
    moduleNameMapper: {
      '^react-native-gesture-handler/(ReanimatedSwipeable)$':
        'react-native-gesture-handler/src/components/$1',
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
  };
}

module.exports = {
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 120_000,
  projects: [
    onPlatform('ios', ['**/__tests__/**/*.test.ts']),
    // The tests that start the whole app are the only ones that a platform can change.
    onPlatform('android', ['<rootDir>/__tests__/*.test.ts']),
  ],
};
