import { createCoreFakes } from './core'
import { createGarageFakes } from './garage'

/** A fake for every dependency of the app. */
export const createFakes = () => ({
  ...createCoreFakes(),
  ...createGarageFakes(),
})
