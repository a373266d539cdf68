const { withPlugins } = require('expo/config-plugins')

module.exports = (config) => withPlugins(config, ['expo-background-task'])
