process.env.TZ = process.env.TEST_TIME_ZONE ?? 'Europe/Berlin';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@notifee',
  '@dr.pogodin',
  'color[^/]*',
  'immer',
  'react-redux',
  'rn-swipe-button',
  'standard-navigation',
];

/** Directories whose code does not import React Native, so one run covers both platforms. */
const CORE_DIRECTORIES = [
  '<rootDir>/dev/',
  '<rootDir>/src/documents/',
  '<rootDir>/src/domain/',
  '<rootDir>/src/repository/',
  '<rootDir>/src/store/',
  '<rootDir>/src/utils/',
  '<rootDir>/test/compatibility/',
  '<rootDir>/test/native/',
  '<rootDir>/test/properties/',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    setupFilesAfterEnv: ['<rootDir>/test/setupPlatform.ts'],
    testMatch: ['**/*.test.ts?(x)'],
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/browser/', ...CORE_DIRECTORIES],
    transform: {
      '\\.ttf$': require.resolve('@react-native/jest-preset/jest/assetFileTransformer.js'),
    },
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'core',
      testMatch: CORE_DIRECTORIES.map(directory => `${directory}**/*.test.ts`),
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
