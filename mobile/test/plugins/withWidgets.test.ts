import { execFileSync } from 'node:child_process'
import { mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { IOSConfig } from 'expo/config-plugins'
import { createAppConfig } from '@/config/createAppConfig'
import { WIDGET_NAMES } from '@/widgets/widgetContent'
import { getNativeConfig, listAndroidPermissions } from '../support/nativeConfig'

const MOBILE_DIRECTORY = join(__dirname, '../..')

describe('the app’s native configuration', () => {
  let nativeConfig
  beforeAll(() => {
    nativeConfig = getNativeConfig()
  })

  it.each(WIDGET_NAMES)('declares a receiver for %s on Android', (name) => {
    const receivers = nativeConfig.manifest.application[0].receiver

    expect(receivers.map(({ $ }) => $['android:name'])).toContain(`.widget.${name}`)
  })

  it('shares an app group with the widget extension on iOS', () => {
    expect(nativeConfig.entitlements['com.apple.security.application-groups']).toContain('group.ge.carvalue.navigator')
  })

  it('asks Android for exact alarms, so that reminders keep their time', () => {
    expect(listAndroidPermissions(nativeConfig.manifest)).toContain('android.permission.SCHEDULE_EXACT_ALARM')
  })
})

describe('the files that prebuild writes', () => {
  let projectDirectory
  const readProjectFile = (path) => readFileSync(join(projectDirectory, path), 'utf8')

  beforeAll(() => {
    projectDirectory = mkdtempSync(join(tmpdir(), 'widgets-'))
    const { name, slug, ios, android, plugins } = createAppConfig(MOBILE_DIRECTORY)
    const widgetPlugins = plugins.filter(([path]) => path.endsWith('withWidgets'))
    const config = { name, slug, ios, android: { package: android.package }, plugins: widgetPlugins }
    writeFileSync(join(projectDirectory, 'app.json'), JSON.stringify(config))
    writeFileSync(join(projectDirectory, 'package.json'), '{}')
    symlinkSync(join(MOBILE_DIRECTORY, '../node_modules'), join(projectDirectory, 'node_modules'))
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
      cwd: projectDirectory,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    })
  })

  afterAll(() => rmSync(projectDirectory, { recursive: true }))

  it.each(WIDGET_NAMES)('include %s in the iOS widget bundle', (name) => {
    expect(readProjectFile('ios/ExpoWidgetsTarget/index.swift')).toContain(`${name}()`)
  })

  it.each(WIDGET_NAMES)('translate the name and description of %s in the iOS gallery', (name) => {
    const source = readProjectFile(`ios/ExpoWidgetsTarget/${name}.swift`)
    const [, ...keys] = /\.configurationDisplayName\("(.+)"\)\s+\.description\("(.+)"\)/.exec(source)

    const { strings } = JSON.parse(readProjectFile('ios/ExpoWidgetsTarget/Localizable.xcstrings'))

    for (const key of keys) {
      expect(strings[key].localizations.ka.stringUnit.value).toMatch(/\p{Script=Georgian}/u)
      expect(strings[key].localizations.ru.stringUnit.value).toMatch(/\p{Script=Cyrillic}/u)
    }
  })

  it('bundle the string catalog with the iOS widget extension', () => {
    const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory)

    const { files } = project.pbxResourcesBuildPhaseObj(project.findTargetKey('ExpoWidgetsTarget'))

    expect(files.map(({ comment }) => comment)).toEqual([expect.stringContaining('Localizable.xcstrings')])
  })

  it('leave the Android descriptions translatable', () => {
    expect(readProjectFile('android/app/src/main/res/values/strings.xml')).toContain(
      '<string name="widget_garagewidget_description">Your cars and their total value.</string>',
    )
  })

  it.each(WIDGET_NAMES)('include the Android label of %s', (name) => {
    expect(readProjectFile('android/app/src/main/res/values/strings.xml')).toContain(`<string name="${name}">`)
  })

  it.each(WIDGET_NAMES)('include the Android preview picture of %s', (name) => {
    expect(readProjectFile(`android/app/src/main/res/drawable/${name.toLowerCase()}_preview.png`)).toMatch(/^.PNG/)
  })

  it.each(['nextdeadlinewidget', 'calendarwidget'])('make Android update %s every 30 minutes', (name) => {
    const provider = readProjectFile(`android/app/src/main/res/xml/widgetprovider_${name}.xml`)

    expect(provider).toContain('android:updatePeriodMillis="1800000"')
  })
})
