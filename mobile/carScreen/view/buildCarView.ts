import type { CarView } from '../CarView'
import { buildGuidance } from './buildGuidance'
import { buildPage } from './buildPage'
import { buildToolbar } from './buildToolbar'
import type { CarInputs } from './carInputs'

export const buildCarView = (inputs: CarInputs): CarView => ({
  toolbar: buildToolbar(inputs),
  guidance: buildGuidance(inputs),
  page: buildPage(inputs),
})
