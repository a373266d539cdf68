const { withPlugins } = require('expo/config-plugins')
const permissionTexts = require('../lang/native/en.json').ios
const withBackupRules = require('./withBackupRules')

module.exports = (config) =>
  withPlugins(config, [
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    withBackupRules,
  ])
