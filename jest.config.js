const shared = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/dist'],
};

const nodeProject = {
  ...shared,
  testEnvironment: 'node',
  transformIgnorePatterns: ['/node_modules/(?!@exodus/bytes)'],
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform: 'ios', isServer: true } },
    ],
  },
};

module.exports = {
  // With a cold cache, the first screen test of a file also transforms the modules that load lazily.
  testTimeout: 240_000,
  // The Firebase SDKs can keep a reconnect timer alive after their app is deleted.
  forceExit: true,
  projects: [
    { ...nodeProject, displayName: 'unit', testMatch: ['**/*.test.ts', '!**/*.emulator.test.ts'] },
    { ...nodeProject, displayName: 'emulator', testMatch: ['**/*.emulator.test.ts'] },
    {
      ...shared,
      displayName: 'screens',
      preset: 'jest-expo',
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setupScreens.ts'],
      transformIgnorePatterns: [
        '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|@shopify/flash-list|react-error-boundary|intl-pluralrules|@exodus/bytes))',
      ],
    },
  ],
};
