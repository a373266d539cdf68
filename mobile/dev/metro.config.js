const { cpSync } = require('node:fs')
const path = require('node:path')
const createMetroConfig = require('../createMetroConfig')

const config = createMetroConfig(__dirname)

// expo-sqlite runs SQLite as WebAssembly in a browser.
config.resolver.assetExts.push('wasm')

// The browser's map view loads these from public/, which Git ignores.
const mapLibreDirectory = path.dirname(require.resolve('maplibre-gl/dist/maplibre-gl.css'))
for (const fileName of ['maplibre-gl.css', 'maplibre-gl.mjs', 'maplibre-gl-worker.mjs']) {
  cpSync(path.join(mapLibreDirectory, fileName), path.join(__dirname, 'public/maplibre', fileName))
}

module.exports = config
