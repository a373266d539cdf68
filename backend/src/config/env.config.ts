import { config as loadDotenv } from 'dotenv'
import { z } from 'zod'

import { formatIssues, OperatorError } from '@/utils/errors'

export const DEFAULT_PORT = 4002

const USD_RATE_MESSAGE = 'expected GEL per USD, from 1 to 10, such as 2.7'

/** The range rejects an inverted rate (0.37) and a lost decimal point (27). */
export const usdRateSchema = z
  .string()
  .transform((text) => Number(text.replace(',', '.')))
  .pipe(z.number(USD_RATE_MESSAGE).min(1, USD_RATE_MESSAGE).max(10, USD_RATE_MESSAGE))

const positiveIntegerSchema = z.coerce.number().int().positive()

const configSchema = z.object({
  DATABASE_URL: z
    .string('required')
    .regex(/^postgres(ql)?:\/\//, 'expected postgres://user:password@host:port/database'),
  PUBLIC_BASE_URL: z
    .string('required')
    .regex(/^https?:\/\/[^/?#@\s]+\/?$/, 'expected an address without a path, such as https://api.example.com')
    .transform((url) => url.replace(/\/$/, '')),
  DATABASE_POOL_SIZE: positiveIntegerSchema.default(10),
  PORT: z.coerce.number().int().min(0).max(65_535).default(DEFAULT_PORT),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'http']).default('http'),
  INSTALL_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(300),
  IP_REQUESTS_PER_MINUTE: positiveIntegerSchema.default(6000),
  LISTINGS_FEED_URL: z
    .url({ protocol: /^https?$/ })
    // fetch rejects such a URL with a message that would put the password in the log.
    .refine((url) => !/^[^/]*\/\/[^/]*@/.test(url), 'must not contain user:password; pass a token in the query')
    .optional(),
  LISTINGS_FEED_INTERVAL_MINUTES: positiveIntegerSchema.default(360),
  LISTINGS_USD_RATE: usdRateSchema.optional(),
  MAP_PACK_DIR: z.string().optional(),
})

export type Config = z.infer<typeof configSchema>

/** An empty variable counts as unset. Errors name the variable but not its value, which can be a secret. */
export const parseConfig = (variables: NodeJS.ProcessEnv): Config => {
  const result = configSchema.safeParse(Object.fromEntries(Object.entries(variables).filter(([, value]) => value)))
  if (!result.success) {
    throw new OperatorError(`Invalid configuration. ${formatIssues(result.error)}`)
  }
  return result.data
}

/** Reads the environment, and `.env` in the working directory for variables that the environment lacks. */
export const loadConfig = (): Config => {
  loadDotenv({ quiet: true })
  return parseConfig(process.env)
}
