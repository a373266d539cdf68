import { getNativeConfig } from '../support/nativeConfig'

const { infoPlist, entitlements, manifest } = getNativeConfig()

const mainActivity = manifest.application[0].activity.find(({ $ }) => $['android:name'] === '.MainActivity')

const listFilterData = (action) =>
  mainActivity['intent-filter']
    .filter((filter) => filter.action.some(({ $ }) => $['android:name'] === action))
    .flatMap(({ data }) => data.map(({ $ }) => $))

describe('withSharedLinks', () => {
  it('accepts shared text on Android', () => {
    expect(listFilterData('android.intent.action.SEND')).toEqual([{ 'android:mimeType': 'text/*' }])
  })

  it('opens geo: links on Android', () => {
    expect(listFilterData('android.intent.action.VIEW')).toContainEqual({ 'android:scheme': 'geo' })
  })

  it('opens geo: links and its own scheme on iOS', () => {
    const schemes = infoPlist.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes)

    expect(schemes).toEqual(expect.arrayContaining(['geo', 'carvalue']))
  })

  it('gives the app the group of its share extension', () => {
    expect(entitlements['com.apple.security.application-groups']).toEqual([infoPlist.AppGroupIdentifier])
  })
})
