const { withPlugins } = require('expo/config-plugins')
const withIosBackgroundLaunch = require('./withIosBackgroundLaunch')

module.exports = (config) => withPlugins(config, ['expo-background-task', withIosBackgroundLaunch])
