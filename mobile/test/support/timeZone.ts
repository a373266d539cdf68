import { runInThisContext } from 'node:vm'

// Jest gives each test file a copy of `process.env`, and Node applies `TZ` only from the original.
const environment = runInThisContext('process.env')
const INITIAL_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone

export const setTimeZone = (timeZone) => {
  environment.TZ = timeZone
}

/** Starts each test of the calling file in `timeZone`. */
export const runTestsInTimeZone = (timeZone) => {
  beforeEach(() => setTimeZone(timeZone))
  afterAll(() => setTimeZone(INITIAL_TIME_ZONE))
}
