const { cp } = require('node:fs/promises')
const { join } = require('node:path')
const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withDangerousMod,
  withInfoPlist,
  withMainApplication,
  withPlugins,
} = require('expo/config-plugins')
const { NSBluetoothAlwaysUsageDescription, NSLocalNetworkUsageDescription } = require('../lang/native/en.json').ios

const KOTLIN_PACKAGE = 'ge.carvalue.scanner'

// The plugin of react-native-ble-plx is not used: with `neverForLocation` it declares the location permissions a
// second time with a maxSdkVersion, while the navigator needs them on every Android version.
const BLUETOOTH_PERMISSIONS = {
  'android.permission.BLUETOOTH': { 'android:maxSdkVersion': '30' },
  'android.permission.BLUETOOTH_ADMIN': { 'android:maxSdkVersion': '30' },
  'android.permission.BLUETOOTH_SCAN': { 'android:usesPermissionFlags': 'neverForLocation' },
  'android.permission.BLUETOOTH_CONNECT': {},
}

const withUsageDescriptions = (config) =>
  withInfoPlist(config, (mod) => {
    Object.assign(mod.modResults, { NSBluetoothAlwaysUsageDescription, NSLocalNetworkUsageDescription })
    return mod
  })

const withBluetoothPermissions = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []).filter(({ $ }) => !($['android:name'] in BLUETOOTH_PERMISSIONS)),
      ...Object.entries(BLUETOOTH_PERMISSIONS).map(([name, attributes]) => ({
        $: { 'android:name': name, ...attributes },
      })),
    ]
    return mod
  })

const withNetworkBindingSource = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const packageDirectory = join(
        mod.modRequest.platformProjectRoot,
        'app/src/main/java',
        ...KOTLIN_PACKAGE.split('.'),
      )
      await cp(join(__dirname, 'scanner'), packageDirectory, { recursive: true })
      return mod
    },
  ])

const withNetworkBindingRegistration = (config) =>
  withMainApplication(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: `          add(${KOTLIN_PACKAGE}.NetworkBindingPackage())`,
      tag: 'network-binding',
      anchor: /PackageList\(this\)\.packages\.apply/,
      offset: 1,
      comment: '//',
    }).contents
    return mod
  })

module.exports = (config) =>
  withPlugins(config, [
    withUsageDescriptions,
    withBluetoothPermissions,
    [AndroidConfig.Permissions.withPermissions, ['android.permission.ACCESS_FINE_LOCATION']],
    withNetworkBindingSource,
    withNetworkBindingRegistration,
  ])
