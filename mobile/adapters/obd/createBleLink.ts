import type { BleManager, Characteristic, Device, Subscription } from 'react-native-ble-plx'
import type { BleAddress } from '@/domain/obd/transport/adapterAddress'
import { selectSerialCharacteristics, type SerialCharacteristics } from '@/domain/obd/transport/bleProfiles'
import { ObdError } from '@/domain/obd/transport/ObdError'
import type { ObdLink, ObdLinkListener } from '@/domain/obd/transport/ObdLink'
import { convertBleError, getReadyBleManager } from './bleManager'

// Hermes provides both functions, but React Native's types do not declare them.
declare const atob: (base64: string) => string
declare const btoa: (text: string) => string

const discoverSerialCharacteristics = async (device: Device): Promise<SerialCharacteristics<Characteristic>> => {
  await device.discoverAllServicesAndCharacteristics()
  const services = await device.services()
  const characteristics = await Promise.all(services.map((service) => service.characteristics()))
  const serialCharacteristics = selectSerialCharacteristics(characteristics.flat())
  if (!serialCharacteristics) {
    throw new ObdError('unsupportedDevice', `Device ${device.id} has no serial service`)
  }
  return serialCharacteristics
}

export const createBleLink = ({ deviceId }: BleAddress): ObdLink => {
  let manager: BleManager | undefined
  let writeCharacteristic: Characteristic | undefined
  let disconnectSubscription: Subscription | undefined
  let isClosed = false

  const throwIfClosed = (): void => {
    if (isClosed) {
      throw new ObdError('connectionLost', `The link to ${deviceId} was closed while it opened`)
    }
  }

  const connectDevice = async ({ onText, onClose }: ObdLinkListener): Promise<void> => {
    manager = await getReadyBleManager()
    throwIfClosed()
    const device = await manager.connectToDevice(deviceId)
    const { notify, write } = await discoverSerialCharacteristics(device)
    throwIfClosed()
    writeCharacteristic = write
    disconnectSubscription = device.onDisconnected(() => onClose())
    // The library ends this subscription when the device disconnects.
    notify.monitor((error, characteristic) => (error ? onClose() : onText(atob(characteristic?.value ?? ''))))
  }

  return {
    openConnection: (listener) =>
      connectDevice(listener).catch((error: unknown) => {
        throw convertBleError(error, 'refused')
      }),

    // Every command fits into the 20 bytes of a default packet.
    writeText: async (text) => {
      if (writeCharacteristic?.isWritableWithResponse) {
        await writeCharacteristic.writeWithResponse(btoa(text))
      } else {
        await writeCharacteristic?.writeWithoutResponse(btoa(text))
      }
    },

    closeConnection: () => {
      isClosed = true
      disconnectSubscription?.remove()
      // Also aborts a pending connection. It rejects when the device has already disconnected.
      manager?.cancelDeviceConnection(deviceId).catch(() => undefined)
    },
  }
}
