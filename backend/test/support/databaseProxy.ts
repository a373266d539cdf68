import { once } from 'node:events'
import { type AddressInfo, connect, createServer, type Socket } from 'node:net'
import { pipeline } from 'node:stream'

/** Forwards a loopback port to PostgreSQL, so that a test can cause an outage without touching the server. */
export const startDatabaseProxy = async (databaseUrl: string) => {
  const { hostname, port: databasePort } = new URL(databaseUrl)
  const sockets: Socket[] = []
  const server = createServer((socket) => {
    const upstream = connect(Number(databasePort || 5432), hostname)
    sockets.push(socket, upstream)
    pipeline(socket, upstream, socket, () => undefined)
  })
  const listenOnPort = (port: number) => once(server.listen(port, '127.0.0.1'), 'listening')

  await listenOnPort(0)
  const { port } = server.address() as AddressInfo
  const url = new URL(databaseUrl)
  url.host = `127.0.0.1:${port}`

  return {
    databaseUrl: url.href,
    stopDatabase: () => {
      server.close()
      sockets.splice(0).forEach((socket) => socket.destroy())
    },
    startDatabase: () => listenOnPort(port),
    /** The open connections stay open and carry nothing, as after a failover. */
    blockOpenConnections: () => sockets.forEach((socket) => socket.unpipe()),
  }
}
