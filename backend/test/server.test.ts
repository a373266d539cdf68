import { EventEmitter, once } from 'node:events'
import { connect } from 'node:net'

import express from 'express'

import { createApp } from '@/app'
import { startServer } from '@/server'

import { setUpBackend } from './support/testBackend'

const { createDependencies } = setUpBackend()

describe('startServer', () => {
  it('finishes an open request before it stops', async () => {
    const requests = new EventEmitter()
    const app = express().use((_request, response) => requests.emit('request', response))
    const server = await startServer(app, createDependencies())
    const pendingResponse = fetch(`http://127.0.0.1:${server.port}`)
    const [serverResponse] = await once(requests, 'request')

    const pendingStop = server.stop()
    serverResponse.end('finished')
    await pendingStop

    expect(await (await pendingResponse).text()).toBe('finished')
  })

  it('closes a connection that never sent a request', async () => {
    const server = await startServer(createApp(createDependencies()), createDependencies())
    const socket = connect(server.port, '127.0.0.1')
    // The server accepts connections in order, so after this response it has accepted `socket`.
    await fetch(`http://127.0.0.1:${server.port}/health`)

    await Promise.all([once(socket, 'close'), server.stop()])

    expect(socket.destroyed).toBe(true)
  })

  it('refuses connections after it stops', async () => {
    const server = await startServer(createApp(createDependencies()), createDependencies())

    await server.stop()

    await expect(fetch(`http://127.0.0.1:${server.port}/health`)).rejects.toThrow('fetch failed')
  })

  it('names a port that is in use', async () => {
    const app = createApp(createDependencies())
    const server = await startServer(app, createDependencies())

    const secondStart = startServer(app, createDependencies({ PORT: server.port })).finally(server.stop)

    await expect(secondStart).rejects.toThrow(`Cannot listen on port ${server.port} (EADDRINUSE)`)
  })
})
