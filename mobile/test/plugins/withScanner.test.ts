import { getNativeConfig } from '../support/nativeConfig'

const { infoPlist, manifest } = getNativeConfig()

const findPermission = (name) =>
  manifest['uses-permission'].find(({ $ }) => $['android:name'] === `android.permission.${name}`).$

it.each(['NSBluetoothAlwaysUsageDescription', 'NSLocalNetworkUsageDescription'])('explains %s on iOS', (key) => {
  expect(infoPlist[key]).toContain('OBD adapter')
})

it('scans for Bluetooth devices without deriving a location', () => {
  expect(findPermission('BLUETOOTH_SCAN')['android:usesPermissionFlags']).toBe('neverForLocation')
})

it('limits the old Bluetooth permissions to Android 11', () => {
  expect(findPermission('BLUETOOTH_ADMIN')['android:maxSdkVersion']).toBe('30')
})
