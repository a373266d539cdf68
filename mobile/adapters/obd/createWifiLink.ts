import { AppState, NativeModules, Platform } from 'react-native'
import TcpSocket from 'react-native-tcp-socket'
import type { WifiAddress } from '@/domain/obd/transport/adapterAddress'
import { ObdError, type ObdFailure } from '@/domain/obd/transport/ObdError'
import { CONNECT_TIMEOUT_MS, type ObdLink, type ObdLinkListener } from '@/domain/obd/transport/ObdLink'
import { waitForDelay } from '@/utils/waitForDelay'

/** The time that iOS needs to present its Local Network dialog after it has failed the connection. */
const PERMISSION_DIALOG_DELAY_MS = 500

/** The library passes on only the system's error message. */
const classifyConnectError = ({ message }: Error): ObdFailure => {
  if (/refused/i.test(message)) {
    return 'refused'
  }
  if (/no route to host/i.test(message)) {
    return Platform.OS === 'ios' ? 'localNetworkDenied' : 'wifiUnreachable'
  }
  return /timed ?out|after \d+ms$/i.test(message) ? 'timeout' : 'wifiUnreachable'
}

/**
 * With `interface: 'wifi'` the library binds the whole Android process to the adapter's network, which has no internet,
 * and never unbinds it. The socket keeps its own binding. plugins/withScanner.js adds the native module.
 */
const releaseNetworkBinding = (): void => {
  if (Platform.OS === 'android') {
    NativeModules.NetworkBinding.releaseProcessBinding()
  }
}

const waitUntilActive = (): Promise<void> =>
  new Promise((resolve) => {
    const resolveIfActive = (): void => {
      if (AppState.currentState === 'active') {
        subscription.remove()
        resolve()
      }
    }
    const subscription = AppState.addEventListener('change', resolveIfActive)
    resolveIfActive()
  })

export const createWifiLink = ({ host, port }: WifiAddress): ObdLink => {
  let socket: ReturnType<typeof TcpSocket.createConnection> | undefined
  let isClosed = false

  const connectSocket = ({ onText, onClose }: ObdLinkListener): Promise<void> =>
    new Promise((resolve, reject) => {
      // Without `interface`, Android would use mobile data.
      const options = { host, port, interface: 'wifi', connectTimeout: CONNECT_TIMEOUT_MS } as const
      socket = TcpSocket.createConnection(options, () => {
        releaseNetworkBinding()
        socket?.on('end', onClose).on('close', onClose).on('error', onClose)
        resolve()
      })
      socket.on('error', (error) => {
        releaseNetworkBinding()
        reject(new ObdError(classifyConnectError(error), `Connecting to ${host}:${port} failed: ${error.message}`))
      })
      socket.on('data', (data) => onText(data.toString('latin1')))
      socket.setNoDelay(true)
    })

  return {
    openConnection: async (listener) => {
      try {
        await connectSocket(listener)
      } catch (error) {
        if (!(error instanceof ObdError && error.failure === 'localNetworkDenied')) {
          throw error
        }
        // The first connection on iOS fails while the permission dialog shows, whatever the user then answers.
        await waitForDelay(PERMISSION_DIALOG_DELAY_MS)
        await waitUntilActive()
        if (!isClosed) {
          await connectSocket(listener)
        }
      }
    },

    writeText: async (text) => {
      socket?.write(text)
    },

    closeConnection: () => {
      isClosed = true
      socket?.destroy()
      releaseNetworkBinding()
    },
  }
}
