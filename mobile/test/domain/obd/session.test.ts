import { clearCodes } from '@/domain/obd/session/clearCodes'
import { readScan } from '@/domain/obd/session/readScan'
import { openSimulatedSession, runWithTimers } from './simulatedSession'

const scanSimulatedCar = async (scenarioName, overrides?) => {
  const { session } = await openSimulatedSession(scenarioName, overrides)
  return runWithTimers(readScan(session))
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('openSession', () => {
  it('resets the adapter, turns headers on and asks for the protocol', async () => {
    const { commands } = await openSimulatedSession('healthy')

    expect(commands.slice(0, 8)).toEqual(['ATZ', 'ATE0', 'ATL0', 'ATS0', 'ATH1', 'ATSP0', '0100', 'ATDPN'])
  })

  it('falls back to the Japanese-market settings', async () => {
    const { steps } = await openSimulatedSession('japaneseMarket')

    expect(steps).toEqual(['link', 'adapter', 'protocol', 'fallbackProtocol', 'reading'])
  })

  it('resets again when stale input spoiled the first command', async () => {
    const { commands } = await openSimulatedSession('healthy', { ATZ: ['?'] })

    expect(commands.slice(0, 3)).toEqual(['ATZ', 'ATZ', 'ATE0'])
  })

  it('reports the ignition as off when no protocol gets an answer', async () => {
    await expect(openSimulatedSession('ignitionOff')).rejects.toMatchObject({ failure: 'ignitionOff' })
  })

  it('rejects a device that is not an ELM327', async () => {
    await expect(openSimulatedSession('healthy', { ATZ: 'ERROR', ATE0: 'ERROR' })).rejects.toMatchObject({
      failure: 'unsupportedDevice',
    })
  })
})

describe('readScan', () => {
  it('reads everything that the car reports', async () => {
    expect(await scanSimulatedCar('usedCar')).toMatchObject({
      isComplete: true,
      milOn: false,
      codes: { stored: [], pending: [], permanent: ['P0420'] },
      batteryV: 12,
      isEngineRunning: false,
      vinRead: '4T1G11AK5MU400002',
      odometerKm: 157_716,
      counters: { distanceSinceClear: { value: 14, saturated: false } },
    })
  })

  it.each([
    ['ISO 9141', 'kLine', {}],
    ['KWP2000 after the fallback', 'japaneseMarket', {}],
    ['a clone that ignores every setting', 'clone', {}],
    ['a clone that does not know ATDPN', 'catalyst', { ATDPN: '?' }],
    ['a clone that reports protocol 0', 'kLine', { ATDPN: 'A0' }],
    ['a clone that reports the wrong protocol', 'kLine', { ATDPN: 'A6' }],
    ['an adapter that damages the first reply', 'catalyst', { '03': ['7E8 06 43 02'] }],
    ['a busy ECU beside one that has no code', 'catalyst', { '03': ['7E9 02 43 00\r7E8 03 7F 03 78'] }],
    ['a busy ECU', 'catalyst', { '03': ['7E8 03 7F 03 78', '7E8 03 7F 03 21'] }],
  ])('reads the codes through %s', async (_title, scenarioName, overrides) => {
    expect(await scanSimulatedCar(scenarioName, overrides)).toMatchObject({
      isComplete: true,
      codes: { stored: ['P0420', 'P0456'], pending: ['P0171'] },
    })
  })

  it('includes the codes of a second ECU', async () => {
    expect((await scanSimulatedCar('misfire')).codes.stored).toEqual(['P0300', 'P0302', 'P0171', 'P0741'])
  })

  it.each([
    ['pending codes', { '07': 'NO DATA' }],
    ['permanent codes', { '0A': '7E8 03 7F 0A 11' }],
    ['the VIN and the voltage', { '0902': 'NO DATA', ATRV: '?' }],
    ['an empty list of stored codes', { '03': 'NO DATA' }],
  ])('is complete when the car does not give %s', async (_title, overrides) => {
    expect((await scanSimulatedCar('healthy', overrides)).isComplete).toBe(true)
  })

  it('is complete when the light is on and the car offers no code', async () => {
    expect(await scanSimulatedCar('catalyst', { '03': 'NO DATA' })).toMatchObject({ isComplete: true, milOn: true })
  })

  it.each([
    ['the car offers no PID', 'noPids', {}],
    ['the status is missing', 'healthy', { '0101': 'NO DATA' }],
    ['one ECU stays too busy for the status', 'healthy', { '0101': '7E8 03 7F 01 21\r7E9 06 41 01 00 04 00 00' }],
    ['one ECU stays too busy for pending codes', 'healthy', { '07': '7E8 03 7F 07 78\r7E9 02 47 00' }],
    ['the stored codes stay truncated', 'truncatedCodes', {}],
    ['the stored codes are refused', 'healthy', { '03': '7E8 03 7F 03 22' }],
    ['the pending codes end in a bus error', 'healthy', { '07': 'CAN ERROR' }],
    ['fewer codes arrive than the status counts', 'catalyst', { '03': '7E8 04 43 01 04 20' }],
    ['a counted code is missing with the light off', 'healthy', { '0101': '7E8 06 41 01 01 07 00 00' }],
  ])('is incomplete when %s', async (_title, scenarioName, overrides) => {
    expect((await scanSimulatedCar(scenarioName, overrides)).isComplete).toBe(false)
  })

  it.each(['00 00 00 00', 'FF FF FF FF'])('treats the odometer %s as not reported', async (bytes) => {
    expect((await scanSimulatedCar('usedCar', { '01A6': `7E8 06 41 A6 ${bytes}` })).odometerKm).toBeNull()
  })

  it('takes the voltage from the ECU when the adapter reads 0 V', async () => {
    expect((await scanSimulatedCar('healthy', { ATRV: '0.0V' })).batteryV).toBe(14.2)
  })

  it('drops a VIN of seventeen zeros', async () => {
    const vinReply = '7E81014490201303030\r7E82130303030303030\r7E82230303030303030'

    expect((await scanSimulatedCar('healthy', { '0902': vinReply })).vinRead).toBeNull()
  })
})

describe('clearCodes', () => {
  it.each([
    ['an acknowledgement', '7E8 01 44', true],
    ['an ECU that is still erasing', '7E8 03 7F 04 78', true],
    ['a refusal', '7E8 03 7F 04 22', false],
    ['no answer', 'NO DATA', false],
  ])('resolves after %s', async (_title, reply, isAccepted) => {
    const { session } = await openSimulatedSession('catalyst', { '04': reply })

    expect(await runWithTimers(clearCodes(session))).toBe(isAccepted)
  })
})
