interface GattCharacteristic {
  serviceUUID: string
  uuid: string
  isNotifiable: boolean
  isIndicatable: boolean
  isWritableWithResponse: boolean
  isWritableWithoutResponse: boolean
}

export interface SerialCharacteristics<Characteristic> {
  notify: Characteristic
  write: Characteristic
}

const expandUuid = (uuid: string): string => (uuid.length === 4 ? `0000${uuid}-0000-1000-8000-00805f9b34fb` : uuid)

/** The service, notify and write UUIDs of known adapters, most specific first. */
const SERIAL_PROFILES = [
  // Vgate iCar Pro and vLinker
  ['18f0', '2af0', '2af1'],
  [
    'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
    'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
    'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f',
  ],
  // Veepeak, OBDLink CX and many clones
  ['fff0', 'fff1', 'fff2'],
  // LELink and HM-10 boards
  ['ffe0', 'ffe1', 'ffe1'],
  ['ffe0', 'ffe1', 'ffe2'],
  // Nordic UART
  [
    '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
    '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
    '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
  ],
  // Microchip transparent UART
  [
    '49535343-fe7d-4ae5-8fa9-9fafd205e455',
    '49535343-1e4d-4bd9-ba61-23c647249616',
    '49535343-8841-43f4-a8d4-ecbe34729bb3',
  ],
].map((uuids) => uuids.map(expandUuid))

/** Services 1800 to 187F are standard ones, such as Generic Attribute or Heart Rate, and never a serial port. */
const STANDARD_SERVICE = /^000018[0-7]/

const canNotify = ({ isNotifiable, isIndicatable }: GattCharacteristic): boolean => isNotifiable || isIndicatable

const canWrite = ({ isWritableWithResponse, isWritableWithoutResponse }: GattCharacteristic): boolean =>
  isWritableWithResponse || isWritableWithoutResponse

/** Tries the known profiles, then chooses by properties, in known services first. UUIDs must be in lower case. */
export const selectSerialCharacteristics = <Characteristic extends GattCharacteristic>(
  characteristics: Characteristic[],
): SerialCharacteristics<Characteristic> | null => {
  const candidates: (string | undefined)[][] = [
    ...SERIAL_PROFILES,
    ...SERIAL_PROFILES.map(([serviceUuid]) => [serviceUuid]),
    ...characteristics.map(({ serviceUUID }) => [serviceUUID]).filter(([uuid]) => !STANDARD_SERVICE.test(uuid)),
  ]
  for (const [serviceUuid, notifyUuid, writeUuid] of candidates) {
    const listMatches = (expectedUuid: string | undefined): Characteristic[] =>
      characteristics.filter(
        ({ serviceUUID, uuid }) => serviceUUID === serviceUuid && (!expectedUuid || uuid === expectedUuid),
      )
    const notify = listMatches(notifyUuid).find(canNotify)
    const write = listMatches(writeUuid).find(canWrite)
    if (notify && write) {
      return { notify, write }
    }
  }
  return null
}
