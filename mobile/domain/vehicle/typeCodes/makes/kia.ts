import { createEngineTable, createModelTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'
import { createKoreanFormats } from './koreanFormats'

const MODELS = createModelTable(4, [
  // To 2010, positions 4–5 are the model.
  ['DA2', 'Pride', null, 1987, 2001],
  ['DC DE', 'Rio', null, 2000, 2010],
  ['F[AB]2', 'Sephia', null, 1993, 2004],
  ['F[CG]', 'Carens', 'van', 1999, 2010],
  ['FE', 'Cerato', null, 2003, 2010],
  ['FF', 'Ceed', 'hatchback', 2006, 2010],
  ['G[DEGH]', 'Magentis', 'sedan', 2000, 2010],
  ['J[AE]', 'Sportage', 'suv', 1993, 2010],
  ['JC', 'Sorento', 'suv', 2002, 2010],
  ['LD', 'Opirus', 'sedan', 2003, 2010],
  ['UP MB', 'Carnival', 'van', 1998, 2010],
  // From 2009, position 4 is the model line, 5 the trim, 6 the body and 11 the plant.
  ['B', 'Picanto', 'hatchback', 2004],
  ['C[0-9]', 'EV6', 'suv', 2021],
  ['C[A-Z]8', 'Niro', 'suv', 2016],
  ['D.8', 'Stonic', 'suv', 2017],
  ['D[A-Z]', 'Rio', null, 2009],
  ['E[P-U]8', 'Seltos', 'suv', 2019],
  ['E[F-H]8', 'Venga', 'van', 2009],
  ['E[0-9]', 'Stinger', 'hatchback', 2017],
  ['F[^A-E][456]', 'Cerato', null, 2008],
  ['G[0-9]', 'K5', 'sedan', 2019],
  ['G', 'Optima', null, 2010],
  ['H.F....L', 'XCeed', 'suv', 2019],
  ['H......L', 'Ceed', 'hatchback', 2009],
  ['H', 'Carens', 'van', 2009],
  ['J', 'Soul', 'hatchback', 2008],
  ['K[TUW] R P......[5A]', 'Sorento', 'suv', 2009],
  ['K[MN]', 'Mohave', 'suv', 2008],
  ['P', 'Sportage', 'suv', 2009],
  ['L[B-N]4', 'Cadenza', 'sedan', 2010],
  ['M N', 'Carnival', 'van', 2009],
])

/** The meaning of position 8 depends on the model. */
const ENGINES = createEngineTable(4, [
  ['B[EX0-9]..1', 998, 'petrol', 2011],
  ['B[EX0-9]..2', 1248, 'petrol', 2011],
  ['P[BCM]..3', 1995, 'diesel'],
  ['KU..4 P[GH]..B..[5A] M[BC]..A', 2199, 'diesel'],
  ['JC..1', 2497, 'diesel'],
  ['P[MNR]..A', 1999, 'petrol'],
  ['G[MN]..[58] G[S-U]..6', 1999, 'lpg'],
  ['C[A-E]..C', 1580, 'hybrid'],
  ['C[A-E]..G C[0-9]8', 0, 'electric'],
])

export const KIA_FORMATS: VinFormat[] = [
  ...createKoreanFormats('Kia', /^(KN[AE]|U[56]Y([EFHP]|JE)|TMAE)/, MODELS, ENGINES),
  { make: 'Kia', pattern: /^Z94C[BC2]/, yearPosition: 10, tables: [createModelTable(4, [['C', 'Rio', null, 2011]])] },
]
