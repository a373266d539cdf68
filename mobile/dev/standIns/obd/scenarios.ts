import type { PidName } from '@/domain/obd/values/pids'

export type Protocol = 'can11' | 'can29' | 'iso9141' | 'kwp'

export interface Scenario {
  protocol: Protocol
  milOn: boolean
  storedCodes: string[]
  pendingCodes: string[]
  /** Null: the car refuses mode 0A. */
  permanentCodes: string[] | null
  /** The stored codes of a second ECU, if the car has one. */
  transmissionCodes?: string[]
  /** Byte D of PID 01. */
  incompleteMonitorBits: number
  vin: string | null
  batteryV: number
  /** The supported PIDs, each in its unit. */
  values: Partial<Record<PidName, number>>
  quirk?: 'ignitionOff' | 'needsFallback' | 'refusesClear' | 'noPids' | 'clone' | 'truncatedCodes' | 'dropMidReply'
}

const BASIC_VALUES = {
  engineSpeed: 1850,
  vehicleSpeed: 54,
  coolantTemperature: 89,
  engineLoad: 38,
  throttlePosition: 22,
  shortFuelTrim: 2.3,
  longFuelTrim: 3.9,
  intakeTemperature: 27,
}

const VALUES = {
  ...BASIC_VALUES,
  moduleVoltage: 14.2,
  hybridBatteryCharge: 61,
  distanceWithMil: 0,
  distanceSinceClear: 65_535,
  warmUpsSinceClear: 255,
}

/** The VIN is that of the demo garage's Prius. */
const HEALTHY: Scenario = {
  protocol: 'can11',
  milOn: false,
  storedCodes: [],
  pendingCodes: [],
  permanentCodes: [],
  incompleteMonitorBits: 0,
  vin: 'JTDKN3DU6E1800001',
  batteryV: 14.2,
  values: VALUES,
}

const CATALYST: Scenario = {
  ...HEALTHY,
  milOn: true,
  storedCodes: ['P0420', 'P0456'],
  pendingCodes: ['P0171'],
  incompleteMonitorBits: 0x04,
  values: { ...VALUES, longFuelTrim: 14.1, distanceWithMil: 640 },
}

export const SCENARIOS = {
  healthy: HEALTHY,
  catalyst: CATALYST,
  misfire: {
    ...CATALYST,
    protocol: 'can29',
    storedCodes: ['P0300', 'P0302', 'P0171'],
    pendingCodes: [],
    permanentCodes: ['P0302'],
    transmissionCodes: ['P0741'],
  },
  overheating: { ...HEALTHY, pendingCodes: ['P0217'], values: { ...VALUES, coolantTemperature: 121 } },
  lightWithoutCode: { ...HEALTHY, milOn: true },
  usedCar: {
    ...HEALTHY,
    vin: '4T1G11AK5MU400002',
    permanentCodes: ['P0420'],
    incompleteMonitorBits: 0xe5,
    batteryV: 12,
    values: {
      ...VALUES,
      engineSpeed: 0,
      vehicleSpeed: 0,
      odometer: 157_716,
      distanceSinceClear: 14,
      warmUpsSinceClear: 2,
    },
  },
  kLine: { ...CATALYST, protocol: 'iso9141', permanentCodes: null, vin: 'WVWZZZ1JZ3W000003', values: BASIC_VALUES },
  japaneseMarket: {
    ...CATALYST,
    protocol: 'kwp',
    permanentCodes: null,
    vin: null,
    values: BASIC_VALUES,
    quirk: 'needsFallback',
  },
  clone: { ...CATALYST, quirk: 'clone' },
  refusesClear: { ...CATALYST, quirk: 'refusesClear' },
  noPids: { ...HEALTHY, protocol: 'kwp', quirk: 'noPids' },
  truncatedCodes: { ...CATALYST, quirk: 'truncatedCodes' },
  dropMidReply: { ...CATALYST, quirk: 'dropMidReply' },
  ignitionOff: { ...HEALTHY, quirk: 'ignitionOff' },
} satisfies Record<string, Scenario>

export type ScenarioName = keyof typeof SCENARIOS
