const ESM_ONLY_PACKAGES = [
  '@mapbox',
  '@maplibre',
  'flatbush',
  'flatqueue',
  'geojson-vt',
  'osm-pbf-parser-node',
  'pbf',
  'quick-lru',
]

module.exports = {
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  testTimeout: 60_000,
  transform: { '\\.[jt]s$': '@swc/jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES.join('|')})/)`],
  setupFiles: ['<rootDir>/../mobile/test/setup/seedPropertyTests.ts'],
}
