const { withPlugins } = require('expo/config-plugins')

const MAP_LINK_FILTER = {
  action: 'VIEW',
  category: ['DEFAULT', 'BROWSABLE'],
  data: [{ scheme: 'geo' }, { scheme: 'google.navigation' }],
}

/** Makes the app a share target for text and web links, and a handler of `geo:` links. */
module.exports = (config) => {
  config.android.intentFilters = [...(config.android.intentFilters ?? []), MAP_LINK_FILTER]
  config.ios.scheme = [config.ios.scheme ?? [], 'geo'].flat()

  return withPlugins(config, [
    [
      'expo-share-intent',
      {
        androidIntentFilters: ['text/*'],
        // The label in the share sheet. It also names the Xcode target, so it must differ from the app's name.
        iosShareExtensionName: 'Car Value Navigator',
        iosActivationRules: {
          NSExtensionActivationSupportsText: true,
          NSExtensionActivationSupportsWebURLWithMaxCount: 1,
          // Apple Maps shares a contact card beside its link. Version 2 accepts a share with any one supported item.
          NSExtensionActivationDictionaryVersion: 2,
        },
      },
    ],
  ])
}
