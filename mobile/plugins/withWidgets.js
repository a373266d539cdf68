const { AndroidConfig, withPlugins, withStringsXml } = require('expo/config-plugins')
const labels = require('../lang/native/en.json').android

/** The shortest period that Android allows. Each update recounts the days left. */
const COUNTDOWN_UPDATE_PERIOD_MS = 30 * 60_000

/** `name` is one of `WIDGET_NAMES` in `widgets/widgetContent.ts`, and the key of its label in `lang/native/`. */
const WIDGETS = [
  { name: 'NextDeadlineWidget', description: 'The days left until your next deadline.', hasCountdown: true },
  { name: 'VehicleWidget', description: 'The market value of your main car.' },
  { name: 'GarageWidget', description: 'Your cars and their total value.', isWide: true },
  { name: 'CalendarWidget', description: 'The coming deadlines of all your cars.', isWide: true, hasCountdown: true },
]

const toIosWidget = ({ name, description, isWide }) => ({
  name,
  displayName: labels[name],
  description,
  ios: { supportedFamilies: isWide ? ['systemMedium', 'systemLarge'] : ['systemSmall'] },
})

// The library cannot translate a description, so Android shows only the label.
const toAndroidWidget = ({ name, isWide, hasCountdown }) => ({
  name,
  label: `@string/${name}`,
  minWidth: isWide ? '250dp' : '110dp',
  minHeight: '110dp',
  targetCellWidth: isWide ? 4 : 2,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: hasCountdown ? COUNTDOWN_UPDATE_PERIOD_MS : 0,
})

/** Expo writes each language's labels; Android also needs them for a phone in any other language. */
const withDefaultLabels = (config) =>
  withStringsXml(config, (mod) => {
    const items = WIDGETS.map(({ name }) => AndroidConfig.Resources.buildResourceItem({ name, value: labels[name] }))
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults)
    return mod
  })

module.exports = (config, { root }) =>
  withPlugins(config, [
    [
      'expo-widgets',
      {
        bundleIdentifier: `${config.ios.bundleIdentifier}.widgets`,
        groupIdentifier: `group.${config.ios.bundleIdentifier}`,
        widgets: WIDGETS.map(toIosWidget),
      },
    ],
    [
      'react-native-android-widget',
      {
        fonts: [
          `${root}/assets/fonts/FiraGO-Regular.ttf`,
          `${root}/assets/fonts/FiraGO-SemiBold.ttf`,
          require.resolve('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf'),
        ],
        widgets: WIDGETS.map(toAndroidWidget),
      },
    ],
    withDefaultLabels,
  ])
