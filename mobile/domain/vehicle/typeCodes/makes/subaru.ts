import { createEngineTable, createModelTable, createSteeringTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'

/** Positions 4–6 are the chassis code, whose last character is the engine. */
const MODELS = createModelTable(4, [
  ['SF', 'Forester', 'suv', 1997],
  ['S[GHJK]', 'Forester', 'suv', 2002],
  ['G[CDEFGHR]', 'Impreza', null, 1992],
  ['B[DELMN]', 'Legacy', 'sedan', 1994],
  ['B[ST]', 'Outback', 'suv', 2014],
  ['B[HPR]', ['Legacy', 'Outback'], null, 1998],
  ['G[PT]', ['Impreza', 'XV'], null, 2011],
])

const ENGINES = createEngineTable(4, [
  ['S[FGHJ]5 B[ELP]5', 1994, 'petrol'],
  ['S[GHJK]9 B[LMPRS]9', 2498, 'petrol'],
])

export const SUBARU_FORMATS: VinFormat[] = [
  {
    make: 'Subaru',
    pattern: /^JF1[BGS]..[KL][A-Z]/,
    yearPosition: 10,
    tables: [MODELS, ENGINES, createSteeringTable(7, { left: 'L', right: 'K' })],
  },
]
