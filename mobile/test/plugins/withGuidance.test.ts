import { getNativeConfig, listAndroidPermissions } from '../support/nativeConfig'

const { infoPlist, manifest } = getNativeConfig()

describe('the native configuration of guidance', () => {
  it('field report 7: enables background audio and location on iOS', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['audio', 'location']))
  })

  it('field report 7: allows a location foreground service on Android', () => {
    expect(listAndroidPermissions(manifest)).toEqual(
      expect.arrayContaining([
        'android.permission.ACCESS_BACKGROUND_LOCATION',
        'android.permission.FOREGROUND_SERVICE_LOCATION',
      ]),
    )
  })
})
