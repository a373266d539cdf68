export interface BleDevice {
  deviceId: string
  name: string
  signalDbm: number
}

const ADAPTER_NAME = /obd|elm|v-?link|vgate|icar|veepeak|lelink|konnwei|viecar|carista/i

/** Judges by the name alone, because receipt printers advertise the same services as adapters. */
export const isLikelyAdapter = ({ name }: BleDevice): boolean => ADAPTER_NAME.test(name)

/** Likely adapters come first. Otherwise the order of discovery is kept, so that rows rarely move under a finger. */
export const addDevice = (devices: BleDevice[], device: BleDevice): BleDevice[] => {
  if (devices.some(({ deviceId }) => deviceId === device.deviceId)) {
    return devices
  }
  const allDevices = [...devices, device]
  return [...allDevices.filter(isLikelyAdapter), ...allDevices.filter((other) => !isLikelyAdapter(other))]
}
