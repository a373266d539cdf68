import type { BleDevice } from '@/domain/obd/transport/bleDevices'

/** Reports nearby named devices for several seconds, or until `signal` aborts. Rejects with an ObdError. */
export type SearchBleDevices = (onDevice: (device: BleDevice) => void, signal: AbortSignal) => Promise<void>
