import fc from 'fast-check'
import { createCommandChannel } from '@/domain/obd/transport/createCommandChannel'

const createFakeLink = () => ({
  openConnection: jest.fn(async () => undefined),
  writeText: jest.fn(async () => undefined),
  closeConnection: jest.fn(),
})

/** Opens a channel and sends `03`. `outcome` resolves to the reply or to the error's failure. */
const startCommand = async () => {
  const link = createFakeLink()
  const channel = createCommandChannel(link)
  await channel.openChannel()
  const outcome = channel.sendCommand('03').catch((error) => error.failure)
  await jest.advanceTimersByTimeAsync(0)
  return { link, channel, outcome, listener: link.openConnection.mock.calls[0][0] }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('joins a reply that arrives in chunks of any size', async () => {
  const chunksArbitrary = fc.array(fc.stringMatching(/^[0-9A-F \r]{0,20}$/))

  await fc.assert(
    fc.asyncProperty(chunksArbitrary, async (chunks) => {
      const { listener, outcome } = await startCommand()

      for (const chunk of ['43', ...chunks, '>']) {
        listener.onText(chunk)
      }

      expect(await outcome).toBe(`43${chunks.join('')}`)
    }),
  )
})

it('writes the next command only after the prompt', async () => {
  const { link, channel, listener } = await startCommand()
  void channel.sendCommand('07')

  listener.onText('43 00\r\r')
  await jest.advanceTimersByTimeAsync(100)
  expect(link.writeText).toHaveBeenLastCalledWith('03\r')
  listener.onText('>')
  await jest.advanceTimersByTimeAsync(0)

  expect(link.writeText).toHaveBeenLastCalledWith('07\r')
})

it('skips a repeated prompt that arrives after the command was written', async () => {
  const { listener, outcome } = await startCommand()

  listener.onText('\r>')
  listener.onText('43 00>')

  expect(await outcome).toBe('43 00')
})

it('returns an empty reply when only a prompt arrives before the timeout', async () => {
  const { listener, outcome } = await startCommand()

  listener.onText('\r>')
  await jest.advanceTimersByTimeAsync(10_000)

  expect(await outcome).toBe('')
})

it('rejects when the link closes in the middle of a reply', async () => {
  const { listener, outcome } = await startCommand()

  listener.onText('43 0')
  listener.onClose()

  expect(await outcome).toBe('connectionLost')
})

it('accepts no command after a timeout, so that a late reply cannot answer it', async () => {
  const { channel } = await startCommand()

  await jest.advanceTimersByTimeAsync(10_000)

  await expect(channel.sendCommand('07')).rejects.toMatchObject({ failure: 'timeout' })
})

it('rejects a device that streams text without a prompt', async () => {
  const { listener, outcome } = await startCommand()

  listener.onText('A'.repeat(20_000))

  expect(await outcome).toBe('unsupportedDevice')
})

it('closes a link that has not opened after 10 s', async () => {
  const link = createFakeLink()
  link.openConnection.mockReturnValue(new Promise(() => undefined))
  const outcome = createCommandChannel(link)
    .openChannel()
    .catch((error) => error.failure)

  await jest.advanceTimersByTimeAsync(9999)
  expect(link.closeConnection).not.toHaveBeenCalled()
  await jest.advanceTimersByTimeAsync(1)

  expect(await outcome).toBe('timeout')
  expect(link.closeConnection).toHaveBeenCalledTimes(1)
})
