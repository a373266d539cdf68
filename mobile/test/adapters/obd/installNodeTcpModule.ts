import { createConnection } from 'node:net'
import { DeviceEventEmitter, NativeModules } from 'react-native'

// Implements the native half of react-native-tcp-socket on Node's sockets, so that the library's JavaScript runs as it
// does on a phone. Import this file before the library.
const socketsById = new Map()
// Read now, because a socket can close after Jest has disabled React Native's lazy exports.
const eventEmitter = DeviceEventEmitter

NativeModules.TcpSockets = {
  connect: (id, host, port) => {
    const emitEvent = (name, fields = {}) => eventEmitter.emit(name, { id, ...fields })
    const socket = createConnection({ host, port })
      .on('connect', () => emitEvent('connect', { connection: {} }))
      .on('data', (bytes) => emitEvent('data', { data: bytes.toString('base64') }))
      .on('error', (error) => emitEvent('error', { error: error.message }))
      .on('end', () => emitEvent('end'))
      .on('close', () => emitEvent('close'))
    socketsById.set(id, socket)
  },
  write: (id, base64) => socketsById.get(id).write(base64, 'base64'),
  setNoDelay: (id, noDelay) => socketsById.get(id).setNoDelay(noDelay),
  end: (id) => socketsById.get(id).end(),
  destroy: (id) => socketsById.get(id).destroy(),
  addListener: () => undefined,
  removeListeners: () => undefined,
}
