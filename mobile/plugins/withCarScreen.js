const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require('expo/config-plugins')

const ICON_FONT_PATH =
  require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf')

/** The library's route preview is a MapWithContentTemplate, which older versions of Android Auto lack. */
const MIN_CAR_API_LEVEL = { 'android:name': 'androidx.car.app.minCarApiLevel', 'android:value': '7' }

/** The library declares these for telemetry, which the app does not read. */
const UNUSED_PERMISSIONS = ['CAR_FUEL', 'CAR_MILEAGE', 'CAR_SPEED'].map(
  (name) => `com.google.android.gms.permission.${name}`,
)

const CARPLAY_SCENE = {
  UISceneClassName: 'CPTemplateApplicationScene',
  UISceneConfigurationName: 'CarPlayHeadUnit',
  UISceneDelegateClassName: 'HeadUnitSceneDelegate',
}

const SCENE_OBSERVER = `\
    NotificationCenter.default.addObserver(
      self,
      selector: #selector(startReactNativeForCarPlay(_:)),
      name: UIScene.willConnectNotification,
      object: nil
    )`

// `RCTDevMenuConfiguration.default()` returns nil in a release, and Swift would crash when it unwraps that argument.
const APP_DELEGATE_EXTENSION = `\
extension AppDelegate {
  /// Expo starts React Native with the phone's scene, which a launch from the car does not connect.
  @objc func startReactNativeForCarPlay(_ notification: Notification) {
    guard notification.object is CPTemplateApplicationScene, let factory = reactNativeFactory else {
      return
    }
    factory.rootViewFactory.initializeReactHost(
      launchOptions: nil,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration()
    )
  }

  /// react-native-auto-play calls this by its selector.
  @objc func getRootViewForAutoplay(moduleName: String, initialProperties: [String: Any]?) -> UIView? {
    guard let factory = reactNativeFactory else {
      return nil
    }
    return (factory.rootViewFactory as? ExpoReactRootViewFactory)?.superView(
      withModuleName: moduleName,
      initialProperties: initialProperties,
      launchOptions: nil,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: factory.devMenuConfiguration
    )
  }
}`

const ROOT_VIEW_CUSTOMIZATION = `\
  /// expo-splash-screen covers each new root view but can uncover only the latest, so the car's view is left out.
  override func customize(_ rootView: UIView) {
    if (rootView as? RCTSurfaceHostingProxyRootView)?.moduleName != "AutoPlayRoot" {
      super.customize(rootView)
    }
  }`

const APP_DELEGATE_INSERTIONS = [
  { tag: 'carplay-import', newSrc: 'import CarPlay', anchor: /^import React$/, offset: 0 },
  {
    tag: 'carplay-observer',
    newSrc: SCENE_OBSERVER,
    anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
    offset: 0,
  },
  { tag: 'carplay-extension', newSrc: APP_DELEGATE_EXTENSION, anchor: /^class ReactNativeDelegate/, offset: 0 },
  { tag: 'carplay-splash', newSrc: ROOT_VIEW_CUSTOMIZATION, anchor: /^class ReactNativeDelegate/, offset: 1 },
]

const withCarPlayEntitlement = (config) =>
  withEntitlementsPlist(config, (mod) => {
    mod.modResults['com.apple.developer.carplay-maps'] = true
    return mod
  })

/** Mods run in reverse order, so the phone's scene exists only if this plugin precedes expo-build-properties. */
const withCarPlayScene = (config) =>
  withInfoPlist(config, (mod) => {
    const sceneManifest = mod.modResults.UIApplicationSceneManifest
    if (!sceneManifest) {
      throw new Error(
        'UIApplicationSceneManifest is missing; list withCarScreen before expo-build-properties with ios.enableSceneSupport',
      )
    }
    sceneManifest.UIApplicationSupportsMultipleScenes = true
    sceneManifest.UISceneConfigurations.CPTemplateApplicationSceneSessionRoleApplication = [CARPLAY_SCENE]
    return mod
  })

const withCarPlayAppDelegate = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = APP_DELEGATE_INSERTIONS.reduce(
      (src, insertion) => CodeGenerator.mergeContents({ ...insertion, src, comment: '//' }).contents,
      mod.modResults.contents,
    )
    return mod
  })

const withMinCarApiLevel = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    application['meta-data'] = [
      ...(application['meta-data'] ?? []).filter(({ $ }) => $['android:name'] !== MIN_CAR_API_LEVEL['android:name']),
      { $: { ...MIN_CAR_API_LEVEL, 'tools:replace': 'android:value' } },
    ]
    return mod
  })

/** CarPlay and Android Auto. The library has no plugin, but its own manifest declares the Android services. */
module.exports = (config) =>
  withPlugins(config, [
    withCarPlayEntitlement,
    withCarPlayScene,
    withCarPlayAppDelegate,
    withMinCarApiLevel,
    [AndroidConfig.Permissions.withBlockedPermissions, UNUSED_PERMISSIONS],
    [
      'expo-font',
      {
        ios: { fonts: [ICON_FONT_PATH] },
        android: {
          fonts: [{ fontFamily: 'CarScreenIcons', fontDefinitions: [{ path: ICON_FONT_PATH, weight: 400 }] }],
        },
      },
    ],
  ])
