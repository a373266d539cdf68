const expoPreset = require('jest-expo/jest-preset')

/** Packages that ship only ES modules, which Jest must transform. */
const ESM_PACKAGES = '@iternio|flatbush|flatqueue|uqr'

const pathAlias = { '^@/(.*)$': '<rootDir>/$1' }

/** For code that needs no React Native environment, which is slow to start. */
const nodeProject = {
  transform: { '\\.[jt]s$': '@swc/jest' },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES})`],
  moduleNameMapper: pathAlias,
  setupFiles: ['<rootDir>/test/setup/seedPropertyTests.ts'],
}

module.exports = {
  // With a cold cache, the first render in a test also compiles much of React Native.
  testTimeout: 120_000,
  projects: [
    { ...nodeProject, displayName: 'domain', testMatch: ['<rootDir>/test/domain/**/*.test.ts'] },
    {
      ...nodeProject,
      displayName: 'plugins',
      testMatch: ['<rootDir>/test/plugins/**/*.test.ts'],
      globalSetup: '<rootDir>/test/setup/introspectNativeConfig.ts',
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/test/(domain|plugins)/'],
      transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
        pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|`),
      ),
      resolver: 'react-native-worklets/jest/resolver',
      moduleNameMapper: pathAlias,
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/setup/mockNativeViews.ts',
        '<rootDir>/test/setup/seedPropertyTests.ts',
      ],
    },
  ],
}
