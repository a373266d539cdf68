const path = require('node:path')
const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
  XML,
} = require('expo/config-plugins')
const { NO_BACKUP_DIRECTORY_NAME } = require('../config/files.config')

// expo-file-system cannot set this attribute. On a directory it also covers the files inside.
const SWIFT_EXCLUSION = `    var noBackupUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("${NO_BACKUP_DIRECTORY_NAME}", isDirectory: true)
    var noBackupValues = URLResourceValues()
    noBackupValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: noBackupUrl, withIntermediateDirectories: true)
    try? noBackupUrl.setResourceValues(noBackupValues)`

// Another phone lacks the key that decrypts the SecureStore file.
const SECURE_STORE_RULE = { $: { domain: 'sharedpref', path: 'SecureStore.xml' } }
const NO_BACKUP_RULE = { $: { domain: 'file', path: NO_BACKUP_DIRECTORY_NAME } }
const CLOUD_RULES = { exclude: [SECURE_STORE_RULE, NO_BACKUP_RULE] }

/** Android 11 and earlier read the first resource. Later versions also copy the directory from phone to phone. */
const ANDROID_RESOURCES = {
  backup_rules: { 'full-backup-content': CLOUD_RULES },
  data_extraction_rules: {
    'data-extraction-rules': { 'cloud-backup': CLOUD_RULES, 'device-transfer': { exclude: [SECURE_STORE_RULE] } },
  },
}

const withIosExclusion = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: SWIFT_EXCLUSION,
      tag: 'no-backup-directory',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents
    return modConfig
  })

const withAndroidResources = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const outputDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml')
      for (const [name, xml] of Object.entries(ANDROID_RESOURCES)) {
        await XML.writeXMLAsync({ path: path.join(outputDirectory, `${name}.xml`), xml })
      }
      return modConfig
    },
  ])

const withAndroidAttributes = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults)
    application.$['android:fullBackupContent'] = '@xml/backup_rules'
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules'
    return modConfig
  })

/** Backs up the database and the preferences, and leaves out the directory of `getNoBackupDirectory`. */
module.exports = (config) => withPlugins(config, [withIosExclusion, withAndroidResources, withAndroidAttributes])
