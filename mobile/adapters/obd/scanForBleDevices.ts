import { ScanMode } from 'react-native-ble-plx'
import { convertBleError, getReadyBleManager } from './bleManager'
import type { SearchBleDevices } from './SearchBleDevices'

const SEARCH_DURATION_MS = 8000

/** Uses no service filter, because many adapters do not advertise their serial service. */
export const scanForBleDevices: SearchBleDevices = async (onDevice, signal) => {
  const manager = await getReadyBleManager()
  if (signal.aborted) {
    return
  }
  let timer: ReturnType<typeof setTimeout> | undefined
  try {
    await new Promise<void>((resolve, reject) => {
      timer = setTimeout(resolve, SEARCH_DURATION_MS)
      signal.addEventListener('abort', () => resolve())
      manager
        .startDeviceScan(null, { scanMode: ScanMode.LowLatency }, (error, device) => {
          const name = device?.localName || device?.name
          if (error) {
            reject(error)
          } else if (device && name) {
            onDevice({ deviceId: device.id, name, signalDbm: device.rssi ?? -Infinity })
          }
        })
        .catch(reject)
    })
  } catch (error) {
    throw convertBleError(error, 'notFound')
  } finally {
    clearTimeout(timer)
    await manager.stopDeviceScan()
  }
}
