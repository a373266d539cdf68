import { createModelTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'

/** Positions 4–6 are the project number. Where models share one, the plant in position 11 separates them. */
const MODELS = createModelTable(4, [
  ['170', 'Cinquecento', 'hatchback'],
  ['187', 'Seicento', 'hatchback'],
  ['169 312....3', 'Panda', 'hatchback'],
  ['312....[0J]', '500', 'hatchback'],
  ['199....[5Z]', '500L', 'van'],
  ['334', '500X', 'suv'],
  ['176 188 199', 'Punto', 'hatchback'],
  ['198', 'Bravo', 'hatchback'],
  ['192', 'Stilo', 'hatchback'],
  ['356', 'Tipo', null],
  ['179', 'Ulysse', 'van'],
  ['223 263', 'Doblo', 'van'],
  ['225', 'Fiorino', 'van'],
  ['270', 'Scudo', 'van'],
  ['230 244 250', 'Ducato', 'van'],
])

export const FIAT_FORMATS: VinFormat[] = [{ make: 'Fiat', pattern: /^ZFA\d{3}00/, tables: [MODELS] }]
