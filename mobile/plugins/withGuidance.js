const { withInfoPlist, withPlugins } = require('expo/config-plugins')
const permissionTexts = require('../lang/native/en.json').ios

/** expo-audio's own option would also add Android's media playback service, which only lock-screen controls use. */
const withIosBackgroundAudio = (config) =>
  withInfoPlist(config, (modConfig) => {
    const { UIBackgroundModes = [] } = modConfig.modResults
    modConfig.modResults.UIBackgroundModes = [...new Set([...UIBackgroundModes, 'audio'])]
    return modConfig
  })

/** Location and voice that continue with the screen locked. */
module.exports = (config, { root }) =>
  withPlugins(config, [
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: permissionTexts.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: `${root}/assets/images/notification-icon.png`,
      },
    ],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    withIosBackgroundAudio,
  ])
