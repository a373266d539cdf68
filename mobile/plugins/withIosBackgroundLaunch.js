const { CodeGenerator, withAppDelegate } = require('expo/config-plugins')

// With scenes, every launch begins in the background state, so only a window that is still missing identifies a
// background launch. In a debug build, expo-dev-client starts React Native.
// `RCTDevMenuConfiguration.default()` returns nil in a release, and Swift would crash when it unwraps that argument.
const SWIFT_BACKGROUND_START = `\
#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      if self.window == nil {
        factory.rootViewFactory.initializeReactHost(
          launchOptions: nil,
          bundleConfiguration: factory.bundleConfiguration,
          devMenuConfiguration: RCTDevMenuConfiguration()
        )
      }
    }
#endif`

/**
 * Starts React Native when iOS launches the app for a background task. Expo starts it only when a window scene
 * connects, so the task would wait for its JavaScript handler until it expires.
 */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: SWIFT_BACKGROUND_START,
      tag: 'background-launch',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents
    return mod
  })
