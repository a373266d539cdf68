import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import en from '@/lang/native/en.json'
import ka from '@/lang/native/ka.json'
import ru from '@/lang/native/ru.json'
import { dependencies } from '@/package.json'
import { getNativeConfig, listAndroidPermissions } from '../support/nativeConfig'

const { infoPlist, entitlements, manifest } = getNativeConfig()

const listLibraryPermissions = (packageName) => {
  const manifestPath = join(__dirname, '../../../node_modules', packageName, 'android/src/main/AndroidManifest.xml')
  const xml = existsSync(manifestPath) ? readFileSync(manifestPath, 'utf8') : ''
  return [...xml.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(([, name]) => name)
}

/** Merges as Gradle does: an entry of the app's manifest overrides the libraries' entries of the same name. */
const listMergedPermissions = () => {
  const overriddenNames = manifest['uses-permission'].map(({ $ }) => $['android:name'])
  const inheritedNames = Object.keys(dependencies)
    .flatMap(listLibraryPermissions)
    .filter((name) => !overriddenNames.includes(name))
  return [...new Set([...listAndroidPermissions(manifest), ...inheritedNames])].sort()
}

describe('the iOS configuration', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'))

  it.each([
    ['English', en, /[a-z]/],
    ['Georgian', ka, /[ა-ჰ]/],
    ['Russian', ru, /[а-я]/],
  ])('has every permission text in %s', (_language, texts, alphabet) => {
    expect(texts.ios).toEqual(Object.fromEntries(usageKeys.map((key) => [key, expect.stringMatching(alphabet)])))
  })

  it('keeps no default permission text of a library', () => {
    expect(infoPlist).toMatchObject(en.ios)
  })

  it('declares only the background modes of guidance and the periodic task', () => {
    expect(new Set(infoPlist.UIBackgroundModes)).toEqual(new Set(['audio', 'location', 'processing']))
  })

  it('has no entitlement for push notifications', () => {
    expect(entitlements['aps-environment']).toBeUndefined()
  })
})

describe('the Android configuration', () => {
  it('requests only the permissions that docs/building.md explains', () => {
    expect(listMergedPermissions().map((name) => name.replace('android.permission.', ''))).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'CHANGE_NETWORK_STATE',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
      'WRITE_EXTERNAL_STORAGE',
      'androidx.car.app.ACCESS_SURFACE',
      'androidx.car.app.MAP_TEMPLATES',
      'androidx.car.app.NAVIGATION_TEMPLATES',
      'com.android.vending.BILLING',
    ])
  })

  it('allows no cleartext traffic in a release', () => {
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBeUndefined()
  })
})
