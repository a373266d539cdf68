import { createModelTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'

const MODELS = createModelTable(4, [
  ['LD', 'Defender', 'suv'],
  ['EA', 'Defender', 'suv', 2019],
  ['L[AJT]', 'Discovery', 'suv', 1989],
  ['RA', 'Discovery', 'suv', 2016],
  ['CA', 'Discovery Sport', 'suv', 2014],
  ['LN FA', 'Freelander', 'suv', 1997],
  ['LH', 'Range Rover', 'suv', 1980],
  ['L[MP]', 'Range Rover', 'suv', 1994],
  ['[GK]A', 'Range Rover', 'suv', 2012],
  ['LS [W1]A', 'Range Rover Sport', 'suv', 2005],
  ['[VZ]A', 'Range Rover Evoque', 'suv', 2011],
  ['YA', 'Range Rover Velar', 'suv', 2017],
])

export const LAND_ROVER_FORMATS: VinFormat[] = [
  { make: 'Land Rover', pattern: /^SAL(L|[CEFGKRVWYZ1]A)/, yearPosition: 10, tables: [MODELS] },
]
