import { pollGauges } from '@/domain/obd/session/pollGauges'
import { openSimulatedSession, runWithTimers } from './simulatedSession'

const pollForCycles = async (cycleCount) => {
  const { session, commands } = await openSimulatedSession('kLine')
  const abortController = new AbortController()
  const cycles = []
  const recordCycle = (values) => cycles.push(values) === cycleCount && abortController.abort()
  commands.length = 0
  await runWithTimers(pollGauges(session, recordCycle, abortController.signal))
  return { cycles, commands }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('requests exactly the supported PIDs in the first cycle', async () => {
  const { commands } = await pollForCycles(1)

  expect(commands).toEqual(['010C', '010D', '0105', '0104', '0111', '0106', '0107', '010F'])
})

it('reads a slow gauge only on its turn', async () => {
  const { cycles } = await pollForCycles(5)

  expect(cycles.map((values) => values.get('coolantTemperature'))).toEqual([89, undefined, 89, undefined, 89])
})

it('rejects when the car stops answering', async () => {
  const session = { supportedPids: new Set(['0C']), requestReply: async () => ({ kind: 'error', error: 'NO_DATA' }) }

  const polling = runWithTimers(pollGauges(session, jest.fn(), new AbortController().signal))

  await expect(polling).rejects.toMatchObject({ failure: 'ignitionOff' })
})
