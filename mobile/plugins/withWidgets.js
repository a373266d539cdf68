const { writeFileSync } = require('node:fs')
const { join } = require('node:path')
const { AndroidConfig, withPlugins, withStringsXml, withXcodeProject } = require('expo/config-plugins')

/** The names and descriptions of the widgets. Expo writes them to Android's resources; the iOS gallery reuses them. */
const TEXTS = {
  ka: require('../lang/native/ka.json').android,
  en: require('../lang/native/en.json').android,
  ru: require('../lang/native/ru.json').android,
}

/** The Xcode target, group and directory that expo-widgets creates. */
const IOS_TARGET_NAME = 'ExpoWidgetsTarget'
const STRING_CATALOG_FILE_NAME = 'Localizable.xcstrings'

/** The shortest period that Android allows. Each update recounts the days left. */
const COUNTDOWN_UPDATE_PERIOD_MS = 30 * 60_000

/** `name` is one of `WIDGET_NAMES` in `widgets/widgetContent.ts`, and the key of its label in `TEXTS`. */
const WIDGETS = [
  { name: 'NextDeadlineWidget', hasCountdown: true },
  { name: 'VehicleWidget' },
  { name: 'GarageWidget', isWide: true },
  { name: 'CalendarWidget', isWide: true, hasCountdown: true },
]

/** The key is the name that react-native-android-widget gives to the string resource. */
const getDescription = (name) => TEXTS.en[`widget_${name.toLowerCase()}_description`]

const toIosWidget = ({ name, isWide }) => ({
  name,
  displayName: TEXTS.en[name],
  description: getDescription(name),
  ios: { supportedFamilies: isWide ? ['systemMedium', 'systemLarge'] : ['systemSmall'] },
})

const toAndroidWidget = ({ name, isWide, hasCountdown }) => ({
  name,
  label: `@string/${name}`,
  description: getDescription(name),
  previewImage: require.resolve(`../assets/widgetPreviews/${name}.png`),
  minWidth: isWide ? '250dp' : '110dp',
  minHeight: '110dp',
  targetCellWidth: isWide ? 4 : 2,
  targetCellHeight: 2,
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: hasCountdown ? COUNTDOWN_UPDATE_PERIOD_MS : 0,
})

/** Writes the texts for a phone in any other language, and replaces descriptions that are marked untranslatable. */
const withAndroidDefaultTexts = (config) =>
  withStringsXml(config, (mod) => {
    const items = Object.entries(TEXTS.en).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value }),
    )
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults)
    return mod
  })

/** expo-widgets writes each English text as a Swift literal, which SwiftUI uses as the key of its translation. */
const buildStringCatalog = () => {
  const buildLocalizations = (key) =>
    Object.fromEntries(
      Object.entries(TEXTS).map(([language, texts]) => [
        language,
        { stringUnit: { state: 'translated', value: texts[key] } },
      ]),
    )
  const entries = Object.entries(TEXTS.en).map(([key, text]) => [
    text,
    { extractionState: 'manual', localizations: buildLocalizations(key) },
  ])
  return { sourceLanguage: 'en', strings: Object.fromEntries(entries), version: '1.0' }
}

/** The widget extension is a bundle of its own, so it cannot read the app's translations. */
const withIosStringCatalog = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults
    const catalogPath = join(mod.modRequest.platformProjectRoot, IOS_TARGET_NAME, STRING_CATALOG_FILE_NAME)
    writeFileSync(catalogPath, JSON.stringify(buildStringCatalog(), null, 2))
    Object.keys(TEXTS).forEach((language) => project.addKnownRegion(language))

    if (!project.hasFile(STRING_CATALOG_FILE_NAME)) {
      const groupKey = project.findPBXGroupKey({ name: IOS_TARGET_NAME })
      const file = project.addFile(STRING_CATALOG_FILE_NAME, groupKey, { lastKnownFileType: 'text.json.xcstrings' })
      project.addToPbxBuildFileSection({ ...file, uuid: project.generateUuid() })
      project.addBuildPhase([file.path], 'PBXResourcesBuildPhase', 'Resources', project.findTargetKey(IOS_TARGET_NAME))
    }
    return mod
  })

module.exports = (config, { root }) =>
  withPlugins(config, [
    // Mods run in reverse order, so these two see what the libraries have written.
    withIosStringCatalog,
    withAndroidDefaultTexts,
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
  ])
