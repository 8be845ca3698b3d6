/** Packages that ship only ES modules, which Jest must transform. */
const ESM_PACKAGES = '@exodus/bytes|ensure-string|p-map|p-queue|p-timeout';

const shared = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/dist'],
  // p-queue starts its next task in a microtask, which must not wait for a fake clock.
  fakeTimers: { doNotFake: ['queueMicrotask'] },
};

const nodeProject = {
  ...shared,
  testEnvironment: 'node',
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES})`],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform: 'ios', isServer: true } },
    ],
  },
};

module.exports = {
  // For unit tests. Jest ignores this option in a project, so the other two set theirs in a setup file.
  testTimeout: 15_000,
  projects: [
    { ...nodeProject, displayName: 'unit', testMatch: ['**/*.test.ts', '!**/*.emulator.test.ts'] },
    {
      ...nodeProject,
      displayName: 'emulator',
      testMatch: ['**/*.emulator.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setupEmulator.ts'],
    },
    {
      ...shared,
      displayName: 'screens',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setupScreens.ts'],
      transformIgnorePatterns: [
        `/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|@shopify/flash-list|react-error-boundary|intl-pluralrules|${ESM_PACKAGES}))`,
      ],
    },
  ],
};
