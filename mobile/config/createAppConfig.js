const process = require('node:process')
const { version } = require('../package.json')
const permissionTexts = require('../lang/native/en.json').ios

const APP_ID = 'ge.carvalue.navigator'
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1
const BRAND_COLOR = '#C2490A'

/** Each holds the native setup of one feature. */
const FEATURE_PLUGINS = [
  'withMap',
  'withGuidance',
  // Before withSharedLinks: both add the same iOS app group, and only this order adds it once.
  'withWidgets',
  'withSharedLinks',
  'withCarScreen',
  'withScanner',
  'withReminders',
  'withNotices',
  'withDocuments',
]

/**
 * Returns the Expo configuration that the production and development entry points share.
 *
 * @param {string} root Relative path from the Expo project to `mobile/`.
 * @returns {import('expo/config').ExpoConfig}
 */
const createAppConfig = (root) => ({
  name: 'Car Value',
  slug: 'car-value-navigator',
  scheme: 'carvalue',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: `${root}/assets/images/icon.png`,
  locales: Object.fromEntries(['ka', 'en', 'ru'].map((language) => [language, `${root}/lang/native/${language}.json`])),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: {
      foregroundImage: `${root}/assets/images/adaptive-icon.png`,
      monochromeImage: `${root}/assets/images/monochrome-icon.png`,
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    // Mods run in reverse order, so the first plugin sees what all others have added.
    `${root}/plugins/withoutUnusedPermissions`,
    `${root}/plugins/withAndroidAccentColor`,
    [
      'expo-camera',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    'expo-iap',
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: `${root}/assets/images/splash-icon.png`,
        imageWidth: 200,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: '#121316' },
      },
    ],
    ...FEATURE_PLUGINS.map((name) => [`${root}/plugins/${name}`, { root }]),
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
  ],
})

module.exports = { createAppConfig }
