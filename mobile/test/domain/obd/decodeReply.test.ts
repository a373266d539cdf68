import { decodeReply } from '@/domain/obd/values/decodeReply'

const CAN = { bus: 'can', hasHeaders: true }
const BARE_CAN = { bus: 'can', hasHeaders: false }
const LEGACY = { bus: 'legacy', hasHeaders: true }
const BARE_LEGACY = { bus: 'legacy', hasHeaders: false }
const UNKNOWN = { bus: null, hasHeaders: true }
const BARE_UNKNOWN = { bus: null, hasHeaders: false }

describe('trouble codes', () => {
  it.each([
    ['an 11-bit CAN frame with padding', CAN, '7E8 06 43 02 04 20 01 71 AA'],
    ['a 29-bit CAN frame without spaces', CAN, '18DAF11006430204200171'],
    ['an 11-bit identifier padded by a clone', CAN, '00 00 07 E8 06 43 02 04 20 01 71'],
    ['a frame after its data length code', CAN, '7E8 8 06 43 02 04 20 01 71 00'],
    ['an answer after "response pending"', CAN, '7E8 03 7F 03 78\r7E8 06 43 02 04 20 01 71'],
    ['one code from each of two ECUs', CAN, '7E8 04 43 01 04 20\r7E9 04 43 01 01 71'],
    ['a refusal from a second ECU', CAN, '7E9 03 7F 03 11\r7E8 06 43 02 04 20 01 71'],
    ['CAN without headers', BARE_CAN, '43 00\r43 02 04 20 01 71'],
    ['CAN after a restart turned the headers off', CAN, '03\r43 02 04 20 01 71'],
    ['ISO 9141', LEGACY, '48 6B 10 43 04 20 01 71 00 00 9C'],
    ['KWP2000', LEGACY, '87 F1 10 43 04 20 01 71 00 00 61'],
    ['KWP2000 with a length byte', LEGACY, '80 F1 10 05 43 04 20 01 71 5F'],
    ['an older protocol without headers', BARE_LEGACY, '43 04 20 01 71 00 00'],
    ['CAN that the adapter did not report', UNKNOWN, '7E8 06 43 02 04 20 01 71'],
    ['ISO 9141 that the adapter did not report', UNKNOWN, '48 6B 10 43 04 20 01 71 00 00 9C'],
    ['an unreported older protocol without headers', BARE_UNKNOWN, '43 04 20 01 71 00 00'],
    ['an echo, line feeds and NUL bytes', BARE_CAN, '03\r\n43 02\0 04 20 01 71 \r\n'],
    ['an echo without a line end', BARE_CAN, '03430204200171'],
    ['lower case after a search', CAN, 'SEARCHING...7e8 06 43 02 04 20 01 71'],
    ['a bus initialisation', BARE_LEGACY, 'BUS INIT: OK\r43 04 20 01 71 00 00'],
    ['a trailing NO DATA', BARE_CAN, '43 02 04 20 01 71\rNO DATA'],
  ])('reads %s', (_title, format, text) => {
    expect(decodeReply('03', text, format)).toEqual({ kind: 'codes', codes: ['P0420', 'P0171'] })
  })

  it('does not take the identifier 07E8 for an echo of the command 07', () => {
    expect(decodeReply('07', '07 E8 04 47 01 01 71', CAN).codes).toEqual(['P0171'])
  })

  it('reassembles the interleaved frames of two ECUs', () => {
    const text = '7E8 10 08 43 03 03 01 03 02\r7EA 10 08 43 03 0A 80 C1 00\r7EA 21 9F FF 55 55 55 55 55\r7E8 21 43 03'

    expect(decodeReply('03', text, CAN).codes).toEqual(['P0301', 'P0302', 'C0303', 'P0A80', 'U0100', 'B1FFF'])
  })

  it.each([
    ['fewer codes than the count', BARE_CAN, '43 03 04 20 01 71'],
    ['a single frame shorter than its length', CAN, '7E8 06 43 02 04 20'],
    ['a missing last frame', CAN, '7E8 10 08 43 03 03 01 03 02'],
    ['a missing first frame beside an intact ECU', CAN, '7E8 02 43 00\r7E9 21 03 03 00 00 00 00 00'],
    ['a missing middle line', BARE_CAN, '010\r0: 43 07 03 01 03 02\r2: 06 03 07 00 00 00 00'],
    ['half a code', BARE_LEGACY, '43 04 20 01'],
  ])('reports %s as incomplete', (_title, format, text) => {
    expect(decodeReply('03', text, format)).toEqual({ kind: 'error', error: 'INCOMPLETE' })
  })

  it('does not let an intact empty list hide a garbled one', () => {
    expect(decodeReply('03', '7E9 02 43 00\r7E8 04 4# 01 03 00', CAN).error).toBe('MALFORMED')
  })
})

describe('status', () => {
  it('merges the light, the count and the monitors of two ECUs', () => {
    expect(decodeReply('0101', '7E9 06 41 01 01 44 00 00\r7E8 06 41 01 82 07 21 01', CAN)).toEqual({
      kind: 'status',
      milOn: true,
      dtcCount: 3,
      ignition: 'spark',
      complete: ['fuelSystem', 'misfire', 'oxygenSensor'],
      incomplete: ['catalyst', 'components'],
    })
  })

  it('names the monitors of a diesel engine', () => {
    expect(decodeReply('0101', '41 01 00 08 56 40', BARE_CAN)).toMatchObject({
      complete: ['noxScr'],
      incomplete: ['pmFilter'],
    })
  })

  it('ignores the incomplete bit of an unsupported monitor', () => {
    expect(decodeReply('0101', '41 01 00 70 00 FF', BARE_CAN).incomplete).toEqual([])
  })
})

