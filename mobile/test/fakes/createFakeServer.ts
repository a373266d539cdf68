import { AxiosError } from 'axios'

/** An axios transport that answers from handlers. A route without a handler fails as a network error. */
export const createFakeServer = () => {
  const handlers = new Map()
  const requests = []

  const adapter = async (config) => {
    const route = `${config.method.toUpperCase()} ${config.url}`
    const request = { route, params: config.params, body: config.data && JSON.parse(config.data), config }
    requests.push(request)
    if (!handlers.has(route)) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)
    }
    const { status = 200, body } = await handlers.get(route)(request)
    const response = { status, statusText: '', data: body, headers: {}, config }
    if (status >= 400) {
      throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response)
    }
    return response
  }

  return {
    adapter,
    /** `route` is such as `GET /listings`; `handler` receives the request and returns `{ status, body }`. */
    setHandler: (route, handler) => handlers.set(route, handler),
    listRequests: (route) => requests.filter((request) => request.route === route),
  }
}
