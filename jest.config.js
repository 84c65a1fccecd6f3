const { availableParallelism } = require('node:os');

const SHIPPED_UNCOMPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'd3-',
  'internmap',
];

/** Android runs only the tests of code that differs there: the date picker, Back, Bluetooth and phone uploads. */
const TEST_NAMES = { ios: '*', android: '{onboarding,player,phone-sensors,upload}' };

function projectFor(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/lib', '<rootDir>/hooks', '<rootDir>/components'],
    testMatch: [`**/__tests__/${TEST_NAMES[platform]}.test.{ts,tsx}`],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${SHIPPED_UNCOMPILED.join('|')})`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/app/setup.ts'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  // Jest's default spares a core, which on two leaves it only one.
  maxWorkers: Math.min(4, availableParallelism()),
  // A worker grows with each file. Past a gigabyte it takes longer to exit than the half second that Jest allows.
  // Each restart costs seconds, so the limit is no lower than it need be.
  workerIdleMemoryLimit: '800MB',
  // With a cold cache, a file's first test waits for every screen it opens to be compiled.
  testTimeout: 180_000,
};
