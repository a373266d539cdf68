const { getDefaultConfig } = require('expo/metro-config')

/** The bundler settings that the production and development entry points share. */
module.exports = (projectRoot) => {
  const config = getDefaultConfig(projectRoot)
  // With inline requires, a module is evaluated on first use, so Home does not wait for the map, camera or Bluetooth.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  })
  return config
}
