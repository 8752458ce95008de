const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@gorhom',
  '@shopify/flash-list',
];

const sharedConfig = {
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/jest-setup.ts'],
  // Metro loads this package's source; its CommonJS build lacks the worklet transform.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
    // Already CommonJS, and free of worklets.
    '/node_modules/react-native-paper/lib/commonjs/',
  ],
  modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist/'],
  clearMocks: true,
};

module.exports = {
  // The first test of a file includes the transformation of lazily required modules.
  testTimeout: 60_000,
  // The default leaves one core unused, which halves the speed on a 2-core machine.
  maxWorkers: '100%',
  projects: [
    { ...sharedConfig, preset: 'jest-expo/android', displayName: 'android' },
    {
      ...sharedConfig,
      preset: 'jest-expo/ios',
      displayName: 'ios',
      // Plain TypeScript behaves the same on both systems, so it runs only once.
      testMatch: ['**/*.test.tsx', '**/src/platform/**/*.test.ts'],
    },
  ],
};