describe('values', () => {
  it.each([
    ['0104', '41 04 FF', 100, '%'],
    ['0105', '41 05 1E', -10, '°C'],
    ['0107', '41 07 70', -12.5, '%'],
    ['010C', '41 0C 0C 81', 800.25, 'rpm'],
    ['01 0D 1', '41 0D 5A', 90, 'km/h'],
    ['010E', '41 0E 95', 10.5, '°'],
    ['0110', '41 10 01 5E', 3.5, 'g/s'],
    ['0142', '41 42 37 14', 14.1, 'V'],
    ['01A6', '41 A6 00 12 D6 87', 123_456.7, 'km'],
    ['ATRV', 'ATRV\r12.4 v', 12.4, 'V'],
  ])('scales the answer to %s', (command, text, value, unit) => {
    expect(decodeReply(command, text, BARE_CAN)).toEqual({ kind: 'value', value, unit, saturated: false })
  })

  it('marks a counter at its maximum', () => {
    expect(decodeReply('0130', '41 30 FF', BARE_CAN).saturated).toBe(true)
  })

  it('takes the value of the lowest ECU address', () => {
    expect(decodeReply('010D', '7EA 03 41 0D 10\r7E8 03 41 0D 20', CAN).value).toBe(32)
  })

  it('rejects the answer to another PID', () => {
    expect(decodeReply('010D', '41 05 7B', BARE_CAN).error).toBe('MALFORMED')
  })

  it('unites the supported PIDs of a later range', () => {
    expect(decodeReply('0120', '41 20 80 00 00 00\r41 20 00 00 80 01', BARE_CAN).pids).toEqual(['21', '31', '40'])
  })
})

describe('VIN', () => {
  const SEGMENTS = [
    '49 02 01 00 00 00 4A',
    '49 02 02 54 44 4B 4E',
    '49 02 03 33 44 55 36',
    '49 02 04 45 31 38 30',
    '49 02 05 30 30 30 31',
  ]

  it.each([
    ['numbered lines', BARE_CAN, '014\r0:4902014A5444\r1:4B4E3344553645\r2:31383030303031'],
    ['numbered lines without line ends', BARE_CAN, '014 0: 4902014A5444 1: 4B4E3344553645 2: 31383030303031'],
    ['numbered lines without a length', BARE_CAN, '0:4902014A5444\r1:4B4E3344553645\r2:31383030303031'],
    ['CAN frames out of order', CAN, '7E82231383030303031\r7E810144902014A5444\r7E8214B4E3344553645'],
    ['five messages of an older protocol', BARE_LEGACY, SEGMENTS.join('\r')],
    ['the messages of two ECUs without headers', BARE_LEGACY, [...SEGMENTS, ...SEGMENTS].join('\r')],
  ])('reads %s', (_title, format, text) => {
    expect(decodeReply('0902', text, format)).toEqual({ kind: 'vin', vin: 'JTDKN3DU6E1800001', wellFormed: true })
  })

  it.each([0, 2, 4])('reports the loss of message %i as incomplete', (lostIndex) => {
    const text = SEGMENTS.filter((_, index) => index !== lostIndex).join('\r')

    expect(decodeReply('0902', text, BARE_LEGACY).error).toBe('INCOMPLETE')
  })

  it('does not guess which 17 of 18 characters are the VIN', () => {
    expect(decodeReply('0902', `490201${'31'.repeat(18)}`, BARE_CAN).error).toBe('MALFORMED')
  })

  it('marks a padded frame number as not well formed', () => {
    const text = '014\r0:490201474536\r1:2D313233343536\r2:37000000000000'

    expect(decodeReply('0902', text, BARE_CAN)).toEqual({ kind: 'vin', vin: 'GE6-1234567', wellFormed: false })
  })
})

describe('adapter messages', () => {
  it.each([
    ['NODATA', 'NO_DATA'],
    ['SEARCHING...\rNO DATA', 'NO_DATA'],
    ['BUS INIT: ERROR', 'BUS_INIT_ERROR'],
    ['43 00\rSTOPPED', 'STOPPED'],
    ['CAN ERROR', 'ADAPTER_ERROR'],
    ['43 00\rBUFFER FULL', 'ADAPTER_ERROR'],
    ['43 01 04 20 <DATA ERROR', 'ADAPTER_ERROR'],
    ['ERR94', 'ADAPTER_ERROR'],
    ['LV RESET', 'ADAPTER_ERROR'],
    ['03\r?', 'UNKNOWN_COMMAND'],
    ['OK', 'MALFORMED'],
    ['', 'MALFORMED'],
  ])('reads %j as %s', (text, error) => {
    expect(decodeReply('03', text, BARE_CAN)).toEqual({ kind: 'error', error })
  })

  it('prefers a final refusal to "response pending"', () => {
    expect(decodeReply('04', '7F 04 78\r7F 04 22', BARE_CAN)).toEqual({ kind: 'negative', service: '04', nrc: '22' })
  })

  it('finds the identity after reset noise', () => {
    expect(decodeReply('ATZ', 'ATZ\rOK\r\xFCELM327 v2.1\r', BARE_UNKNOWN)).toEqual({
      kind: 'identity',
      text: 'ELM327 v2.1',
    })
  })

  it.each([
    ['A6', '6', true],
    ['3', '3', false],
    ['A', 'A', false],
  ])('reads the protocol %s', (text, number, automatic) => {
    expect(decodeReply('ATDPN', text, BARE_UNKNOWN)).toEqual({ kind: 'protocol', number, automatic })
  })
})
