import type { StoreApi } from 'zustand'
import { ObdError } from '@/domain/obd/transport/ObdError'
import type { ObdLink } from '@/domain/obd/transport/ObdLink'
import { waitForDelay } from '@/utils/waitForDelay'
import type { ScannerDependencies } from '@/runtime/features/scanner'
import { createSimulatedAdapter } from './createSimulatedAdapter'
import { createSimulatedCar } from './createSimulatedCar'
import { SCENARIOS, type ScenarioName } from './scenarios'

const BLUETOOTH_FAILURES = ['bluetoothOff', 'bluetoothDenied', 'locationOff', 'notFound'] as const

/** `silent` accepts the connection and never answers. Leaving `available` drops an open connection. */
export const LINK_CONDITIONS = [
  'available',
  'silent',
  'refused',
  'timeout',
  'wifiUnreachable',
  'localNetworkDenied',
  'unsupportedDevice',
  ...BLUETOOTH_FAILURES,
] as const

export interface ScannerControls {
  scenario: ScenarioName
  link: (typeof LINK_CONDITIONS)[number]
  /** The time that one command takes. With 0, no timer is used. */
  latencyMs: number
}

/** Connecting, resetting and searching take this many times the latency. */
const SLOW_OPERATION_FACTOR = 12
const SLOW_COMMAND = /^(ATZ|0100)\r/

const NEARBY_DEVICES = [
  { deviceId: 'speaker', name: 'Kitchen speaker', signalDbm: -88 },
  { deviceId: 'adapter', name: 'IOS-Vlink', signalDbm: -52 },
  { deviceId: 'watch', name: 'Nino’s watch', signalDbm: -70 },
]

/** The scanner's dependencies on a simulated adapter, for the browser preview and the tests. */
export const createSimulatedScanner = (controls: StoreApi<ScannerControls>): ScannerDependencies => {
  let car = createSimulatedCar(SCENARIOS[controls.getState().scenario])
  controls.subscribe(({ scenario }, previous) => {
    if (scenario !== previous.scenario) {
      car = createSimulatedCar(SCENARIOS[scenario])
    }
  })

  const simulateLatency = async (factor: number): Promise<void> => {
    const { latencyMs } = controls.getState()
    if (latencyMs > 0) {
      await waitForDelay(latencyMs * factor)
    }
  }

  const createObdLink = (): ObdLink => {
    let sendToAdapter: ((text: string) => void) | undefined
    let unsubscribe: (() => void) | undefined
    return {
      openConnection: async (listener) => {
        unsubscribe = controls.subscribe(({ link }) => link !== 'available' && listener.onClose())
        await simulateLatency(SLOW_OPERATION_FACTOR)
        const { link } = controls.getState()
        if (link === 'available') {
          sendToAdapter = createSimulatedAdapter(car, listener)
        } else if (link !== 'silent') {
          throw new ObdError(link, `Simulated link condition ${link}`)
        }
      },
      writeText: async (text) => {
        await simulateLatency(SLOW_COMMAND.test(text) ? SLOW_OPERATION_FACTOR : 1)
        sendToAdapter?.(text)
      },
      closeConnection: () => unsubscribe?.(),
    }
  }

  return {
    createObdLink,
    searchBleDevices: async (onDevice, signal) => {
      const failure = BLUETOOTH_FAILURES.find((name) => name === controls.getState().link)
      if (failure && failure !== 'notFound') {
        throw new ObdError(failure, `Simulated link condition ${failure}`)
      }
      for (const device of NEARBY_DEVICES) {
        await simulateLatency(SLOW_OPERATION_FACTOR)
        if (!failure && !signal.aborted) {
          onDevice(device)
        }
      }
    },
  }
}
