import axios, { isAxiosError, type AxiosRequestConfig, type CreateAxiosDefaults } from 'axios'
import axiosRetry, { exponentialDelay } from 'axios-retry'
import type { z } from 'zod'
import type { Connectivity } from '@/adapters/connectivity/Connectivity'
import { ApiError } from './ApiError'

const REQUEST_TIMEOUT_MS = 8000
const RETRY_COUNT = 2

export interface ApiClient {
  /** Sends `request` and validates the body against `responseSchema`. Rejects with an ApiError. */
  sendRequest<Body>(request: AxiosRequestConfig, responseSchema: z.ZodType<Body>): Promise<Body>
}

interface ApiClientOptions {
  httpConfig: CreateAxiosDefaults
  connectivity: Connectivity
  getInstallId: () => Promise<string>
}

const toApiError = (error: unknown): ApiError => {
  const status = isAxiosError(error) ? error.response?.status : undefined
  return status
    ? new ApiError('server', `Server answered with status ${status}`, status)
    : new ApiError('connection', String(error))
}

export const createApiClient = ({ httpConfig, connectivity, getInstallId }: ApiClientOptions): ApiClient => {
  const http = axios.create({ timeout: REQUEST_TIMEOUT_MS, ...httpConfig })
  axiosRetry(http, {
    retries: RETRY_COUNT,
    retryDelay: (retryCount) => exponentialDelay(retryCount),
    shouldResetTimeout: true,
    retryCondition: ({ response, code }) => (response ? response.status >= 500 : code !== 'ERR_CANCELED'),
  })

  return {
    sendRequest: async (request, responseSchema) => {
      if (!connectivity.isOnline()) {
        throw new ApiError('connection', 'The device has no network connection')
      }
      const headers = { Authorization: `Bearer ${await getInstallId()}` }
      const response = await http.request({ ...request, headers }).catch((error: unknown) => {
        throw toApiError(error)
      })
      const body = responseSchema.safeParse(response.data)
      if (!body.success) {
        throw new ApiError('server', `Response body does not match the API contract: ${body.error.message}`)
      }
      return body.data
    },
  }
}
