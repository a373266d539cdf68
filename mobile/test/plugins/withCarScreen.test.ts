import { execFileSync } from 'node:child_process'
import { dirname, join } from 'node:path'
import withCarScreen from '@/plugins/withCarScreen'
import { getNativeConfig } from '../support/nativeConfig'

const { infoPlist, entitlements, manifest } = getNativeConfig()
const { UIApplicationSupportsMultipleScenes, UISceneConfigurations } = infoPlist.UIApplicationSceneManifest

const readTemplateAppDelegate = () => {
  const templatePath = join(dirname(require.resolve('expo/package.json')), 'template.tgz')
  return execFileSync('tar', ['-xOzf', templatePath, 'package/ios/HelloWorld/AppDelegate.swift'], { encoding: 'utf8' })
}

const modifyAppDelegate = async (contents) => {
  const config = withCarScreen({ name: 'Test', slug: 'test', _internal: { projectRoot: join(__dirname, '../..') } })
  const { modResults } = await config.mods.ios.appDelegate({ ...config, modRequest: {}, modResults: { contents } })
  return modResults.contents
}

describe('the native configuration of CarPlay', () => {
  it('has the navigation entitlement', () => {
    expect(entitlements['com.apple.developer.carplay-maps']).toBe(true)
  })

  it('adds the car’s scene and keeps Expo’s phone scene', () => {
    expect(UISceneConfigurations).toMatchObject({
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
      CPTemplateApplicationSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'HeadUnitSceneDelegate' }],
    })
  })

  it('allows both scenes at once', () => {
    expect(UIApplicationSupportsMultipleScenes).toBe(true)
  })

  it('embeds the icon font', () => {
    expect(infoPlist.UIAppFonts).toContain('MaterialCommunityIcons.ttf')
  })

  it.each([
    ['creates the car’s root view', /extension AppDelegate \{.*@objc func getRootViewForAutoplay\(moduleName:/s],
    ['observes scenes from launch', /UIScene\.willConnectNotification.*return super\.application\(application, did/s],
    ['keeps the splash screen off the car', /class ReactNativeDelegate.*override func customize.*"AutoPlayRoot"/s],
  ])('has an app delegate that %s', async (_behavior, expectedPattern) => {
    expect(await modifyAppDelegate(readTemplateAppDelegate())).toMatch(expectedPattern)
  })

  it('modifies the app delegate only once', async () => {
    const contents = await modifyAppDelegate(readTemplateAppDelegate())

    expect(await modifyAppDelegate(contents)).toBe(contents)
  })
})

describe('the native configuration of Android Auto', () => {
  it.each([
    'android.permission.RECORD_AUDIO',
    'com.google.android.gms.permission.CAR_FUEL',
    'com.google.android.gms.permission.CAR_MILEAGE',
    'com.google.android.gms.permission.CAR_SPEED',
  ])('removes the library’s permission %s', (name) => {
    expect(manifest['uses-permission']).toContainEqual({ $: { 'android:name': name, 'tools:node': 'remove' } })
  })

  it('requires the Car App API level of the route preview', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'androidx.car.app.minCarApiLevel', 'android:value': '7', 'tools:replace': 'android:value' },
    })
  })
})
