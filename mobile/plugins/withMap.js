const { withPlugins } = require('expo/config-plugins')

module.exports = (config) => withPlugins(config, ['@maplibre/maplibre-react-native'])
