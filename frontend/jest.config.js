const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(assets|dev|test)/(.*)$': '<rootDir>/$1/$2',
};

// These packages ship untranspiled code.
const TRANSPILED_PACKAGE_PREFIXES = [
  '@?expo',
  '@?react-native',
  '@shopify/flash-list',
  'nativewind',
  'standard-navigation',
];

function createPlatformProject(displayName, { watchPlugins, ...preset }, testMatch) {
  return {
    ...preset,
    displayName,
    testMatch,
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      ...moduleNameMapper,
      '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
    globalSetup: '<rootDir>/test/setup/compileNativeStyles.js',
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/expoMocks.ts',
      '<rootDir>/test/setup/nativeMocks.ts',
      '<rootDir>/test/setup/nativeStyles.ts',
      '<rootDir>/test/setup/failOnConsoleError.ts',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/src/{constants,db,utils}/**/*.test.ts'],
      testEnvironment: '<rootDir>/test/setup/timeZoneEnvironment.js',
      setupFilesAfterEnv: ['<rootDir>/test/setup/expoMocks.ts'],
      moduleNameMapper,
    },
    createPlatformProject('ios', iosPreset, [
      '<rootDir>/src/{components,hooks,services,store}/**/*.test.{ts,tsx}',
      '<rootDir>/test/screens/**/*.test.tsx',
    ]),
    createPlatformProject('android', androidPreset, [
      '<rootDir>/src/services/native/**/*.test.{ts,tsx}',
      '<rootDir>/test/screens/routes.test.tsx',
    ]),
  ],
};
