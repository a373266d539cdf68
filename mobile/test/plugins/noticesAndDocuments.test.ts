import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import withBackupRules from '@/plugins/withBackupRules'
import withIosBackgroundLaunch from '@/plugins/withIosBackgroundLaunch'
import { getNativeConfig } from '../support/nativeConfig'

describe('the native configuration', () => {
  const { infoPlist, manifest } = getNativeConfig()

  it('allows the periodic task on iOS', () => {
    expect(infoPlist.UIBackgroundModes).toContain('processing')
  })

  it('requests the storage permission, which the camera needs, up to Android 9', () => {
    const permission = manifest['uses-permission'].find(({ $ }) => $['android:name'].endsWith('WRITE_EXTERNAL_STORAGE'))

    expect(permission.$['android:maxSdkVersion']).toBe('28')
  })

  it('selects our backup rules on Android', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    })
  })
})

describe('withBackupRules', () => {
  const { mods } = withBackupRules({ _internal: { projectRoot: __dirname } })
  const platformProjectRoot = mkdtempSync(join(tmpdir(), 'car-value-test-'))

  afterAll(() => rmSync(platformProjectRoot, { recursive: true }))

  it.each(['backup_rules', 'data_extraction_rules'])('excludes the directory in %s.xml', async (name) => {
    await mods.android.dangerous({ mods, modResults: {}, modRequest: { platformProjectRoot } })

    const xml = readFileSync(join(platformProjectRoot, `app/src/main/res/xml/${name}.xml`), 'utf8')
    expect(xml).toContain('<exclude domain="file" path="no-backup"/>')
  })

  it('excludes the directory on iOS before launching ends', async () => {
    const contents = 'return super.application(application, didFinishLaunchingWithOptions: launchOptions)'

    const { modResults } = await mods.ios.appDelegate({ mods, modResults: { contents }, modRequest: {} })

    expect(modResults.contents).toMatch(/"no-backup".*isExcludedFromBackup = true.*return super/s)
  })
})

describe('withIosBackgroundLaunch', () => {
  it('starts React Native in a launch that connects no window', async () => {
    const { mods } = withIosBackgroundLaunch({})
    const contents = 'return super.application(application, didFinishLaunchingWithOptions: launchOptions)'

    const { modResults } = await mods.ios.appDelegate({ mods, modResults: { contents }, modRequest: {} })

    expect(modResults.contents).toMatch(/window == nil.*initializeReactHost.*return super/s)
  })
})
