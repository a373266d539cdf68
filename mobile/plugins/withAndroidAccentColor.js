const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins')

/** Gives the date dialog and the text selection handles the `primaryColor` of the app instead of Android's teal. */
module.exports = (config) =>
  withAndroidStyles(config, (mod) => {
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorPrimary',
    })
    return mod
  })
