import { once } from 'node:events'
import { createServer, type Server } from 'node:http'
import type { AddressInfo, Socket } from 'node:net'

import type { Express } from 'express'

import type { Dependencies } from '@/dependencies'
import { backgroundTasks } from '@/tasks'
import { getErrorCode, OperatorError } from '@/utils/errors'

// Longer than the 60 s for which common proxies keep an idle connection, so that the proxy closes it first.
const KEEP_ALIVE_TIMEOUT_MS = 65_000
const IDLE_CHECK_INTERVAL_MS = 50

export interface RunningServer {
  port: number
  /** Refuses new connections, then waits for open requests and background tasks. The database stays open. */
  stop: () => Promise<void>
}

const listenOnPort = async (app: Express, port: number): Promise<Server> => {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app).listen(port)
  try {
    await once(server, 'listening')
  } catch (error) {
    throw new OperatorError(`Cannot listen on port ${port} (${getErrorCode(error)}). Free it or set PORT.`)
  }
  return server
}

const trackSockets = (server: Server): Set<Socket> => {
  const sockets = new Set<Socket>()
  server.on('connection', (socket) => {
    sockets.add(socket)
    socket.once('close', () => sockets.delete(socket))
  })
  return sockets
}

const closeServer = async (server: Server, sockets: Set<Socket>): Promise<void> => {
  // close() ends only the keep-alive connections that are idle at that moment.
  const timer = setInterval(() => {
    server.closeIdleConnections()
    // Node does not count a connection as idle before its first request, as when a browser preconnects.
    for (const socket of sockets) {
      if (socket.bytesRead === 0) {
        socket.destroy()
      }
    }
  }, IDLE_CHECK_INTERVAL_MS)
  await once(server.close(), 'close')
  clearInterval(timer)
}

/** Serves `app` on all interfaces and starts every background task. */
export const startServer = async (app: Express, dependencies: Dependencies): Promise<RunningServer> => {
  const server = await listenOnPort(app, dependencies.config.PORT)
  const sockets = trackSockets(server)
  const abortController = new AbortController()
  const taskResults = backgroundTasks.map((runTask) => runTask(dependencies, abortController.signal))

  return {
    port: (server.address() as AddressInfo).port,
    stop: async () => {
      abortController.abort()
      await Promise.all([closeServer(server, sockets), ...taskResults])
    },
  }
}
