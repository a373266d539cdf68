const { AndroidConfig, withPlugins } = require('expo/config-plugins')

/** Local notifications. Where Android does not grant exact alarms, a reminder arrives shortly after its time. */
module.exports = (config, { root }) =>
  withPlugins(config, [
    ['expo-notifications', { icon: `${root}/assets/images/notification-icon.png`, color: config.primaryColor }],
    [AndroidConfig.Permissions.withPermissions, ['android.permission.SCHEDULE_EXACT_ALARM']],
  ])
