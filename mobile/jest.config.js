const expoPreset = require('jest-expo/jest-preset')

/** Packages that ship only ES modules, which Jest must transform. */
const ESM_PACKAGES = 'flatbush|flatqueue|uqr'

const pathAlias = { '^@/(.*)$': '<rootDir>/$1' }

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      // Domain code is plain TypeScript, so its tests skip the React Native environment.
      displayName: 'domain',
      testMatch: ['<rootDir>/test/domain/**/*.test.ts'],
      transform: { '\\.[jt]s$': '@swc/jest' },
      transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES})`],
      moduleNameMapper: pathAlias,
      setupFiles: ['<rootDir>/test/setup/seedPropertyTests.ts'],
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['<rootDir>/test/domain/'],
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
