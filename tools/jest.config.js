module.exports = {
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  testTimeout: 60_000,
  transform: { '\\.[jt]s$': '@swc/jest' },
  setupFiles: ['<rootDir>/../mobile/test/setup/seedPropertyTests.ts'],
}
