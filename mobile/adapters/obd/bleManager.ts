import { PermissionsAndroid, Platform } from 'react-native'
import { BleError, BleErrorCode, BleManager, State } from 'react-native-ble-plx'
import { ObdError, type ObdFailure } from '@/domain/obd/transport/ObdError'

const ANDROID_12_API_LEVEL = 31

const FAILURES_BY_ERROR_CODE: Partial<Record<BleErrorCode, ObdFailure>> = {
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.BluetoothUnauthorized]: 'bluetoothDenied',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
  [BleErrorCode.DeviceNotFound]: 'notFound',
  [BleErrorCode.OperationTimedOut]: 'timeout',
}

let sharedManager: BleManager | undefined

export const convertBleError = (error: unknown, defaultFailure: ObdFailure): ObdError => {
  if (error instanceof ObdError) {
    return error
  }
  const failure = error instanceof BleError ? FAILURES_BY_ERROR_CODE[error.errorCode] : undefined
  return new ObdError(failure ?? defaultFailure, String(error))
}

/** Before Android 12, a Bluetooth scan needs the location permission. */
const requestAndroidPermissions = async (): Promise<void> => {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS
  const permissions =
    Number(Platform.Version) >= ANDROID_12_API_LEVEL ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION]
  const results = await PermissionsAndroid.requestMultiple(permissions)
  if (permissions.some((permission) => results[permission] !== PermissionsAndroid.RESULTS.GRANTED)) {
    throw new ObdError('bluetoothDenied', `Not all of ${permissions.join(', ')} were granted`)
  }
}

/** The state is Unknown until the user has answered the iOS permission dialog. */
const waitForKnownState = (manager: BleManager): Promise<State> =>
  new Promise((resolve) => {
    const subscription = manager.onStateChange((state) => {
      if (state !== State.Unknown && state !== State.Resetting) {
        subscription.remove()
        resolve(state)
      }
    }, true)
  })

/** Asks for permission, and rejects with an ObdError unless Bluetooth can be used. */
export const getReadyBleManager = async (): Promise<BleManager> => {
  if (Platform.OS === 'android') {
    await requestAndroidPermissions()
  }
  // Created on first use, because creating it shows the iOS permission dialog.
  sharedManager ??= new BleManager()
  const state = await waitForKnownState(sharedManager)
  if (state !== State.PoweredOn) {
    throw new ObdError(state === State.Unauthorized ? 'bluetoothDenied' : 'bluetoothOff', `Bluetooth state is ${state}`)
  }
  return sharedManager
}
