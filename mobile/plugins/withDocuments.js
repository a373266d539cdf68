const { withAndroidManifest, withPlugins } = require('expo/config-plugins')
const permissionTexts = require('../lang/native/en.json').ios
const withBackupRules = require('./withBackupRules')

const STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE'

/** Before Android 10, expo-image-picker opens the camera only with this permission. */
const withLegacyStoragePermission = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(({ $ }) => $['android:name'] !== STORAGE_PERMISSION),
      {
        $: {
          'android:name': STORAGE_PERMISSION,
          'android:maxSdkVersion': '28',
          'tools:replace': 'android:maxSdkVersion',
        },
      },
    ]
    return mod
  })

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
    withLegacyStoragePermission,
    withBackupRules,
  ])
