import NetInfo from '@react-native-community/netinfo'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { Camera } from 'expo-camera'
import * as SecureStore from 'expo-secure-store'
import { AppState } from 'react-native'
import { deviceAppLifecycle } from '@/adapters/appLifecycle/deviceAppLifecycle'
import { cameraBarcodeScanner } from '@/adapters/barcodeScanner/cameraBarcodeScanner'
import { createDeviceConnectivity } from '@/adapters/connectivity/createDeviceConnectivity'
import { deviceSecureStorage } from '@/adapters/storage/deviceSecureStorage'

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }))
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK: 'afterFirstUnlock', setItemAsync: jest.fn() }))
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}))

describe('deviceSecureStorage', () => {
  it('stores a value that is readable while the phone is locked', async () => {
    await deviceSecureStorage.setItem('installId', 'id')

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('installId', 'id', { keychainAccessible: 'afterFirstUnlock' })
  })
})

describe('createDeviceConnectivity', () => {
  it.each([
    [false, false],
    [null, true],
    [true, true],
  ])('reports isConnected %s as online %s', (isConnected, expected) => {
    const connectivity = createDeviceConnectivity()

    NetInfo.addEventListener.mock.lastCall[0]({ isConnected })

    expect(connectivity.isOnline()).toBe(expected)
  })

  it('turns off the reachability probe', () => {
    createDeviceConnectivity()

    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false)
  })
})

describe('deviceAppLifecycle', () => {
  it('ignores the inactive state', () => {
    const listener = jest.fn()
    deviceAppLifecycle.subscribeToChanges(listener)

    for (const state of ['inactive', 'background', 'active']) {
      AppState.addEventListener.mock.lastCall[1](state)
    }

    expect(listener.mock.calls).toEqual([[false], [true]])
  })
})

describe('cameraBarcodeScanner', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('reports the permission %j as %s', async (response, expected) => {
    Camera.getCameraPermissionsAsync.mockResolvedValue(response)

    expect(await cameraBarcodeScanner.permission.getStatus()).toBe(expected)
  })

  it('passes on the text of a barcode', () => {
    const onScan = jest.fn()
    render(<cameraBarcodeScanner.BarcodeView onScan={onScan} />)

    fireEvent(screen.root, 'barcodeScanned', { type: 'code39', data: 'JTDKN3DU6E1800001' })

    expect(onScan).toHaveBeenCalledWith('JTDKN3DU6E1800001')
  })
})
