import { createEngineTable, createModelTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'

/** Positions 6–8 are the chassis code, whose last character is the engine. */
const MODELS = createModelTable(6, [
  ['CJ Z3', 'Colt', 'hatchback', 1995],
  ['C[KSXY]', 'Lancer', null, 1995],
  ['DA', 'Carisma', null, 1995],
  ['EA', 'Galant', null, 1996],
  ['DG', 'Space Star', 'hatchback', 1998],
  ['NA', 'Grandis', 'van', 2003],
  ['GA', 'ASX', 'suv', 2010],
  ['G[KL]', 'Eclipse Cross', 'suv', 2017],
  ['C[UW] G[FGMN]', 'Outlander', 'suv', 2002],
  ['H[67]', 'Pajero iO', 'suv', 1998],
  ['V[2-4]', 'Pajero', 'suv', 1990],
  ['V[6-9]', 'Pajero', 'suv', 1999],
  ['K9', 'Pajero Sport', 'suv', 1997],
  ['K[GHS]', 'Pajero Sport', 'suv', 2008],
  ['K[67]', 'L200', 'pickup', 1996],
  ['K[ABKL]', 'L200', 'pickup', 2005],
])

const ENGINES = createEngineTable(6, [
  ['V[24]4 K[679ABH]4', 2477, 'diesel'],
  ['V[24]6', 2835, 'diesel'],
  ['V[6-9]8', 3200, 'diesel'],
  ['CS3', 1584, 'petrol'],
  ['GA1', 1590, 'petrol'],
  ['C[XY]3', 1798, 'petrol'],
  ['C[WXY]4 GA2 GF7', 1998, 'petrol'],
  ['CW5 GF8', 2360, 'petrol'],
  ['CU5 NA4', 2378, 'petrol'],
  ['V[2479]3 K96', 2972, 'petrol'],
  ['V[2467]5', 3497, 'petrol'],
  ['V[789]7', 3828, 'petrol'],
  ['GG2', 1998, 'hybrid'],
])

export const MITSUBISHI_FORMATS: VinFormat[] = [
  { make: 'Mitsubishi', pattern: /^(JM[ABFY]|MM[BC]|XMC|Z8T)/, yearPosition: 10, tables: [MODELS, ENGINES] },
]
