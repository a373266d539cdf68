import { EventEmitter } from 'node:events'
import { AppState, NativeModules, Platform } from 'react-native'
import TcpSocket from 'react-native-tcp-socket'
import { createWifiLink } from '@/adapters/obd/createWifiLink'

jest.mock('react-native-tcp-socket', () => ({ createConnection: jest.fn() }))

/** `outcome` resolves to `open` or to the error's failure. */
const startOpening = (platform) => {
  jest.replaceProperty(Platform, 'OS', platform)
  NativeModules.NetworkBinding = { releaseProcessBinding: jest.fn() }
  const sockets = []
  TcpSocket.createConnection.mockImplementation((_options, onConnect) => {
    const socket = Object.assign(new EventEmitter(), { setNoDelay: jest.fn(), destroy: jest.fn() })
    sockets.push(socket)
    return socket.once('connect', onConnect)
  })
  const link = createWifiLink({ transport: 'wifi', host: '127.0.0.1', port: 3333 })
  const outcome = link.openConnection({ onText: jest.fn(), onClose: jest.fn() }).then(
    () => 'open',
    (error) => error.failure,
  )
  return { link, sockets, outcome }
}

beforeEach(() => {
  jest.useFakeTimers()
  AppState.currentState = 'active'
})
afterEach(() => jest.useRealTimers())

it.each([
  ['android', 'failed to connect after 10000ms: isConnected failed: ECONNREFUSED (Connection refused)', 'refused'],
  ['android', 'failed to connect to /127.0.0.1 (port 3333) after 10000ms', 'timeout'],
  ['android', 'Interface wifi unreachable', 'wifiUnreachable'],
  ['android', 'connect failed: EHOSTUNREACH (No route to host)', 'wifiUnreachable'],
  ['ios', 'Attempt to connect to host timed out', 'timeout'],
  ['ios', 'Network is unreachable', 'wifiUnreachable'],
])('on %s, classifies %j as %s', async (platform, message, failure) => {
  const { sockets, outcome } = startOpening(platform)

  sockets[0].emit('error', new Error(message))

  expect(await outcome).toBe(failure)
})

describe('on Android', () => {
  it('connects through Wi-Fi although mobile data is preferred', () => {
    startOpening('android')

    expect(TcpSocket.createConnection.mock.lastCall[0]).toMatchObject({ interface: 'wifi', connectTimeout: 10_000 })
  })

  it.each([
    ['connecting', ({ sockets }) => sockets[0].emit('connect')],
    ['a failure', ({ sockets }) => sockets[0].emit('error', new Error('Connection refused'))],
    ['closing', ({ link }) => link.closeConnection()],
  ])('releases the network binding after %s', (_title, causeEvent) => {
    causeEvent(startOpening('android'))

    expect(NativeModules.NetworkBinding.releaseProcessBinding).toHaveBeenCalledTimes(1)
  })
})

describe('the Local Network permission on iOS', () => {
  const failWithNoRoute = (socket) => {
    socket.emit('error', new Error('No route to host'))
    return jest.advanceTimersByTimeAsync(1000)
  }

  it('connects again only once the dialog has closed', async () => {
    const { sockets, outcome } = startOpening('ios')
    AppState.currentState = 'inactive'
    await failWithNoRoute(sockets[0])
    expect(sockets).toHaveLength(1)

    AppState.currentState = 'active'
    AppState.addEventListener.mock.lastCall[1]('active')
    await jest.advanceTimersByTimeAsync(0)
    sockets[1].emit('connect')

    expect(await outcome).toBe('open')
  })

  it('is reported as denied when the second attempt fails too', async () => {
    const { sockets, outcome } = startOpening('ios')

    await failWithNoRoute(sockets[0])
    await failWithNoRoute(sockets[1])

    expect(await outcome).toBe('localNetworkDenied')
  })

  it('causes no second attempt after the link was closed', async () => {
    const { link, sockets } = startOpening('ios')

    link.closeConnection()
    await failWithNoRoute(sockets[0])

    expect(sockets).toHaveLength(1)
  })
})
