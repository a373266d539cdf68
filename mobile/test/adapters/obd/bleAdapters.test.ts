import { PermissionsAndroid, Platform } from 'react-native'
import { BleError, BleErrorCode } from 'react-native-ble-plx'
import { createBleLink } from '@/adapters/obd/createBleLink'
import { scanForBleDevices } from '@/adapters/obd/scanForBleDevices'

const mockManager = {}

jest.mock('react-native-ble-plx', () => ({
  ...jest.requireActual('react-native-ble-plx'),
  BleManager: jest.fn(() => mockManager),
}))

const ADDRESS = { transport: 'ble', deviceId: 'AA:01', name: 'OBDII' }

const setStates = (...states) => {
  mockManager.onStateChange = (listener) => {
    void Promise.resolve().then(() => states.forEach((state) => listener(state)))
    return { remove: jest.fn() }
  }
}

/** Sets up a device with one FFE1 characteristic for both directions. */
const mockDevice = (properties = { isNotifiable: true, isWritableWithoutResponse: true }) => {
  const characteristic = {
    ...properties,
    serviceUUID: '0000ffe0-0000-1000-8000-00805f9b34fb',
    uuid: '0000ffe1-0000-1000-8000-00805f9b34fb',
    monitor: jest.fn(),
    writeWithResponse: jest.fn(),
    writeWithoutResponse: jest.fn(),
  }
  const device = {
    discoverAllServicesAndCharacteristics: async () => device,
    services: async () => [{ characteristics: async () => [characteristic] }],
    onDisconnected: jest.fn(() => ({ remove: jest.fn() })),
  }
  mockManager.connectToDevice = jest.fn(async () => device)
  return { device, characteristic }
}

const openLink = async () => {
  const listener = { onText: jest.fn(), onClose: jest.fn() }
  const link = createBleLink(ADDRESS)
  await link.openConnection(listener)
  return { link, listener }
}

const mockAndroid = (apiLevel, result) => {
  jest.replaceProperty(Platform, 'OS', 'android')
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel)
  return jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (names) => Object.fromEntries(names.map((name) => [name, result])))
}

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios')
  setStates('PoweredOn')
  mockDevice()
  mockManager.cancelDeviceConnection = jest.fn(async () => undefined)
  mockManager.stopDeviceScan = jest.fn(async () => undefined)
})

describe('availability', () => {
  it.each([
    ['PoweredOff', 'bluetoothOff'],
    ['Unauthorized', 'bluetoothDenied'],
  ])('waits for the state %s and reports %s', async (state, failure) => {
    setStates('Unknown', state)

    await expect(openLink()).rejects.toMatchObject({ failure })
  })

  it.each([
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  ])('requests the permissions of Android API level %i', async (apiLevel, permissions) => {
    const requestMultiple = mockAndroid(apiLevel, 'granted')

    await openLink()

    expect(requestMultiple).toHaveBeenLastCalledWith(permissions)
  })

  it('reports a denied Android permission', async () => {
    mockAndroid(34, 'never_ask_again')

    await expect(openLink()).rejects.toMatchObject({ failure: 'bluetoothDenied' })
  })
})

describe('createBleLink', () => {
  it('decodes notifications', async () => {
    const { characteristic } = mockDevice()
    const { listener } = await openLink()

    characteristic.monitor.mock.lastCall[0](null, { value: 'T0sNPg==' })

    expect(listener.onText).toHaveBeenCalledWith('OK\r>')
  })

  it.each([
    ['isWritableWithResponse', 'writeWithResponse'],
    ['isWritableWithoutResponse', 'writeWithoutResponse'],
  ])('with %s, calls %s', async (property, method) => {
    const { characteristic } = mockDevice({ isNotifiable: true, [property]: true })
    const { link } = await openLink()

    await link.writeText('ATZ\r')

    expect(characteristic[method]).toHaveBeenCalledWith('QVRaDQ==')
  })

  it('reports a disconnection', async () => {
    const { device } = mockDevice()
    const { listener } = await openLink()

    device.onDisconnected.mock.lastCall[0](null, device)

    expect(listener.onClose).toHaveBeenCalled()
  })

  it('disconnects on close', async () => {
    const { link } = await openLink()

    link.closeConnection()

    expect(mockManager.cancelDeviceConnection).toHaveBeenCalledWith('AA:01')
  })

  it('does not connect after it was closed during the permission request', async () => {
    const link = createBleLink(ADDRESS)
    const opening = link.openConnection({})

    link.closeConnection()

    await expect(opening).rejects.toThrow('closed while it opened')
    expect(mockManager.connectToDevice).not.toHaveBeenCalled()
  })

  it('rejects a device without a serial service', async () => {
    mockDevice({ isNotifiable: true })

    await expect(openLink()).rejects.toMatchObject({ failure: 'unsupportedDevice' })
  })
})

describe('scanForBleDevices', () => {
  it('reports named devices and stops when aborted', async () => {
    const abortController = new AbortController()
    const onDevice = jest.fn()
    mockManager.startDeviceScan = async (_uuids, _options, listener) => {
      listener(null, { id: 'AA:00', name: null, localName: null, rssi: -40 })
      listener(null, { id: 'AA:01', name: null, localName: 'OBDII', rssi: -60 })
      abortController.abort()
    }

    await scanForBleDevices(onDevice, abortController.signal)

    expect(onDevice.mock.calls).toEqual([[{ deviceId: 'AA:01', name: 'OBDII', signalDbm: -60 }]])
    expect(mockManager.stopDeviceScan).toHaveBeenCalled()
  })

  it('reports that Location is off', async () => {
    const error = new BleError({ errorCode: BleErrorCode.LocationServicesDisabled }, {})
    mockManager.startDeviceScan = async (_uuids, _options, listener) => listener(error, null)

    await expect(scanForBleDevices(jest.fn(), new AbortController().signal)).rejects.toMatchObject({
      failure: 'locationOff',
    })
  })
})
