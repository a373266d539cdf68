import { z } from 'zod'
import { createApiClient } from '@/services/apiClient'
import { createCoreFakes } from '../fakes/core'

const ROUTE = 'GET /health'

let fakes
beforeEach(() => {
  jest.useFakeTimers()
  fakes = createCoreFakes()
})

/** Resolves to the body or to the error. */
const sendRequest = async () => {
  const apiClient = createApiClient({ ...fakes, getInstallId: async () => 'install-1' })
  const result = apiClient.sendRequest({ url: '/health' }, z.object({ status: z.string() })).catch((error) => error)
  await jest.runAllTimersAsync()
  return result
}

describe('sendRequest', () => {
  it('sends the InstallId as a bearer token', async () => {
    await sendRequest()

    expect(fakes.server.listRequests(ROUTE)[0].config.headers.Authorization).toBe('Bearer install-1')
  })

  it('makes three attempts of 8 s each after network errors', async () => {
    await sendRequest()

    expect(fakes.server.listRequests(ROUTE).map(({ config }) => config.timeout)).toEqual([8000, 8000, 8000])
  })

  it.each([
    [503, 3],
    [400, 1],
    [429, 1],
  ])('on status %d sends %d requests', async (status, expectedCount) => {
    fakes.server.setHandler(ROUTE, () => ({ status }))

    await sendRequest()

    expect(fakes.server.listRequests(ROUTE)).toHaveLength(expectedCount)
  })

  it('sends nothing while offline', async () => {
    fakes.connectivity.setOnline(false)

    await sendRequest()

    expect(fakes.server.listRequests(ROUTE)).toEqual([])
  })

  it('rejects a body that breaks the contract', async () => {
    fakes.server.setHandler(ROUTE, () => ({ body: '<html>Wi-Fi login</html>' }))

    expect(await sendRequest()).toMatchObject({ failure: 'server' })
  })
})
