import { wifiAddressFormSchema } from '@/domain/obd/transport/adapterAddress'
import { addDevice } from '@/domain/obd/transport/bleDevices'
import { selectSerialCharacteristics } from '@/domain/obd/transport/bleProfiles'

const expandUuid = (shortUuid) => `0000${shortUuid}-0000-1000-8000-00805f9b34fb`

/** Each description is `<service> <characteristic> <properties>`. Returns the short notify and write UUIDs. */
const selectUuids = (descriptions) => {
  const characteristics = descriptions.map((description) => {
    const [serviceUuid, uuid, ...properties] = description.split(' ')
    return {
      serviceUUID: expandUuid(serviceUuid),
      uuid: expandUuid(uuid),
      isNotifiable: properties.includes('notify'),
      isWritableWithoutResponse: properties.includes('write'),
    }
  })
  const selection = selectSerialCharacteristics(characteristics)
  return selection && [selection.notify.uuid.slice(4, 8), selection.write.uuid.slice(4, 8)]
}

describe('selectSerialCharacteristics', () => {
  it.each([
    [
      'a known profile before another service',
      ['abc0 abc1 notify write', '18f0 2af0 notify', '18f0 2af1 write'],
      ['2af0', '2af1'],
    ],
    ['the listed write channel', ['fff0 fff1 notify write', 'fff0 fff2 write'], ['fff1', 'fff2']],
    ['one characteristic for both directions', ['ffe0 ffe1 notify write'], ['ffe1', 'ffe1']],
    ['a separate FFE2 write channel', ['ffe0 ffe1 notify', 'ffe0 ffe2 write'], ['ffe1', 'ffe2']],
    [
      'swapped roles in a known service',
      ['abc0 abc1 notify write', 'fff0 fff1 write', 'fff0 fff2 notify'],
      ['fff2', 'fff1'],
    ],
    ['an unknown service by its properties', ['abc0 abc1 write', 'abc0 abc2 notify'], ['abc2', 'abc1']],
    ['nothing in a standard service', ['180d 2a37 notify', '180d 2a39 write'], null],
  ])('selects %s', (_title, descriptions, expected) => {
    expect(selectUuids(descriptions)).toEqual(expected)
  })
})

it('lists each device once, with likely adapters first', () => {
  const devices = ['Printer', 'OBDII', 'Printer', 'Watch'].map((name) => ({ deviceId: name, name }))

  expect(devices.reduce(addDevice, []).map(({ name }) => name)).toEqual(['OBDII', 'Printer', 'Watch'])
})

describe('wifiAddressFormSchema', () => {
  it('accepts the commas of a Georgian keypad', () => {
    expect(wifiAddressFormSchema.parse({ host: '127,0,0,1 ', port: ' 3333' })).toEqual({
      transport: 'wifi',
      host: '127.0.0.1',
      port: 3333,
    })
  })

  it.each([
    ['127.0.1', '3333'],
    ['127.0.0.256', '3333'],
    ['127.0.0.1', ''],
    ['127.0.0.1', '70000'],
  ])('rejects %s port %j', (host, port) => {
    expect(wifiAddressFormSchema.safeParse({ host, port }).success).toBe(false)
  })
})
